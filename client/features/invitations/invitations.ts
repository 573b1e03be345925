import { INVITATION_CLASS, invitationContentSchema, invitationEvent } from '@eme/protocol/features/invitations/api';
import type { Core } from '../../core/core';
import type { ChatFeature } from '../chat';
import type { People, Relations } from '../people';
import { Admissions } from './admissions';
import { Joining } from './joining';
import { groupLinkKeyOf, OwnLinks } from './own-links';

type Needs =
  'userId' | 'platform' | 'clock' | 'store' | 'api' | 'logs' | 'outbox' | 'sealer' | 'settings' | 'deviceLists';

export function createInvitations(core: Pick<Core, Needs>, people: People, relations: Relations, chat: ChatFeature) {
  const links = new OwnLinks(core, people, chat);
  const admissions = new Admissions(core, relations, chat, links);
  const joining = new Joining(core, people, relations, chat);

  core.logs.on(invitationEvent, {
    async prepare(entries) {
      const headers = entries.map(({ data }) => data.header);
      const groupIds = headers.map(({ scope }) => scope).filter((scope) => core.settings.get(groupLinkKeyOf(scope)));
      await Promise.all([
        core.sealer.prepareToOpen(entries.map(({ data }) => data)),
        people.ensure(headers.map(({ senderId }) => senderId)),
      ]);
      await chat.readers.ensure(groupIds);
    },
    async apply(tx, { at, data }) {
      const { id, scope, senderId: userId } = data.header;
      const opened = await core.sealer.open(data, { class: INVITATION_CLASS, scope }, invitationContentSchema, tx);
      if (!opened.ok || !opened.senderIdentity) return;
      const { content, senderIdentity: identity } = opened;
      if (content.type === 'refusal') joining.noteRefusal(tx, userId, content.useId);
      else admissions.receive(tx, { id, scope, userId, identity, at, secret: content.secret });
    },
  });
  return { links, admissions, joining };
}
