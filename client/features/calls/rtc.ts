import type { RelayAccess } from '@eme/protocol/features/calls/api';
import type { CallSignal, Source } from '@eme/protocol/features/calls/signal';

// The part of WebRTC that calls use, which browsers and react-native-webrtc both have.

export interface Track {
  enabled: boolean;
  addEventListener(type: 'ended', listener: () => void): void;
}

/** Holds one track. */
export interface Stream {
  getTracks(): Track[];
}

export interface Description {
  type: 'offer' | 'answer' | 'pranswer' | 'rollback';
  sdp?: string;
}

interface Transceiver {
  direction: string;
  readonly sender: { readonly track: Track | null; replaceTrack(track: Track | null): Promise<void> };
  readonly receiver: { readonly track: Track | null };
}

type Configuration = RelayAccess & { bundlePolicy: 'max-bundle' };
type CandidateEvent = { candidate: { candidate: string; sdpMLineIndex: number | null } | null };

export interface PeerConnection {
  readonly connectionState: 'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';
  readonly signalingState: string;
  setConfiguration(configuration: Configuration): void;
  addTransceiver(kind: 'audio' | 'video', init: { direction: 'sendrecv' }): unknown;
  getTransceivers(): Transceiver[];
  createOffer(options: { iceRestart: boolean }): Promise<Description>;
  createAnswer(): Promise<Description>;
  setLocalDescription(description: Description): Promise<void>;
  setRemoteDescription(description: Description): Promise<void>;
  addIceCandidate(candidate: CallSignal['candidates'][number]): Promise<void>;
  addEventListener(type: 'icecandidate', listener: (event: CandidateEvent) => void): void;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  close(): void;
}

/** `user` is the front camera, and `environment` is the back one. */
export type Facing = 'user' | 'environment';

export interface Rtc {
  connect(configuration: Configuration): PeerConnection;
  /** Rejects with an error named as `getUserMedia` names them. */
  capture(source: Source, facing: Facing): Promise<Stream>;
  streamOf(track: Track): Stream;
  /** Frees a stream, and the device that it captures. */
  release(stream: Stream): void;
}

export type Streams = Partial<Record<Source, Stream>>;

export const trackOf = (stream: Stream | undefined) => stream?.getTracks()[0] ?? null;
