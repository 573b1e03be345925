import { z } from 'zod';
import { defineEndpoint } from './contract';
import { idSchema, instantSchema, sequenceSchema } from './ids';
import { DAY } from './time';

export const LOGS_PER_PAGE = 2000;
export const LOGS_PER_READ = 100;

/** An account's own log has the user's id; a conversation's log has the conversation's. */
export const logEntrySchema = z.object({
  type: z.string(),
  logId: idSchema,
  seq: sequenceSchema,
  at: instantSchema,
  data: z.unknown(),
});
export type LogEntry<Data = unknown> = Omit<z.infer<typeof logEntrySchema>, 'data'> & { data: Data };

/** `earlier` says that the log has entries from before this device was added. */
const logSummarySchema = z.object({ logId: idSchema, head: sequenceSchema, earlier: z.boolean() });
export type LogSummary = z.infer<typeof logSummarySchema>;

export const listLogsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/logs',
  summary: 'List the logs that this account may read, with the last sequence number of each',
  access: 'device',
  input: z.object({ after: idSchema.optional() }),
  reply: z.object({
    items: z.array(logSummarySchema),
    nextCursor: idSchema.nullable(),
  }),
});

export const readLogsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/logs/read',
  summary: "Read this device's entries after each cursor",
  access: 'device',
  packed: 'reply',
  input: z.object({ cursors: z.array(z.object({ logId: idSchema, after: sequenceSchema })).max(LOGS_PER_READ) }),
  reply: z.object({
    logs: z.array(
      z.object({
        logId: idSchema,
        entries: z.array(logEntrySchema),
        /** Can lie past the last entry, since not every entry is for every device. */
        reached: sequenceSchema,
        more: z.boolean(),
      }),
    ),
  }),
});

export const LOG_RETENTION_MS = 30 * DAY;

export const reportSyncedEndpoint = defineEndpoint({
  method: 'POST',
  path: '/logs/synced',
  summary: 'Say that this device holds every entry from before a time, so that old ones can be pruned',
  access: 'device',
  input: z.object({ until: instantSchema }),
  reply: z.object({}),
});
