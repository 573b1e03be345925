import type { ChatMessage } from '@eme/client/features/chat/model';
import { MAX_PINNED_MESSAGES } from '@eme/protocol/features/chat/messages';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Forward from 'lucide-react-native/icons/forward';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { askToConfirm } from '@/components/confirm';
import { copyText } from '@/components/copy-text';
import { EmojiSheet } from '@/components/EmojiSheet';
import { Icon } from '@/components/Icon';
import { QuickEmoji, useRememberEmoji } from '@/components/QuickEmoji';
import { runAction } from '@/components/toasts';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useSession } from '@/core/session';
import { useOpenChat, type OpenMenu } from '../hooks/use-open-chat';
import { useTimelineItem } from '../hooks/use-timeline-item';
import { useMessageKinds, type AnyContent } from '../message-kinds';
import { useMessageTexts } from '../message-texts';
import { useChatTexts } from '../texts';
import { LiftedMessage } from './LiftedMessage';
import { useReactionsTo } from './reactions';

function useClose() {
  const { state } = useOpenChat();
  return () => state.setState({ menu: undefined });
}

function MenuAction({
  icon,
  label,
  danger,
  run,
}: {
  icon: LucideIcon;
  label: string;
  danger?: boolean;
  run: () => unknown;
}) {
  const close = useClose();
  const press = () => {
    close();
    run();
  };
  return (
    <Touchable style={styles.action} onPress={press}>
      <Icon of={icon} color={danger ? 'error' : 'goldText'} />
      <Txt size="caption" weight="medium" color={danger ? 'error' : 'text'} centered>
        {label}
      </Txt>
    </Touchable>
  );
}

function CopyAction({ content }: { content: AnyContent }) {
  const common = useCommonTexts();
  const hasText = useMessageKinds().viewOf(content)?.showsText && content.text !== '';
  return hasText && <MenuAction icon={Copy} label={common('copy')} run={() => copyText(content.text)} />;
}

function PinAction({ messageKey }: { messageKey: string }) {
  const t = useMessageTexts();
  const { pinned } = useSession().chat;
  const { chatId } = useOpenChat();
  const keys = pinned.keysIn(chatId);
  const isPinned = keys.includes(messageKey);
  async function toggle() {
    const question = {
      title: t('replacePinTitle'),
      message: t('replacePinHint', { count: MAX_PINNED_MESSAGES }),
      action: t('pin'),
    };
    if (!isPinned && keys.length === MAX_PINNED_MESSAGES && !(await askToConfirm(question))) return;
    await runAction(() => pinned.setPinned(chatId, messageKey, !isPinned));
  }
  return <MenuAction icon={isPinned ? PinOff : Pin} label={t(isPinned ? 'unpin' : 'pin')} run={toggle} />;
}

function MenuCard({ menu, top, children }: { menu: OpenMenu; top?: ReactNode; children: ReactNode }) {
  return (
    <LiftedMessage {...menu} onClose={useClose()}>
      {top && <View style={styles.top}>{top}</View>}
      <View style={styles.actions}>{children}</View>
    </LiftedMessage>
  );
}

function SentMenu({ message, menu, canWrite }: { message: ChatMessage; menu: OpenMenu; canWrite: boolean }) {
  const t = useMessageTexts();
  const chatTexts = useChatTexts();
  const { userId, chat } = useSession();
  const { chatId, state } = useOpenChat();
  const close = useClose();
  const remember = useRememberEmoji();
  const reaction = useReactionsTo(message)[userId];
  const [isChoosing, setChoosing] = useState(false);
  const { key } = message;
  const chosen = [message];

  const react = (emoji: string) =>
    void runAction(() => chat.actions.react(chatId, key, emoji === reaction ? null : emoji), close);

  if (isChoosing) {
    const pick = (emoji: string) => {
      remember(emoji);
      react(emoji);
    };
    return <EmojiSheet onPick={pick} onClose={close} />;
  }
  return (
    <MenuCard
      menu={menu}
      top={canWrite && <QuickEmoji count={5} chosen={reaction} onPick={react} onMore={() => setChoosing(true)} />}
    >
      {canWrite && (
        <MenuAction
          icon={Reply}
          label={chatTexts('reply')}
          run={() => state.setState({ replyKey: key, editKey: undefined })}
        />
      )}
      {canWrite && chat.edits.canEdit(message) && (
        <MenuAction icon={Pencil} label={t('edit')} run={() => state.setState({ editKey: key })} />
      )}
      {chat.forwarding.canForward(message) && (
        <MenuAction icon={Forward} label={t('forward')} run={() => state.setState({ chosen, sheet: 'forward' })} />
      )}
      <CopyAction content={menu.bubble.content} />
      {canWrite && <PinAction messageKey={key} />}
      <MenuAction icon={CircleCheck} label={t('select')} run={() => state.setState({ chosen, isSelecting: true })} />
      <MenuAction icon={Info} label={t('details')} run={() => state.setState({ chosen, sheet: 'details' })} />
      <MenuAction
        danger
        icon={Trash}
        label={chatTexts('delete')}
        run={() => state.setState({ chosen, sheet: 'delete' })}
      />
    </MenuCard>
  );
}

export function MessageMenu({ canWrite }: { canWrite: boolean }) {
  const t = useChatTexts();
  const { actions } = useSession().chat;
  const { chatId, state } = useOpenChat();
  const menu = useStore(state, (open) => open.menu);
  const latest = useTimelineItem(menu?.bubble.messageKey);
  if (!menu) return null;
  const { subject } = menu;
  if ('message' in subject) {
    const message = latest === undefined ? subject.message : latest;
    return message?.type === 'message' && <SentMenu message={message} menu={menu} canWrite={canWrite} />;
  }
  return (
    <MenuCard menu={menu}>
      <CopyAction content={menu.bubble.content} />
      <MenuAction
        danger
        icon={Trash}
        label={t('delete')}
        run={() => runAction(() => actions.takeBack(chatId, subject.outgoing.id))}
      />
    </MenuCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  top: { padding: theme.space.sm, borderBottomWidth: 1, borderColor: theme.colors.neutral },
  actions: { flexDirection: 'row', flexWrap: 'wrap', padding: theme.space.xs },
  action: {
    // Four to a row, and fewer when the text is large.
    width: theme.type.caption.fontSize * 5.75,
    alignItems: 'center',
    gap: theme.space.xs,
    paddingVertical: theme.space.sm,
  },
}));
