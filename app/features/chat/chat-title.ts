import { isChatWithSelf, otherMemberIds, type Chat } from '@eme/client/features/chat/model';
import type { Session } from '@eme/client/session';
import { isolate } from '@/core/i18n/direction';
import { usePeopleTexts } from '@/features/people/wording';
import { useGroupTexts } from './group-texts';
import { useListTexts } from './list-texts';

/** More would not fit on a row. */
const NAMES_IN_TITLE = 5;

export const nameOf = ({ people }: Session, userId: string) =>
  people.profiles.get(userId)?.displayName ?? usePeopleTexts.now('someone');

/** A group's title, or the other people's names. */
export function titleOf(session: Session, chat: Chat) {
  if (isChatWithSelf(chat)) return useListTexts.now('self');
  const names = otherMemberIds(chat, session.userId)
    .slice(0, NAMES_IN_TITLE)
    .map((id) => nameOf(session, id));
  return chat.title ?? ((names.length === 1 ? names : names.map(isolate)).join(', ') || useGroupTexts.now('group'));
}
