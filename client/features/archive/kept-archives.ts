import { extendList } from '@eme/protocol/core/device-list/list';
import { Refusal } from '@eme/protocol/core/errors';
import { ARCHIVE_SLOT, keptArchivesEndpoint } from '@eme/protocol/features/archive/api';
import { archiveIndexSchema, type Segment } from '@eme/protocol/features/archive/format';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { StoredValue } from '../../core/store/stored-value';
import { phraseDevice } from '../trust';

export type KeptParts = Pick<Core, 'userId' | 'platform' | 'api' | 'store' | 'deviceLists' | 'openingKeys' | 'sealer'>;

/** Archives from before the user started over, which the recovery phrase of that time still opens. */
export class KeptArchives {
  /** Their segments that this device has still to take in. */
  readonly pending: StoredValue<Segment[]>;
  private readonly openedIds: StoredValue<string[]>;

  constructor(private readonly core: KeptParts) {
    this.pending = core.store.value<Segment[]>('kept-archive-segments', []);
    this.openedIds = core.store.value<string[]>('kept-archives-opened', []);
  }

  /** When the last one that this device has not opened is erased. Undefined if there is none. */
  readonly deadline = () =>
    attempt(async () => {
      const { items } = await this.core.api.call(keptArchivesEndpoint, {});
      const waiting = items.filter(({ id }) => !this.openedIds.get().includes(id));
      return waiting.length > 0 ? Math.max(...waiting.map(({ expiresAt }) => expiresAt)) : undefined;
    });

  /** Resolves once the index is open. The history then arrives in the background. */
  open(typed: string) {
    return attempt(async () => {
      const { userId, platform, api, store, deviceLists, openingKeys, sealer } = this.core;
      const phrase = phraseDevice(userId, typed);
      const { items } = await api.call(keptArchivesEndpoint, {});
      const kept = items.find(({ deliveries }) => deliveries[phrase.deviceId]);
      const delivery = kept?.deliveries[phrase.deviceId];
      // The server must not leave out a removal that this device has seen.
      const known = kept && deviceLists.knownListFor(userId, kept.entries);
      // The phrase countersigned its place on that list, so the server cannot make up a list that has it.
      const list = kept && (await extendList(platform.subtle, userId, known, kept.entries));
      if (!kept || !delivery || !list?.devices[phrase.deviceId]) throw new Refusal('phrase_wrong');
      await openingKeys.borrowFrom(await phrase.hold(platform.subtle), [delivery.header]);
      const place = { class: ARCHIVE_SLOT, scope: ARCHIVE_SLOT };
      const index = await sealer.openFromOwnFormerList(delivery, place, archiveIndexSchema, list);
      if (!index) throw new Refusal('file_damaged');
      await store.transact((tx) => {
        this.pending.set(tx, [...this.pending.get(tx), ...index.segments]);
        this.openedIds.set(tx, [...this.openedIds.get(tx), kept.id]);
      });
    });
  }
}
