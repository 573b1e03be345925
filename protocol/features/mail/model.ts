import { z } from 'zod';
import { idSchema, instantSchema } from '../../core/ids';
import { DAY } from '../../core/time';

export const MAX_ATTACHMENT_MEGABYTES = 25;
export const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MEGABYTES * 1024 * 1024;
/** The most that can be attached, after base64 and its line breaks, with room for the text. */
export const MAX_MAIL_BYTES = 40 * 1024 * 1024;
export const MAX_ATTACHMENTS = 100;
export const MAX_RECIPIENTS = 50;
export const MAX_SUBJECT_CHARACTERS = 300;
/** A longer body is cut, and the whole mail is offered as an attachment. */
export const MAX_HTML_LENGTH = 2_000_000;
export const MAX_HTML_TAGS = 20_000;
/** A received mail shows this many attachments. The rest are in the whole mail, which is then attached. */
export const MAX_KEPT_PARTS = 500;
export const MAX_BLOCKED_SENDERS = 1000;
export const MAX_SEARCH_CHARACTERS = 200;
export const MAILS_PER_PAGE = 50;
export const MAX_CATEGORIES = 30;
export const MAX_CATEGORY_CHARACTERS = 30;
export const MAX_SENDER_RULES = 200;
/** Counting stops here, so that a full box costs no more than a small one. */
export const MAX_UNREAD_COUNTED = 100;
export const TRASH_DAYS = 30;
export const UNSENT_UPLOAD_MS = 30 * DAY;

/** The names under which the service writes. No account can take them. */
export const SERVICE_HANDLES = ['no-reply', 'mailer-daemon'];

export const INBOX_FOLDERS = ['focused', 'other'] as const;
export const folderSchema = z.enum([...INBOX_FOLDERS, 'archive', 'trash', 'sent']);
export type Folder = z.infer<typeof folderSchema>;

/** What the tabs that are not categories are called. No category may take one of these names. */
export const FOLDER_NAMES = {
  en: { focused: 'Focused', other: 'Other', drafts: 'Drafts', sent: 'Sent', archive: 'Archive', trash: 'Trash' },
  nb: { focused: 'Prioritert', other: 'Annet', drafts: 'Utkast', sent: 'Sendt', archive: 'Arkiv', trash: 'Papirkurv' },
};

export const isInInbox = ({ folder }: { folder: Folder }) => folder === 'focused' || folder === 'other';

export const mailSummarySchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  folder: folderSchema,
  categoryId: idSchema.nullable(),
  from: z.string(),
  fromName: z.string(),
  to: z.array(z.string()),
  cc: z.array(z.string()),
  subject: z.string(),
  snippet: z.string(),
  receivedAt: instantSchema,
  /** The date that the mail gives itself. Lists go by `receivedAt`, which a sender cannot choose. */
  sentAt: instantSchema.optional(),
  read: z.boolean(),
  threadId: idSchema,
  /** Nothing proves that it comes from `from`. */
  suspect: z.boolean(),
  /** The owner's copy of what they sent. */
  outgoing: z.boolean(),
  /** The relay has yet to take it for some recipient. */
  waitsForRelay: z.boolean().optional(),
  hasAttachments: z.boolean(),
});
export type MailSummary = z.infer<typeof mailSummarySchema>;

/** The one list that a mail shows in: its category's id, or its folder. */
export const boxOf = (mail: Pick<MailSummary, 'folder' | 'categoryId'>): string =>
  (isInInbox(mail) && mail.categoryId) || mail.folder;

type Place = Pick<MailSummary, 'folder' | 'categoryId'>;

/** Where a move leaves a mail. */
export function placeAfter(mail: Place, move: Partial<Place>): Place {
  const isMovedToInbox = move.folder !== undefined && isInInbox({ folder: move.folder });
  const categoryId = move.categoryId === undefined ? (isMovedToInbox ? null : mail.categoryId) : move.categoryId;
  // A category is part of the inbox, so moving to one brings a mail back from Archive or Trash.
  const folder = move.folder ?? (move.categoryId && !isInInbox(mail) ? 'other' : mail.folder);
  return { folder, categoryId };
}
type Searched = Pick<MailSummary, 'from' | 'fromName' | 'to' | 'subject' | 'outgoing'>;

/** What a search looks in: the subject and the sender or, for the owner's own mail, whom it went to. */
export const searchedTextOf = ({ from, fromName, to, subject, outgoing }: Searched) =>
  [...(outgoing ? to : [fromName, from]), subject].join(' ');

/** Lists run from the highest position down, and a page's cursor is the position of its last mail. */
export const positionOf = ({ receivedAt, id }: Pick<MailSummary, 'receivedAt' | 'id'>) =>
  `${String(receivedAt).padStart(15, '0')}-${id}`;

/** Names the mail's own bytes among its attachments. */
export const ORIGINAL = 'original';
export const attachmentIdSchema = z.string().regex(/^(\d{1,4}|original)$/);

const attachmentSchema = z.object({
  id: attachmentIdSchema,
  filename: z.string(),
  mime: z.string(),
  bytes: z.number(),
  /** What a `cid:` address in the body calls it. */
  contentId: z.string().optional(),
});
export type MailAttachment = z.infer<typeof attachmentSchema>;

/** The `cid:` addresses that name an attachment. They may be percent-encoded. */
export const addressesOfPicture = (contentId: string) =>
  [contentId, encodeURI(contentId), encodeURIComponent(contentId)].map((id) => `cid:${id}`);

export const attachmentShownAs = (address: string, attachments: MailAttachment[]) =>
  attachments.find(({ contentId }) => contentId && addressesOfPicture(contentId).includes(address));

/** ISO 8601: an instant if it ends in Z, a whole day if it has no time, and otherwise a time on the clock. */
const momentSchema = z.union([z.iso.datetime({ local: true }), z.iso.date()]);

export const invitationSchema = z.object({
  title: z.string(),
  start: momentSchema.optional(),
  /** For whole days, the day after the last. */
  end: momentSchema.optional(),
  /** The name of the clock's zone, where that could not be turned into an instant. */
  unknownZone: z.string().optional(),
  repeats: z.boolean(),
  place: z.string(),
  description: z.string(),
  organiser: z.string(),
  organiserName: z.string(),
  isCancelled: z.boolean(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const mailBodySchema = z.object({
  /** As the sender wrote it. It is not safe to show. */
  html: z.string(),
  /** The body is cut short or could not be read. */
  clipped: z.boolean(),
  invitation: invitationSchema.optional(),
  replyTo: z.array(z.string()),
  attachments: z.array(attachmentSchema),
});
export type MailBody = z.infer<typeof mailBodySchema>;

export const categorySchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  senderRules: z.array(z.string()),
});
export type MailCategory = z.infer<typeof categorySchema>;

/** `unread` has a count for Focused, Other and each category. */
export const overviewSchema = z.object({ items: z.array(categorySchema), unread: z.record(z.string(), z.number()) });
export type MailOverview = z.infer<typeof overviewSchema>;
