import type { MailSummary } from '@eme/protocol/features/mail/model';
import Copy from 'lucide-react-native/icons/copy';
import MailOpen from 'lucide-react-native/icons/mail-open';
import PenLine from 'lucide-react-native/icons/pen-line';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { copyText } from '@/components/copy-text';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { showOverHome } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { useBoxMail, useMyAddress, type Box } from '../hooks/use-boxes';
import { useMailTexts } from '../texts';
import { subjectOf } from '../wording';
import { LoadingMail } from './LoadingMail';
import { MailRow } from './MailRow';

const renderRow = ({ item }: { item: MailSummary }) => <MailRow mail={item} />;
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

export function MailList({ box }: { box: Box }) {
  const { mails, isComplete, problem, loadMore } = useBoxMail(box.id);
  const loading = isComplete ? null : <LoadingMail problem={problem} retry={loadMore} />;
  // Not the list's own empty state: a FlashList that is emptied behind another screen stays blank when it is filled again.
  if (mails.length === 0)
    return <ScrollView contentContainerStyle={FILL_HEIGHT}>{loading ?? <NoMail box={box} />}</ScrollView>;
  return (
    <List
      data={mails}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      onEndReached={() => void loadMore()}
      ListFooterComponent={loading}
      // New mail should be seen at the top, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

export function DraftList() {
  const t = useMailTexts();
  const drafts = useStore(useSession().mail.drafts.table.rows);
  return (
    <ScrollView>
      {[...drafts].map(([draftKey, draft]) => (
        <ListRow
          key={draftKey}
          avatar={<Avatar name="" size={44} icon={PenLine} />}
          title={subjectOf(draft)}
          subtitle={draft.to ? t('toLine', { names: draft.to }) : draft.body}
          onPress={() => showOverHome(`compose/${draftKey}`, 'ComposeMail', { draftKey })}
        />
      ))}
    </ScrollView>
  );
}
