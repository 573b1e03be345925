import { randomId } from '@eme/protocol/core/ids';
import {
  callChangedEvent,
  callCheckEvent,
  callSignalEvent,
  leaveCallCommand,
  listCallsEndpoint,
} from '@eme/protocol/features/calls/api';
import type { CallView } from '@eme/protocol/features/calls/call';
import { createStore } from 'zustand/vanilla';
import { createQueue } from '../../core/concurrency';
import { accountSignalling, type SignallingNeeds } from './account-signalling';
import { writeCallLines, type CallLineNeeds } from './call-lines';
import { LiveCall, type CallTarget } from './live-call';
import type { CallParts } from './parts';
import { Rings, type RingNeeds } from './rings';
import type { Rtc } from './rtc';

/** An account's calls on this device. It is in one at a time. */
export class Calls {
  /** A call that has ended stays until it is dismissed, so that the screen can say why. */
  readonly current = createStore<LiveCall | null>(() => null);
  readonly rings: Rings;
  readonly sync;
  private readonly inTurn = createQueue();

  constructor(private readonly parts: CallParts<'sync' | 'api' | SignallingNeeds | RingNeeds | CallLineNeeds>) {
    const { sync, api, connection, lifetime } = parts.core;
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
    const call = new LiveCall(target, participantId, accountSignalling(this.parts, target.room), rtc);
    this.current.setState(call, true);
    void call.join();
    return call;
  }

  /** Hangs up, if the call is still going, and closes it. */
  dismiss() {
    this.live?.hangUp();
    this.current.setState(null, true);
  }

  private learn(views: CallView[], isComplete: boolean) {
    const { keys, connection, lifetime } = this.parts.core;
    // The server may still list this device in a call, if it was restarted or hung up while offline.
    for (const { id: callId, participants } of views) {
      const participantId = participants.find(({ key }) => key.identityKey === keys.current.identityKey)?.id;
      if (participantId && participantId !== this.live?.participantId)
        lifetime.background(connection.request(leaveCallCommand, { callId, participantId }));
    }
    return this.rings.learn(views, isComplete);
  }
}
