import { parseOrRefuse } from '@eme/protocol/core/errors';
import { randomId } from '@eme/protocol/core/ids';
import { lineSchema } from '@eme/protocol/core/text';
import { z } from 'zod';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import { defineSettingFamily } from '../../core/setting-keys';
import type { Transaction } from '../../core/store/transaction';
import type { Relations } from '../people';
import { followedKeyOf } from './preferences';

export const MAX_NAMED_LISTS = 20;
export const MAX_LIST_NAME_CHARACTERS = 30;

/** `close`, `except`, `only` (the people last picked), or the id of a named list. */
export type ListId = string;

const nameSchema = z.object({ name: lineSchema(MAX_LIST_NAME_CHARACTERS) });
const nameKeyOf = defineSettingFamily('blurb-list-name/', z.string());
const membersKeyOf = (listId: ListId) =>
  defineSettingFamily(`blurb-list/${listId}/`, z.boolean(), { narrower: listId === 'except' ? 'set' : 'removed' });
/** When the friendship with this person last ended. */
const partedKeyOf = defineSettingFamily('blurb-parted/', z.number(), { narrower: 'set' });

/** The user's lists of friends. Each member is a setting of its own, so that changes on two devices both hold. */
export class Lists {
  constructor(
    private readonly core: Pick<Core, 'platform' | 'settings' | 'store'>,
    relations: Relations,
  ) {
    relations.onChange((tx, { userId }) => {
      const endedAt = relations.table.get(userId, tx)?.contactUntil ?? 0;
      if (endedAt > this.partedAt(userId, tx)) this.notePartedFrom(tx, userId, endedAt);
    });
  }

  named(tx?: Transaction) {
    const { settings } = this.core;
    return settings
      .idsOf(nameKeyOf, tx)
      .map((id) => ({ id, name: settings.get(nameKeyOf(id), tx) as string }))
      .sort((a, b) => a.name.localeCompare(b.name));
  }

  nameOf(listId: ListId) {
    return this.core.settings.get(nameKeyOf(listId));
  }

  membersOf(listId: ListId, tx?: Transaction) {
    return this.core.settings.idsOf(membersKeyOf(listId), tx);
  }

  partedAt(userId: string, tx?: Transaction) {
    return this.core.settings.get(partedKeyOf(userId), tx) ?? 0;
  }

  /** Writes only those who were added to or taken from `before`, so that what another device did meanwhile holds. */
  change(listId: ListId, before: string[], after: string[]) {
    return attempt(() => this.core.store.transact((tx) => this.edit(tx, listId, before, after)));
  }

  /** Makes a named list, or with `listId` renames one. Gives its id. */
  name(typed: string, listId?: ListId) {
    return attempt(async () => {
      const { settings, platform } = this.core;
      const others = this.named().filter(({ id }) => id !== listId);
      const isFree = ({ name }: { name: string }) =>
        others.every((list) => list.name.toLowerCase() !== name.toLowerCase());
      const schema = nameSchema
        .refine(isFree, { error: 'name_taken', path: ['name'] })
        .refine(() => listId !== undefined || others.length < MAX_NAMED_LISTS, {
          error: 'too_many_lists',
          path: ['name'],
        });
      const id = listId ?? randomId(platform.random);
      await settings.set(nameKeyOf(id), parseOrRefuse(schema, { name: typed }).name);
      return id;
    });
  }

  /** A live blurb for the list leaves its members' screens with it. */
  remove(listId: ListId) {
    return attempt(() =>
      this.core.store.transact((tx) => {
        this.edit(tx, listId, this.membersOf(listId, tx), []);
        this.core.settings.edit(tx, nameKeyOf(listId), null);
      }),
    );
  }

  edit(tx: Transaction, listId: ListId, before: string[], after: string[]) {
    const [was, is] = [new Set(before), new Set(after)];
    const changed = [...before, ...after].filter((id) => was.has(id) !== is.has(id));
    for (const id of changed) this.core.settings.edit(tx, membersKeyOf(listId)(id), is.has(id) || null);
  }

  /** They stay among those left out of "All friends except", since taking them off that would widen it. */
  private notePartedFrom(tx: Transaction, userId: string, endedAt: number) {
    const { settings } = this.core;
    const listIds = ['close', 'only', ...this.named(tx).map(({ id }) => id)];
    for (const listId of listIds) this.edit(tx, listId, [userId], []);
    if (settings.get(followedKeyOf(userId), tx)) settings.edit(tx, followedKeyOf(userId), null);
    settings.edit(tx, partedKeyOf(userId), endedAt);
  }
}
