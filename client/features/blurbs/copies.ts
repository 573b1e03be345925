import { toUtf8 } from '@eme/protocol/core/bytes';
import { MINUTE } from '@eme/protocol/core/time';
import { COPIES_CLASS, MAX_COPIES_BYTES } from '@eme/protocol/features/blurbs/api';
import { BLURB_LIFETIME_MS, type StateCopy } from '@eme/protocol/features/blurbs/content';
import type { Core } from '../../core/core';
import type { StoredValue } from '../../core/store/stored-value';
import type { DeviceTrust } from './device-trust';
import type { StateRow } from './state-table';
import type { StateTables } from './state-tables';

/** The copies go at the first deadline among them, so one that is about to end would take the rest with it. */
const SHORTEST_LIFE_MS = 10 * MINUTE;

/** Passes what this device has opened on to a new device of the account, which then need not wait for each friend. */
export class Copies {
  /** The account's devices that are owed nothing. Null until this device has first looked. */
  private readonly servedIds: StoredValue<string[] | null>;

  constructor(
    private readonly core: Pick<Core, 'clock' | 'deviceId' | 'states' | 'store' | 'userId'>,
    private readonly trust: DeviceTrust,
    private readonly tables: StateTables,
  ) {
    this.servedIds = core.store.value<string[] | null>('blurb-copies-served', null);
  }

  async serveNewDevices() {
    const [deviceIds, servedIds] = [this.trust.ownDeviceIds(), this.servedIds.get()];
    if (servedIds && deviceIds.every((id) => servedIds.includes(id))) return;
    if (servedIds) await this.write();
    await this.core.store.transact((tx) => this.servedIds.set(tx, deviceIds));
  }

  private async write() {
    const { clock, states, userId, deviceId } = this.core;
    const { blurbs, moods, responses, seen } = this.tables;
    const now = clock.now();
    // Responses and marks come first, since nobody else would send them again.
    const rows = [responses, seen, blurbs, moods].flatMap(({ table }): StateRow<unknown>[] => table.all());
    let bytes = 1;
    const content: StateCopy[] = rows
      // The new device may never meet the identity that sealed a hidden value, so it could not tell.
      .flatMap(({ value, revision }) => (value && this.trust.mayShow(value) ? { ...value, revision } : []))
      .filter(({ expiresAt = Infinity }) => expiresAt > now + SHORTEST_LIFE_MS)
      .filter((copy) => (bytes += toUtf8(JSON.stringify(copy)).length + 1) <= MAX_COPIES_BYTES);
    if (content.length === 0) return;
    const expiresAt = Math.min(now + BLURB_LIFETIME_MS, ...content.map((copy) => copy.expiresAt ?? Infinity));
    await states.overwrite({ slot: `${COPIES_CLASS}:${deviceId}`, replaces: 0, content, expiresAt, userIds: [userId] });
  }
}
