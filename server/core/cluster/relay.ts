import type { RawFrame } from '@eme/protocol/core/socket';
import { SECOND } from '@eme/protocol/core/time';
import type { Redis } from 'ioredis';
import { newId } from '../random';

const BEAT_MS = SECOND;
/** This many beats without a word from a server mean that it died, or that Redis is away. */
const SILENT_BEATS = 10;
const GOODBYE = 'goodbye';
/** A message is its server's id, one of these, and then the frame. */
const [TEXT, BYTES] = ['t', 'b'];

export interface RelayListener {
  onMessage: (topic: string, frame: RawFrame) => void;
  /** Messages may have been lost. Every subscription should be ended, and made again. */
  onGap: () => void;
}

const ignore = () => undefined;

/**
 * Carries messages between servers over Redis, which stores none of them. So that no loss goes
 * unnoticed, each server's heartbeat carries a count of the times that it failed to pass something on.
 */
export class Relay {
  private readonly serverId = newId();
  private readonly peers = new Map<string, { losses: string; silentBeats: number }>();
  private losses = 0;
  private beatsAway = 0;
  private heartbeat?: NodeJS.Timeout;

  constructor(
    private readonly publisher: Redis,
    private readonly subscriber: Redis,
    private readonly prefix: string,
  ) {}

  async start({ onMessage, onGap }: RelayListener) {
    const { subscriber, prefix, serverId } = this;
    subscriber.on('messageBuffer', (channel: Buffer, message: Buffer) => {
      const [head, rest] = [message.toString('latin1', 0, serverId.length + 1), message.subarray(serverId.length + 1)];
      const [from, topic] = [head.slice(0, -1), channel.toString().slice(prefix.length)];
      if (from === serverId) return;
      if (topic) onMessage(topic, head.endsWith(BYTES) ? rest : rest.toString());
      else if (this.reportsLoss(from, rest.toString())) onGap();
    });
    subscriber.on('ready', () => void this.subscribe('').then(onGap));
    await this.subscribe('');
    this.heartbeat = setInterval(() => this.beat() && onGap(), BEAT_MS);
    this.beat();
  }

  publish(topic: string, frame: RawFrame) {
    const { serverId } = this;
    const message =
      typeof frame === 'string' ? serverId + TEXT + frame : Buffer.concat([Buffer.from(serverId + BYTES), frame]);
    this.publisher.publish(this.prefix + topic, message).catch(() => topic && this.noteLoss());
  }

  noteLoss() {
    this.losses += 1;
  }

  /** If it fails, a gap is reported once Redis is back. */
  async subscribe(...topics: string[]) {
    await this.subscriber.subscribe(...topics.map((topic) => this.prefix + topic)).catch(ignore);
  }

  unsubscribe(topic: string) {
    this.subscriber.unsubscribe(this.prefix + topic).catch(ignore);
  }

  async subscribedAmong(topics: string[]): Promise<boolean[]> {
    const channels = topics.map((topic) => this.prefix + topic);
    const namesAndCounts = await this.publisher.pubsub('NUMSUB', ...channels).catch(() => []);
    return topics.map((_, index) => Number(namesAndCounts[2 * index + 1]) > 0);
  }

  async stop() {
    clearInterval(this.heartbeat);
    this.publish('', `${this.losses}`);
    await this.publisher.publish(this.prefix, this.serverId + TEXT + GOODBYE).catch(ignore);
  }

  private reportsLoss(peerId: string, losses: string) {
    const before = this.peers.get(peerId)?.losses ?? '0';
    if (losses === GOODBYE) this.peers.delete(peerId);
    else this.peers.set(peerId, { losses, silentBeats: 0 });
    return losses !== GOODBYE && losses !== before;
  }

  /** True when something may have been missed. While Redis stays away that repeats, so devices go on catching up. */
  private beat() {
    this.publish('', `${this.losses}`);
    // Finds out a connection that has died without closing.
    this.subscriber.ping().catch(ignore);
    this.beatsAway = this.subscriber.status === 'ready' ? 0 : this.beatsAway + 1;
    const lost = [...this.peers].filter(([, peer]) => (peer.silentBeats += 1) >= SILENT_BEATS);
    for (const [peerId] of lost) this.peers.delete(peerId);
    return this.beatsAway > 0 ? this.beatsAway % SILENT_BEATS === 0 : lost.length > 0;
  }
}
