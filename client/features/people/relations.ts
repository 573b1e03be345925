import type { LogEntry } from '@eme/protocol/core/logs';
import {
  isContact,
  listRelationsEndpoint,
  relationChangedEvent,
  setStanceEndpoint,
  type Relation,
  type Stance,
} from '@eme/protocol/features/people/api';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import { defineSettingFamily } from '../../core/setting-keys';
import type { Table } from '../../core/store/table';
import type { Transaction } from '../../core/store/transaction';
import { ifStillAllowed } from '../../core/sync/restore';
import type { People } from './people';

type RelationListener = (tx: Transaction, relation: Relation) => void | Promise<void>;

/** In private settings: the user asked or accepted this person themselves. */
export const consentKeyOf = defineSettingFamily('friend/', z.boolean());

export class Relations {
  /** The relations as the server reports them. */
  readonly table: Table<Relation & { contactUntil?: number; stanceAt?: number; stanceSeq?: number }>;
  /** Contacts whom the user's private settings also name as friends. The server can shorten this list, but never add to it. */
  readonly friendIds = createStore<ReadonlySet<string>>(() => new Set());
  private readonly listeners: RelationListener[] = [];

  constructor(
    private readonly core: Pick<
      Core,
      'api' | 'lifetime' | 'logs' | 'sealer' | 'settings' | 'store' | 'sync' | 'userId'
    >,
    private readonly people: People,
  ) {
    this.table = core.store.table('relations', 8);
    this.table.rows.subscribe(() => this.deriveFriends());
    core.settings.values.subscribe(() => this.deriveFriends());

    core.logs.on(relationChangedEvent, {
      prepare: (entries) => people.ensure(entries.map(({ data }) => data.userId)),
      apply: (tx, entry) => this.record(tx, entry.data, entry),
    });
    core.sync.beforeLogs(async ({ since, restoredTo }) => {
      if (restoredTo !== null) await this.restate(restoredTo);
      if (since === 0) await this.fetchAll();
    });
    core.sync.finished.listen(() => core.lifetime.background(core.sealer.warm([...this.friendIds.getState()])));
  }

  onChange(listener: RelationListener) {
    this.listeners.push(listener);
  }

  stanceTo(userId: string, tx?: Transaction): Stance {
    return this.table.get(userId, tx)?.stance ?? 'none';
  }

  /** A device that was away learns that a friendship has ended before it reads what was sent during it. */
  wasContactAt(userId: string, at: number, tx: Transaction) {
    return at <= (this.table.get(userId, tx)?.contactUntil ?? 0);
  }

  change(userId: string, stance: Stance) {
    return attempt(() => this.setStance(userId, stance));
  }

  /** Needs the server, and throws its refusal. Resolves once this device shows the result. */
  async setStance(userId: string, stance: Stance) {
    const { api, logs, settings } = this.core;
    const consent = () => settings.set(consentKeyOf(userId), stance === 'open' || null);
    // Consent alone makes no friend, so it is given first and withdrawn last: a failure halfway changes nothing.
    if (stance === 'open') await consent();
    await api.call(setStanceEndpoint, { userId, stance });
    if (stance !== 'open') await consent();
    await logs.catchUp([this.core.userId]);
  }

  private async fetchAll() {
    const relations = await this.core.api.listAll(listRelationsEndpoint);
    await this.people.ensure(relations.map(({ userId }) => userId));
    await this.core.store.transact(async (tx) => {
      const listed = new Set(relations.map(({ userId }) => userId));
      for (const { userId } of this.table.all(tx)) if (!listed.has(userId)) this.table.remove(tx, userId);
      for (const relation of relations) await this.record(tx, relation);
    });
  }

  /** Tells a restored server of the friendships and blocks that it has lost. Each side says its own half. */
  private async restate(restoredTo: number) {
    const { api, logs, settings } = this.core;
    for (const { userId, stance, stanceAt = 0, stanceSeq } of this.table.all()) {
      // The private settings say whether another of the user's devices has decided otherwise since.
      const stillHolds = (stance === 'open') === Boolean(settings.get(consentKeyOf(userId)));
      if (stanceAt <= restoredTo || !stillHolds) continue;
      // If the server still has this change, anything else that it says now was decided later.
      if (stanceSeq && (await logs.isOnServer(this.core.userId, stanceSeq))) continue;
      await ifStillAllowed(api.call(setStanceEndpoint, { userId, stance }));
    }
  }

  private async record(tx: Transaction, relation: Relation, entry?: LogEntry) {
    const before = this.table.get(relation.userId, tx);
    const contactUntil = isContact(before) && !isContact(relation) ? entry?.at : before?.contactUntil;
    const isSameStance = relation.stance === (before?.stance ?? 'none');
    const [stanceAt, stanceSeq] = isSameStance ? [before?.stanceAt, before?.stanceSeq] : [entry?.at, entry?.seq];
    this.table.put(tx, relation.userId, { ...relation, contactUntil, stanceAt, stanceSeq });
    for (const listener of this.listeners) await listener(tx, relation);
  }

  private deriveFriends() {
    const ids = this.table
      .all()
      .filter((relation) => isContact(relation) && this.core.settings.get(consentKeyOf(relation.userId)))
      .map(({ userId }) => userId);
    const current = this.friendIds.getState();
    if (ids.length !== current.size || ids.some((id) => !current.has(id))) this.friendIds.setState(new Set(ids), true);
  }
}
