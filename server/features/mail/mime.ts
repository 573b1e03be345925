import type { Readable } from 'node:stream';
import { pathToFileURL } from 'node:url';
import { instantSchema } from '@eme/protocol/core/ids';
import { firstCharacters, toOneLine } from '@eme/protocol/core/text';
import { SECOND } from '@eme/protocol/core/time';
import {
  invitationSchema,
  MAX_HTML_LENGTH,
  MAX_HTML_TAGS,
  MAX_SUBJECT_CHARACTERS,
  ORIGINAL,
  type Invitation,
  type MailAttachment,
  type MailBody,
  type MailSummary,
} from '@eme/protocol/features/mail/model';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import type { Address, Email } from 'postal-mime';
import { packagePath } from '../../core/package-path';
import { splitMail, type FilePart, type KeepFile, type SplitMail, type TextPart } from './split';
import { htmlOfText } from './text-html';

const MAX_SHOWN_ADDRESSES = 100;
const MAX_REFERENCES = 20;
const MAX_FILENAME_LENGTH = 255;
const MAX_DESCRIPTION_LENGTH = 10_000;
const READ_TIMEOUT_MS = 60 * SECOND;
/** A time zone's rules can be written so that working them out never ends. */
const CALENDAR_TIMEOUT_MS = 5 * SECOND;

export type Heading = Pick<
  MailSummary,
  'from' | 'fromName' | 'to' | 'cc' | 'subject' | 'snippet' | 'hasAttachments' | 'sentAt'
>;
export type StoredBody = MailBody & { references: string[] };

export interface ReadMail {
  heading: Heading;
  body: StoredBody;
  messageId: string | null;
  /** With no sender or several, what is shown as the sender may not be what was checked. */
  hasOneSender: boolean;
}

type Header = Partial<Email> & { fromHeaders: number };

/** Decoding a long text takes seconds, which chat must not wait for. The thread ends when it is idle. */
const thread = new Piscina({
  filename: pathToFileURL(packagePath('server/features/mail/mime-worker.mjs')).href,
  execArgv: [],
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 30 * SECOND,
});
/** Mail that waits for its turn stays out of memory. */
const inTurn = pLimit(1);

const run = <Value>(name: string, input: unknown, timeoutMs = READ_TIMEOUT_MS) =>
  thread.run(input, { name, signal: AbortSignal.timeout(timeoutMs) }) as Promise<Value>;

export const plainTextOf = (html: string) => inTurn(() => run<string>('textOf', html));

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

function clip(html: string) {
  let end = -1;
  for (let tags = 0; tags <= MAX_HTML_TAGS; tags++) {
    end = html.indexOf('<', end + 1);
    if (end < 0) break;
  }
  return html.slice(0, end < 0 ? MAX_HTML_LENGTH : Math.min(end, MAX_HTML_LENGTH));
}

/** Of the versions of one text, the HTML is shown. */
const shownAmong = (texts: TextPart[]) =>
  texts.filter(
    ({ kind, alternative }) =>
      kind !== 'calendar' &&
      !(
        kind === 'plain' &&
        alternative &&
        texts.some((each) => each.kind === 'html' && each.alternative === alternative)
      ),
  );

async function htmlOf({ kind, raw }: TextPart) {
  if (kind !== 'heading') {
    const text = await run<string>('readText', Buffer.concat(raw));
    return kind === 'html' ? text : htmlOfText(text.slice(0, MAX_HTML_LENGTH + 1));
  }
  const { from, to, cc, date, subject } = await run<Header>('readHeader', Buffer.concat(raw));
  const named = (addresses?: (Address | undefined)[]) =>
    mailboxesOf(addresses)
      .map(({ name, address }) => (name ? `${name} <${address}>` : address))
      .join(', ');
  const fields = Object.entries({ From: named([from]), Date: date, Subject: subject, To: named(to), Cc: named(cc) });
  return `<hr>${htmlOfText(fields.flatMap(([name, value]) => (value ? `${name}: ${value}` : [])).join('\n'))}`;
}

