import type { Notice } from '@eme/client/core/notices';
import type { Session } from '@eme/client/session';
import type { Wording } from '@/core/notice-wording';
import { nameOf, titleOf } from '@/features/chat/wording';
import { useCallTexts } from './texts';

export function callWording(session: Session, notice: Notice & { type: 'ring' | 'missed-call' }): Wording {
  const { type, chatId, callerId, callKind } = notice;
  const chat = session.chat.chats.table.get(chatId);
  const name = nameOf(session, callerId);
  const what = useCallTexts.now(`${type === 'ring' ? 'ring' : 'missed'}-${callKind}`);
  const words =
    chat?.type === 'group'
      ? { title: titleOf(session, chat), body: useCallTexts.now('fromPerson', { what, name }) }
      : { title: name, body: what };
  return { ...words, opens: { screen: 'chat', id: chatId }, personId: callerId };
}
