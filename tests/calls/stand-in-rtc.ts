import { randomUUID } from 'node:crypto';

/** What the stand-in puts in each description and candidate, and the server must never see. */
export const FINGERPRINT = 'a=fingerprint:stand-in';
export const ADDRESS = '192.0.2.77';

/** Follows the order of WebRTC's handshake and carries no media. The browser tests use the real thing. */
class Connection extends EventTarget {
  connectionState = 'new';
  signalingState = 'stable';
  readonly remoteDescriptions: string[] = [];
  private readonly transceivers = [];

  constructor(public configuration) {
    super();
  }

  setConfiguration = (configuration) => void (this.configuration = configuration);
  getTransceivers = () => this.transceivers;
  createOffer = async () => ({ type: 'offer', sdp: `${FINGERPRINT} ${randomUUID()}` });
  createAnswer = async () => ({ type: 'answer', sdp: `${FINGERPRINT} ${randomUUID()}` });
  addIceCandidate = async () => this.become('connected');
  close = () => void (this.connectionState = 'closed');

  addTransceiver() {
    const sender = { track: null, replaceTrack: async (track) => void (sender.track = track) };
    this.transceivers.push({ sender, receiver: { track: new EventTarget() } });
  }

  async setLocalDescription({ type }) {
    this.signalingState = type === 'offer' ? 'have-local-offer' : 'stable';
    this.dispatchEvent(Object.assign(new Event('icecandidate'), { candidate: { candidate: ADDRESS } }));
  }

  async setRemoteDescription({ type, sdp }) {
    this.remoteDescriptions.push(sdp);
    this.signalingState = type === 'offer' ? 'have-remote-offer' : 'stable';
    while (this.transceivers.length < 3) this.addTransceiver();
  }

  become(state: string) {
    this.connectionState = state;
    this.dispatchEvent(new Event('connectionstatechange'));
  }
}

export class StandInRtc {
  readonly connections: Connection[] = [];
  /** Captures that have not been released. */
  readonly open = new Set<object>();
  /** Stands for the system's permission prompt. */
  ask: (source: string, facing: string) => unknown = () => undefined;

  connect(configuration) {
    this.connections.push(new Connection(configuration));
    return this.connections.at(-1) as any;
  }

  async capture(source: string, facing: string) {
    await this.ask(source, facing);
    const stream = this.streamOf(new EventTarget());
    this.open.add(stream);
    return stream;
  }

  streamOf(track) {
    return { getTracks: () => [track] } as any;
  }

  release(stream) {
    this.open.delete(stream);
  }
}
