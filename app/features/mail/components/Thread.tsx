import type { MailSummary } from '@eme/protocol/features/mail/model';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { useFoundMail } from '../hooks/use-found-mail';
import { useReadingTexts } from '../reading-texts';
import { MailRow } from './MailRow';

/** The other mails of the thread, from every folder. Deleted ones show only beside one that is deleted too. */
export function Thread({ mail }: { mail: MailSummary }) {
  const t = useReadingTexts();
  const { mails, hasMore, loadMore } = useFoundMail({ threadId: mail.threadId });
  const others = mails.filter(({ id, folder }) => id !== mail.id && (folder !== 'trash' || mail.folder === 'trash'));
  if (others.length === 0) return null;
  return (
    <CardSection title={t('thread')}>
      {others.map((other) => (
        <MailRow key={other.id} mail={other} keepsScreen />
      ))}
      {hasMore && <Button look="text" label={t('showMore')} onPress={loadMore} />}
    </CardSection>
  );
}
