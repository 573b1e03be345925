import { groupBy } from '@eme/protocol/core/collections';
import type { ServerEvent } from '@eme/protocol/core/contract';
import type { LogEntry } from '@eme/protocol/core/logs';
import type { z } from 'zod';
import type { Transaction } from '../store/transaction';

export interface EntryHandler<Data> {
  /** Fetches what `apply` will need. It may use the network, which `apply` must not. */
  prepare?: (entries: LogEntry<Data>[]) => Promise<void>;
  /** Commits together with the record that the entry has been read, so it takes effect exactly once. */
  apply: (tx: Transaction, entry: LogEntry<Data>) => void | Promise<void>;
}

/** An entry, parsed, with the handler that takes it. */
export interface Handling {
  handler: EntryHandler<unknown>;
  entry: LogEntry;
}

export const entryIdOf = ({ logId, seq }: LogEntry) => `${logId}/${seq}`;

/** Finds the handler for each type of log entry. */
export class EntryHandlers {
  private readonly byType = new Map<string, { schema: z.ZodType; handler: EntryHandler<never> }>();

  add<Data extends z.ZodType>(event: ServerEvent<Data>, handler: EntryHandler<z.output<Data>>) {
    this.byType.set(event.type, { schema: event.data, handler });
  }

  /** Gives nothing for an entry whose type or shape this version does not know. */
  find(entry: LogEntry): Handling | undefined {
    const known = this.byType.get(entry.type);
    const parsed = known?.schema.safeParse(entry.data);
    if (!known || !parsed?.success) return undefined;
    return { handler: known.handler as EntryHandler<unknown>, entry: { ...entry, data: parsed.data } };
  }
}

/** Lets each handler fetch for all of its entries at once, and gives the function that applies them in order. */
export async function prepareAll(handlings: Handling[]) {
  for (const [handler, own] of groupBy(handlings, ({ handler }) => handler)) {
    await handler.prepare?.(own.map(({ entry }) => entry));
  }
  return async (tx: Transaction) => {
    for (const { handler, entry } of handlings) await handler.apply(tx, entry);
  };
}
