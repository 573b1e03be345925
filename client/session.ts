import { createCore, type Core } from './core/core';
import { createAccount } from './features/account/account';
import { createProfile } from './features/account/profile';
import { Archive } from './features/archive';
import { createBlurbs } from './features/blurbs/blurbs';
import { Calls } from './features/calls/calls';
import { createChat } from './features/chat/chat';
import { createInvitations } from './features/invitations';
import { createMail } from './features/mail/mail';
import { createDeviceFiles } from './features/media/device-files';
import { Media } from './features/media/media';
import { Meetings } from './features/meetings/meetings';
import { Notifications } from './features/notifications/notifications';
import { People } from './features/people/people';
import { Relations } from './features/people/relations';
import { Polls } from './features/polls';
import { createTrust } from './features/trust';

/** Puts the features of a signed-in device together. Each declares its tables and handlers as it is created. */
export function createSession(parts: Parameters<typeof createCore>[0]) {
  const core = createCore(parts);
  const people = new People(core);
  const relations = new Relations(core, people);
  const profile = createProfile(core, people);
  const trust = createTrust(core, relations);
  const chat = createChat(core, people, relations);
  const media = new Media(core, chat);
  const blurbs = createBlurbs(core, { people, relations, chat, media });
  const notifications = new Notifications(core, chat, blurbs);
  const calls = new Calls({ core, chat, relations });
  const archive = new Archive(core, people, chat);
  trust.recovery.addBackup(() => archive.bringUpToDate());
  return {
    /** For `Client` and for tests. Screens use what follows. */
    core,
    userId: core.userId,
    deviceId: core.deviceId,
    serverUrl: core.api.serverUrl,
    /** The server's time. */
    now: () => core.clock.now(),
    lifetime: core.lifetime as Pick<Core['lifetime'], 'background' | 'after' | 'onEnd' | 'ended'>,
    settings: core.settings,
    notices: core.notices,
    /** What is still to be sent, to show. A feature's actions add to it and take from it. */
    outbox: core.outbox as Pick<Core['outbox'], 'items' | 'queued'>,
    connectionStatus: core.connection.status,
    connectionProblem: core.connection.problem,
    syncPhase: core.sync.phase,
    syncFinished: core.sync.finished,
    people,
    relations,
    profile,
    account: createAccount(core),
    chat,
    blurbs,
    media,
    invitations: createInvitations(core, people, relations, chat),
    polls: new Polls(core.userId, chat),
    deviceFiles: createDeviceFiles(core, chat),
    mail: createMail(core),
    notifications,
    calls,
    meetings: new Meetings(core),
    trust,
    archive,
  };
}

export type Session = ReturnType<typeof createSession>;
