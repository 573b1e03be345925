import { listMailEndpoint } from '@eme/protocol/features/mail/api';
import { transact } from '@eme/server/core/database/database';
import { queueServiceMail, type ServiceMail } from '@eme/server/features/mail/service-mail';
import { expect, onTestFinished, test } from 'vitest';
import { startRelay } from '../support/mail';
import { createWorld, eventually } from '../support/setup';
import type { World } from '../support/world';

const queue = ({ server: { context } }: World, mail: ServiceMail) =>
  transact(context.db, (work) => queueServiceMail(context, work, mail));

test("the service's own mail reaches Focused here and the relay elsewhere, and is refused where it cannot go", async () => {
  const relay = await startRelay();
  onTestFinished(relay.close);
  const [world, closed] = [await createWorld({ SMTP_RELAY_URL: relay.url }), await createWorld()];
  const ada = await world.signUp('Ada Lind');
  const invitation = {
    filename: 'invite.ics',
    contentType: 'text/calendar; method=REQUEST',
    content: 'BEGIN:VCALENDAR',
  };
  const mail = { subject: 'Booked\r\nBcc: x@example.org', text: 'See you', attachments: [invitation] };

  expect(await queue(world, { ...mail, to: 'ada@eme.test' })).toBe(true);
  expect(await queue(world, { ...mail, to: 'guest@example.org' })).toBe(true);
  expect(await queue(world, { ...mail, to: 'nobody@eme.test' })).toBe(false);
  expect(await queue(closed, { ...mail, to: 'guest@example.org' })).toBe(false);

  await eventually(async () => (await ada.core.api.call(listMailEndpoint, {})).items).toMatchObject([
    { from: 'no-reply@eme.test', snippet: 'See you', suspect: false, hasAttachments: true },
  ]);
  await eventually(() => relay.received).toMatchObject([
    { to: ['guest@example.org'], mail: { subject: 'Booked Bcc: x@example.org', attachments: [{ method: 'REQUEST' }] } },
  ]);
  // Only Ada's copy is kept.
  await eventually(() => world.db.selectFrom('mailContents').select('id').execute()).toHaveLength(1);
});
