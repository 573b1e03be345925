import { chunk, unique } from '@eme/protocol/core/collections';
import { USERS_PER_LOOKUP } from '@eme/protocol/core/devices';
import { Refusal } from '@eme/protocol/core/errors';
import { MINUTE } from '@eme/protocol/core/time';
import { normalizeHandle } from '@eme/protocol/features/account/fields';
import {
  changedPeopleEndpoint,
  lookUpPeopleEndpoint,
  profileChangedEvent,
  searchPeopleEndpoint,
} from '@eme/protocol/features/people/api';
import type { Person } from '@eme/protocol/features/people/profile';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { Table } from '../../core/store/table';
import type { Transaction } from '../../core/store/transaction';

/** Covers a profile change that was committing as the last sync began. */
const OVERLAP_MS = MINUTE;

/** The profiles that this device has met, the user's own among them. */
export class People {
  readonly profiles: Table<Person>;
  /** Those whom the server no longer knows. Their profiles stay, so that their messages keep a name. */
  readonly gone: Table<true>;

  constructor(private readonly core: Pick<Core, 'api' | 'store' | 'sync'>) {
    this.profiles = core.store.table('people', 16);
    this.gone = core.store.table('people-gone');
    core.sync.onEvent(profileChangedEvent, async (person) => {
      if (this.profiles.get(person.id)) await core.store.transact((tx) => this.remember(tx, [person]));
    });
    core.sync.addFeature('people', async ({ since }) => {
      const { userIds } = await core.api.call(changedPeopleEndpoint, { since: Math.max(0, since - OVERLAP_MS) });
      await this.refresh(userIds.filter((userId) => this.profiles.get(userId)));
    });
  }

  search(query: string) {
    return attempt(async () => (await this.core.api.call(searchPeopleEndpoint, { q: query })).items);
  }

  /** Finds the person that a profile link names. */
  findByHandle(handle: string) {
    return attempt(async () => {
      const wanted = normalizeHandle(handle);
      const known = this.profiles.all().find((person) => person.handle === wanted);
      const found =
        known ??
        (await this.core.api.call(searchPeopleEndpoint, { q: wanted })).items.find(
          (person) => person.handle === wanted,
        );
      if (!found) throw new Refusal('not_found');
      await this.core.store.transact((tx) => this.remember(tx, [found]));
      return found;
    });
  }

  remember(tx: Transaction, people: Person[]) {
    for (const person of people) {
      if (JSON.stringify(this.profiles.get(person.id, tx)) !== JSON.stringify(person))
        this.profiles.put(tx, person.id, person);
    }
  }

  /** Fetches only those who have never been met. */
  ensure(userIds: string[]) {
    return this.refresh(userIds.filter((userId) => !this.profiles.get(userId)));
  }

  /** A deleted account looks like a friendship that has ended, until the server is asked. */
  checkExists(userId: string) {
    return attempt(() => this.refresh([userId]));
  }

  private async refresh(userIds: string[]) {
    for (const some of chunk(unique(userIds), USERS_PER_LOOKUP)) {
      const { items } = await this.core.api.call(lookUpPeopleEndpoint, { userIds: some });
      await this.core.store.transact((tx) => {
        this.remember(tx, items);
        for (const userId of some) {
          if (!items.some(({ id }) => id === userId)) this.gone.put(tx, userId, true);
          else if (this.gone.get(userId, tx)) this.gone.remove(tx, userId);
        }
      });
    }
  }
}
