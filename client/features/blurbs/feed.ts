import { unique } from '@eme/protocol/core/collections';
import { MOOD_SLOT } from '@eme/protocol/features/blurbs/api';
import { BLURB_LIFETIME_MS } from '@eme/protocol/features/blurbs/content';
import { isContact } from '@eme/protocol/features/people/api';
import type { Core } from '../../core/core';
import type { Relations } from '../people';
import type { DeviceTrust } from './device-trust';
import { blurbsMutedKeyOf, followedKeyOf } from './preferences';
import type { SeenMarks } from './seen-marks';
import type { StateValue } from './state-table';
import type { Blurb, StateTables } from './state-tables';

export const postedAtOf = ({ content, expiresAt = 0 }: Blurb) => content.postedAt ?? expiresAt - BLURB_LIFETIME_MS;

/** What the user is shown of blurbs and moods. */
export class Feed {
  constructor(
    private readonly core: Pick<Core, 'settings' | 'userId'>,
    private readonly relations: Relations,
    private readonly trust: DeviceTrust,
    private readonly tables: StateTables,
    private readonly seenMarks: SeenMarks,
  ) {}

  /** The newest of someone's blurbs that the user may see, their own too. With `blurbId`, that one while it lives. */
  blurbOf(userId: string, blurbId?: string): Blurb | undefined {
    return this.tables.blurbs
      .allOf(userId)
      .filter((blurb) => (blurbId ?? blurb.id) === blurb.id && this.mayShow(blurb))
      .sort((a, b) => postedAtOf(b) - postedAtOf(a) || a.id.localeCompare(b.id))[0];
  }

  moodOf(userId: string) {
    const mood = this.tables.moods.currentOf(userId, MOOD_SLOT);
    return mood && this.mayShow(mood) ? mood.content : undefined;
  }

  isMuted(userId: string) {
    return this.core.settings.get(blurbsMutedKeyOf(userId)) === true;
  }

  /** Only friends are listed, since nobody else's blurbs could show. */
  mutedIds() {
    return this.core.settings.idsOf(blurbsMutedKeyOf).filter((id) => isContact(this.relations.table.get(id)));
  }

  isFollowed(userId: string) {
    return this.core.settings.get(followedKeyOf(userId)) === true;
  }

  isSeen(blurb: Blurb) {
    return this.seenMarks.has('blurb', blurb);
  }

  mentionsMe(blurb?: Blurb) {
    return blurb?.content.mentions.some(({ userId }) => userId === this.core.userId) ?? false;
  }

  /** Whose blurbs the strip shows: unseen before seen, and within each, close friends' first, then the newest. */
  authorIds(): string[] {
    const rankOf = (blurb: Blurb) => (this.isSeen(blurb) ? 2 : 0) + (blurb.content.closeFriends ? 0 : 1);
    return unique(this.tables.blurbs.table.all().map(({ ownerId }) => ownerId))
      .flatMap((ownerId) =>
        ownerId === this.core.userId || this.isMuted(ownerId) ? [] : (this.blurbOf(ownerId) ?? []),
      )
      .map((blurb) => ({ blurb, rank: rankOf(blurb) }))
      .sort((a, b) => a.rank - b.rank || postedAtOf(b.blurb) - postedAtOf(a.blurb))
      .map(({ blurb }) => blurb.ownerId);
  }

  mayShow(value: StateValue<unknown>) {
    if (value.ownerId === this.core.userId) return true;
    return isContact(this.relations.table.get(value.ownerId)) && this.trust.mayShow(value);
  }
}
