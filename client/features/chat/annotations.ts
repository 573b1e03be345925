import { parseOrRefuse } from '@eme/protocol/core/errors';
import { annotationContentSchema, type AnnotationContent } from '@eme/protocol/features/chat/content';
import type { z } from 'zod';
import type { Core } from '../../core/core';
import { attempt, type Result } from '../../core/result';
import type { Arrivals } from './arrivals';
import type { Chats } from './chats';
import type { ChatMessage } from './model';
import type { Outbound } from './outbound';

type OutgoingAnnotation = AnnotationContent & { chatId: string };

/** One type of thing that each member can attach to a message. */
export interface Annotation<Value> {
  /** Queues this user's value, in place of their last. Null takes it back. */
  set(chatId: string, key: string, value: Value | null): Promise<Result>;
  /** The values by user id. One that does not fit the schema is left out. */
  of(message: ChatMessage): Record<string, Value>;
  /** What this user has set that the server does not have yet. */
  unsent(key: string): { value: Value | null } | undefined;
}

const queueOf = (type: string, key: string) => `annotation/${type}/${key}`;

/** Lets a feature attach values to messages, such as votes. Those of an unknown type are stored all the same. */
export class Annotations {
  private readonly enqueue;

  constructor(
    private readonly core: Pick<Core, 'store' | 'outbox'>,
    private readonly chats: Chats,
    arrivals: Arrivals,
    private readonly outbound: Outbound,
  ) {
    this.enqueue = core.outbox.define<OutgoingAnnotation>(
      'annotation',
      ({ id, payload: { chatId, ...content } }) =>
        outbound.transmitAbout(content.key, { class: 'annotation', scope: chatId, id }, content),
      { untiring: true },
    );
    arrivals.onMark('annotation', annotationContentSchema, ({ type, value }, stamp, userId) => ({
      ...stamp,
      type: 'annotation',
      name: type,
      userId,
      value,
    }));
  }

  /** Changes whenever `unsent` may give something else. */
  get outboxRows() {
    return this.core.outbox.items.rows;
  }

  define<Value>(type: string, schema: z.ZodType<Value>): Annotation<Value> {
    const { store, outbox } = this.core;
    return {
      set: (chatId, key, given) =>
        attempt(async () => {
          const value = parseOrRefuse(schema.nullable(), given);
          const payload = { ...parseOrRefuse(annotationContentSchema, { key, type, value }), chatId };
          this.outbound.checkWritable(chatId);
          await store.transact((tx) => {
            outbox.clear(tx, queueOf(type, key));
            this.enqueue(tx, { id: this.chats.newId(), queue: queueOf(type, key), payload });
          });
        }),
      of: ({ annotations }) =>
        Object.fromEntries(
          Object.entries(annotations?.[type] ?? {}).flatMap(([userId, value]) => {
            const parsed = schema.safeParse(value);
            return parsed.success ? [[userId, parsed.data]] : [];
          }),
        ),
      unsent: (key) => outbox.queued<{ value: Value | null }>(queueOf(type, key)).at(-1)?.payload,
    };
  }
}
