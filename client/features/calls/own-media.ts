import { Refusal } from '@eme/protocol/core/errors';
import { SOURCES, type Source } from '@eme/protocol/features/calls/signal';
import { trackOf, type Facing, type Rtc, type Streams } from './rtc';

/** Browsers use the first name, and react-native-webrtc the second. */
const DENIALS = ['NotAllowedError', 'SecurityError'];

/** The microphone, camera and screen that this device has open. */
export class OwnMedia {
  streams: Streams = {};
  isMuted = false;
  facing: Facing = 'user';
  private isClosed = false;
  private readonly opening = new Set<Source>();

  constructor(
    private readonly rtc: Rtc,
    private readonly onChange: () => void,
  ) {}

  get sending() {
    return SOURCES.filter((source) => this.streams[source] && !(source === 'microphone' && this.isMuted));
  }

  async open(source: Source) {
    if (this.isClosed || this.streams[source] || this.opening.has(source)) return;
    this.opening.add(source);
    try {
      const stream = await this.rtc.capture(source, this.facing);
      // The call may have ended while the system was asking.
      if (this.isClosed) return this.rtc.release(stream);
      // The system's own "Stop sharing", or a camera that is unplugged.
      trackOf(stream)?.addEventListener('ended', () => this.streams[source] === stream && this.shut(source));
      this.streams = { ...this.streams, [source]: stream };
      this.setMuted(this.isMuted);
    } catch (error) {
      const { name, message } = error as Error;
      const isDenied = DENIALS.includes(name) || DENIALS.includes(message);
      // Closing the system's chooser is no failure.
      if (source !== 'screen') throw new Refusal(isDenied ? `${source}_denied` : `${source}_unavailable`);
      if (!isDenied) throw new Refusal('screen_unavailable');
    } finally {
      this.opening.delete(source);
    }
  }

  shut(source: Source) {
    const { [source]: stream, ...rest } = this.streams;
    if (!stream) return;
    this.streams = rest;
    this.rtc.release(stream);
    this.onChange();
  }

  /** A phone can have only one camera open, so the first is released before the other is asked for. */
  async flipCamera() {
    if (!this.streams.camera) return;
    const before = this.facing;
    this.facing = before === 'user' ? 'environment' : 'user';
    this.shut('camera');
    try {
      await this.open('camera');
    } catch (error) {
      this.facing = before;
      await this.open('camera');
      throw error;
    }
  }

  setMuted(isMuted: boolean) {
    this.isMuted = isMuted;
    const track = trackOf(this.streams.microphone);
    if (track) track.enabled = !isMuted;
    this.onChange();
  }

  close() {
    this.isClosed = true;
    for (const source of SOURCES) this.shut(source);
  }
}
