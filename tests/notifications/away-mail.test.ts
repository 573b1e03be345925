import { MINUTE } from '@eme/protocol/core/time';
import { AWAY_MS } from '@eme/protocol/features/notifications/away-mail';
import { expect, onTestFinished, test } from 'vitest';
import { dial } from '../calls/support';
import { unwrap } from '../support/device';
import { startRelay } from '../support/mail';
import { createWorld, eventually } from '../support/setup';

/** Ada has verified her address and chosen the mail. Bo is her friend. */
async function adaChoosesTheMail() {
  const relay = await startRelay();
  onTestFinished(relay.close);
  const world = await createWorld({ SMTP_RELAY_URL: relay.url });
  const [ada, bo] = [await world.signUp('Ada Lind'), await world.signUp('Bo Berg')];
  const chatId = await world.befriend(ada, bo);
  const away = () => ada.session.notifications.awayMail;
  expect(await away().turnOn('en')).toMatchObject({ problem: { code: 'email_unverified' } });
  await world.db.updateTable('users').set({ emailVerifiedAt: 1 }).execute();
  unwrap(await away().turnOn('en'));

  return {
    ...{ world, ada, bo, chatId, away },
    async leave() {
      const { deviceId } = ada.core;
      await ada.kill();
      await eventually(async () => (await world.server.context.fanOut.connectedAmong([deviceId])).size).toBe(0);
    },
    /** Lets time pass, and gives the away mails that the relay has got so far. */
    async mailsAfter(ms: number) {
      world.advance(ms);
      // The mail is chosen, written and relayed by three jobs.
      for (let round = 0; round < 3; round++) await world.runJobs();
      return relay.received.filter(({ mail }) => mail.subject === 'Something is waiting for you');
    },
    mutedOnServer: async () => JSON.parse((await world.db.selectFrom('awayMails').selectAll().execute())[0].mutes),
  };
}

test('one mail comes after 15 unread minutes away, names nobody, and no other comes until I have been back', async () => {
  const { world, ada, bo, chatId, leave, mailsAfter } = await adaChoosesTheMail();
  await bo.say(chatId, 'while she is connected');
  expect(await mailsAfter(2 * AWAY_MS)).toEqual([]);
  await leave();
  expect(await mailsAfter(AWAY_MS - MINUTE)).toEqual([]);
  const [first, ...others] = await mailsAfter(MINUTE);
  expect([first.to, others]).toEqual([['ada@example.org'], []]);
  expect(first.mail.text).not.toMatch(/Bo Berg|@bo|Ada Lind|connected/);

  await bo.say(chatId, 'still there?');
  expect(await mailsAfter(10 * AWAY_MS)).toHaveLength(1);

  await ada.start();
  await ada.synced();
  unwrap(await ada.session.chat.receipts.markRead(chatId));
  await ada.session.chat.receipts.report();
  await ada.say(chatId, 'my own words are not unread');
  await leave();
  expect(await mailsAfter(2 * AWAY_MS)).toHaveLength(1);

  const call = dial(bo, chatId);
  await call.joined();
  call.call.hangUp();
  await eventually(() => world.db.selectFrom('callSeats').selectAll().execute()).toEqual([]);
  expect(await mailsAfter(AWAY_MS - MINUTE)).toHaveLength(1);
  expect(await mailsAfter(MINUTE)).toHaveLength(2);
});

test('muted chats and blocked people bring no mail, and the server knows the mutes only while it is on', async () => {
  const { world, ada, bo, chatId, away, leave, mailsAfter, mutedOnServer } = await adaChoosesTheMail();
  const eve = await world.signUp('Eve Moe');
  await eve.say(await eve.startChat([ada]), 'hello');
  await ada.session.relations.setStance(eve.id, 'blocked');
  unwrap(await ada.session.chat.list.mute(chatId));
  await eventually(mutedOnServer).toEqual([{ chatId }]);
  await leave();
  await bo.say(chatId, 'muted');
  expect(await mailsAfter(2 * AWAY_MS)).toEqual([]);

  await ada.start();
  await ada.synced();
  unwrap(await away().turnOff());
  expect(await mutedOnServer()).toEqual([]);
});

test("one click in the mail stops it, and a mail filter's look at the link does not", async () => {
  const { ada, bo, chatId, away, leave, mailsAfter } = await adaChoosesTheMail();
  await leave();
  await bo.say(chatId, 'one');
  const [{ mail }] = await mailsAfter(AWAY_MS);
  const header = (name: string) => mail.headers.find(({ key }) => key === name).value;
  const link = header('list-unsubscribe').slice(1, -1);
  expect([mail.text.includes(link), header('list-unsubscribe-post')]).toEqual([true, 'List-Unsubscribe=One-Click']);

  expect((await fetch(link)).status).toBe(200);
  expect((await fetch(`${link}x`, { method: 'POST' })).status).toBe(404);
  await ada.start();
  await ada.synced();
  await eventually(() => away().isOn.get()).toBe(true);

  const body = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });
  expect(await (await fetch(link, { method: 'POST', body })).text()).toContain('no more of these mails');
  await eventually(() => away().isOn.get()).toBe(false);
  await leave();
  await bo.say(chatId, 'two');
  expect(await mailsAfter(2 * AWAY_MS)).toHaveLength(1);
});

test('a mute that has run out hides nothing, and a device that waits for approval neither counts nor chooses', async () => {
  const { world, ada, bo, chatId, leave, mailsAfter, mutedOnServer } = await adaChoosesTheMail();
  unwrap(await ada.session.chat.list.mute(chatId, AWAY_MS));
  await eventually(mutedOnServer).toEqual([{ chatId, until: expect.any(Number) }]);
  const waiting = await world.anotherDevice(ada);
  expect(await waiting.session.notifications.awayMail.turnOff()).toMatchObject({
    problem: { code: 'device_unapproved' },
  });
  await leave();
  await bo.say(chatId, 'during the mute');
  expect(await mailsAfter(2 * AWAY_MS)).toEqual([]);
  await bo.say(chatId, 'after it');
  expect(await mailsAfter(AWAY_MS)).toHaveLength(1);
});

test('a server with no relay refuses the choice', async () => {
  const ada = await (await createWorld()).signUp('Ada Lind');
  const { awayMail } = ada.session.notifications;
  expect(await awayMail.turnOn('en')).toMatchObject({ problem: { code: 'mail_not_set_up' } });
  expect(awayMail.isOn.get()).toBe(false);
});
