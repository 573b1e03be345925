import { parseConnectionUrl } from 'nodemailer/lib/shared';
import SMTPConnection from 'nodemailer/lib/smtp-connection';
import type { relayOptionsOf } from './relay-options';

/** A domain has an ASCII form, but the part before the @ has none. */
export const needsUtf8 = (address: string) => /[^ -~].*@/.test(address);

/** Nodemailer would send such an address to any relay, so we ask first. */
export function offersUtf8({ url, ...options }: ReturnType<typeof relayOptionsOf>) {
  const connection = new SMTPConnection({ ...options, ...parseConnectionUrl(url) });
  return new Promise<boolean>((resolve, reject) => {
    connection.on('error', reject);
    connection.once('end', () => reject(new Error('The relay closed the connection')));
    connection.connect((error) => {
      if (error) return reject(error);
      resolve(/^250[ -]SMTPUTF8\b/im.test(connection.lastServerResponse || ''));
      connection.quit();
    });
  });
}
