import { toOneLine } from '@eme/protocol/core/text';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '@/components/Banner';
import { askToConfirm } from '@/components/confirm';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { runAction } from '@/components/toasts';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useSession, useTableRow } from '@/core/session';
import { useOpenChat } from '../hooks/use-open-chat';
import { useShownContent } from '../hooks/use-shown-content';
import { useTimelineItem } from '../hooks/use-timeline-item';
import { useMessageKinds } from '../message-kinds';
import { useMessageTexts } from '../message-texts';

/** Shows one pinned message. A tap goes to it, and brings up the next. */
export function PinnedBar({ canWrite }: { canWrite: boolean }) {
  const t = useMessageTexts();
  const { snippetOf } = useMessageKinds();
  const { outbox, chat } = useSession();
  const { pinned } = chat;
  const { chatId, jumps } = useOpenChat();
  useTableRow(pinned.table, chatId);
  const keys = useStore(
    outbox.items.rows,
    useShallow(() => pinned.keysIn(chatId)),
  );
  // A new pin comes first, whichever was showing.
  const [turn, setTurn] = useState({ newest: keys[0], index: 0 });
  const index = turn.newest === keys[0] ? turn.index % keys.length : 0;
  const key = keys[index];
  const isUnsent = useStore(outbox.items.rows, () => key !== undefined && pinned.isUnsent(chatId, key));
  const content = useShownContent(useTimelineItem(key));
  if (key === undefined) return null;

  const title = keys.length > 1 ? t('pinnedOf', { number: index + 1, count: keys.length }) : t('pinned');
  const show = () => {
    jumps.emit(key);
    setTurn({ newest: keys[0], index: index + 1 });
  };
  const unpin = async () => {
    if (await askToConfirm({ title: t('unpinTitle'), message: t('unpinHint'), action: t('unpin') }))
      await runAction(() => pinned.setPinned(chatId, key, false));
  };
  return (
    <Banner>
      <View style={styles.bar}>
        <Touchable onPress={show} style={styles.pin}>
          <Icon of={Pin} color="goldText" />
          <View style={styles.texts}>
            <Txt size="caption" weight="semibold" color="goldText">
              {isUnsent ? t('pinning') : title}
            </Txt>
            <Txt size="small" numberOfLines={1} style={styles.line}>
              {content ? toOneLine(snippetOf(content)) : ' '}
            </Txt>
          </View>
        </Touchable>
        {canWrite && <IconButton icon={PinOff} label={t('unpinThis')} color="quiet" onPress={() => void unpin()} />}
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: theme.space.sm,
    borderBottomWidth: 1,
    borderColor: theme.colors.neutral,
    backgroundColor: theme.colors.card,
  },
  pin: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingLeft: theme.space.lg,
    paddingVertical: theme.space.sm,
  },
  texts: { flex: 1 },
  line: { textAlign: 'left' },
}));
