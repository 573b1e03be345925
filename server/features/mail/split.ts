import { once } from 'node:events';
import { pipeline, Readable, type Transform } from 'node:stream';
import { Splitter, type MimeNode, type SplitterChunk } from '@zone-eu/mailsplit';
import { MAX_KEPT_PARTS } from '@eme/protocol/features/mail/model';

const MAX_SCANNED_PARTS = 10_000;
const MAX_HEADER_BYTES = 256 * 1024;
/** For all the HTML of a mail, and again for its plain text, and for its calendars. Only these are held in memory. */
const MAX_TEXT_BYTES = 3 * 1024 * 1024;

/** A piece of the body, as a little mail of its own. A `heading` is the header of a mail that is shown inside this one. */
export interface TextPart {
  kind: 'html' | 'plain' | 'calendar' | 'heading';
  raw: Buffer[];
  isCut: boolean;
  /** The parts that share this are versions of one text. */
  alternative?: object;
}

export interface FilePart {
  filename?: string;
  mime: string;
  contentId: string;
  bytes: number;
}

export interface SplitMail {
  header: Buffer;
  texts: TextPart[];
  files: FilePart[];
  isWhole: boolean;
}

/** Reads a file's content to its end. */
export type KeepFile = (index: number, content: Readable) => Promise<void>;

function kindOf({ contentType, disposition }: MimeNode) {
  if (contentType === 'text/calendar' || contentType === 'application/ics') return 'calendar';
  if (disposition === 'attachment') return undefined;
  if (contentType === 'text/html') return 'html';
  return contentType === 'text/plain' || !contentType ? 'plain' : undefined;
}

function alternativeAround(node: MimeNode) {
  for (let above = node.parentNode; above && !above.rfc822; above = above.parentNode)
    if (above.multipart === 'alternative') return above;
  return undefined;
}

/** Takes the parts in turn. Each file is passed on while it is decoded, so that none is held in memory. */
class Collector {
  readonly mail: SplitMail = { header: Buffer.alloc(0), texts: [], files: [], isWhole: true };
  private readonly room = {
    html: MAX_TEXT_BYTES,
    plain: MAX_TEXT_BYTES,
    calendar: MAX_TEXT_BYTES,
    heading: MAX_HEADER_BYTES,
  };
  private text?: TextPart;
  private file?: { decoder: Transform; kept: Promise<unknown> };

  constructor(private readonly keep: KeepFile) {}

  async begin(node: MimeNode) {
    await this.endPart();
    if (node.root) this.mail.header = node.getHeaders();
    else if (node.parentNode && node.parentNode.rfc822) this.beginText('heading', node);
    this.text = undefined;
    if (node.multipart || node.messageNode) return;
    const kind = kindOf(node);
    if (kind) this.beginText(kind, node);
    if (!kind || kind === 'calendar') this.beginFile(node);
  }

  async write(piece: Buffer) {
    this.addText(piece);
    if (this.file && !this.file.decoder.write(piece))
      await Promise.race([once(this.file.decoder, 'drain'), this.file.kept]);
  }

  async endPart() {
    const { file } = this;
    this.file = undefined;
    file?.decoder.end();
    await file?.kept;
  }

  private beginText(kind: TextPart['kind'], node: MimeNode) {
    if (this.mail.texts.length >= MAX_KEPT_PARTS) return void (this.mail.isWhole = false);
    this.text = { kind, raw: [], isCut: false, alternative: kind === 'heading' ? undefined : alternativeAround(node) };
    this.mail.texts.push(this.text);
    this.addText(node.getHeaders());
  }

  private addText(piece: Buffer) {
    if (!this.text) return;
    const room = this.room[this.text.kind];
    // A copy, since the piece is a view that would keep a much larger buffer alive.
    if (room > 0) this.text.raw.push(Buffer.from(piece.subarray(0, room)));
    this.text.isCut ||= piece.length > room;
    this.room[this.text.kind] = Math.max(0, room - piece.length);
  }

  private beginFile(node: MimeNode) {
    if (this.mail.files.length >= MAX_KEPT_PARTS) return void (this.mail.isWhole = false);
    const contentId = node.headers ? node.headers.getFirst('content-id') : '';
    const file = { filename: node.filename || undefined, mime: node.contentType || '', contentId, bytes: 0 };
    const decoder = node.getDecoder();
    async function* counted() {
      for await (const piece of decoder as AsyncIterable<Buffer>) {
        file.bytes += piece.length;
        yield piece;
      }
    }
    const kept = this.keep(this.mail.files.push(file) - 1, Readable.from(counted(), { objectMode: false }));
    // A failure is met at the next write, or at the part's end.
    kept.catch(() => undefined);
    this.file = { decoder, kept };
  }
}

/** Takes a mail apart as it streams by. Past the limits, what came before is kept. */
export async function splitMail(raw: Readable, keep: KeepFile): Promise<SplitMail> {
  const collector = new Collector(keep);
  const splitter = new Splitter({
    defaultInlineEmbedded: true,
    maxChildNodes: MAX_SCANNED_PARTS,
    maxHeadSize: MAX_HEADER_BYTES,
  });
  // Either stream's error comes out of the loop.
  pipeline(raw, splitter, () => undefined);
  try {
    for await (const chunk of splitter as AsyncIterable<SplitterChunk>) {
      if (chunk.type === 'node') await collector.begin(chunk);
      else if (chunk.type === 'body' && chunk.value) await collector.write(chunk.value);
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EMAXLEN') throw error;
    collector.mail.isWhole = false;
  } finally {
    await collector.endPart();
  }
  return collector.mail;
}
