import type { LocalFileReference } from '@eme/protocol/core/encrypted-file';
import type { Problem } from '@eme/protocol/core/errors';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { Txt } from '@/components/Txt';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { useProgress } from '../hooks/use-media-file';
import { useMediaTexts } from '../texts';

/** Lies along the bottom of its parent while the file is on its way. */
export function ProgressLine({ file }: { file: LocalFileReference }) {
  const t = useMediaTexts();
  const share = useProgress(file);
  if (share === undefined) return null;
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      accessible
      aria-label={t(file.id ? 'downloading' : 'uploading')}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={styles.done(percent)} />
    </View>
  );
}

export function FetchFailure({ problem, onRetry }: { problem: Problem; onRetry: () => void }) {
  const t = useMediaTexts();
  const errorText = useErrorTexts();
  return (
    <View style={styles.failure}>
      <Txt size="small" centered>
        {errorText(problem.code)}
      </Txt>
      {problem.code !== 'file_gone' && <Button look="text" label={t('fetchAgain')} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 5, backgroundColor: theme.colors.bar },
  done: (percent: number) => ({ width: `${percent}%`, height: 5, backgroundColor: theme.colors.goldBright }),
  failure: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: theme.space.md,
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.inset,
  },
}));
