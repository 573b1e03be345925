import type { Result } from '@eme/client/core/result';
import type { ChatMessage } from '@eme/client/features/chat/model';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { runAction } from '@/components/toasts';
import { useSession } from '@/core/session';
import { NOTHING_CHOSEN, useOpenChat, type MessageSheetProps } from '../hooks/use-open-chat';
import { useMessageTexts } from '../message-texts';
import { DetailsSheet } from './DetailsSheet';
import { ForwardSheet } from './ForwardSheet';

function DeleteSheet({ messages, onClose, onDone }: MessageSheetProps) {
  const t = useMessageTexts();
  const { actions } = useSession().chat;
  const { chatId } = useOpenChat();
  const run = (action: () => Promise<Result>) => runAction(action, onDone);
  return (
    <Sheet title={t('deleteTitle', { count: messages.length })} onClose={onClose}>
      <OptionRow
        icon={Eraser}
        label={t('deleteForMe')}
        hint={t('deleteForMeHint')}
        onPress={() => run(() => actions.deleteForMe(chatId, ...messages.map(({ key }) => key)))}
      />
      {messages.every((message) => actions.canDeleteForEveryone(message)) && (
        <OptionRow
          danger
          icon={Trash}
          label={t('deleteForEveryone')}
          hint={t('deleteForEveryoneHint')}
          onPress={() => run(() => actions.deleteForEveryone(chatId, ...messages))}
        />
      )}
    </Sheet>
  );
}

/** Keeps the chosen messages as they are now: one that is edited changes, and one that is deleted or has disappeared drops out. */
function useFreshChoice() {
  const { timelines } = useSession().chat.chats;
  const { chatId, state } = useOpenChat();
  useEffect(() => {
    const change = (key: string, to: ChatMessage[]) => {
      const before = state.getState().chosen;
      if (!before.some((message) => message.key === key)) return;
      const chosen = before.flatMap((message) => (message.key === key ? to : message));
      state.setState(chosen.length > 0 ? { chosen } : NOTHING_CHOSEN);
    };
    const stops = [
      timelines.dropped.listen(({ key }, id) => id === chatId && change(key, [])),
      timelines.changed.listen((id, items) =>
        items.forEach((item) => id === chatId && item?.type === 'message' && change(item.key, [item])),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, [timelines, chatId, state]);
}

const SHEETS = { forward: ForwardSheet, delete: DeleteSheet, details: DetailsSheet };

/** The sheet that a message's menu or the selection bar has opened. */
export function MessageSheets() {
  const { state } = useOpenChat();
  const sheet = useStore(state, (open) => open.sheet);
  const messages = useStore(state, (open) => open.chosen);
  useFreshChoice();
  if (!sheet) return null;
  const OpenSheet = SHEETS[sheet];
  const onClose = () => state.setState(({ isSelecting }) => (isSelecting ? { sheet: undefined } : NOTHING_CHOSEN));
  return <OpenSheet messages={messages} onClose={onClose} onDone={() => state.setState(NOTHING_CHOSEN)} />;
}
