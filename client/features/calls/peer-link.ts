import { isRefusal } from '@eme/protocol/core/errors';
import type { RelayAccess } from '@eme/protocol/features/calls/api';
import type { Participant } from '@eme/protocol/features/calls/call';
import { MAX_CANDIDATES, SOURCES, type CallSignal } from '@eme/protocol/features/calls/signal';
import { coalesce, createQueue } from '../../core/concurrency';
import type { OwnMedia } from './own-media';
import { trackOf, type Description, type PeerConnection, type Rtc, type Streams } from './rtc';

/** `unapproved`: their device is one that this device may not seal to. */
export type LinkStatus = 'connecting' | 'connected' | 'reconnecting' | 'unreachable' | 'unapproved';

export interface Peer {
  participantId: string;
  personId: string;
  status: LinkStatus;
  /** What they are sending. */
  streams: Streams;
}

interface LinkParts {
  rtc: Rtc;
  media: OwnMedia;
  ownParticipantId: string;
  relayAccess: () => Promise<RelayAccess>;
  send: (signal: CallSignal) => Promise<void>;
  onChange: () => void;
  report: (error: unknown) => void;
}

/** A new attempt gets at least one whole interval between checks before the next. */
const CHECKS_PER_RESTART = 2;

/** Puts the first two tracks, voice and camera, in one stream, which is what makes a receiver keep them in step. */
const inLipSync = (sdp: string) => sdp.replace('a=msid:- ', 'a=msid:speaker ').replace('a=msid:- ', 'a=msid:speaker ');

/**
 * The connection to one other device. The lower participant id always makes the offers, so they never cross. Each source has
 * its transceiver from the start, so turning one on or off needs no new offer.
 */
export class PeerLink {
  private connection?: PeerConnection;
  private status: LinkStatus = 'connecting';
  private received: Streams = {};
  private readonly ours: Omit<CallSignal, 'sending'>;
  private theirs?: CallSignal;
  private candidatesAdded = 0;
  private troubledChecks = 0;
  private isClosed = false;
  private readonly isOfferer: boolean;
  private readonly inTurn = createQueue();

  constructor(
    readonly participant: Participant,
    private readonly parts: LinkParts,
  ) {
    this.isOfferer = parts.ownParticipantId < participant.id;
    this.ours = { from: parts.ownParticipantId, to: participant.id, serial: 0, round: 0, returns: 0, candidates: [] };
    this.step(() => this.offer());
  }

  get peer(): Peer {
    const sending = this.theirs?.sending ?? [];
    const streams = Object.fromEntries(sending.map((source) => [source, this.received[source]]));
    return { participantId: this.participant.id, personId: this.participant.personId, status: this.status, streams };
  }

  receive(signal: CallSignal) {
    this.step(async () => {
      const before = this.theirs;
      if (before && signal.serial <= before.serial) return;
      this.theirs = signal;
      this.parts.onChange();
      await this.adopt(signal);
      const isBack = signal.returns !== (before?.returns ?? 0);
      const isRepeatedOffer =
        !this.isOfferer && signal.round === before?.round && signal.candidates.length === before.candidates.length;
      // They may be on another network, or have missed what we sent.
      if (isBack) await this.offer();
      if (isBack || isRepeatedOffer) this.tell();
    });
  }

  onMediaChange() {
    this.step(() => this.attachTracks().then(() => this.tell()));
  }

  onReturn() {
    this.ours.returns += 1;
    this.step(() => this.offer().then(() => this.tell()));
  }

  /** Repeats whatever may have been lost or refused, and looks for a new route if the old one is gone. */
  check() {
    this.step(async () => {
      const { connection } = this;
      if (this.theirs) await this.adopt(this.theirs);
      const isTroubled = connection?.connectionState === 'failed' || connection?.connectionState === 'disconnected';
      this.troubledChecks = isTroubled ? this.troubledChecks + 1 : 0;
      if (!this.ours.sdp || this.troubledChecks >= CHECKS_PER_RESTART) await this.offer();
      if (this.status !== 'connected' || connection?.signalingState !== 'stable') this.tell();
    });
  }

  close() {
    this.isClosed = true;
    for (const stream of Object.values(this.received)) this.parts.rtc.release(stream);
    this.connection?.close();
  }

  private step(work: () => Promise<void>) {
    this.inTurn(async () => (this.isClosed ? undefined : work())).catch((error: unknown) => this.onFailure(error));
  }

