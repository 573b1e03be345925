import type { Room } from '@eme/protocol/features/calls/api';
import { Avatar } from '@/components/Avatar';
import { useFeatureParts } from '@/core/feature';
import { useSession, useTableRow } from '@/core/session';
import { ChatAvatar, titleOf } from '@/features/chat';
import { usePeopleTexts } from '@/features/people';

const POSTER_AVATAR = 120;

/** A person's name, or for a booking's id its guest's. */
export function useNameInCall(personId: string) {
  const t = usePeopleTexts();
  const session = useSession();
  const person = useTableRow(session.people.profiles, personId);
  const [guestNameOf] = useFeatureParts('guestNameOf');
  return person?.displayName ?? guestNameOf?.(session, personId) ?? t('someone');
}

export function useRoomLook(room: Room) {
  const session = useSession();
  const chat = useTableRow(session.chat.chats.table, 'conversationId' in room ? room.conversationId : undefined);
  const guestName = useNameInCall('bookingId' in room ? room.bookingId : '');
  return chat
    ? { title: titleOf(session, chat), avatar: <ChatAvatar chat={chat} size={POSTER_AVATAR} /> }
    : { title: guestName, avatar: <Avatar name={guestName} size={POSTER_AVATAR} /> };
}
