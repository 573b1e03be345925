import type { Notice } from '@eme/client/core/notices';
import type { MailSummary } from '@eme/protocol/features/mail/model';
import i18next from 'i18next';
import type { Wording } from '@/features/notifications/system-types';
import { useMailTexts } from './texts';

const t = useMailTexts.now;

export const senderOf = ({ from, fromName }: Pick<MailSummary, 'from' | 'fromName'>) =>
  fromName || from || t('unknownSender');
export const subjectOf = ({ subject }: { subject: string }) => subject || t('noSubject');

export function sizeOf(bytes: number) {
  const kilobytes = Math.ceil(bytes / 1024);
  if (kilobytes < 1000) return `${kilobytes} kB`;
  return `${(kilobytes / 1024).toLocaleString(i18next.language, { maximumFractionDigits: 1 })} MB`;
}

export const mailWording = ({ mail }: Notice & { type: 'mail' }): Wording => ({
  title: mail.suspect ? t('unverified') : senderOf(mail),
  body: subjectOf(mail),
  opens: { screen: 'mail', id: mail.id },
});