async function bodyIn(texts: TextPart[]) {
  let whole = '';
  let isCut = false;
  for (const part of shownAmong(texts)) {
    const html = whole.length > MAX_HTML_LENGTH ? undefined : await htmlOf(part).catch(() => undefined);
    whole += html ?? '';
    isCut ||= part.isCut || html === undefined;
  }
  const html = clip(whole);
  return { html, isCut: isCut || html.length < whole.length };
}

/** A calendar that cannot be read stays an attachment like any other. */
async function invitationIn(texts: TextPart[]): Promise<Invitation | undefined> {
  const part = texts.find(({ kind, isCut }) => kind === 'calendar' && !isCut);
  if (!part) return undefined;
  const found = await run('readText', Buffer.concat(part.raw))
    .then((text) => run('readInvitation', text, CALENDAR_TIMEOUT_MS))
    .catch(() => undefined);
  const invitation = invitationSchema.safeParse(found).data;
  return (
    invitation && {
      ...invitation,
      title: line(invitation.title, MAX_SUBJECT_CHARACTERS),
      place: line(invitation.place, MAX_SUBJECT_CHARACTERS),
      organiser: line(invitation.organiser, 254),
      organiserName: line(invitation.organiserName, 100),
      unknownZone: line(invitation.unknownZone, 100) || undefined,
      description: invitation.description.trim().slice(0, MAX_DESCRIPTION_LENGTH),
    }
  );
}

function referencesIn({ references, inReplyTo }: Header) {
  const ids = [...new Set([...messageIdsIn(references), ...messageIdsIn(inReplyTo)])];
  // The first names the thread, and the last are the nearest parents.
  ids.splice(1, ids.length - MAX_REFERENCES);
  return ids;
}

const attachmentOf = ({ filename, mime, bytes, contentId }: FilePart, index: number): MailAttachment => ({
  id: String(index),
  filename: tidyFilename(filename, fallbackNameOf(mime, index)),
  mime: tidyMime(mime),
  bytes,
  contentId: line(contentId, 500).replace(/^<|>$|\p{Cs}/gu, '') || undefined,
});

async function describe({ header: headerBytes, texts, files, isWhole }: SplitMail, bytes: number): Promise<ReadMail> {
  const header = await run<Header>('readHeader', headerBytes);
  const senders = mailboxesOf([header.from]);
  const invitation = await invitationIn(texts);
  const { html, isCut } = await bodyIn(texts);
  const opening = await run<string>('openingOf', html).catch(() => '');
  const clipped = isCut || !isWhole;
  const attachments = [...files.map(attachmentOf), ...(clipped ? [originalOf(bytes)] : [])];
  const sentAt = Date.parse(header.date ?? '');
  return {
    heading: {
      from: line(senders[0]?.address, 254),
      fromName: line(senders[0]?.name, 100),
      to: addressesOf(header.to),
      cc: addressesOf(header.cc),
      subject: line(header.subject, MAX_SUBJECT_CHARACTERS),
      snippet: line(opening || invitation?.title, 140),
      hasAttachments: attachments.some(({ contentId }) => !contentId || !html.includes(`cid:${contentId}`)),
      sentAt: instantSchema.safeParse(sentAt).data,
    },
    body: {
      html,
      clipped,
      invitation,
      replyTo: addressesOf(header.replyTo),
      attachments,
      references: referencesIn(header),
    },
    messageId: messageIdsIn(header.messageId)[0] ?? null,
    hasOneSender: header.fromHeaders === 1 && senders.length === 1,
  };
}

/** A mail that is past the limits is still delivered: what could be read, with the whole as an attachment. */
export const readMail = (open: () => Promise<Readable>, bytes: number, keep: KeepFile) =>
  inTurn(async () => describe(await splitMail(await open(), keep), bytes));
