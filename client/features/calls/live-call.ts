import type { Command } from '@eme/protocol/core/contract';
import type { WholeDayKey } from '@eme/protocol/core/devices';
import { packEnvelope, type Delivery, type Envelope } from '@eme/protocol/core/envelope/format';
import { isRefusal, type ErrorCode } from '@eme/protocol/core/errors';
import {
  joinCallCommand,
  leaveCallCommand,
  relayAccessCommand,
  signalCommand,
  stayInCallCommand,
  type Room,
} from '@eme/protocol/features/calls/api';
import {
  PARTICIPANT_TIMEOUT_MS,
  type CallKind,
  type CallView,
  type Outcome,
  type Participant,
} from '@eme/protocol/features/calls/call';
import type { CallSignal, Source } from '@eme/protocol/features/calls/signal';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createQueue } from '../../core/concurrency';
import { problemFrom } from '../../core/result';
import { OwnMedia } from './own-media';
import { PeerLink, type Peer } from './peer-link';
import type { Facing, Rtc, Streams } from './rtc';

/** How one side, an account's device or a guest's page, reaches the server and the others. */
export interface Signalling {
  /** Does what must come before joining, and gives the key that signals are to be sealed to. */
  prepare(): Promise<WholeDayKey>;
  request<Input extends z.ZodType, Reply extends z.ZodType>(
    command: Command<Input, Reply>,
    data: z.input<Input>,
  ): Promise<z.output<Reply>>;
  /** Refuses with `device_unapproved` a participant that is not to be trusted. */
  seal(to: Participant, callId: string, signal: CallSignal): Promise<Envelope>;
  /** Gives undefined unless the signal is genuine and its sender is trusted. */
  open(from: Participant, callId: string, delivery: Delivery): Promise<CallSignal | undefined>;
  report(error: unknown): void;
}

export interface CallTarget {
  room: Room;
  kind: CallKind;
  /** The call being answered. */
  callId?: string;
  /** Joins a video call with the camera off. */
  isCameraOff?: boolean;
  isMuted?: boolean;
}

/** Why a call ended on this device. `elsewhere` means that the same person took the call on another device. */
export type Ending = Outcome | 'hung-up' | 'elsewhere' | 'lost' | 'failed';

/** A meeting rings nobody, so it never goes unanswered. */
const endingOf = ({ bookingId, outcome }: CallView): Ending => (bookingId ? 'answered' : outcome);

export interface CallState {
  view?: CallView;
  own: Streams;
  isMuted: boolean;
  facing: Facing;
  peers: Peer[];
  /** When this person was first connected to someone, which is later than the answer and may never happen. */
  connectedAt?: number;
  ending?: Ending;
  /** Why the call failed, or why a source could not be turned on. */
  problem?: ErrorCode;
}

/** This device's part in one call, from asking for the microphone to releasing it. */
export class LiveCall {
  readonly state = createStore<CallState>(() => ({ own: {}, isMuted: false, facing: 'user', peers: [] }));
  private readonly media: OwnMedia;
  private readonly links = new Map<string, PeerLink>();
  private readonly inTurn = createQueue();
  private givingUp?: ReturnType<typeof setTimeout>;

  constructor(
    readonly target: CallTarget,
    readonly participantId: string,
    private readonly signalling: Signalling,
    private readonly rtc: Rtc,
  ) {
    this.media = new OwnMedia(rtc, () => {
      const { streams: own, isMuted, facing } = this.media;
      this.state.setState({ own, isMuted, facing });
      for (const link of this.links.values()) link.onMediaChange();
    });
    this.media.setMuted(target.isMuted ?? false);
  }

  get isOver() {
    return this.state.getState().ending !== undefined;
  }

  private get view() {
    return this.state.getState().view;
  }

  async join() {
    try {
      const { room, kind, callId, isCameraOff } = this.target;
      const key = await this.signalling.prepare();
      await this.media.open('microphone');
      if (kind === 'video' && !isCameraOff) await this.toggle('camera');
      if (this.isOver) return;
      const view = await this.signalling.request(joinCallCommand, {
        room,
        kind,
        callId,
        participantId: this.participantId,
        key,
      });
      if (this.isOver) this.leave(view.id);
      else this.adopt(view);
    } catch (error) {
      this.end('failed', problemFrom(error).code);
    }
  }

  /** A source that cannot be turned on leaves the call going, and sets `problem`. */
  async toggle(source: Source) {
    if (this.isOver) return;
    this.state.setState({ problem: undefined });
    const isOpen = this.media.streams[source] !== undefined;
    if (isOpen) return source === 'microphone' ? this.media.setMuted(!this.media.isMuted) : this.media.shut(source);
    await this.noteProblem(this.media.open(source));
  }

