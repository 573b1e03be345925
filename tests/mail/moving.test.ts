import { expect, test } from 'vitest';
import { unwrap } from '../support/device';
import { sendBySmtp } from '../support/mail';
import { createWorld, eventually } from '../support/setup';
import { arrival, subjectsIn } from './helpers';

async function adaWith(...subjects: string[]) {
  const world = await createWorld();
  const ada = await world.signUp('Ada Lind');
  const ids = [];
  for (const subject of subjects) {
    await sendBySmtp(world, { from: 'cy@sender.example', to: 'ada@eme.test', subject, text: subject });
    ids.push((await arrival(ada, subject)).id);
  }
  const stored = () => world.db.selectFrom('mails').select(['box', 'read']).orderBy('box').execute();
  return { world, ada, ids, stored, mailbox: () => ada.session.mail.mailbox };
}

test('mail is moved, marked and erased offline, several at once, and the server follows after a restart', async () => {
  const { ada, ids, stored, mailbox } = await adaWith('One', 'Two', 'Three', 'Four');
  ada.setOnline(false);
  unwrap(await mailbox().markRead(ids));
  unwrap(await mailbox().move(ids.slice(0, 2), { folder: 'archive' }));
  unwrap(await mailbox().markRead([ids[2]], false));
  unwrap(await mailbox().erase([ids[3]]));
  await ada.restart();
  expect([subjectsIn(ada, 'archive').sort(), subjectsIn(ada, 'other')]).toEqual([['One', 'Two'], ['Three']]);
  expect(mailbox().overview.get().unread.other).toBe(1);
  expect(
    mailbox()
      .unsent.filings()
      .map(({ payload }) => payload.id),
  ).toEqual([ids[0], ids[1], ids[3]]);

  ada.setOnline(true);
  await eventually(stored).toEqual([
    { box: 'archive', read: 1 },
    { box: 'archive', read: 1 },
    { box: 'other', read: 0 },
  ]);
});

test('a move to a category that was deleted meanwhile is taken back, and holds up nothing', async () => {
  const { world, ada, ids, stored, mailbox } = await adaWith('One');
  const tablet = await world.approvedDevice(ada);
  const { id: categoryId } = unwrap(await ada.session.mail.categories.create('Trips'));
  ada.setOnline(false);
  unwrap(await mailbox().move(ids, { categoryId }));
  unwrap(await mailbox().markRead(ids));
  expect(subjectsIn(ada, categoryId)).toEqual(['One']);
  unwrap(await tablet.session.mail.categories.delete(categoryId));
  ada.setOnline(true);
  await eventually(stored).toEqual([{ box: 'other', read: 1 }]);
  await eventually(() => subjectsIn(ada, 'other')).toEqual(['One']);
});

test('a move is told as done only if the server has made it', async () => {
  const { world, ada, ids, mailbox } = await adaWith('One');
  const { id: categoryId } = unwrap(await ada.session.mail.categories.create('Trips'));
  await world.db.deleteFrom('mailCategories').execute();
  async function outcomeOf(place, withinMs = 20_000) {
    unwrap(await mailbox().move(ids, place));
    return mailbox().outcomeOfMove(ids, withinMs);
  }
  expect(await outcomeOf({ categoryId })).toBe('refused');
  expect(await outcomeOf({ folder: 'archive' })).toBe('moved');
  ada.setOnline(false);
  expect(await outcomeOf({ folder: 'trash' }, 10)).toBe('waiting');
});

test('a mark that version 0.1.0 had not sent is sent', async () => {
  const { ada, ids, stored } = await adaWith('One');
  await ada.core.store.transact((tx) => tx.set('mail-reads/0', [[ids[0], true]]));
  await ada.restart();
  await eventually(stored).toEqual([{ box: 'other', read: 1 }]);
});
