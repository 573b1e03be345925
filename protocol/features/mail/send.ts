import { z } from 'zod';
import { defineEndpoint } from '../../core/contract';
import { idSchema } from '../../core/ids';
import { optionalLineSchema } from '../../core/text';
import { addressSchema } from './address';
import {
  attachmentIdSchema,
  mailSummarySchema,
  MAX_ATTACHMENTS,
  MAX_HTML_LENGTH,
  MAX_RECIPIENTS,
  MAX_SUBJECT_CHARACTERS,
} from './model';

export const recipientsSchema = z.array(addressSchema).max(MAX_RECIPIENTS, 'too_many_recipients');
export const subjectSchema = optionalLineSchema(MAX_SUBJECT_CHARACTERS);

/** An upload, or an attachment of one of the sender's mails. */
const attachmentSourceSchema = z.union([
  z.object({ uploadId: idSchema }),
  z.object({ mailId: idSchema, attachmentId: attachmentIdSchema }),
]);
export type AttachmentSource = z.infer<typeof attachmentSourceSchema>;

export const sendMailEndpoint = defineEndpoint({
  method: 'POST',
  path: '/mail/send',
  summary: "Send a mail from the caller's own address. Requests with the same `requestId` send once",
  access: 'user',
  maxBodyBytes: 4 * MAX_HTML_LENGTH,
  input: z.object({
    requestId: idSchema.optional(),
    to: recipientsSchema.min(1, 'required'),
    cc: recipientsSchema.default([]),
    subject: subjectSchema.default(''),
    html: z.string().max(MAX_HTML_LENGTH, 'too_large').default(''),
    /** The mail that this one answers. */
    replyToId: idSchema.optional(),
    attachments: z.array(attachmentSourceSchema).max(MAX_ATTACHMENTS, 'too_large').default([]),
  }),
  reply: mailSummarySchema.pick({ id: true }),
});
export type SendMailInput = z.infer<typeof sendMailEndpoint.input>;

export const uploadAttachmentEndpoint = defineEndpoint({
  method: 'POST',
  path: '/mail/uploads',
  summary: 'Upload a file for a mail to attach. The query gives its `filename` and `mime`',
  access: 'user',
  raw: 'request',
  status: 201,
  input: z.object({}),
  reply: z.object({ id: idSchema }),
});

export const uploadFactsSchema = z.object({ filename: z.string().max(1000), mime: z.string().max(200).default('') });

export const discardUploadEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/mail/uploads/:id',
  summary: 'Remove an upload that will not be sent',
  access: 'user',
  input: z.object({ id: idSchema }),
  reply: z.object({}),
});
