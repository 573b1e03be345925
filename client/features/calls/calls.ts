import { randomId } from '@eme/protocol/core/ids';
import {
  callChangedEvent,
  callCheckEvent,
  callSignalEvent,
  leaveCallCommand,
  listCallsEndpoint,
  type Room,
} from '@eme/protocol/features/calls/api';
import type { CallView } from '@eme/protocol/features/calls/call';
import { createStore } from 'zustand/vanilla';
import { createQueue } from '../../core/concurrency';
import type { StoredValue } from '../../core/store/stored-value';
import { accountSignalling, type SignallingNeeds } from './account-signalling';
import { writeCallLines, type CallLineNeeds } from './call-lines';
import { LiveCall, type CallTarget } from './live-call';
import type { CallParts } from './parts';
import { Rings, type RingNeeds } from './rings';
import type { Rtc } from './rtc';

export const roomOf = ({ conversationId, bookingId }: CallView): Room =>
  conversationId ? { conversationId } : { bookingId: bookingId as string };

/** The call that this device was last in, until it is hung up or over. */
interface UnfinishedCall {
  callId: string;
  bookingId: string | null;
  isMuted: boolean;
}

/** An account's calls on this device. It is in one at a time. */
export class Calls {
  /** A call that has ended stays until it is dismissed, so that the screen can say why. */
  readonly current = createStore<LiveCall | null>(() => null);
  /** A call that this device was in when the app was reloaded or killed, for as long as the server waits for it. */
  readonly interrupted = createStore<CallView | null>(() => null);
  readonly rings: Rings;
  readonly sync;
  /** The ids under which this run of the app has joined. */
  private readonly participantIds = new Set<string>();
  private readonly unfinished: StoredValue<UnfinishedCall | null>;
  private readonly inTurn = createQueue();

  constructor(private readonly parts: CallParts<'sync' | 'api' | SignallingNeeds | RingNeeds | CallLineNeeds>) {
    const { sync, api, connection, lifetime, store } = parts.core;
    this.unfinished = store.value<UnfinishedCall | null>('unfinished-call', null);
    this.rings = new Rings(parts);
    writeCallLines(parts);

    sync.onEvent(callChangedEvent, (view) => {
      this.live?.onView(view);
      return this.inTurn(() => this.learn([view], false));
    });
    sync.onEvent(callSignalEvent, (delivery) => this.live?.onSignal(delivery));
    sync.onEvent(callCheckEvent, () => this.live?.onCheck());
    this.sync = sync.addFeature('calls', () =>
      this.inTurn(async () => this.learn((await api.call(listCallsEndpoint, {})).items, true)),
    );
    connection.status.subscribe((status) =>
      status === 'online' ? this.live?.onServerBack() : this.live?.onServerLost(),
    );
    lifetime.onEnd(() => this.live?.hangUp());
  }

  private get live() {
    const call = this.current.getState();
    return call && !call.isOver ? call : undefined;
  }

  /** Starts, answers or joins. How it goes is in the call's state. Asking during a call gives that call. */
  join(target: CallTarget, rtc: Rtc) {
    if (this.live) return this.live;
    const participantId = randomId(this.parts.core.platform.random);
    const signalling = accountSignalling(this.parts, target.room);
    const call = new LiveCall({ ...target, ...this.switchesFor(target) }, participantId, signalling, rtc);
    this.remember(call);
    this.participantIds.add(participantId);
    this.current.setState(call, true);
    void call.join();
    return call;
  }

  rejoin(rtc: Rtc) {
    const view = this.interrupted.getState();
    if (!view) return undefined;
    return this.join({ room: roomOf(view), kind: view.kind, callId: view.id }, rtc);
  }

  /** By whichever button someone goes back into a call, the camera is off and the microphone is as they left it. */
  private switchesFor({ room, callId }: CallTarget) {
    const isTarget = (id: string, bookingId: string | null) =>
      'bookingId' in room ? room.bookingId === bookingId : id === callId;
    const [left, view] = [this.unfinished.get(), this.interrupted.getState()];
    if (left && isTarget(left.callId, left.bookingId)) return { isCameraOff: true, isMuted: left.isMuted };
    return view && isTarget(view.id, view.bookingId) ? { isCameraOff: true, isMuted: true } : {};
  }

  private remember(call: LiveCall) {
    const { store, lifetime } = this.parts.core;
    call.state.subscribe(({ view, isMuted, ending }, before) => {
      const isSame = before.view && isMuted === before.isMuted && ending === before.ending;
      if (!view || isSame || ending === 'lost' || lifetime.ended) return;
      const unfinished = ending ? null : { callId: view.id, bookingId: view.bookingId, isMuted };
      lifetime.background(store.transact((tx) => this.unfinished.set(tx, unfinished)));
    });
  }

  leaveInterrupted() {
    const view = this.interrupted.getState();
    const participantId = view && this.ownIdIn(view);
    if (!participantId) return;
    this.participantIds.add(participantId);
    this.interrupted.setState(null, true);
    this.leave(view.id, participantId);
  }

  /** Hangs up, if the call is still going, and closes it. */
  dismiss() {
    this.live?.hangUp();
    this.current.setState(null, true);
  }

  private learn(views: CallView[], isComplete: boolean) {
    let interrupted = isComplete ? null : this.interrupted.getState();
    for (const view of views) {
      if (view.id === interrupted?.id) interrupted = null;
      const participantId = this.ownIdIn(view);
      if (!participantId || participantId === this.live?.participantId) continue;
      // If this run joined under that id, it has hung up since, and the server has not heard.
      if (this.participantIds.has(participantId)) this.leave(view.id, participantId);
      else interrupted = view;
    }
    this.interrupted.setState(interrupted, true);
    return this.rings.learn(views, isComplete);
  }

  private ownIdIn({ participants }: CallView) {
    return participants.find(({ key }) => key.identityKey === this.parts.core.keys.current.identityKey)?.id;
  }

  private leave(callId: string, participantId: string) {
    const { connection, lifetime } = this.parts.core;
    lifetime.background(connection.request(leaveCallCommand, { callId, participantId }));
  }
}
