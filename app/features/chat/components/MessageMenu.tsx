import type { ChatMessage } from '@eme/client/features/chat/model';
import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { askToConfirm } from '@/components/confirm';
import { copyText } from '@/components/copy-text';
import { EmojiSheet } from '@/components/EmojiSheet';
import { Icon } from '@/components/Icon';
import { ModalLayer } from '@/components/ModalLayer';
import { QuickEmoji, useRememberEmoji } from '@/components/QuickEmoji';
import { runAction } from '@/components/toasts';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useSession } from '@/core/session';
import { useOpenChat } from '../hooks/use-open-chat';
import { useTimelineItem } from '../hooks/use-timeline-item';
import { useMessageKinds, type AnyContent } from '../message-kinds';
import { useChatTexts } from '../texts';
import { useReactionsTo } from './reactions';

const EDGE = 72;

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

/** Under the message when it is in the top half of the screen, and over it otherwise. */
function MenuCard({ y, top, children }: { y: number; top?: ReactNode; children: ReactNode }) {
  const t = useChatTexts();
  const { height } = useWindowDimensions();
  const place = y < height / 2 ? { top: Math.max(EDGE, y + 8) } : { bottom: Math.max(EDGE, height - y + 44) };
  return (
    <ModalLayer label={t('messageActions')} onClose={useClose()}>
      <Animated.View entering={FadeIn.duration(200)} style={{ position: 'absolute', alignSelf: 'center', ...place }}>
        <View style={styles.card}>
          {top && <View style={styles.top}>{top}</View>}
          <View style={styles.actions}>{children}</View>
        </View>
      </Animated.View>
    </ModalLayer>
  );
}

function SentMenu({ message, y, canWrite }: { message: ChatMessage; y: number; canWrite: boolean }) {
  const t = useChatTexts();
  const { userId, chat } = useSession();
  const { actions } = chat;
  const { chatId, state } = useOpenChat();
  const close = useClose();
  const remember = useRememberEmoji();
  const chosen = useReactionsTo(message)[userId];
  const [isChoosing, setChoosing] = useState(false);

  const react = (emoji: string) =>
    void runAction(() => actions.react(chatId, message.key, emoji === chosen ? null : emoji), close);
  async function remove(scope: 'deleteForMe' | 'deleteForEveryone') {
    if (!(await askToConfirm({ title: t(scope), message: t(`${scope}Hint`), action: t('delete'), danger: true })))
      return;
    await runAction(() =>
      scope === 'deleteForMe' ? actions.deleteForMe(chatId, message.key) : actions.deleteForEveryone(chatId, message),
    );
  }

  if (isChoosing) {
    const pick = (emoji: string) => {
      remember(emoji);
      react(emoji);
    };
    return <EmojiSheet onPick={pick} onClose={close} />;
  }
  return (
    <MenuCard
      y={y}
      top={canWrite && <QuickEmoji count={5} chosen={chosen} onPick={react} onMore={() => setChoosing(true)} />}
    >
      {canWrite && <MenuAction icon={Reply} label={t('reply')} run={() => state.setState({ replyKey: message.key })} />}
      <CopyAction content={message.content} />
      <MenuAction icon={Eraser} label={t('deleteForMe')} run={() => remove('deleteForMe')} />
      {actions.canDeleteForEveryone(message) && (
        <MenuAction danger icon={Trash} label={t('deleteForEveryone')} run={() => remove('deleteForEveryone')} />
      )}
    </MenuCard>
  );
}

export function MessageMenu({ canWrite }: { canWrite: boolean }) {
  const t = useChatTexts();
  const { actions } = useSession().chat;
  const { chatId, state } = useOpenChat();
  const menu = useStore(state, (open) => open.menu);
  const latest = useTimelineItem(menu && 'message' in menu ? menu.message.key : undefined);
  if (!menu) return null;
  if ('message' in menu) {
    const message = latest === undefined ? menu.message : latest;
    return message?.type === 'message' && <SentMenu message={message} y={menu.y} canWrite={canWrite} />;
  }
  return (
    <MenuCard y={menu.y}>
      <CopyAction content={menu.outgoing.payload} />
      <MenuAction
        danger
        icon={Trash}
        label={t('delete')}
        run={() => runAction(() => actions.takeBack(chatId, menu.outgoing.id))}
      />
    </MenuCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    width: 288,
    borderRadius: theme.radius.lg,
    borderWidth: 1,
    borderColor: theme.colors.gold,
    backgroundColor: theme.colors.card,
  },
  top: { padding: theme.space.sm, borderBottomWidth: 1, borderColor: theme.colors.neutral },
  actions: { flexDirection: 'row', flexWrap: 'wrap', padding: theme.space.xs },
  action: {
    flexGrow: 1,
    flexBasis: theme.type.caption.fontSize * 5.5,
    alignItems: 'center',
    gap: theme.space.xs,
    paddingVertical: theme.space.sm,
    paddingHorizontal: 2,
  },
}));
