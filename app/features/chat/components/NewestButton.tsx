import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { useOpenChat } from '../hooks/use-open-chat';
import { useChatTexts } from '../texts';

/** Floats over a conversation that is scrolled up, and counts what has not been read. */
export function NewestButton() {
  const t = useChatTexts();
  const { chatId, jumps } = useOpenChat();
  const count = useStore(useSession().chat.chats.table.rows, (chats) => chats.get(chatId)?.unread ?? 0);
  const label = count > 0 ? t('newMessages', { count }) : undefined;
  return (
    <Touchable aria-label={label ?? t('toNewest')} style={styles.button} onPress={() => jumps.emit()}>
      <Icon of={ArrowDown} color="onGold" />
      {label !== undefined && (
        <Txt size="small" weight="semibold" color="onGold">
          {label}
        </Txt>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    position: 'absolute',
    bottom: theme.space.md,
    alignSelf: 'center',
    minHeight: theme.size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    borderRadius: theme.radius.pill,
    borderWidth: 2,
    borderColor: theme.colors.page,
    backgroundColor: theme.colors.goldBright,
    boxShadow: theme.shadow,
  },
}));
