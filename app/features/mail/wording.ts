import type { Notice } from '@eme/client/core/notices';
import type { MailSummary } from '@eme/protocol/features/mail/model';
import type { Wording } from '@/core/notice-wording';
import { useMailTexts } from './texts';

const t = useMailTexts.now;

export const senderOf = ({ from, fromName }: Pick<MailSummary, 'from' | 'fromName'>) =>
  fromName || from || t('unknownSender');
export const subjectOf = ({ subject }: { subject: string }) => subject || t('noSubject');

export const mailWording = ({ mail }: Notice & { type: 'mail' }): Wording => ({
  title: mail.suspect ? t('unverified') : senderOf(mail),
  body: subjectOf(mail),
  opens: { screen: 'mail', id: mail.id },
});
