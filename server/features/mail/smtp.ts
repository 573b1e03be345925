import { createHash } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { isRefusal } from '@eme/protocol/core/errors';
import { DAY, SECOND } from '@eme/protocol/core/time';
import { MAX_MAIL_BYTES } from '@eme/protocol/features/mail/model';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';
import type { Context } from '../../core/context';
import { transact } from '../../core/database/database';
import { networkOf } from '../../core/network';
import { hasRoom } from '../../core/quota';
import { StartupError } from '../../core/settings';
import { readCertificate } from './certificate';
import { withStoredMail } from './contents';
import { deliver, isLocal, ownerOf } from './delivery';
import { checkSender } from './sender-check';
import { mailSettingsOf } from './settings';
import { withTrace } from './trace';

const MAX_CONNECTIONS = 500;
/** As many as a busy Postfix opens to one destination. */
const MAX_CONNECTIONS_PER_NETWORK = 20;
/** The least that RFC 5321 allows. */
const MAX_ENVELOPE_RECIPIENTS = 100;

class SmtpReply extends Error {
  constructor(
    readonly responseCode: number,
    message: string,
  ) {
    super(message);
  }
}

const ports = new WeakMap<Context, number>();
export const smtpPortOf = (context: Context) => ports.get(context);

/** RFC 5321 lets "postmaster" go without a domain. */
const withDomain = ({ settings }: Context, address: string) =>
  address.includes('@') ? address : `${address}@${settings.MAIL_DOMAIN}`;

async function checkRecipient(context: Context, address: string, { envelope }: SMTPServerSession) {
  if (envelope.rcptTo.length >= MAX_ENVELOPE_RECIPIENTS) throw new SmtpReply(452, 'Too many recipients');
  if (!isLocal(context, address)) throw new SmtpReply(550, 'Relaying is not allowed');
  const owner = await ownerOf(context, context.db, address);
  if (!owner) throw new SmtpReply(550, 'No such mailbox');
  if (!hasRoom(context, owner)) throw new SmtpReply(452, 'The mailbox is full');
}

function receive(context: Context, raw: Readable, session: SMTPServerSession) {
  const { envelope, remoteAddress, hostNameAppearsAs } = session;
  const { mailFrom, rcptTo } = envelope;
  const hash = createHash('sha256');
  return withStoredMail(context, withTrace(context, raw, session, hash), async (stored) => {
    const mail = { ...stored, digest: hash.digest('base64') };
    const connection = {
      ip: remoteAddress,
      helo: hostNameAppearsAs || undefined,
      sender: mailFrom ? mailFrom.address : '',
    };
    const origin = await checkSender(context, mail, connection);
    if (origin === 'rejected') throw new SmtpReply(550, "Rejected by the DMARC policy of the sender's domain");
    await transact(context.db, async (work) => {
      const owners = await Promise.all(
        rcptTo.map(({ address }) => ownerOf(context, work.db, withDomain(context, address))),
      );
      await deliver(
        context,
        work,
        mail,
        owners.flatMap((owner) => owner?.id ?? []),
        origin,
      );
    });
  });
}

export async function listenForMail(context: Context) {
  const { SMTP_HOST, SMTP_PORT } = mailSettingsOf(context);
  const certificate = readCertificate(context);
  const underWay = new Set<Promise<void>>();
  /** The network of each open connection. */
  const networks = new Map<string, string>();

  function admit({ id, remoteAddress }: SMTPServerSession, reply: (error?: Error) => void) {
    const network = networkOf(remoteAddress);
    if ([...networks.values()].filter((each) => each === network).length >= MAX_CONNECTIONS_PER_NETWORK)
      return reply(new SmtpReply(421, 'Too many connections from your address'));
    networks.set(id, network);
    reply();
  }

  /** Success is answered only once `work` is done. Any fault of ours asks the sender to try again. */
  function answer(work: Promise<void>, reply: (error?: Error) => void) {
    const answering = work.then(
      () => reply(),
      (error: unknown) => {
        if (error instanceof SmtpReply) return reply(error);
        if (isRefusal(error, 'too_large')) return reply(new SmtpReply(552, 'The mail is too large'));
        context.log.warn({ err: error }, 'A mail was not taken');
        reply(new SmtpReply(451, 'Try again later'));
      },
    );
    underWay.add(answering);
    void answering.finally(() => underWay.delete(answering));
  }

  const server = new SMTPServer({
    ...certificate,
    name: context.settings.MAIL_DOMAIN,
    // Without a certificate the library would offer one whose key is public.
    disabledCommands: certificate ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    size: MAX_MAIL_BYTES,
    maxClients: MAX_CONNECTIONS,
    socketTimeout: 300 * SECOND,
    closeTimeout: 2 * SECOND,
    onConnect: admit,
    onClose: ({ id }) => void networks.delete(id),
    onRcptTo: ({ address }, session, reply) =>
      answer(checkRecipient(context, withDomain(context, address), session), reply),
    onData: (raw, session, reply) => answer(receive(context, raw, session), reply),
  });

  await new Promise<void>((resolve, reject) => {
    // Once it listens, these are faults of single connections, which end by themselves.
    server.on('error', ({ code, message }: NodeJS.ErrnoException) =>
      reject(
        new StartupError(
          code === 'EADDRINUSE'
            ? `Port ${SMTP_PORT} is in use. Stop what uses it, or set SMTP_PORT.`
            : `Cannot listen for mail on ${SMTP_HOST} port ${SMTP_PORT} (${code ?? message}). Check SMTP_HOST and SMTP_PORT.`,
        ),
      ),
    );
    server.listen(SMTP_PORT, SMTP_HOST, resolve);
  });
  ports.set(context, (server.server.address() as AddressInfo).port);

  if (certificate) {
    const reload = () => Promise.resolve().then(() => server.updateSecureContext({ ...readCertificate(context) }));
    context.jobs.every(DAY, 'reload the SMTP certificate', reload, { isLocal: true });
  }
  context.hooks.stopping.add(async () => {
    await new Promise<void>((resolve) => server.close(resolve));
    await Promise.all(underWay);
  });
}
