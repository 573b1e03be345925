import { responseSlotFor } from '@eme/protocol/features/blurbs/api';
import type { BlurbContent } from '@eme/protocol/features/blurbs/content';
import { isContact } from '@eme/protocol/features/people/api';
import { Signal } from '../../core/concurrency';
import type { Core } from '../../core/core';
import type { Relations } from '../people/relations';
import { blurbsMutedKeyOf, SEEN_BY_KEY, seenKeyOf } from './preferences';
import type { StateValue, StateTable } from './state-table';
import type { StateTables } from './state-tables';

export type Blurb = StateValue<BlurbContent>;

export interface BlurbAlert {
  type: 'mention' | 'reaction';
  userId: string;
  blurbId: string;
  /** The blurb's text, or the emoji. */
  text: string;
}

/** What the user is shown of other people's blurbs, moods and responses. */
export class Feed {
  /** Something that a getter of the blurbs feature returns may have changed. */
  readonly changed = new Signal();
  readonly alerts = new Signal<[BlurbAlert]>();

  constructor(
    private readonly core: Core,
    private readonly relations: Relations,
    private readonly tables: StateTables,
  ) {
    const { blurbs, moods, responses } = tables;
    const watched = [
      blurbs.table,
      moods.table,
      responses.table,
      relations.table,
      core.outbox.items,
      core.settings.approval,
    ];
    for (const store of [...watched.map(({ rows }) => rows), core.settings.values])
      store.subscribe(() => this.changed.emit());

    blurbs.changed.listen((_slot, before, after) => {
      const mentionsMe = (blurb?: Blurb) => blurb?.content.mentions.some(({ userId }) => userId === core.userId);
      const isNew = after && mentionsMe(after) && !(before?.id === after.id && mentionsMe(before));
      if (!isNew || !this.blurbOf(after.ownerId) || this.isMuted(after.ownerId) || this.isSeen(after)) return;
      this.alerts.emit({ type: 'mention', userId: after.ownerId, blurbId: after.id, text: after.content.text });
    });
    responses.changed.listen((slot, before, after) => {
      const emoji = after?.content.emoji;
      if (
        !emoji ||
        slot !== responseSlotFor(core.userId) ||
        (before?.id === after.id && before.content.emoji === emoji)
      )
        return;
      if (this.shown(responses, after.ownerId, slot))
        this.alerts.emit({ type: 'reaction', userId: after.ownerId, blurbId: after.id, text: emoji });
    });
  }

  /** The user's own too. */
  blurbOf(userId: string): Blurb | undefined {
    return this.shown(this.tables.blurbs, userId);
  }

  moodOf(userId: string) {
    return this.shown(this.tables.moods, userId)?.content;
  }

  isMuted(userId: string) {
    return this.core.settings.get(blurbsMutedKeyOf(userId)) === true;
  }

  isSeen({ ownerId, id }: Blurb) {
    return this.core.settings.get(seenKeyOf(ownerId))?.[0] === id;
  }

  /** Whose blurbs the strip shows: unseen before seen, and within each, close friends' first, then the newest. */
  authorIds(): string[] {
    const rank = (blurb: Blurb) => (this.isSeen(blurb) ? 2 : 0) + (blurb.content.closeFriends ? 0 : 1);
    return this.tables.blurbs.table
      .all()
      .flatMap(({ ownerId }) =>
        ownerId === this.core.userId || this.isMuted(ownerId) ? [] : (this.blurbOf(ownerId) ?? []),
      )
      .map((blurb) => ({ blurb, rank: rank(blurb) }))
      .sort((a, b) => a.rank - b.rank || (b.blurb.expiresAt ?? 0) - (a.blurb.expiresAt ?? 0))
      .map(({ blurb }) => blurb.ownerId);
  }

  /** Who has reacted to, or is known to have seen, the user's live blurb. */
  responses() {
    const { userId, settings } = this.core;
    const blurbId = this.blurbOf(userId)?.id;
    const slot = responseSlotFor(userId);
    return this.tables.responses.table
      .all()
      .flatMap((row) => (row.slot === slot ? (this.shown(this.tables.responses, row.ownerId, slot) ?? []) : []))
      .filter(({ id, content }) => id === blurbId && (content.emoji || (content.seen && settings.get(SEEN_BY_KEY))));
  }

  private shown<Content>(stateTable: StateTable<Content>, ownerId: string, slot?: string) {
    const note = stateTable.currentOf(ownerId, slot);
    if (!note || ownerId === this.core.userId) return note;
    return isContact(this.relations.table.get(ownerId)) && !this.core.identities.hasChanged(ownerId) ? note : undefined;
  }
}
