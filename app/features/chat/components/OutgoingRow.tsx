import type { OutgoingMessage } from '@eme/client/features/chat/model';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { runAction } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { useSession } from '@/core/session';
import { useOpenChat } from '../hooks/use-open-chat';
import { useChatTexts } from '../texts';
import { BubbleWithMenu } from './BubbleWithMenu';

interface Props {
  outgoing: OutgoingMessage;
  isBehindFailed: boolean;
}

export const OutgoingRow = memo(function OutgoingRow({ outgoing, isBehindFailed }: Props) {
  const t = useChatTexts();
  const common = useCommonTexts();
  const errorText = useErrorTexts();
  const { outbound, actions } = useSession().chat;
  const { chatId } = useOpenChat();
  const { id, kind, queue, payload, queuedAt, state, reason } = outgoing;
  const hasFailed = state === 'failed';
  const setback = state === 'sending' ? queue !== chatId && t('longUpload') : reason && errorText(reason);
  const why = isBehindFailed ? t('behindFailed') : setback;
  return (
    <View style={styles.row}>
      <BubbleWithMenu
        subject={{ outgoing }}
        content={payload}
        at={queuedAt}
        status={isBehindFailed ? 'waiting' : state}
      />
      {why && (
        <Txt size="caption" color={hasFailed ? 'error' : 'quiet'} style={styles.reason}>
          {hasFailed ? `${t('failed')}. ${why}` : why}
        </Txt>
      )}
      {(state !== 'sending' || kind === 'upload') && (
        <View style={styles.actions}>
          {hasFailed && (
            <Button look="text" label={common('retry')} onPress={() => runAction(() => outbound.retry(id))} />
          )}
          <Button
            look="text"
            label={state === 'sending' ? t('cancelUpload') : common('remove')}
            onPress={() => runAction(() => actions.takeBack(chatId, id))}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: { paddingHorizontal: theme.space.lg, paddingVertical: 2 },
  reason: { textAlign: 'right', paddingTop: theme.space.xs },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
}));
