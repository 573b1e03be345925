import { devicesChangedEvent } from '@eme/protocol/core/devices';
import {
  changedPeopleEndpoint,
  getPersonEndpoint,
  listRelationsEndpoint,
  lookUpPeopleEndpoint,
  profileChangedEvent,
  searchPeopleEndpoint,
  setStanceEndpoint,
} from '@eme/protocol/features/people/api';
import type { ServerFeature } from '../../core/context';
import type { Work } from '../../core/database/database';
import { findPeople, getPerson, indexForSearch, searchDirectory } from './directory';
import { endRelationsOf } from './account-deletion';
import { acquaintancesOf, listRelations, setStance } from './relations';
import { peopleMigrations } from './tables';

const acquaintanceIds = async ({ db }: Work, userId: string) =>
  (await acquaintancesOf(db, userId).execute()).map((row) => row.userId);

export const peopleFeature: ServerFeature = {
  migrations: peopleMigrations,
  register(context, { router }) {
    const { db, hooks, fanOut } = context;

    router.on(searchPeopleEndpoint, async ({ q }, { userId }) => {
      await context.limits.spend('search', userId);
      return { items: await searchDirectory(context, userId, q) };
    });
    router.on(getPersonEndpoint, ({ id }) => getPerson(context, db, id));
    router.on(lookUpPeopleEndpoint, async ({ userIds }) => ({ items: await findPeople(context, db, userIds) }));
    router.on(changedPeopleEndpoint, async ({ since }, { userId }) => {
      const changed = await db
        .selectFrom('users')
        .select('id')
        .where('id', 'in', acquaintancesOf(db, userId))
        .where('updatedAt', '>=', since)
        .execute();
      return { userIds: changed.map(({ id }) => id) };
    });
    router.on(listRelationsEndpoint, ({ after }, { userId }) => listRelations(db, userId, after));
    router.on(setStanceEndpoint, ({ userId, stance }, caller) => setStance(context, caller.userId, userId, stance));

    hooks.accountDeleted.add((userId) => endRelationsOf(context, userId));
    hooks.devicesChanged.add(async (work, userId) => {
      const audience = await acquaintanceIds(work, userId);
      work.afterCommit(() => fanOut.tell(audience, devicesChangedEvent, { userId }));
    });
    hooks.profileChanged.add(async (work, userId) => {
      const person = await getPerson(context, work.db, userId);
      await indexForSearch(work.db, person);
      const audience = await acquaintanceIds(work, userId);
      work.afterCommit(() => fanOut.tell(audience, profileChangedEvent, person));
    });
  },
};
