import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { smtpPortOf } from '@eme/server/features/mail/smtp';
import { createTransport, type SendMailOptions } from 'nodemailer';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { World } from './world';

/** Hands a mail to the server's SMTP port, as another mail server would. */
export function sendBySmtp(world: World, mail: SendMailOptions, transportOptions: object = {}) {
  const port = smtpPortOf(world.server.context);
  return createTransport({ host: '127.0.0.1', port, name: 'sender.example', ...transportOptions }).sendMail(mail);
}

/** The same for a mail that is written out already. */
export const sendRaw = (world: World, to: string, raw: string | Buffer) =>
  sendBySmtp(world, { envelope: { from: 'bounces@sender.example', to }, raw });

/** An SMTP server on loopback that keeps what it is given. Give its `url` as `SMTP_RELAY_URL`. */
export async function startRelay(options: object = {}) {
  const received: { from: string; to: string[]; raw: Buffer; mail: Email }[] = [];
  /** The reply code with which each of these recipients is refused. */
  const refusing = new Map<string, number>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options,
    onRcptTo({ address }, _session, reply) {
      const responseCode = refusing.get(address);
      reply(responseCode ? Object.assign(new Error('Not here'), { responseCode }) : undefined);
    },
    async onData(stream, { envelope }, reply) {
      const raw = await buffer(stream);
      const from = envelope.mailFrom ? envelope.mailFrom.address : '';
      received.push({
        from,
        to: envelope.rcptTo.map(({ address }) => address),
        raw,
        mail: await PostalMime.parse(raw),
      });
      reply();
    },
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const url = `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`;
  return { url, received, refusing, close: () => new Promise<void>((resolve) => server.close(resolve)) };
}

/** A stored mail without the lines that the server put first. */
export const withoutTrace = (raw: Buffer) =>
  raw.toString('latin1').replace(/^Return-Path: .*\r\nReceived: .*\r\n\t.*\r\n\t.*\r\n/, '');
