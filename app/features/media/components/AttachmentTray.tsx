import FileIcon from 'lucide-react-native/icons/file';
import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Spinner } from '@/components/Spinner';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { sizeText } from '@/core/i18n/size-text';
import type { Attachments } from '../hooks/use-attachments';
import type { Prepared } from '../prepare-attachment';
import { useMediaTexts } from '../texts';
import { Picture } from './Picture';
import { FILL_PARENT } from './picture-types';
import { previewUriOf } from './PictureTile';

function ChosenTile({ attachment, onRemove }: { attachment: Prepared; onRemove: () => void }) {
  const t = useMediaTexts();
  const isDocument = attachment.kind === 'file';
  return (
    <Touchable
      aria-label={`${t('removeAttachment')}, ${isDocument ? attachment.name : t(attachment.kind)}`}
      onPress={onRemove}
      style={[styles.tile, isDocument && styles.document]}
    >
      {isDocument ? (
        <>
          <Icon of={FileIcon} size={18} color="gold" />
          <Txt size="caption" color="onBar" numberOfLines={1}>
            {attachment.name}
          </Txt>
          <Txt size="caption" color="onBarQuiet">
            {sizeText(attachment.source.size)}
          </Txt>
        </>
      ) : (
        <Picture
          uri={attachment.kind === 'video' ? previewUriOf(attachment) : attachment.uri}
          fit="cover"
          style={FILL_PARENT}
        />
      )}
      <View style={styles.cross}>
        <Icon of={X} size={14} color="onBar" />
      </View>
    </Touchable>
  );
}

export function AttachmentTray({ attachments }: { attachments: Attachments }) {
  const t = useMediaTexts();
  const errorText = useErrorTexts();
  const { chosen, refused, preparing, remove, dismissRefused } = attachments;
  const notes = [...new Set(chosen.flatMap(({ note }) => note ?? []))];
  return (
    <>
      {refused.length > 0 && (
        <View role="alert" style={styles.refused}>
          <ScrollView tabIndex={0} style={styles.reasons}>
            {refused.map(({ name, code }, index) => (
              <Txt key={index} size="small" color="onNotice">{`${name}: ${errorText(code)}`}</Txt>
            ))}
          </ScrollView>
          <IconButton icon={X} label={t('dismiss')} color="onNotice" onPress={dismissRefused} />
        </View>
      )}
      {chosen.length + preparing > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled">
          {chosen.map((attachment) => (
            <ChosenTile key={attachment.uri} attachment={attachment} onRemove={() => remove(attachment)} />
          ))}
          {preparing > 0 && (
            <View style={styles.tile}>
              <Spinner color="gold" />
            </View>
          )}
        </ScrollView>
      )}
      {notes.length > 0 && (
        <Txt size="caption" color="onBarQuiet">
          {notes.map((note) => t(note)).join(' ')}
        </Txt>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: {
    width: 72,
    minHeight: 72,
    marginRight: theme.space.sm,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.barInset,
  },
  document: { width: 144, gap: 2, paddingHorizontal: theme.space.sm },
  cross: { position: 'absolute', top: 4, right: 4, padding: 3, borderRadius: 10, backgroundColor: theme.colors.bar },
  refused: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: theme.space.md,
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.notice,
  },
  reasons: { maxHeight: 120, marginVertical: theme.space.sm },
}));
