import type { Hash } from 'node:crypto';
import { isIPv6 } from 'node:net';
import { Readable } from 'node:stream';
import type { SMTPServerSession } from 'smtp-server';
import type { Context } from '../../core/context';

/** What the sender says of itself goes into a header, so it is kept to one plain word. */
const wordOf = (text: string) => text.replace(/[^\p{L}\p{N}@._:+=\-[\]]/gu, '_').slice(0, 254);

/** The lines that RFC 5321 has the last server put first. With several recipients none is named, since they may be secret. */
function traceOf({ settings, now }: Context, session: SMTPServerSession) {
  const { envelope, remoteAddress, hostNameAppearsAs, transmissionType, id } = session;
  const [only, ...others] = envelope.rcptTo;
  const lines = [
    `Return-Path: <${envelope.mailFrom ? wordOf(envelope.mailFrom.address) : ''}>`,
    `Received: from ${wordOf(hostNameAppearsAs || 'unknown')} ([${isIPv6(remoteAddress) ? 'IPv6:' : ''}${remoteAddress}])`,
    `\tby ${settings.MAIL_DOMAIN} with ${transmissionType} id ${id}${only && others.length === 0 ? ` for <${wordOf(only.address)}>` : ''};`,
    `\t${new Date(now()).toUTCString().replace('GMT', '+0000')}`,
  ];
  return Buffer.from(`${lines.join('\r\n')}\r\n`);
}

/** `hash` is given the mail as it came, since the trace differs with each try. */
export function withTrace(context: Context, raw: Readable, session: SMTPServerSession, hash: Hash) {
  const trace = traceOf(context, session);
  // An error before the reading starts is met when it does.
  raw.on('error', () => undefined);
  async function* pieces() {
    yield trace;
    for await (const piece of raw as AsyncIterable<Buffer>) {
      hash.update(piece);
      yield piece;
    }
  }
  return Readable.from(pieces(), { objectMode: false });
}
