import { z } from 'zod';
import { defineEndpoint, defineEvent } from '../../core/contract';
import { idSchema } from '../../core/ids';
import {
  attachmentIdSchema,
  folderSchema,
  mailBodySchema,
  mailSummarySchema,
  MAX_SEARCH_CHARACTERS,
  overviewSchema,
} from './model';

export const MAILS_PER_LOOKUP = 200;

// These carry ids alone, so that nothing of a deleted mail stays in the account's log.
export const mailArrivedEvent = defineEvent('mail.new', z.object({ id: idSchema }));
/** `resorted` says that any mail in the inbox may have moved. */
export const mailChangedEvent = defineEvent(
  'mail.changed',
  z.object({ ids: z.array(idSchema), resorted: z.boolean().optional() }),
);

const cursorSchema = z.string().regex(/^\d{15}-[0-9a-f]{32}$/);
const pageSchema = z.object({ items: z.array(mailSummarySchema), nextCursor: z.string().nullable() });

export const listMailEndpoint = defineEndpoint({
  method: 'GET',
  path: '/mail',
  summary: 'List a folder or a category, newest first. Mail in a category is listed only there',
  access: 'user',
  input: z.object({
    folder: folderSchema.default('focused'),
    categoryId: idSchema.optional(),
    cursor: cursorSchema.optional(),
  }),
  reply: pageSchema,
});

export const searchMailEndpoint = defineEndpoint({
  method: 'POST',
  path: '/mail/search',
  summary:
    'List, from every folder and newest first, the mail with these words in its sender or subject, or in a thread',
  access: 'user',
  input: z.object({
    query: z.string().max(MAX_SEARCH_CHARACTERS, 'too_long').optional(),
    threadId: idSchema.optional(),
    cursor: cursorSchema.optional(),
  }),
  reply: pageSchema,
});
export type MailSearch = z.infer<typeof searchMailEndpoint.input>;

export const lookUpMailEndpoint = defineEndpoint({
  method: 'POST',
  path: '/mail/lookup',
  summary: 'Get those of these mails that still exist, with the categories and unread counts',
  access: 'user',
  input: z.object({ ids: z.array(idSchema).max(MAILS_PER_LOOKUP) }),
  reply: z.object({ items: z.array(mailSummarySchema), overview: overviewSchema }),
});

export const getMailEndpoint = defineEndpoint({
  method: 'GET',
  path: '/mail/:id',
  summary: 'Get a mail with its unsanitised HTML and its list of attachments',
  access: 'user',
  input: z.object({ id: idSchema }),
  reply: mailSummarySchema.extend(mailBodySchema.shape),
});

export const changeMailEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/mail/:id',
  summary: 'Mark a mail as read or unread, or move it to a folder or a category',
  access: 'user',
  input: z.object({
    id: idSchema,
    read: z.boolean().optional(),
    folder: folderSchema.optional(),
    categoryId: idSchema.nullable().optional(),
  }),
  reply: mailSummarySchema,
});
export type MailChange = z.infer<typeof changeMailEndpoint.input>;

export const eraseMailEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/mail/:id',
  summary: 'Erase a mail for good',
  access: 'user',
  input: z.object({ id: idSchema }),
  reply: z.object({}),
});

export const emptyTrashEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/mail/trash',
  summary: 'Erase all that is in Trash for good',
  access: 'user',
  input: z.object({}),
  reply: z.object({}),
});

export const downloadAttachmentEndpoint = defineEndpoint({
  method: 'GET',
  path: '/mail/:id/attachments/:attachmentId',
  summary: 'Download an attachment, or with `original` the mail as it arrived',
  access: 'user',
  raw: 'reply',
  input: z.object({ id: idSchema, attachmentId: attachmentIdSchema }),
  reply: z.unknown(),
});

export const dkimRecordEndpoint = defineEndpoint({
  method: 'GET',
  path: '/mail/dkim',
  summary: 'The TXT record with which others check the signature of outgoing mail',
  access: 'public',
  input: z.object({}),
  reply: z.object({ name: z.string(), value: z.string() }),
});
