import { attempt } from '@eme/client/core/result';
import { searchGallery } from '@eme/client/features/media/gallery';
import type { Attachment } from '@eme/client/features/media/attachment';
import type { GalleryItem } from '@eme/protocol/features/media/api';
import { FILE_EXTENSIONS } from '@eme/protocol/features/media/file';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { Spinner } from '@/components/Spinner';
import { TextField } from '@/components/TextField';
import { runAction } from '@/components/toasts';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { usePlainFile } from '@/core/platform/use-plain-file';
import { useSession, useStoredValue } from '@/core/session';
import { useMediaTexts } from '../texts';
import { Picture } from './Picture';
import { FILL_PARENT } from './picture-types';

function Tile({ item, onPress }: { item: GalleryItem; onPress: () => void }) {
  const { gallery } = useSession().media;
  const { id, mime, kind, tags } = item;
  const { plain } = usePlainFile(id, { name: `${id}.${FILE_EXTENSIONS[mime]}`, mime }, async (append) => {
    const source = await gallery.sourceOf(item);
    await append(await source.read(0, source.size));
  });
  return (
    <Touchable aria-label={tags[0]} onPress={onPress} style={styles.tile(kind === 'gif' ? 4 / 3 : 1)}>
      {plain && <Picture uri={plain.uri} fit="contain" style={FILL_PARENT} />}
    </Touchable>
  );
}

function NoResults() {
  const t = useMediaTexts();
  const common = useCommonTexts();
  const errorText = useErrorTexts();
  const { gallery } = useSession().media;
  const { isLoading, problem } = useStore(gallery.status);
  return (
    <View style={styles.empty}>
      {isLoading ? (
        <Spinner />
      ) : (
        <Txt color="quiet" centered>
          {problem ? errorText(problem.code) : t('nothingFound')}
        </Txt>
      )}
      {problem && <Button look="text" label={common('retry')} onPress={gallery.refresh} />}
    </View>
  );
}

interface Props {
  kind: GalleryItem['kind'];
  onChoose: (attachment: Attachment, name?: string) => unknown;
  onClose: () => void;
}

export function GalleryPanel({ kind, onChoose, onClose }: Props) {
  const t = useMediaTexts();
  const { gallery } = useSession().media;
  const [query, setQuery] = useState('');
  const found = searchGallery(useStoredValue(gallery.items), kind, query);
  useEffect(() => void gallery.refresh(), [gallery]);

  function choose(item: GalleryItem) {
    onClose();
    void runAction(
      () => attempt(() => gallery.sourceOf(item)),
      (source) => onChoose({ ...item, source }, item.tags[0]),
    );
  }

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={Keyboard.dismiss} style={styles.panel}>
      <View style={styles.top}>
        <Pressable accessible={false} tabIndex={-1} style={styles.field}>
          <TextField
            icon={Search}
            label={t(kind === 'gif' ? 'searchGifs' : 'searchStickers')}
            value={query}
            onChangeText={setQuery}
            autoCapitalize="none"
            returnKeyType="search"
          />
        </Pressable>
        <IconButton icon={X} label={t('closePicker')} color="quiet" onPress={onClose} />
      </View>
      <List
        key={kind}
        data={found}
        numColumns={kind === 'gif' ? 3 : 4}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <Tile item={item} onPress={() => choose(item)} />}
        ListEmptyComponent={NoResults}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: {
    height: 300,
    flexShrink: 1,
    paddingHorizontal: theme.space.xs,
    borderTopWidth: 1,
    borderColor: theme.colors.neutral,
    backgroundColor: theme.colors.page,
    _web: { cursor: 'auto', outlineStyle: 'none' },
  },
  top: { flexDirection: 'row', alignItems: 'center', paddingVertical: theme.space.sm, paddingLeft: theme.space.xs },
  field: { flex: 1 },
  tile: (aspectRatio: number) => ({ aspectRatio, margin: 3, borderRadius: theme.radius.sm, overflow: 'hidden' }),
  empty: { padding: theme.space.xl, gap: theme.space.sm },
}));
