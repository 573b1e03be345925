import { htmlOfText } from '@eme/client/core/html-of-text';
import { draftAnswering, EMPTY_DRAFT, type Answer, type MailDraft } from '@eme/client/features/mail/draft';
import { onTestFinished } from 'vitest';
import { unwrap, type Device } from '../support/device';
import { startRelay } from '../support/mail';
import { createWorld } from '../support/setup';
import { readShown } from '../support/shown-mail';
import { until } from '../support/until';

/** Waits for the mail with this subject to reach the device by itself. */
export async function arrival(device: Device, subject: string) {
  const find = () => device.session.mail.mailbox.mails.all().find((mail) => mail.subject === subject);
  await until(find);
  return find();
}

export async function opened(device: Device, subject: string) {
  const mail = await arrival(device, subject);
  const body = unwrap(await device.session.mail.bodies.open(mail.id));
  return { ...mail, ...body, text: readShown(body.shown).text };
}

export const subjectsIn = (device: Device, box: string) =>
  device.session.mail.mailbox.list(box).map(({ subject }) => subject);

export async function bytesOf(device: Device, mailId: string, attachmentId: string) {
  const pieces: Uint8Array[] = [];
  await device.session.mail.bodies.contentOf(mailId, attachmentId)(async (piece) => void pieces.push(piece));
  return Buffer.concat(pieces);
}

let drafts = 0;
/** Sends a draft, and waits until the server has taken or refused it. */
export async function sendDraft(device: Device, key: string, start: MailDraft = EMPTY_DRAFT) {
  const { drafts } = device.session.mail;
  const queued = await drafts.send(key, start);
  if (!queued.ok) return queued;
  await until(() => !device.core.outbox.items.get(queued.value));
  const problem = drafts.get(queued.value)?.problem;
  return problem ? { ok: false as const, problem } : queued;
}

/** `body` is plain text. */
export const write = (device: Device, { body = '', ...draft }: Partial<MailDraft> & { body?: string }) =>
  sendDraft(device, `draft-${drafts++}`, { ...EMPTY_DRAFT, ...draft, html: draft.html || htmlOfText(body) });

export const answering = async (device: Device, subject: string, answer: Answer) =>
  draftAnswering(await opened(device, subject), answer, device.person.mailAddress, 'They wrote:');

export async function worldWithRelay(environment: Record<string, string> = {}) {
  const relay = await startRelay();
  onTestFinished(relay.close);
  const world = await createWorld({ SMTP_RELAY_URL: relay.url, ...environment });
  return { relay, world, ada: await world.signUp('Ada Lind') };
}
