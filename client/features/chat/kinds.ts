import type { FileReference } from '@eme/protocol/core/encrypted-file';
import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { firstCharacters } from '@eme/protocol/core/text';
import { textContentSchema, type MessageContent, type ReceivedContent } from '@eme/protocol/features/chat/content';
import type { z } from 'zod';
import { SNIPPET_CHARACTERS, type TimelineItem } from './model';

/** All that chat needs to know about a kind of message. Its bubble is registered in the app. */
export interface MessageKind<Content extends MessageContent = MessageContent> {
  schema: z.ZodType<Content>;
  /** Leaves out what the chat list does not need. The text is shortened for every kind. */
  snippet?(content: Content): Content;
  /** What search looks in, if that is not the text. */
  searchText?(content: Content): string;
  /** The files that the server must keep for the message. */
  files?(content: Content): FileReference[];
  /** Gives the content with new ids for its files, after the server has lost them. */
  uploadAgain?(content: Content): Promise<Content>;
  /** Whether its sender may change the text. */
  isEditable?(content: Content): boolean;
  /** It announces something, and is drawn as a line that cannot be answered or forwarded. */
  isLine?: boolean;
  /** Queues forwarded content in a chat, with its own copy of each file. A kind with files needs it to be forwarded. */
  sendCopy?(chatId: string, content: Content): Promise<void>;
}

const UNKNOWN: MessageContent = { kind: 'unknown', text: '' };

/** The kinds of message that this version knows. */
export class MessageKinds {
  private readonly byName = new Map<string, MessageKind>();

  constructor() {
    this.register(['text'], { schema: textContentSchema, isEditable: () => true });
  }

  register<Content extends MessageContent>(names: readonly Content['kind'][], kind: MessageKind<Content>) {
    for (const name of names) this.byName.set(name, kind);
  }

  names() {
    return [...this.byName.keys()];
  }

  /** An unknown kind has none of the abilities. */
  of({ kind }: ReceivedContent): Partial<MessageKind> {
    return this.byName.get(kind) ?? {};
  }

  /** What can be shown of content that has arrived. */
  read(received: ReceivedContent): MessageContent {
    return this.of(received).schema?.safeParse(received).data ?? UNKNOWN;
  }

  /** For content that is about to be sent. It refuses what a receiver could not read. */
  check(content: ReceivedContent): MessageContent {
    const { schema } = this.of(content);
    if (!schema) throw new Refusal('invalid', { fields: { kind: 'unknown' } });
    return parseOrRefuse(schema, content);
  }

  /** A forwarded text is someone else's words. */
  isEditable(content: MessageContent) {
    return !content.forwarded && this.of(content).isEditable?.(content) === true;
  }

  filesOf(content: MessageContent) {
    return this.of(content).files?.(content) ?? [];
  }

  searchTextOf(content: MessageContent) {
    return this.of(content).searchText?.(content) ?? content.text;
  }

  /** The item, with no more of it than a row of the chat list can show. */
  snippetOf(item: TimelineItem): TimelineItem {
    if (item.type === 'set-aside') return { ...item, json: undefined };
    if (item.type !== 'message') return item;
    const replyTo = item.content.replyTo?.type === 'blurb' ? item.content.replyTo : undefined;
    const short = { ...item.content, text: firstCharacters(item.content.text, SNIPPET_CHARACTERS), replyTo };
    const content = this.of(short).snippet?.(short) ?? short;
    const marks = { reactions: undefined, annotations: undefined, stamps: undefined };
    return { ...item, ...marks, content, received: { kind: item.received.kind } };
  }
}
