import { pairIdOf } from '@eme/protocol/core/ids';
import { CLOCK_SLACK_MS } from '@eme/protocol/core/sealed-state';
import { responseSlotFor } from '@eme/protocol/features/blurbs/api';
import type { Core } from '../../core/core';
import type { ChatFeature, ChatMessage } from '../chat';
import { postedAtOf, type Feed } from './feed';
import { SEEN_BY_KEY } from './preferences';
import type { Blurb, StateTables } from './state-tables';
import { goingIdsOf, positionsIn, totalsOf, type Response } from './tally';

/** What one person has done with one of the user's blurbs. */
export interface Answer {
  userId: string;
  /** `waiting`: they are in, past the last place. */
  place?: 'in' | 'waiting' | 'maybe';
  choice?: string;
  emoji?: string;
  hasSeen: boolean;
}

const PLACE_ORDER = { in: 0, waiting: 1, maybe: 2 };

/** The author's view of the responses to their blurbs. */
export class Answers {
  constructor(
    private readonly core: Pick<Core, 'settings' | 'store' | 'userId'>,
    private readonly chats: ChatFeature['chats'],
    private readonly tables: StateTables,
    private readonly feed: Feed,
  ) {}

  /** The responses that count, and who has responded with something that this device cannot open. */
  responsesTo(blurb: Blurb) {
    const { responses: table } = this.tables;
    const slot = responseSlotFor(blurb);
    const rows = table.table.all().filter((row) => row.slot === slot && !row.gone && row.ownerId !== this.core.userId);
    const responses = rows.flatMap(({ ownerId }) => this.responseFrom(ownerId, blurb) ?? []);
    return { responses, unopenedIds: rows.flatMap(({ ownerId, value }) => (value ? [] : ownerId)) };
  }

  responseFrom(userId: string, blurb: Blurb): Response | undefined {
    const value = this.tables.responses.currentOf(userId, responseSlotFor(blurb));
    return value?.id === blurb.id && this.feed.mayShow(value) ? { ...value.content, userId } : undefined;
  }

  /** Those who are in come first, in their order; those who have only seen it come last. */
  to(blurb: Blurb): Answer[] {
    const { plan, poll } = blurb.content;
    const { responses, unopenedIds } = this.responsesTo(blurb);
    const goingIds = plan ? goingIdsOf(blurb.content, responses, unopenedIds) : [];
    const positionOf = positionsIn(poll?.choices ?? []);
    const showsSeen = this.core.settings.get(SEEN_BY_KEY) === true;
    const responseOf = new Map(responses.map((response) => [response.userId, response]));
    const answers = [...new Set([...goingIds, ...responseOf.keys()])].map((userId, index): Answer => {
      const response = responseOf.get(userId);
      const isIn = index < goingIds.length;
      const isMaybe = plan && response?.answer === 'maybe';
      return {
        userId,
        place: isIn ? (index < (plan?.places ?? Infinity) ? 'in' : 'waiting') : isMaybe ? 'maybe' : undefined,
        choice: poll && response && poll.choices[positionOf(response) ?? -1],
        emoji: response?.emoji ?? undefined,
        hasSeen: showsSeen && response?.seen === true,
      };
    });
    const rankOf = (answer: Answer) => (answer.place ? PLACE_ORDER[answer.place] : isActive(answer) ? 3 : 4);
    return answers.filter((answer) => isActive(answer) || answer.hasSeen).sort((a, b) => rankOf(a) - rankOf(b));
  }

  totalsOf(blurb: Blurb) {
    const { poll } = blurb.content;
    return poll && totalsOf(poll.choices, this.responsesTo(blurb).responses);
  }

  /** Whether someone has answered its plan or voted in its poll. */
  isAnswered(blurb: Blurb) {
    return blurb.content.tally !== undefined || this.to(blurb).some(({ place, choice }) => place ?? choice);
  }

  /** Each friend's latest reply, by user id. Replies are ordinary messages, so they are read from the chats. */
  repliesTo(blurb: Blurb): Promise<Record<string, string>> {
    const since = postedAtOf(blurb) - CLOCK_SLACK_MS;
    const { userId, store } = this.core;
    const active = this.chats.table
      .all()
      .filter((chat) => chat.type === 'direct' && (chat.lastActivityAt ?? 0) >= since);
    const isReply = ({ senderId, content: { replyTo } }: ChatMessage) =>
      senderId !== userId && replyTo?.type === 'blurb' && replyTo.blurbId === blurb.id;
    return store.transact(async (tx) => {
      const replies: Record<string, string> = {};
      for (const { id } of active) {
        await this.chats.timelines.walkBack(tx, id, (item) => {
          if (item.type !== 'message') return true;
          if (isReply(item) && id === pairIdOf(userId, item.senderId)) replies[item.senderId] ??= item.content.text;
          return item.at >= since;
        });
      }
      return replies;
    });
  }
}

/** More than having seen it. */
export const isActive = ({ place, choice, emoji }: Answer) => (place ?? choice ?? emoji) !== undefined;
