import { hashedId, randomId } from '@eme/protocol/core/ids';
import { z } from 'zod';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import { defineSetting, defineSettingFamily } from '../../core/setting-keys';
import type { Table } from '../../core/store/table';
import type { Transaction } from '../../core/store/transaction';
import type { ChatFeature } from '../chat';
import type { Relations } from '../people';
import type { DeviceTrust } from './device-trust';
import type { ListId, Lists } from './lists';

const audienceSchema = z.object({
  // Release 0.1.0 stored `once` for people who were picked on a device that had no lists.
  kind: z.enum(['all', 'close', 'list', 'group', 'except', 'only']).catch('only'),
  /** Which named list, or which group. */
  id: z.string().optional(),
  /** Those who were in it when it was chosen. For `except`, those who were left out. */
  ids: z.array(z.string()),
});
export type Audience = z.infer<typeof audienceSchema>;
export type AudienceName = Omit<Audience, 'ids'>;

const chosenSchema = audienceSchema.extend({
  /** What a blurb's `audienceTag` is made from. */
  secret: z.string(),
  chosenAt: z.number().optional(),
  /** The last end of a friendship with one of its people, as it was chosen. Whoever parts later is out for good. */
  lastPartedAt: z.number().optional(),
});
export type ChosenAudience = z.infer<typeof chosenSchema>;

const LAST_CHOSEN_KEY = defineSetting('blurb-audience', chosenSchema);
const keptKeyOf = defineSettingFamily('blurb-audiences/', chosenSchema);
/** More than are ever in use, so that one which another device is about to post to is not forgotten under it. */
const KEPT_AUDIENCES = 8;

const sortedIdsOf = ({ ids }: Audience) => [...ids].sort().join();

/** Audiences with the same circle replace each other's blurbs. People picked by hand are told apart by who they are. */
export const circleOf = (audience: Audience) =>
  `${audience.kind}/${audience.kind === 'only' ? sortedIdsOf(audience) : (audience.id ?? '')}`;

export const audienceTagOf = ({ secret }: ChosenAudience, blurbId: string) => hashedId('audience', secret, blurbId);

/** The list in which an audience's people are kept from one blurb to the next. */
export const listIdOf = ({ kind, id }: AudienceName): ListId | undefined =>
  kind === 'list' ? id : kind === 'all' || kind === 'group' ? undefined : kind;

/**
 * Who gets a blurb. An audience names the people that it was chosen with. Lists and groups can only
 * narrow it afterwards, so that a change to one never widens a live blurb.
 */
export class Audiences {
  /** The lists that the user has looked over on this device. */
  private readonly confirmed: Table<true>;

  constructor(
    private readonly core: Pick<Core, 'clock' | 'platform' | 'settings' | 'store' | 'userId'>,
    private readonly trust: DeviceTrust,
    private readonly relations: Relations,
    private readonly chats: ChatFeature['chats'],
    private readonly lists: Lists,
  ) {
    this.confirmed = core.store.table('blurb-lists-confirmed');
  }

  friendIds(): string[] {
    return [...this.relations.friendIds.getState()];
  }

  /** The user's groups that have a friend in them, the most recently active first. */
  groupIds(): string[] {
    const friends = this.relations.friendIds.getState();
    return this.chats.table
      .all()
      .filter(({ id, type }) => type === 'group' && this.groupMemberIds(id).some((userId) => friends.has(userId)))
      .sort((a, b) => (b.lastActivityAt ?? 0) - (a.lastActivityAt ?? 0))
      .map(({ id }) => id);
  }

  /** With the people that its list or group has now. */
  named({ kind, id }: AudienceName): Audience {
    const listId = listIdOf({ kind, id });
    const ids = listId ? this.lists.membersOf(listId) : id ? this.groupMemberIds(id) : [];
    return id ? { kind, id, ids } : { kind, ids };
  }

  /** What a draft's audience is today. People who were picked by hand, or left out, stay so. */
  renewed(audience: Audience): Audience {
    if (audience.kind === 'only') return audience;
    const now = this.named(audience);
    return audience.kind === 'except' ? { ...now, ids: [...new Set([...audience.ids, ...now.ids])] } : now;
  }

  hasChosenBefore() {
    return this.core.settings.get(LAST_CHOSEN_KEY) !== undefined;
  }

  /** What the next blurb starts with. */
  remembered(): Audience {
    const last = this.core.settings.get(LAST_CHOSEN_KEY);
    return last?.kind === 'only' ? { kind: 'only', ids: this.readersOf(last) } : this.named(last ?? { kind: 'all' });
  }

