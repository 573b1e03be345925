import { SECOND } from '@eme/protocol/core/time';
import { Signal } from './concurrency';
import type { Platform } from './platform';
import type { LocalStore } from './store/local-store';
import type { StoredValue } from './store/stored-value';

/** Differences under this are network delay and rounding, not a wrong clock. */
const TOLERANCE_MS = 2 * SECOND;

/** The server's time, as well as this device can know it. Setting the device's clock back does not turn it back. */
export class ServerClock {
  /** The time has jumped, so timers set from it are wrong. */
  readonly adjusted = new Signal();
  private readonly offset: StoredValue<number>;
  private anchor?: { time: number; wall: number; elapsed: number };

  constructor(
    private readonly platform: Platform,
    private readonly store: LocalStore,
  ) {
    this.offset = store.value('clock-offset', 0);
  }

  now(): number {
    const anchor = (this.anchor ??= this.anchorAt(this.platform.now() + this.offset.get()));
    const byWall = this.platform.now() - anchor.wall;
    const byElapsed = this.platform.elapsed() - anchor.elapsed;
    if (Math.abs(byWall - byElapsed) < TOLERANCE_MS) return Math.floor(anchor.time + byElapsed);
    // The device slept, which only the wall clock sees, or its clock was set. Take whichever moved further.
    this.anchor = this.anchorAt(anchor.time + Math.max(byWall, byElapsed));
    return Math.floor(this.anchor.time);
  }

  async correct(serverNow: number) {
    const jumped = Math.abs(serverNow - this.now()) >= TOLERANCE_MS;
    this.anchor = this.anchorAt(serverNow);
    if (jumped) this.adjusted.emit();
    const offset = serverNow - this.platform.now();
    if (Math.abs(offset - this.offset.get()) < TOLERANCE_MS) return;
    await this.store.transact((tx) => this.offset.set(tx, offset));
  }

  private anchorAt(time: number) {
    return { time, wall: this.platform.now(), elapsed: this.platform.elapsed() };
  }
}
