import { useFocusEffect } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Smile from 'lucide-react-native/icons/smile';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, type TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { EmojiSheet } from '@/components/EmojiSheet';
import { IconButton } from '@/components/IconButton';
import { PrivateInput } from '@/components/PrivateInput';
import { Txt } from '@/components/Txt';
import { useIsWide } from '@/core/frame/panes';
import { directionOf, type Direction } from '@/core/i18n/direction';
import { directionProps } from '@/core/i18n/direction-props';
import { useCaret } from '../hooks/use-caret';
import { useComposer } from '../hooks/use-composer';
import { useOpenChat } from '../hooks/use-open-chat';
import { useMessageTexts } from '../message-texts';
import { useChatTexts } from '../texts';
import { MentionSuggestions, useMentionSuggestions } from './mentions';
import { MessageQuote } from './MessageQuote';
import { useTimerOf } from './timers';

/** Safari ends a composition before its Enter arrives, and marks that key only with this code. */
const IME_KEY_CODE = 229;
/** Longer than a slow double tap. */
const SEND_STAYS_MS = 900;

/** A key that was pressed in a browser, outside a composition. Enter counts with Ctrl or Cmd too. */
function commandKeyOf({ nativeEvent }: TextInputKeyPressEvent) {
  const { key, shiftKey, altKey, isComposing, keyCode } = nativeEvent as Partial<KeyboardEvent>;
  return Platform.OS === 'web' && !shiftKey && !altKey && !isComposing && keyCode !== IME_KEY_CODE ? key : undefined;
}

/** Send stays for a moment after it has been used, so that a second tap does not land on the microphone that takes its place. */
function useSendStays(isRecording: boolean) {
  const [sends, setSends] = useState(0);
  if (isRecording && sends === 0) setSends(1);
  useEffect(() => {
    const timer = sends > 0 && !isRecording ? setTimeout(() => setSends(0), SEND_STAYS_MS) : undefined;
    return () => clearTimeout(timer);
  }, [sends, isRecording]);
  return { sendStays: sends > 0, noteSend: () => setSends(sends + 1) };
}

function QuoteLine({ label, onCancel, children }: { label: string; onCancel: () => void; children: ReactNode }) {
  return (
    <View style={styles.line}>
      <View style={styles.grow}>{children}</View>
      <IconButton icon={X} label={label} onPress={onCancel} />
    </View>
  );
}

