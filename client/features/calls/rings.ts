import { deviceIdOf } from '@eme/protocol/core/devices';
import { declineCallCommand } from '@eme/protocol/features/calls/api';
import { RING_MS, type CallKind, type CallView } from '@eme/protocol/features/calls/call';
import { createStore } from 'zustand/vanilla';
import { isCallable, isTrustedIn } from './account-signalling';
import type { CallParts } from './parts';

export type RingNeeds = 'connection' | 'lifetime' | 'clock' | 'notices' | 'store';

declare module '../../core/notices' {
  interface NoticeSubjects {
    ring: { chatId: string; callerId: string; callKind: CallKind };
  }
}

export type ChatCall = CallView & { conversationId: string };

const RING_THREAD = 'ring';

/** The calls under way in the user's chats, and which of them rings on this device. */
export class Rings {
  /** The key is the chat's id. */
  readonly underWay = createStore<Record<string, ChatCall | undefined>>(() => ({}));
  readonly incoming = createStore<ChatCall | null>(() => null);
  /** Calls that were declined on this device. The server is told again if it turns out not to know. */
  private readonly declinedIds = new Set<string>();
  private cancelTimeout?: () => void;

  constructor(private readonly parts: CallParts<RingNeeds>) {}

  /** With `isComplete`, these are all the calls that there are, so any other is over. */
  async learn(views: CallView[], isComplete: boolean) {
    const calls = views.filter((view): view is ChatCall => view.conversationId !== null);
    await this.parts.chat.readers.ensure(calls.map(({ conversationId }) => conversationId));
    // A caller may be on a device that this one has not heard of yet.
    const { identities, deviceLists } = this.parts.core;
    const callers = calls.flatMap(({ isRinging, participants }) => (isRinging ? participants : []));
    await deviceLists.refresh(
      callers.flatMap(({ personId, key }) =>
        identities.isTrusted(personId, deviceIdOf(key.identityKey)) ? [] : personId,
      ),
    );
    const all = isComplete ? {} : { ...this.underWay.getState() };
    for (const call of calls) {
      const known = all[call.conversationId];
      if (known?.id === call.id && known.revision > call.revision) continue;
      if (call.endedAt === null) all[call.conversationId] = call;
      else if (known?.id === call.id) delete all[call.conversationId];
      if (call.isRinging && this.declinedIds.has(call.id)) this.decline(call.id);
    }
    this.underWay.setState(all, true);
    this.update();
  }

  decline(callId: string) {
    const { connection, lifetime } = this.parts.core;
    this.declinedIds.add(callId);
    this.update();
    lifetime.background(connection.request(declineCallCommand, { callId }));
  }

  private ringsHere(call: ChatCall) {
    const { core, chat, relations } = this.parts;
    const chatId = call.conversationId;
    const isMutedGroup = chat.chats.table.get(chatId)?.type === 'group' && chat.chats.isMuted(chatId);
    return (
      call.isRinging &&
      core.clock.now() < call.startedAt + RING_MS &&
      !this.declinedIds.has(call.id) &&
      !isMutedGroup &&
      isCallable(this.parts, chatId) &&
      relations.stanceTo(call.callerId) !== 'blocked' &&
      call.participants.some((participant) => isTrustedIn(this.parts, chatId, participant))
    );
  }

  private update() {
    const { lifetime, clock, notices, store } = this.parts.core;
    const before = this.incoming.getState();
    const call = Object.values(this.underWay.getState()).find((each) => each && this.ringsHere(each)) ?? null;
    this.incoming.setState(call, true);
    this.cancelTimeout?.();
    // The ringing stops in time even if the server has gone.
    if (call) this.cancelTimeout = lifetime.after(call.startedAt + RING_MS - clock.now(), () => this.update());

    if (call && call.id !== before?.id) {
      const subject = { chatId: call.conversationId, callerId: call.callerId, callKind: call.kind };
      const notice = { ...subject, thread: RING_THREAD, kind: 'other', type: 'ring' } as const;
      lifetime.background(store.transact((tx) => notices.show(tx, notice)));
    } else if (!call && (before || notices.table.get(RING_THREAD)))
      lifetime.background(store.transact((tx) => notices.clear(tx, RING_THREAD)));
  }
}
