import { attempt } from '@eme/client/core/result';
import type { LocalDocument } from '@eme/protocol/features/media/file';
import FileDown from 'lucide-react-native/icons/file-down';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { runAction } from '@/components/toasts';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useBusy } from '@/components/use-busy';
import { sizeText } from '@/core/i18n/size-text';
import { files } from '@/core/platform/files';
import { useSession } from '@/core/session';
import { useMediaTexts } from '../texts';
import { ProgressLine } from './transfer-parts';

/** Whatever the file's name claims, nothing that is given this type runs it or shows it as a page. */
const ONLY_BYTES = 'application/octet-stream';
/** A browser, or the app that was shared with, reads the copy after it has been handed over. */
const HANDOVER_MS = 60_000;

interface Props {
  file: LocalDocument;
  /** Follows the type and the size. */
  note?: string;
  onMenu?: () => void;
}

/** A tap fetches the file, and hands it to the browser's downloads or the phone's share sheet. */
export function DocumentRow({ file, note, onMenu }: Props) {
  const t = useMediaTexts();
  const { media, lifetime } = useSession();
  const save = () =>
    attempt(async () => {
      const plain = await files.createPlain({ name: file.name, mime: ONLY_BYTES }, (append) =>
        media.files.read(file, append),
      );
      await files.export(plain).finally(() => lifetime.after(HANDOVER_MS, () => plain.dispose()));
    });
  const { busy, press } = useBusy(() => runAction(save));
  // A long name is cut short on screen, so its ending is shown apart.
  const ending = /\.(\w{1,12})$/.exec(file.name)?.[1]?.toUpperCase();
  const facts = [ending, sizeText(file.bytes), note].filter(Boolean).join(' · ');
  return (
    <Touchable
      aria-label={`${t('saveFile', { name: file.name })}, ${facts}`}
      onPress={press}
      onLongPress={onMenu}
      delayLongPress={350}
      accessibilityActions={onMenu && [{ name: 'longpress' }]}
      onAccessibilityAction={onMenu}
      style={styles.row}
    >
      <View style={styles.sign}>{busy ? <Spinner /> : <Icon of={FileDown} size={24} color="goldText" />}</View>
      <View style={styles.texts}>
        <Txt weight="medium" numberOfLines={2}>
          {file.name}
        </Txt>
        <Txt size="caption" color="quiet">
          {facts}
        </Txt>
      </View>
      <ProgressLine file={file} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    padding: theme.space.sm,
    overflow: 'hidden',
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.inset,
  },
  sign: { width: 36, height: 40, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
}));
