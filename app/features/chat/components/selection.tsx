import type { ChatMessage } from '@eme/client/features/chat/model';
import { MAX_SELECTED_MESSAGES } from '@eme/protocol/features/chat/messages';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Forward from 'lucide-react-native/icons/forward';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/toasts';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { NOTHING_CHOSEN, useOpenChat } from '../hooks/use-open-chat';
import { useShownContent } from '../hooks/use-shown-content';
import { useMessageKinds } from '../message-kinds';
import { useMessageTexts } from '../message-texts';
import { useChatTexts } from '../texts';

/** Covers a message's row while several are being selected, so that a tap anywhere on it ticks it. */
export function SelectionTick({ message }: { message: ChatMessage }) {
  const t = useMessageTexts();
  const { snippetOf } = useMessageKinds();
  const { state } = useOpenChat();
  const content = useShownContent(message);
  const isTicked = useStore(state, ({ chosen }) => chosen.some(({ key }) => key === message.key));

  function toggle() {
    const others = state.getState().chosen.filter(({ key }) => key !== message.key);
    if (isTicked) state.setState(others.length > 0 ? { chosen: others } : NOTHING_CHOSEN);
    else if (others.length < MAX_SELECTED_MESSAGES) state.setState({ chosen: [...others, message] });
    else showToast({ text: t('selectLimit', { count: MAX_SELECTED_MESSAGES }) });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      aria-label={snippetOf(content)}
      onPress={toggle}
      style={styles.tick}
    >
      <Icon of={isTicked ? CircleCheck : Circle} size={24} color={isTicked ? 'goldText' : 'placeholder'} />
    </Touchable>
  );
}

/** Stands in the composer's place while messages are selected. */
export function SelectionBar() {
  const t = useMessageTexts();
  const chatTexts = useChatTexts();
  const { forwarding } = useSession().chat;
  const { state } = useOpenChat();
  const navigation = useNavigation();
  const chosen = useStore(state, (open) => (open.isSelecting ? open.chosen : undefined));
  const cancel = () => state.setState(NOTHING_CHOSEN);
  // Back ends the selection first. Going anywhere else just goes.
  usePreventRemove(chosen !== undefined, ({ data: { action } }) =>
    ['GO_BACK', 'POP'].includes(action.type) ? cancel() : navigation.dispatch(action),
  );
  if (!chosen) return null;
  return (
    <View style={styles.bar}>
      <IconButton icon={X} label={t('cancelSelection')} onPress={cancel} />
      <Txt aria-live="polite" weight="semibold" color="onBar" style={styles.count}>
        {t('selected', { count: chosen.length })}
      </Txt>
      <IconButton
        icon={Forward}
        label={t('forward')}
        disabled={!chosen.every((message) => forwarding.canForward(message))}
        onPress={() => state.setState({ sheet: 'forward' })}
      />
      <IconButton icon={Trash} label={chatTexts('delete')} onPress={() => state.setState({ sheet: 'delete' })} />
    </View>
  );
}

const styles = StyleSheet.create((theme, { insets }) => ({
  tick: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    paddingLeft: theme.space.md,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    padding: theme.space.sm,
    paddingBottom: theme.space.sm + insets.bottom,
    backgroundColor: theme.colors.bar,
  },
  count: { flex: 1 },
}));
