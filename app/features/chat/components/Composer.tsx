import { isBlank } from '@eme/protocol/core/text';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef, useState } from 'react';
import { Platform, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { IconButton } from '@/components/IconButton';
import { showProblem, showToast } from '@/components/toasts';
import { useSession } from '@/core/session';
import { useChatTexts } from '../texts';

/** Safari ends a composition before its Enter arrives, and marks that key only with this code. */
const IME_KEY_CODE = 229;

function isSendKey({ nativeEvent }: TextInputKeyPressEvent) {
  const { key, shiftKey, isComposing, keyCode } = nativeEvent as Partial<KeyboardEvent>;
  return Platform.OS === 'web' && key === 'Enter' && !shiftKey && !isComposing && keyCode !== IME_KEY_CODE;
}

export function Composer({ chatId }: { chatId: string }) {
  const t = useChatTexts();
  const { theme } = useUnistyles();
  const { outbound } = useSession().chat;
  const [text, setText] = useState('');
  const input = useRef<TextInput>(null);

  async function send() {
    if (isBlank(text)) return;
    setText('');
    input.current?.focus();
    const result = await outbound.send(chatId, { kind: 'text', text });
    if (result.ok) return;
    setText((typedSince) => text + typedSince);
    if (result.problem.fields?.text === 'too_long') showToast({ text: t('tooLong'), isError: true });
    else showProblem(result.problem);
  }

  return (
    <View style={styles.bar}>
      <TextInput
        ref={input}
        aria-label={t('message')}
        placeholder={t('message')}
        placeholderTextColor={theme.colors.onBarQuiet}
        multiline
        value={text}
        onChangeText={setText}
        onKeyPress={(event) => {
          if (!isSendKey(event)) return;
          event.preventDefault();
          void send();
        }}
        style={styles.input}
      />
      <IconButton
        icon={SendHorizontal}
        label={t('send')}
        color="onGold"
        fill="gold"
        disabled={isBlank(text)}
        onPress={() => void send()}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme, { insets }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: theme.space.sm,
    padding: theme.space.sm,
    paddingBottom: theme.space.sm + (insets.ime > 0 ? 0 : insets.bottom),
    backgroundColor: theme.colors.bar,
  },
  input: {
    flex: 1,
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
