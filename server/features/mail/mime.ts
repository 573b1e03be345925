import { pathToFileURL } from 'node:url';
import { firstCharacters, toOneLine } from '@eme/protocol/core/text';
import { SECOND } from '@eme/protocol/core/time';
import {
  MAX_HTML_LENGTH,
  MAX_HTML_TAGS,
  MAX_SUBJECT_CHARACTERS,
  ORIGINAL,
  type MailAttachment,
  type MailBody,
  type MailSummary,
} from '@eme/protocol/features/mail/model';
import escapeHtml from 'escape-html';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import type { Address, Email } from 'postal-mime';
import { packagePath } from '../../core/package-path';

const MAX_PARTS = 500;
const MAX_SHOWN_ADDRESSES = 100;
const MAX_REFERENCES = 20;
const MAX_FILENAME_LENGTH = 255;
const READ_TIMEOUT_MS = 60 * SECOND;

export type Heading = Pick<MailSummary, 'from' | 'fromName' | 'to' | 'cc' | 'subject' | 'snippet' | 'hasAttachments'>;
export type StoredBody = MailBody & { references: string[] };

export interface ReadMail {
  heading: Heading;
  body: StoredBody;
  messageId: string | null;
  /** With no sender or several, what is shown as the sender may not be what was checked. */
  hasOneSender: boolean;
  parts: Uint8Array[];
}

type Parsed = Partial<Email> & { opening: string; fromHeaders: number };

/** Parsing a large mail takes seconds, which chat must not wait for. The thread ends when it is idle. */
const thread = new Piscina({
  filename: pathToFileURL(packagePath('server/features/mail/mime-worker.mjs')).href,
  execArgv: [],
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 30 * SECOND,
});
/** Mail that waits for its turn stays out of memory. */
const inTurn = pLimit(1);

export const plainTextOf = (html: string) =>
  inTurn(() => thread.run(html, { name: 'textOf', signal: AbortSignal.timeout(READ_TIMEOUT_MS) }) as Promise<string>);

const line = (text: string | undefined, characters: number) =>
  firstCharacters(toOneLine((text ?? '').slice(0, characters * 8)), characters);

const mailboxesOf = (addresses: (Address | undefined)[] = []) =>
  addresses.flatMap((address) => address?.group ?? (address ? [address] : []));

const addressesOf = (addresses?: Address[]) =>
  mailboxesOf(addresses)
    .slice(0, MAX_SHOWN_ADDRESSES)
    .map(({ address }) => line(address, 254))
    .filter(Boolean);

const messageIdsIn = (header = '') => header.match(/<[!-;=?-~]{1,500}>/g) ?? [];

/** Makes a file name safe to show and to save. It has no path, and no character that hides the real ending. */
export function tidyFilename(name: string | null | undefined, fallback = 'attachment') {
  const tidy = toOneLine(name ?? '').replace(/[/\\]/g, '_');
  return (
    tidy
      .slice(-MAX_FILENAME_LENGTH)
      .replace(/\p{Cs}/gu, '')
      .replace(/^\.+/, '') || fallback
  );
}

export const tidyMime = (mime: string) =>
  /^[\w.+-]{1,100}\/[\w.+-]{1,100}$/.test(mime) ? mime.toLowerCase() : 'application/octet-stream';

export const originalOf = (bytes: number): MailAttachment => ({
  id: ORIGINAL,
  filename: 'original.eml',
  mime: 'message/rfc822',
  bytes,
});

function fallbackNameOf(mime: string, index: number) {
  const ending = { 'message/rfc822': 'eml', 'text/calendar': 'ics', 'text/plain': 'txt' }[mime];
  return `attachment-${index + 1}.${ending ?? /^(?:image|audio|video)\/(\w+)/.exec(mime)?.[1] ?? 'bin'}`;
}

const htmlOfText = (text: string) =>
  `<div style="white-space:pre-wrap">${escapeHtml(text.trimEnd()).replace(/\r?\n/g, '<br>')}</div>`;

function clip(html: string) {
  let end = -1;
  for (let tags = 0; tags <= MAX_HTML_TAGS; tags++) {
    end = html.indexOf('<', end + 1);
    if (end < 0) break;
  }
  return html.slice(0, end < 0 ? MAX_HTML_LENGTH : Math.min(end, MAX_HTML_LENGTH));
}

function tidy(parsed: Parsed, bytes: number, isWhole: boolean): ReadMail {
  const senders = mailboxesOf([parsed.from]);
  const whole = parsed.html ?? htmlOfText(parsed.text ?? '');
  const html = clip(whole);
  const clipped = !isWhole || html.length < whole.length;
  const parts = (parsed.attachments ?? []).map(({ content }) => new Uint8Array(content as ArrayBuffer));
  const attachments: MailAttachment[] = (parsed.attachments ?? []).map((part, index) => ({
    id: String(index),
    filename: tidyFilename(part.filename, fallbackNameOf(part.mimeType, index)),
    mime: tidyMime(part.mimeType),
    bytes: parts[index]?.length ?? 0,
    contentId: line(part.contentId, 500).replace(/^<|>$|\p{Cs}/gu, '') || undefined,
  }));
  if (clipped) attachments.push(originalOf(bytes));
  const references = [...new Set([...messageIdsIn(parsed.references), ...messageIdsIn(parsed.inReplyTo)])];
  // The first names the thread, and the last are the nearest parents.
  references.splice(1, references.length - MAX_REFERENCES);
  return {
    heading: {
      from: line(senders[0]?.address, 254),
      fromName: line(senders[0]?.name, 100),
      to: addressesOf(parsed.to),
      cc: addressesOf(parsed.cc),
      subject: line(parsed.subject, MAX_SUBJECT_CHARACTERS),
      snippet: line(parsed.opening, 140),
      hasAttachments: attachments.some(({ contentId }) => !contentId || !html.includes(`cid:${contentId}`)),
    },
    body: { html, clipped, replyTo: addressesOf(parsed.replyTo), attachments, references },
    messageId: messageIdsIn(parsed.messageId)[0] ?? null,
    hasOneSender: parsed.fromHeaders === 1 && senders.length === 1,
    parts,
  };
}

function parse(bytes: Uint8Array) {
  const task = { bytes, maxParts: MAX_PARTS, maxHtmlLength: MAX_HTML_LENGTH };
  return thread.run(task, { name: 'read', signal: AbortSignal.timeout(READ_TIMEOUT_MS) }) as Promise<Parsed>;
}

/** A mail that is past the parser's limits is still delivered: its headers, with the whole as an attachment. */
export function readMail(load: () => Promise<Buffer>): Promise<ReadMail> {
  return inTurn(async () => {
    const raw = await load();
    const parsed = await parse(raw).catch(() => undefined);
    if (parsed) return tidy(parsed, raw.length, true);
    const [headers = ''] = raw.toString('latin1', 0, 100_000).split(/\r?\n\r?\n/, 1);
    return tidy(await parse(Buffer.from(headers, 'latin1')), raw.length, false);
  });
}
