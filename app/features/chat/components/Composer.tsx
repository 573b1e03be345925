import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, type TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { IconButton } from '@/components/IconButton';
import { PrivateInput } from '@/components/PrivateInput';
import { Txt } from '@/components/Txt';
import { directionOf, type Direction } from '@/core/i18n/direction';
import { directionProps } from '@/core/i18n/direction-props';
import { useComposer } from '../hooks/use-composer';
import { useChatTexts } from '../texts';
import { MessageQuote } from './MessageQuote';

/** Safari ends a composition before its Enter arrives, and marks that key only with this code. */
const IME_KEY_CODE = 229;

function isSendKey({ nativeEvent }: TextInputKeyPressEvent) {
  const { key, shiftKey, isComposing, keyCode } = nativeEvent as Partial<KeyboardEvent>;
  return Platform.OS === 'web' && key === 'Enter' && !shiftKey && !isComposing && keyCode !== IME_KEY_CODE;
}

// Not in `memo`: there React 19.2 never updates the effect events that its hooks use.
export function Composer() {
  const t = useChatTexts();
  const { theme } = useUnistyles();
  const { text, type, canSend, send, attachments, replyKey, cancelReply } = useComposer();
  const isEmpty = text === '' && attachments.count === 0 && !attachments.isPreparing;
  const input = useRef<TextInput>(null);
  const direction = directionOf(text);

  useEffect(() => {
    // After the menu that chose the reply has given the focus back.
    const timer = replyKey === undefined ? undefined : setTimeout(() => input.current?.focus());
    return () => clearTimeout(timer);
  }, [replyKey]);

  function submit() {
    input.current?.focus();
    void send();
  }

  return (
    <>
      {attachments.panel}
      <View style={styles.bar}>
        {replyKey !== undefined && (
          <View style={styles.line}>
            <View style={styles.grow}>
              <MessageQuote messageKey={replyKey} />
            </View>
            <IconButton icon={X} label={t('cancelReply')} onPress={cancelReply} />
          </View>
        )}
        {attachments.tray}
        <View style={styles.line}>
          {attachments.takeover ?? (
            <>
              {attachments.button}
              <PrivateInput
                ref={input}
                aria-label={t('message')}
                placeholder={t('message')}
                placeholderTextColor={theme.colors.onBarQuiet}
                multiline
                value={text}
                onChangeText={type}
                onKeyPress={(event) => {
                  if (!isSendKey(event)) return;
                  event.preventDefault();
                  submit();
                }}
                {...directionProps(direction)}
                style={[styles.input, styles.directed(direction)]}
              />
            </>
          )}
          {attachments.idleAction && (attachments.takeover || isEmpty) ? (
            attachments.idleAction
          ) : (
            <IconButton
              icon={SendHorizontal}
              label={t('send')}
              color="onGold"
              fill="gold"
              disabled={!canSend}
              onPress={submit}
            />
          )}
        </View>
      </View>
    </>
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
