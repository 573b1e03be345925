import { z } from 'zod';

/** Every expected failure, with its HTTP status and title. Status 0 never comes from the server. */
export const ERRORS = {
  // Any request
  invalid: [400, 'The request is not valid'],
  unauthorized: [401, 'Sign in again'],
  forbidden: [403, 'This is not allowed'],
  not_found: [404, 'Not found'],
  too_large: [413, 'Too large'],
  app_outdated: [426, 'The app is too old for this server'],
  rate_limited: [429, 'Too many attempts'],
  internal: [500, 'The server failed'],
  unavailable: [503, 'The server cannot reach its storage'],
  server_full: [507, 'The server is out of disk space'],
  unreachable: [0, 'The server cannot be reached'],
  timeout: [0, 'The server did not answer in time'],
  device_failed: [0, 'This device could not finish the action'],
  device_full: [0, 'This device has no storage left'],
  server_outdated: [0, 'The server is too old for this app'],
  store_too_new: [0, 'The data on this device is from a newer version of the app'],

  // Account
  storage_full: [413, 'The account has no room left'],
  mail_storage_full: [413, 'The account has no room left for mail'],
  too_many_blocked: [409, 'The list of blocked senders is full'],
  archive_full: [413, "The account's archive has no room left"],
  archive_not_here: [409, 'This device has not been given the archive yet'],
  wrong_credentials: [401, 'Wrong email or password'],
  email_taken: [409, 'That email already has an account'],
  handle_taken: [409, 'That handle is taken'],
  wrong_password: [403, 'That is not the password'],
  account_suspended: [403, 'The account is suspended'],
  invitation_needed: [403, 'Signing up needs an invitation'],
  link_expired: [410, 'The link or code has expired, or was already used'],
  email_unverified: [409, 'Your email address is not verified'],
  mail_not_set_up: [409, 'This server cannot send mail to that address'],
  use_password: [409, 'That email has an account with a password'],
  handle_needed: [422, 'A first login needs a handle'],
  bad_signature: [400, 'A signature does not match the identity key'],
  device_required: [403, 'Register a device first'],
  device_retired: [410, 'This device was removed from the account'],
  sign_in_again: [403, 'Sign in again first'],
  phrase_protected: [403, 'The recovery phrase can be removed only by itself, or after the wait'],
  phrase_length: [0, 'A recovery phrase has twelve words'],
  phrase_word: [0, 'A word is not one that a recovery phrase can have'],
  phrase_wrong: [0, "That is not this account's recovery phrase"],
  no_backup: [0, 'The server gave no settings that the recovery phrase opens'],
  too_many_devices: [409, 'The account has the most devices it can have'],

  // Sealed state
  capsule_missing: [409, 'A wrap needs a capsule that the server does not have'],
  clock_wrong: [400, 'A time in the header is too far ahead, or has passed'],
  revision_conflict: [409, 'Another device wrote first'],
  device_unapproved: [403, 'This device awaits approval'],

  // People
  not_a_picture: [400, 'The picture must be a JPEG'],
  not_a_friend: [403, 'Only friends can be given this'],
  too_many_friends: [409, 'The friends list is full'],

  // Chat
  last_admin: [409, 'A group needs an admin'],
  admins_only: [403, 'Only an admin of the group can do this'],
  delete_window: [403, 'A message can be deleted for everyone only within 24 hours'],
  edit_window: [403, 'A message can be edited only within 24 hours'],
  roster_changed: [409, 'The members or their devices have changed'],
  request_limit: [403, 'Wait until the request is accepted'],
  group_changed: [409, 'The group has a newer revision'],
  group_withheld: [0, 'The server has not shown a change to the group that a member has seen'],
  members_unconfirmed: [0, 'Confirm or remove the members that no admin has signed in'],
  invitation_withdrawn: [0, 'The invitation was withdrawn'],
  group_full: [409, 'The group is full'],
  identity_changed: [0, "The recipient's safety number has changed"],
  no_reader: [0, 'The recipient has no device that can read this'],

  // Blurbs
  blurb_limit: [409, 'The account has the most live blurbs it can have'],
  blurb_answered: [0, 'A plan or a poll cannot be changed that way once it has answers'],

  // Media
  video_format: [0, 'The video is not an MP4 or a MOV'],
  picture_too_large: [0, 'The picture is too large'],
  file_empty: [0, 'The file is empty'],
  file_too_large: [0, 'The file is too large'],
  file_unreadable: [0, 'The file cannot be read'],
  file_gone: [0, 'The file is no longer there'],
  file_damaged: [0, 'The file does not match its hash'],
  upload_broken: [0, 'The upload broke off'],
  media_missing: [409, 'The message names an upload that is not there'],

  // Mail
  attachments_too_large: [413, 'Attachments can be up to 25 MB in total'],
  attachment_gone: [409, 'An attachment is no longer on the server'],
  no_relay: [422, 'This server cannot send mail to other domains'],
  no_such_mailbox: [422, 'No account here has that address'],
  mailbox_full: [422, "A recipient's mailbox is full"],
  daily_mail_cap: [429, 'The daily limit for mail to other domains is reached'],
  too_many_categories: [409, 'The account has the most categories it can have'],

  // Calls
  cannot_ring: [403, 'Only contacts and accepted groups can be called'],
  call_full: [409, 'The call is full'],
  call_over: [410, 'The call has ended'],
  already_in_call: [409, 'The account is in another call'],
  meeting_closed: [410, 'The meeting is cancelled or over'],
  microphone_denied: [0, 'The microphone is not allowed'],
  microphone_unavailable: [0, 'No microphone can be used'],
  camera_denied: [0, 'The camera is not allowed'],
  camera_unavailable: [0, 'No camera can be used'],
  screen_unavailable: [0, 'The screen cannot be shared'],

  // Meetings
  slug_taken: [409, 'That link name is taken'],
  slot_taken: [409, 'Slot taken'],
  too_many_bookings: [409, 'This guest has the most upcoming bookings that a page allows'],
  slot_too_soon: [422, 'A slot must be booked at least 2 hours ahead'],
  slot_not_offered: [422, 'The page does not offer that slot'],
  meeting_over: [409, 'The meeting is over'],
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof ERRORS;

/** An RFC 9457 problem document. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.number(),
  // A newer server may know codes that this version does not.
  code: z.enum(Object.keys(ERRORS) as [ErrorCode]).catch('internal'),
  detail: z.string().optional(),
  /** Why each named field was refused. */
  fields: z.record(z.string(), z.string()).optional(),
  retryAfterMs: z.number().optional(),
  /** What the caller needs in order to try again; its shape depends on the code. */
  context: z.unknown().optional(),
});
export type Problem = z.infer<typeof problemSchema>;
type ProblemExtras = Pick<Problem, 'detail' | 'fields' | 'retryAfterMs' | 'context'>;

export function problemOf(code: ErrorCode, extras: ProblemExtras = {}): Problem {
  const [status, title] = ERRORS[code];
  return { ...extras, type: `urn:eme:problem:${code}`, title, status, code };
}

/** Carries an expected failure up to the route or action that turns it into a reply or a result. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(code: ErrorCode, extras?: ProblemExtras) {
    super(code);
    this.problem = problemOf(code, extras);
  }
}

export const isRefusal = (error: unknown, ...codes: ErrorCode[]): error is Refusal =>
  error instanceof Refusal && (codes.length === 0 || codes.includes(error.problem.code));

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  // Reversed, so that a field's first complaint is the one kept.
  const issues = parsed.error.issues.slice(0, 20).reverse();
  const fields = Object.fromEntries(issues.map((issue) => [issue.path.join('.'), issue.message]));
  throw new Refusal(Object.values(fields).includes('too_large') ? 'too_large' : 'invalid', { fields });
}