  flipCamera() {
    this.state.setState({ problem: undefined });
    return this.noteProblem(this.media.flipCamera());
  }

  private noteProblem(opening: Promise<void>) {
    return opening.catch((error: unknown) => {
      if (!this.isOver) this.state.setState({ problem: problemFrom(error).code });
    });
  }

  hangUp() {
    if (!this.isOver && this.view) this.leave(this.view.id);
    this.end('hung-up');
  }

  /** The event can overtake the reply to joining, so any view that lists this device is of this call. */
  onView(view: CallView) {
    if (view.id === this.view?.id || view.participants.some(({ id }) => id === this.participantId)) this.adopt(view);
  }

  onSignal(delivery: Delivery) {
    const { senderId, senderKey } = delivery.header;
    const isSender = ({ participant }: PeerLink) =>
      participant.personId === senderId && participant.key.identityKey === senderKey.identityKey;
    const link = [...this.links.values()].find(isSender);
    const { view } = this;
    if (!link || !view) return;
    this.inBackground(
      this.inTurn(async () => {
        const signal = await this.signalling.open(link.participant, view.id, delivery);
        if (signal?.to === this.participantId && signal.from === link.participant.id) link.receive(signal);
      }),
    );
  }

  onCheck() {
    this.inBackground(this.stay().then(() => this.links.forEach((link) => link.check())));
  }

  /** Sound and picture go on without the server, for as long as the server would wait for this device. */
  onServerLost() {
    if (!this.isOver) this.givingUp ??= setTimeout(() => this.end('lost'), PARTICIPANT_TIMEOUT_MS);
  }

  onServerBack() {
    clearTimeout(this.givingUp);
    this.givingUp = undefined;
    this.inBackground(this.stay().then(() => this.links.forEach((link) => link.onReturn())));
  }

  private async stay() {
    if (!this.view || this.isOver) return;
    try {
      const staying = { callId: this.view.id, participantId: this.participantId, connectedIds: this.newlyConnected() };
      this.adopt(await this.signalling.request(stayInCallCommand, staying));
    } catch (error) {
      if (!isRefusal(error, 'call_over')) throw error;
      this.end(endingOf(this.view));
    }
  }

  /** The peers whose connection to this device would be news to the server. */
  private newlyConnected() {
    const { peers, connectedAt } = this.state.getState();
    const isKnown = (id: string) => this.view?.participants.find((each) => each.id === id)?.connectedAt;
    return peers.flatMap(({ participantId, status }) =>
      status === 'connected' && !(connectedAt && isKnown(participantId)) ? participantId : [],
    );
  }

  private adopt(view: CallView) {
    const before = this.view;
    if (this.isOver || view.revision < (before?.revision ?? 0)) return;
    const own = view.participants.find(({ id }) => id === this.participantId);
    this.state.setState({ view, connectedAt: own?.connectedAt ?? undefined });
    if (view.endedAt !== null) return this.end(endingOf(view));
    if (!own) {
      const ownId = before?.participants.find(({ id }) => id === this.participantId)?.personId;
      return this.end(view.participants.some(({ personId }) => personId === ownId) ? 'elsewhere' : 'lost');
    }
    for (const [participantId, link] of this.links) {
      if (view.participants.some(({ id }) => id === participantId)) continue;
      link.close();
      this.links.delete(participantId);
    }
    for (const participant of view.participants)
      if (participant.id !== this.participantId && !this.links.has(participant.id))
        this.links.set(participant.id, this.linkTo(participant, view.id));
    this.showPeers();
  }

  private linkTo(participant: Participant, callId: string) {
    const { signalling, rtc, media } = this;
    return new PeerLink(participant, {
      rtc,
      media,
      ownParticipantId: this.participantId,
      relayAccess: () => signalling.request(relayAccessCommand, { callId }),
      send: async (signal) =>
        void (await signalling.request(
          signalCommand,
          packEnvelope(await signalling.seal(participant, callId, signal)),
        )),
      onChange: () => {
        const before = this.newlyConnected().length;
        this.showPeers();
        if (this.newlyConnected().length > before) this.inBackground(this.stay());
      },
      report: (error) => signalling.report(error),
    });
  }

  private showPeers() {
    this.state.setState({ peers: [...this.links.values()].map((link) => link.peer) });
  }

  private leave(callId: string) {
    this.inBackground(this.signalling.request(leaveCallCommand, { callId, participantId: this.participantId }));
  }

  private end(ending: Ending, problem?: ErrorCode) {
    if (this.isOver) return;
    clearTimeout(this.givingUp);
    for (const link of this.links.values()) link.close();
    this.links.clear();
    this.media.close();
    this.state.setState({ ending, problem, peers: [] });
  }

  private inBackground(work: Promise<unknown>) {
    work.catch((error: unknown) => isRefusal(error) || this.signalling.report(error));
  }
}
