import Copy from 'lucide-react-native/icons/copy';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/confirm';
import { copyText } from '@/components/copy-text';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { hideToast, runAction } from '@/components/toasts';
import { useSession } from '@/core/session';
import { useBoxMail, useMyAddress, type Box } from '../hooks/use-boxes';
import { MOVED_TOAST } from '../hooks/use-filing';
import type { Selection } from '../hooks/use-selection';
import { useReadingTexts } from '../reading-texts';
import { useMailTexts } from '../texts';
import { LoadingMail } from './LoadingMail';
import { MailRow } from './MailRow';

const FILL_HEIGHT = { flexGrow: 1 };

function NoMail({ box: { folder } }: { box: Box }) {
  const t = useMailTexts();
  const address = useMyAddress();
  return (
    <EmptyState icon={MailOpen} title={t('noMail')} hint={t(`${folder ?? 'category'}Hint`, { address })}>
      {folder === 'focused' && <Button icon={Copy} label={t('copyAddress')} onPress={() => copyText(address)} />}
    </EmptyState>
  );
}

/** Above a box's mail. */
function ListTools({ box, selection }: { box: Box; selection: Selection }) {
  const t = useReadingTexts();
  const { mailbox } = useSession().mail;
  async function emptyTrash() {
    const question = {
      title: t('emptyTrashTitle'),
      message: t('emptyTrashMessage'),
      action: t('emptyTrash'),
      danger: true,
    };
    if (await askToConfirm(question))
      await runAction(
        () => mailbox.emptyTrash(),
        () => hideToast(MOVED_TOAST),
      );
  }
  const disabled = selection.ids !== undefined;
  return (
    <View style={styles.tools}>
      {box.folder === 'trash' && (
        <Button look="text" label={t('emptyTrash')} disabled={disabled} onPress={emptyTrash} />
      )}
      <Button look="text" label={t('select')} disabled={disabled} onPress={selection.begin} />
    </View>
  );
}

export function MailList({ box, selection }: { box: Box; selection: Selection }) {
  const { mails, isComplete, problem, loadMore } = useBoxMail(box.id);
  const loading = isComplete ? null : <LoadingMail problem={problem} retry={loadMore} />;
  // Not the list's own empty state: a FlashList that is emptied behind another screen stays blank when it is filled again.
  if (mails.length === 0)
    return <ScrollView contentContainerStyle={FILL_HEIGHT}>{loading ?? <NoMail box={box} />}</ScrollView>;
  return (
    <List
      data={mails}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <MailRow mail={item} isSelected={selection.ids?.has(item.id)} onSelect={selection.toggle} />
      )}
      ListHeaderComponent={<ListTools box={box} selection={selection} />}
      onEndReached={() => void loadMore()}
      ListFooterComponent={loading}
      // New mail should be seen at the top, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create(({ space }) => ({
  tools: { flexDirection: 'row', justifyContent: 'flex-end', paddingHorizontal: space.sm },
}));