// Not in `memo`: there React 19.2 never updates the effect events that its hooks use.
export function Composer() {
  const t = useChatTexts();
  const messageTexts = useMessageTexts();
  const { theme } = useUnistyles();
  const { chatId, state } = useOpenChat();
  const { attachments, replyKey, cancelReply, edit, editLast, ...draft } = useComposer();
  const { text, type } = edit ?? draft;
  const caret = useCaret(text, type);
  const mentions = useMentionSuggestions(caret);
  const { sendStays, noteSend } = useSendStays(attachments.takeover !== undefined);
  const isSelecting = useStore(state, (open) => open.isSelecting);
  const hasTimer = useTimerOf(chatId) !== null;
  const isLaptop = useIsWide() && Platform.OS === 'web';
  const [isPickingEmoji, setPickingEmoji] = useState(false);
  const input = useRef<TextInput>(null);
  const direction = directionOf(text);
  const isEmpty = !edit && text === '' && attachments.count === 0 && !attachments.isPreparing;
  const canSend = edit ? edit.canSave : draft.canSend;

  // On a phone the focus brings up the keyboard, so there it comes only with a reply or an edit.
  const focusFor =
    isSelecting || isPickingEmoji ? undefined : (edit?.key ?? replyKey ?? (isLaptop ? chatId : undefined));
  useFocusEffect(
    useCallback(() => {
      // After the menu or the sheet that has just closed has given the focus back.
      const timer = focusFor === undefined ? undefined : setTimeout(() => input.current?.focus());
      return () => clearTimeout(timer);
    }, [focusFor]),
  );

  function submit() {
    input.current?.focus();
    if (!canSend) return;
    noteSend();
    void (edit ? edit.save() : draft.send());
  }

  function onKeyPress(event: TextInputKeyPressEvent) {
    const keys: Partial<Record<string, () => void>> = mentions?.keys ?? {
      Enter: submit,
      ArrowUp: isEmpty ? editLast : undefined,
      Escape: edit?.cancel ?? (replyKey === undefined ? undefined : cancelReply),
    };
    const run = keys[commandKeyOf(event) ?? ''];
    if (run) event.preventDefault();
    run?.();
  }

  return (
    // Hidden and not removed, so that chosen files outlast a selection.
    <View style={isSelecting && styles.hidden}>
      {!edit && attachments.panel}
      {mentions && (
        <MentionSuggestions
          {...mentions}
          pick={(person) => {
            mentions.pick(person);
            input.current?.focus();
          }}
        />
      )}
      <View style={styles.bar}>
        {edit && (
          <QuoteLine label={messageTexts('cancelEdit')} onCancel={edit.cancel}>
            <MessageQuote messageKey={edit.key} heading={messageTexts('editing')} />
          </QuoteLine>
        )}
        {!edit && replyKey !== undefined && (
          <QuoteLine label={t('cancelReply')} onCancel={cancelReply}>
            <MessageQuote messageKey={replyKey} />
          </QuoteLine>
        )}
        {!edit && attachments.tray}
        <View style={styles.line}>
          {attachments.takeover ?? (
            <>
              {!edit && attachments.button}
              <PrivateInput
                ref={input}
                aria-label={t('message')}
                placeholder={hasTimer ? messageTexts('disappearing') : t('message')}
                placeholderTextColor={theme.colors.onBarQuiet}
                multiline
                {...caret.inputProps}
                onKeyPress={onKeyPress}
                {...directionProps(direction)}
                style={[styles.input, styles.directed(direction)]}
              />
              {isLaptop && (
                <IconButton icon={Smile} label={messageTexts('emoji')} onPress={() => setPickingEmoji(true)} />
              )}
            </>
          )}
          {attachments.idleAction && (attachments.takeover || (isEmpty && !sendStays)) ? (
            attachments.idleAction
          ) : (
            <IconButton
              icon={edit ? Check : SendHorizontal}
              label={edit ? messageTexts('saveEdit') : t('send')}
              color="onGold"
              fill="gold"
              disabled={!canSend}
              onPress={submit}
            />
          )}
        </View>
      </View>
      {isPickingEmoji && (
        <EmojiSheet
          onPick={(emoji) => {
            caret.insert(emoji);
            setPickingEmoji(false);
          }}
          onClose={() => setPickingEmoji(false)}
        />
      )}
    </View>
  );
}

/** Stands in the composer's place, and says why. `children` is the button that lifts it. */
export function LockedComposer({ reason, children }: { reason: string; children?: ReactNode }) {
  return (
    <View style={[styles.bar, styles.locked]}>
      <Txt color="onBarQuiet" centered>
        {reason}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme, { insets }) => ({
  bar: {
    gap: theme.space.sm,
    padding: theme.space.sm,
    paddingBottom: theme.space.sm + (insets.ime > 0 ? 0 : insets.bottom),
    backgroundColor: theme.colors.bar,
  },
  locked: { minHeight: 60, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: theme.space.sm },
  hidden: { display: 'none' },
  grow: { flex: 1 },
  directed: (direction: Direction) => ({
    writingDirection: direction,
    textAlign: direction === 'rtl' ? 'right' : 'left',
  }),
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.size.touch,
    maxHeight: 120,
    paddingHorizontal: theme.space.lg,
    paddingVertical: 11,
    borderRadius: 22,
    ...theme.type.body,
    color: theme.colors.onBar,
    backgroundColor: theme.colors.barInset,
    _web: { fieldSizing: 'content' },
  },
}));