  /**
   * Who it reaches now. The wraps, and the counts and ticks on screen, all come from here.
   * `listedIds` stands for its list while the user is changing that.
   */
  readersOf(audience: Audience & Partial<ChosenAudience>, listedIds?: string[]): string[] {
    const { kind, ids, secret, lastPartedAt = 0 } = audience;
    if (kind === 'all') return this.friendIds();
    const chosen = new Set(ids);
    const current = kind === 'only' ? chosen : new Set(listedIds ?? this.named(audience).ids);
    if (kind === 'except') return this.friendIds().filter((id) => !chosen.has(id) && !current.has(id));
    const hasStayedFriend = (id: string) => !secret || this.lists.partedAt(id) <= lastPartedAt;
    return this.friendIds().filter((id) => chosen.has(id) && current.has(id) && hasStayedFriend(id));
  }

  /** Who is ticked for it on screen: its readers, or for `except` the friends who are left out. */
  tickedIn(audience: Audience): string[] {
    const readers = new Set(this.readersOf(audience));
    return this.friendIds().filter((id) => readers.has(id) !== (audience.kind === 'except'));
  }

  /** The user has looked at who is in it, and changed the ticks from `startedAs`. Its list changes likewise. */
  confirm(audience: Audience, startedAs = this.named(audience).ids) {
    const listId = listIdOf(audience);
    return attempt(() =>
      this.core.store.transact((tx) => {
        if (!listId) return;
        this.lists.edit(tx, listId, listId === 'only' ? this.lists.membersOf(listId, tx) : startedAs, audience.ids);
        this.confirmed.put(tx, listId, true);
      }),
    );
  }

  needsConfirming(audience: AudienceName) {
    const listId = listIdOf(audience);
    return listId !== undefined && this.trust.wasRecovered && !this.confirmed.get(listId);
  }

  /** The audience of one of the user's live blurbs, if this device knows it. */
  ofBlurb({ id, content }: { id: string; content: { audienceTag: string } }): ChosenAudience | undefined {
    return this.known().find((chosen) => audienceTagOf(chosen, id) === content.audienceTag);
  }

  /** Choosing the same again changes no setting, so that a post is one request. */
  choose(tx: Transaction, { kind, id, ids }: Audience): ChosenAudience {
    const { settings, platform, clock } = this.core;
    const audience = id ? { kind, id, ids } : { kind, ids };
    const lastPartedAt = ids.reduce((last, userId) => Math.max(last, this.lists.partedAt(userId, tx)), 0);
    const isSame = (other: ChosenAudience) =>
      circleOf(other) === circleOf(audience) &&
      sortedIdsOf(other) === sortedIdsOf(audience) &&
      (other.lastPartedAt ?? 0) === lastPartedAt;
    const chosen = this.known(tx).find(isSame) ?? {
      ...audience,
      secret: randomId(platform.random),
      chosenAt: clock.now(),
      lastPartedAt,
    };
    const last = settings.get(LAST_CHOSEN_KEY, tx);
    if (last && last.secret !== chosen.secret) settings.edit(tx, keptKeyOf(last.secret), last);
    settings.edit(tx, LAST_CHOSEN_KEY, chosen);
    settings.edit(tx, keptKeyOf(chosen.secret), chosen);
    return chosen;
  }

  /** Makes sure that the user's other devices can tell these audiences, and forgets the oldest of the rest. */
  keep(tx: Transaction, inUse: ChosenAudience[]) {
    const { settings } = this.core;
    for (const chosen of inUse) settings.edit(tx, keptKeyOf(chosen.secret), chosenSchema.parse(chosen));
    const unused = this.kept(tx).filter(({ secret }) => !inUse.some((chosen) => chosen.secret === secret));
    unused.sort((a, b) => (b.chosenAt ?? 0) - (a.chosenAt ?? 0));
    for (const { secret } of unused.slice(KEPT_AUDIENCES)) settings.edit(tx, keptKeyOf(secret), null);
  }

  private kept(tx?: Transaction) {
    const { settings } = this.core;
    return settings.idsOf(keptKeyOf, tx).flatMap((secret) => settings.get(keptKeyOf(secret), tx) ?? []);
  }

  private known(tx?: Transaction) {
    const last = this.core.settings.get(LAST_CHOSEN_KEY, tx);
    return last ? [last, ...this.kept(tx)] : this.kept(tx);
  }

  private groupMemberIds(chatId: string) {
    const chat = this.chats.table.get(chatId);
    const isMine = chat?.type === 'group' && chat.state === 'active' && chat.memberIds.includes(this.core.userId);
    return isMine ? chat.memberIds.filter((id) => id !== this.core.userId) : [];
  }
}
