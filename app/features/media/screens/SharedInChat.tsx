import type { ChatMessage } from '@eme/client/features/chat/model';
import { picturesOf } from '@eme/client/features/media/content';
import { SHARED_LISTS, webLinksOf, type SharedList } from '@eme/client/features/media/shared-items';
import FileIcon from 'lucide-react-native/icons/file';
import Images from 'lucide-react-native/icons/images';
import LinkIcon from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Link } from '@/components/LinkedText';
import { List } from '@/components/List';
import { OptionRow } from '@/components/OptionRow';
import { BottomInset, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Tabs } from '@/components/Tabs';
import { Txt } from '@/components/Txt';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { useDates } from '@/core/i18n/use-dates';
import { goTo } from '@/core/navigation/navigator';
import { useRouteParams } from '@/core/navigation/routes';
import { openChat } from '@/features/chat';
import { DocumentRow } from '../components/DocumentRow';
import { MediaViewer } from '../components/MediaViewer';
import { isVideo, PictureTile } from '../components/PictureTile';
import type { Viewing } from '../hooks/use-paging';
import { useSharedList } from '../hooks/use-shared-list';
import { useMediaTexts } from '../texts';

const ICONS = { pictures: Images, files: FileIcon, links: LinkIcon };
const SMALLEST_TILE = 120;
const GAP = 2;
const FROM_THE_TOP = { disabled: true };

interface ListProps {
  chatId: string;
  messages: ChatMessage[];
  onEndReached: () => void;
}

function PictureGrid({ chatId, messages, onEndReached }: ListProps) {
  const t = useMediaTexts();
  const dates = useDates();
  const [width, setWidth] = useState(0);
  const [opened, setOpened] = useState<Viewing>();
  const columns = Math.max(3, Math.min(6, Math.floor(width / SMALLEST_TILE)));
  const side = Math.floor(width / columns) - GAP;
  const tiles = messages.flatMap((message) =>
    picturesOf(message.content)
      .map((file, index) => ({ message, file, index }))
      .reverse(),
  );
  return (
    <View style={styles.grow} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <List
          key={columns}
          data={tiles}
          numColumns={columns}
          keyExtractor={({ message, index }) => `${message.key}/${index}`}
          renderItem={({ item: { message, file, index } }) => (
            <View style={styles.tile}>
              <PictureTile
                file={file}
                label={`${t(isVideo(file) ? 'video' : 'photo')}, ${dates.day(message.at)}`}
                size={{ width: side, height: side }}
                onOpen={() => setOpened({ content: message.content, messageKey: message.key, index })}
              />
            </View>
          )}
          onEndReached={onEndReached}
          ListFooterComponent={BottomInset}
          maintainVisibleContentPosition={FROM_THE_TOP}
        />
      )}
      {opened && <MediaViewer chatId={chatId} opened={opened} onClose={() => setOpened(undefined)} />}
    </View>
  );
}

function SharedRow({
  chatId,
  list,
  message: { key, at, content },
}: {
  chatId: string;
  list: SharedList;
  message: ChatMessage;
}) {
  const t = useMediaTexts();
  const day = useDates().day(at);
  return (
    <View style={styles.row}>
      <View style={styles.grow}>
        {list === 'files' && content.kind === 'file' ? (
          <DocumentRow key={key} file={content.file} note={day} />
        ) : (
          <View style={styles.links}>
            {webLinksOf(content.text).map(({ start, href, value }) => (
              <Txt key={start} numberOfLines={2} style={styles.link}>
                <Link href={href} label={value} />
              </Txt>
            ))}
            <Txt size="caption" color="quiet">
              {day}
            </Txt>
          </View>
        )}
      </View>
      <IconButton icon={MessageCircle} label={t('showInChat')} color="goldText" onPress={() => openChat(chatId, key)} />
    </View>
  );
}

function SharedItems({ chatId, list }: { chatId: string; list: SharedList }) {
  const t = useMediaTexts();
  const errorText = useErrorTexts();
  const { messages, problem, loadMore } = useSharedList(chatId, list);
  if (problem) return <EmptyState icon={ICONS[list]} title={errorText(problem.code)} />;
  if (!messages) return null;
  if (messages.length === 0)
    return <EmptyState icon={ICONS[list]} title={t('nothingShared')} hint={t(`${list}Hint`)} />;
  if (list === 'pictures') return <PictureGrid chatId={chatId} messages={messages} onEndReached={loadMore} />;
  return (
    <List
      data={messages}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => <SharedRow chatId={chatId} list={list} message={item} />}
      onEndReached={loadMore}
      ListFooterComponent={BottomInset}
      maintainVisibleContentPosition={FROM_THE_TOP}
    />
  );
}

export function SharedInChat() {
  const t = useMediaTexts();
  const { chatId } = useRouteParams<'SharedInChat'>();
  const [list, setList] = useState<SharedList>('pictures');
  return (
    <Screen header={<ScreenHeader title={t('shared')} />}>
      <Tabs
        label={t('shared')}
        tabs={SHARED_LISTS.map((id) => ({ id, name: t(id) }))}
        chosenId={list}
        onChoose={setList}
      />
      <SharedItems key={list} chatId={chatId} list={list} />
    </Screen>
  );
}

export function SharedInChatRow({ chat }: { chat: { id: string } }) {
  return (
    <OptionRow
      icon={Images}
      label={useMediaTexts()('shared')}
      onPress={() => goTo('SharedInChat', { chatId: chat.id })}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  grow: { flex: 1 },
  tile: { padding: GAP / 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    marginTop: theme.space.sm,
    marginHorizontal: theme.space.lg,
    padding: theme.space.xs,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.card,
  },
  links: { padding: theme.space.sm },
  link: { paddingVertical: theme.space.xs },
}));
