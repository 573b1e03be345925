import X from 'lucide-react-native/icons/x';
import { Image, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Touchable } from '@/components/Touchable';
import type { Attachments } from '../hooks/use-attachments';
import { useMediaTexts } from '../texts';
import { previewSourceOf } from './MediaPicture';

export function AttachmentTray({ attachments: { chosen, preparing, remove } }: { attachments: Attachments }) {
  const t = useMediaTexts();
  if (chosen.length + preparing === 0) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled">
      {chosen.map((attachment) => (
        <Touchable
          key={attachment.uri}
          aria-label={`${t('removeAttachment')}, ${t(attachment.kind)}`}
          onPress={() => remove(attachment)}
          style={styles.tile}
        >
          <Image
            source={attachment.kind === 'video' ? previewSourceOf(attachment) : { uri: attachment.uri }}
            style={styles.picture}
          />
          <View style={styles.cross}>
            <Icon of={X} size={14} color="onBar" />
          </View>
        </Touchable>
      ))}
      {preparing > 0 && (
        <View style={styles.tile}>
          <Spinner color="gold" />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: {
    width: 72,
    height: 72,
    marginRight: theme.space.sm,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.barInset,
  },
  picture: { width: 72, height: 72 },
  cross: { position: 'absolute', top: 4, right: 4, padding: 3, borderRadius: 10, backgroundColor: theme.colors.bar },
}));
