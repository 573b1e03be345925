import Mic from 'lucide-react-native/icons/mic';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { clockText } from '@/core/i18n/clock-text';
import type { Recorder } from '../hooks/use-recorder';
import { useMediaTexts } from '../texts';

const CANCEL_DISTANCE = 90;

/** Hold it to record. A tap, which is also what a keyboard or a screen reader gives, records until it is tapped again. */
export function RecordButton({ recorder: { phase, start, finish, release } }: { recorder: Recorder }) {
  const t = useMediaTexts();
  const startX = useRef(0);
  const sends = phase === 'free' || phase === 'stopped';
  return (
    <Touchable
      aria-label={t(sends ? 'sendRecording' : 'record')}
      delayLongPress={250}
      pressRetentionOffset={2000}
      onPress={() => void (sends ? finish(true) : start(false))}
      onPressIn={({ nativeEvent }) => (startX.current = nativeEvent.pageX)}
      onLongPress={sends ? undefined : () => void start(true)}
      onPressMove={({ nativeEvent }) => startX.current - nativeEvent.pageX > CANCEL_DISTANCE && release(false)}
      onPressOut={() => release(true)}
      style={styles.button}
    >
      <Icon of={sends ? SendHorizontal : Mic} size={22} color="onGold" />
    </Touchable>
  );
}

/** Takes the input's place while recording. */
export function RecordingStatus({ recorder: { phase, elapsedMs, finish } }: { recorder: Recorder }) {
  const t = useMediaTexts();
  return (
    <View style={styles.status}>
      {phase !== 'held' && <IconButton icon={Trash} label={t('cancelRecording')} onPress={() => finish(false)} />}
      <View style={styles.dot} />
      <Txt role="timer" color="onBar" weight="semibold">
        {clockText(elapsedMs)}
      </Txt>
      <Txt role="status" size="small" color="onBarQuiet" centered style={styles.hint}>
        {t(phase === 'held' ? 'slideToCancel' : phase === 'stopped' ? 'recordingStopped' : 'recording')}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    width: theme.size.touch,
    height: theme.size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.gold,
    _web: { touchAction: 'none' },
  },
  status: { flex: 1, minHeight: theme.size.touch, flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  dot: { width: 10, height: 10, marginLeft: theme.space.sm, borderRadius: 5, backgroundColor: theme.colors.alert },
  hint: { flex: 1 },
}));