  /** A refusal is mended by the next check. */
  private onFailure(error: unknown) {
    if (isRefusal(error, 'device_unapproved')) this.setStatus('unapproved');
    else if (!this.isClosed && !isRefusal(error)) this.parts.report(error);
  }

  private tell() {
    this.sendState().catch((error: unknown) => this.onFailure(error));
  }

  private readonly sendState = coalesce(async () => {
    if (this.isClosed) return;
    const { ours, parts } = this;
    await parts.send({ ...ours, serial: ++ours.serial, sending: parts.media.sending });
  });

  /** Each round gets fresh credentials for the relay. */
  private async prepareConnection() {
    const access = await this.parts.relayAccess();
    if (this.isClosed) throw new Error('The link is closed');
    const configuration = { ...access, bundlePolicy: 'max-bundle' } as const;
    this.connection?.setConfiguration(configuration);
    return (this.connection ??= this.watch(this.parts.rtc.connect(configuration)));
  }

  private watch(connection: PeerConnection) {
    connection.addEventListener('icecandidate', ({ candidate }) => {
      if (!candidate?.candidate || this.ours.candidates.length >= MAX_CANDIDATES) return;
      const found = { candidate: candidate.candidate, sdpMLineIndex: candidate.sdpMLineIndex ?? 0 };
      this.ours.candidates = [...this.ours.candidates, found];
      this.tell();
    });
    connection.addEventListener('connectionstatechange', () => {
      const state = connection.connectionState;
      if (state === 'connected') this.setStatus('connected');
      else if (state === 'failed' && this.status === 'connecting') this.setStatus('unreachable');
      else if ((state === 'failed' || state === 'disconnected') && this.status === 'connected') {
        this.setStatus('reconnecting');
        this.step(() => this.offer());
      }
    });
    return connection;
  }

  private async offer() {
    if (!this.isOfferer) return;
    const connection = await this.prepareConnection();
    if (connection.getTransceivers().length === 0)
      for (const source of SOURCES)
        connection.addTransceiver(source === 'microphone' ? 'audio' : 'video', { direction: 'sendrecv' });
    await this.attachTracks();
    this.troubledChecks = 0;
    await this.describe(connection, await connection.createOffer({ iceRestart: true }), this.ours.round + 1);
  }

  private async adopt({ sdp, round, candidates }: CallSignal) {
    if (!sdp) return;
    if (!this.isOfferer && round > this.ours.round) {
      const connection = await this.prepareConnection();
      await connection.setRemoteDescription({ type: 'offer', sdp: inLipSync(sdp) });
      for (const transceiver of connection.getTransceivers()) transceiver.direction = 'sendrecv';
      await this.attachTracks();
      await this.describe(connection, await connection.createAnswer(), round);
    }
    const { connection } = this;
    if (!connection || round !== this.ours.round) return;
    if (connection.signalingState === 'have-local-offer')
      await connection.setRemoteDescription({ type: 'answer', sdp: inLipSync(sdp) });
    this.takeTracks(connection);
    for (const candidate of candidates.slice(this.candidatesAdded)) {
      this.candidatesAdded += 1;
      // One that was found late for an earlier round is refused, and is no loss.
      await connection.addIceCandidate(candidate).catch(() => undefined);
    }
  }

  private async describe(connection: PeerConnection, description: Description, round: number) {
    Object.assign(this.ours, { sdp: description.sdp, round, candidates: [] });
    this.candidatesAdded = 0;
    await connection.setLocalDescription(description);
    this.tell();
  }

  private async attachTracks() {
    const { streams } = this.parts.media;
    const transceivers = this.connection?.getTransceivers() ?? [];
    for (const [index, source] of SOURCES.entries()) {
      const sender = transceivers[index]?.sender;
      if (!sender || sender.track === trackOf(streams[source])) continue;
      await sender.replaceTrack(trackOf(streams[source]));
    }
  }

  private takeTracks(connection: PeerConnection) {
    if (this.received.microphone || this.isClosed) return;
    const transceivers = connection.getTransceivers();
    for (const [index, source] of SOURCES.entries()) {
      const track = transceivers[index]?.receiver.track;
      if (track) this.received[source] = this.parts.rtc.streamOf(track);
    }
    this.parts.onChange();
  }

  private setStatus(status: LinkStatus) {
    if (this.isClosed || status === this.status) return;
    this.status = status;
    this.parts.onChange();
  }
}
