import { typingEvent } from '@eme/protocol/features/chat/typing';
import type { Context } from '../../core/context';
import { sharingIn, memberships } from './membership';

/** Stores nothing, and answers alike whether or not anyone was told. */
export async function relayTyping({ db, fanOut }: Context, userId: string, conversationId: string) {
  const members = await memberships(db).where('members.conversationId', '=', conversationId).execute();
  const userIds = new Set(sharingIn(members).map((member) => member.userId));
  if (userIds.delete(userId)) fanOut.tell(userIds, typingEvent, { conversationId, userId });
  return {};
}
