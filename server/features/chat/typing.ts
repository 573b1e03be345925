import { SECOND } from '@eme/protocol/core/time';
import { MAX_GROUP_MEMBERS } from '@eme/protocol/features/chat/group-revision';
import { TYPING_INTERVAL_MS, typingEvent } from '@eme/protocol/features/chat/typing';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Context } from '../../core/context';
import { isCrowd, type Seatings } from './seats';

/**
 * A screen says only "several are typing" once there are two. So in each interval a full group is told of two, and a
 * group of up to 22 of everyone.
 */
const MEMBERS_TOLD_PER_INTERVAL = 2 * MAX_GROUP_MEMBERS;

/** Stores nothing, and answers alike whether or not anyone was told. */
export function createTypingPath({ db, fanOut }: Context, seatings: Seatings) {
  const told = new RateLimiterMemory({ points: MEMBERS_TOLD_PER_INTERVAL, duration: TYPING_INTERVAL_MS / SECOND });
  return async (userId: string, conversationId: string) => {
    const sharingIds = (await seatings.current(db, conversationId))?.sharingIds;
    if (!sharingIds?.has(userId)) return;
    const { consumedPoints } = await told.penalty(conversationId, sharingIds.size);
    if (consumedPoints > MEMBERS_TOLD_PER_INTERVAL) return;
    const otherIds = [...sharingIds].filter((id) => id !== userId);
    fanOut.tell(otherIds, typingEvent, { conversationId, userId }, isCrowd(sharingIds));
  };
}
