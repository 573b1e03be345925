import { isLiveGroup, type Chat } from '@eme/client/features/chat/model';
import { DAY, HOUR } from '@eme/protocol/core/time';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { askToConfirm } from '@/components/confirm';
import { afterModals } from '@/components/modal-host';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { runAction } from '@/components/toasts';
import { useDates } from '@/core/i18n/use-dates';
import { useSession } from '@/core/session';
import { useChat, useChatMarks, useChatTitle } from '../hooks/use-chats';
import { deleteChat } from '../hooks/use-deleting';
import { useListTexts } from '../list-texts';
import { closeChat } from '../open-chat';
import { useChatTexts } from '../texts';

const MUTES = [
  ['forHour', HOUR],
  ['forEightHours', 8 * HOUR],
  ['forDay', DAY],
  ['forWeek', 7 * DAY],
  ['forGood', undefined],
] as const;

/** Unmutes a muted chat, and otherwise asks for how long. */
export function MuteRow({ chatId, onDone }: { chatId: string; onDone?: () => void }) {
  const t = useListTexts();
  const dates = useDates();
  const { list } = useSession().chat;
  const { isMuted, mutedUntil } = useChatMarks(chatId);
  const [isChoosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);
  const mute = (forMs?: number) =>
    runAction(
      () => list.mute(chatId, forMs),
      () => {
        close();
        onDone?.();
      },
    );

  if (isMuted) {
    const hint = mutedUntil ? t('mutedUntil', { time: dates.coming(mutedUntil) }) : t('mutedForGood');
    const unmute = () => runAction(() => list.unmute(chatId), onDone);
    return <OptionRow icon={Bell} label={t('unmute')} hint={hint} onPress={unmute} />;
  }
  return (
    <>
      <OptionRow icon={BellOff} label={t('mute')} hint={t('muteHint')} onPress={() => setChoosing(true)} />
      {isChoosing && (
        <Sheet title={t('mute')} onClose={close}>
          {MUTES.map(([label, forMs]) => (
            <OptionRow key={label} label={t(label)} onPress={() => mute(forMs)} />
          ))}
        </Sheet>
      )}
    </>
  );
}

export function DeleteChatRow({ chat, before }: { chat: Chat; before?: () => void }) {
  const t = useListTexts();
  const action = useChatTexts()('delete');
  const session = useSession();

  async function ask() {
    before?.();
    const message = [t('deleteHint'), isLiveGroup(chat, session.userId) && t('deleteGroupHint')]
      .filter(Boolean)
      .join(' ');
    if (!(await askToConfirm({ title: t('deleteTitle'), message, action, danger: true }))) return;
    closeChat(chat.id);
    // Once its composer has gone, which would otherwise save the draft again.
    afterModals(() => runAction(() => deleteChat(session, chat.id)));
  }

  return <OptionRow danger icon={Trash} label={t('deleteChat')} onPress={ask} />;
}

function LoadedMenu({ chat, close }: { chat: Chat; close: () => void }) {
  const t = useListTexts();
  const { list } = useSession().chat;
  const { id } = chat;
  const { isPinned, isArchived, isUnread } = useChatMarks(id);

  function markUnread() {
    // An open chat is being read.
    closeChat(id);
    return list.setMarkedUnread(id, true);
  }

  return (
    <Sheet title={useChatTitle(chat)} onClose={close}>
      <OptionRow
        icon={isPinned ? PinOff : Pin}
        label={t(isPinned ? 'unpin' : 'pin')}
        onPress={() => runAction(() => list.setPinned(id, !isPinned), close)}
      />
      <OptionRow
        icon={isUnread ? CheckCheck : MessageSquareDot}
        label={t(isUnread ? 'markRead' : 'markUnread')}
        onPress={() => runAction(isUnread ? () => list.markRead(id) : markUnread, close)}
      />
      <MuteRow chatId={id} onDone={close} />
      <OptionRow
        icon={isArchived ? ArchiveRestore : Archive}
        label={t(isArchived ? 'unarchive' : 'archive')}
        onPress={() => runAction(() => list.setArchived(id, !isArchived), close)}
      />
      <DeleteChatRow chat={chat} before={close} />
    </Sheet>
  );
}

/** What holding or right-clicking a chat's row offers. */
export function ChatMenu({ chatId, close }: { chatId: string; close: () => void }) {
  const chat = useChat(chatId);
  return chat && <LoadedMenu chat={chat} close={close} />;
}
