import { createTransport, type NodemailerError } from 'nodemailer';
import type { Check, Checkup } from '../../core/checkup/check';
import { StartupError } from '../../core/settings';
import { readCertificate } from './certificate';
import { dnsChecks } from './dns-checks';
import { relayOptionsOf } from './relay-options';
import { mailSettingsOf } from './settings';

function checkReceiving(checkup: Checkup) {
  const { SMTP_HOST, SMTP_PORT } = mailSettingsOf(checkup);
  const certificate = readCertificate(checkup);
  if (!checkup.settings.MAIL_DOMAIN.endsWith('.test') && SMTP_HOST === '127.0.0.1')
    throw new StartupError('Only this machine can deliver mail. Set SMTP_HOST=0.0.0.0.');
  return `Mail is taken on ${SMTP_HOST} port ${SMTP_PORT}, ${certificate ? 'with' : 'without'} STARTTLS.`;
}

const ADVICE: Record<string, string> = {
  EAUTH: 'Check the user and password in SMTP_RELAY_URL, and percent-encode their punctuation.',
  ETLS: 'A password is sent only over TLS, so use a port that offers STARTTLS, or smtps://.',
};

async function checkRelay(checkup: Checkup) {
  const url = mailSettingsOf(checkup).SMTP_RELAY_URL;
  if (!url) return 'Not set up. Only local addresses can be written to.';
  const { host, password } = new URL(url);
  await createTransport(relayOptionsOf(url, checkup.settings.MAIL_DOMAIN))
    .verify()
    .catch(({ code = '', message }: NodemailerError) => {
      throw new StartupError(`${host}: ${message.trim()}. ${ADVICE[code] ?? 'Check SMTP_RELAY_URL.'}`);
    });
  return `${host} answers${password ? ', and takes the password' : ''}. No mail was sent.`;
}

export const mailChecks = (checkup: Checkup): Check[] => [
  { subject: 'Incoming mail', run: () => checkReceiving(checkup) },
  { subject: 'Mail relay', run: () => checkRelay(checkup) },
  ...dnsChecks(checkup),
];
