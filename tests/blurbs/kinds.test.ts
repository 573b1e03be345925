import { tallyOf } from '@eme/client/features/blurbs/tally';
import { DAY, HOUR, MINUTE } from '@eme/protocol/core/time';
import { openTotals } from '@eme/protocol/features/blurbs/totals';
import { describe, expect, test } from 'vitest';
import { unwrap, type Device } from '../support/device';
import { codeOf, eventually, threeFriends, twoFriends } from '../support/setup';
import { ALL, blurbFrom, club, named, pictureOf, queuePost, rewrite, statesOf } from './support';

const tallyAt = (reader: Device, author: Device) => reader.blurbs.feed.blurbOf(author.id)?.content.tally;
const totalsAt = (reader: Device, author: Device) =>
  reader.blurbs.reading.totalsOf(reader.blurbs.feed.blurbOf(author.id));
const places = (author: Device) =>
  author.blurbs.answers.to(author.blurbs.feed.blurbOf(author.id)).map(({ userId, place }) => [userId, place]);

/** Responds, and lets the pause between two tallies pass. */
async function respond(world, author: Device, reader: Device, action: 'answer' | 'vote', value) {
  unwrap(await reader.blurbs.reading[action](await blurbFrom(reader, author), value));
  await reader.drained();
  await author.blurbs.tables.catchUp();
  world.advance(6 * MINUTE);
  await author.blurbs.reconcile();
}

describe('plans', () => {
  test('the author is told when a new blurb would hide a live plan from some of its readers', async () => {
    const { ada, bo, cy } = await threeFriends();
    await ada.post('Climbing', named('only', bo), { plan: {} });
    await ada.post('Only a note', named('only', cy));
    const hiddenBy = (audience) => ada.blurbs.own.hiddenBy(audience)?.writing.text;
    expect([ALL, named('except', bo), named('only', bo)].map(hiddenBy)).toEqual(['Climbing', undefined, undefined]);
  });

  test('readers see who is in but not who said maybe; past the last place people wait, and move up in order', async () => {
    const { world, ada, friends } = await club('Bo Berg', 'Cy Dahl', 'Dina Moe', 'Eli Ost');
    const [bo, cy, dina, eli] = friends;
    await ada.post('Climbing Thursday', ALL, { plan: { startsAt: world.now() + 3 * DAY, places: 2 } });
    for (const friend of [cy, bo, dina]) await respond(world, ada, friend, 'answer', 'in');
    await respond(world, ada, eli, 'answer', 'maybe');

    await eventually(() => tallyAt(bo, ada)).toEqual({
      goingIds: [cy.id, bo.id, dina.id],
      goingCount: 3,
      maybeCount: 1,
    });
    expect(JSON.stringify(bo.blurbs.feed.blurbOf(ada.id))).not.toContain(eli.id);
    expect(places(ada)).toEqual([
      [cy.id, 'in'],
      [bo.id, 'in'],
      [dina.id, 'waiting'],
      [eli.id, 'maybe'],
    ]);

    await respond(world, ada, cy, 'answer', null);
    await respond(world, ada, cy, 'answer', 'in');
    expect(places(ada).slice(0, 3)).toEqual([
      [bo.id, 'in'],
      [dina.id, 'in'],
      [cy.id, 'waiting'],
    ]);
    await ada.session.relations.setStance(bo.id, 'blocked');
    world.advance(6 * MINUTE);
    await ada.blurbs.reconcile();
    await eventually(() => tallyAt(eli, ada).goingIds).toEqual([dina.id, cy.id]);
  });

  test('a claim to have answered earlier takes no place that is already given', async () => {
    const { world, ada, bo, cy } = await threeFriends();
    await ada.post('One seat in the car', ALL, { plan: { places: 1 } });
    await respond(world, ada, bo, 'answer', 'in');
    const { id, slot, expiresAt } = await blurbFrom(cy, ada);
    const content = { emoji: null, seen: false, answer: 'in', answeredAt: 0 };
    const responseSlot = `blurb-response:${ada.id}:${slot.split(':')[1]}`;
    await cy.core.states.write({ slot: responseSlot, replaces: 0, id, expiresAt, content, userIds: [ada.id] });
    await eventually(() => places(ada)).toEqual([
      [bo.id, 'in'],
      [cy.id, 'waiting'],
    ]);
  });

  test('answers that come together go out as one version, and the last of them goes out by itself', async () => {
    const { ada, friends } = await club(...Array.from({ length: 6 }, (_, n) => `Friend${n}`));
    await ada.post('Who is in?', ALL, { plan: {} });
    for (const friend of friends) unwrap(await friend.blurbs.reading.answer(await blurbFrom(friend, ada), 'in'));
    await eventually(() => tallyAt(friends[0], ada)?.goingCount).toBe(6);
    expect(ada.blurbs.feed.blurbOf(ada.id).content).toMatchObject({ edited: false });
    expect(ada.blurbs.feed.blurbOf(ada.id).content.tallied.times).toBeLessThan(5);
  });

  test('a time in the past or over two weeks ahead is refused', async () => {
    const { world, ada } = await twoFriends();
    for (const startsAt of [world.now() - HOUR, world.now() + 15 * DAY]) {
      expect(await codeOf(ada.blurbs.own.post({ text: 'x', color: 'sun', audience: ALL, plan: { startsAt } }))).toBe(
        'invalid',
      );
    }
  });

  test('"Start a group" gathers those who have a place, pins the plan, sends a calendar file, and outlives the blurb', async () => {
    const { world, ada, friends } = await club('Bo Berg', 'Cy Dahl', 'Dina Moe');
    const [bo, cy, dina] = friends;
    const startsAt = new Date(world.now() + 3 * DAY).setUTCHours(17, 30, 0, 0);
    await ada.post('Climbing, then pizza', ALL, { plan: { startsAt } });
    await respond(world, ada, bo, 'answer', 'in');
    await respond(world, ada, dina, 'answer', 'maybe');
    const start = async () => unwrap(await ada.blurbs.planGroups.start(ada.blurbs.feed.blurbOf(ada.id), 'Thursday'));
    const chatId = await start();

    const plan = await bo.message(chatId, 'Climbing, then pizza\nThursday');
    await eventually(() => bo.session.chat.pinned.keysIn(chatId)).toEqual([plan.key]);
    const calendar = `${await bo.fileOf(await bo.nthMessage(chatId, 1))}`;
    expect(calendar).toMatch(/DTSTART:\d{8}T173000Z/);
    expect(calendar).toContain('SUMMARY:Climbing\\, then pizza');
    expect(await start()).toBe(chatId);

    await respond(world, ada, cy, 'answer', 'in');
    expect(await start()).toBe(chatId);
    await cy.message(chatId, 'Climbing, then pizza\nThursday');
    await eventually(() => bo.session.chat.pinned.keysIn(chatId)).toHaveLength(1);
    world.advance(DAY);
    expect(bo.blurbText(ada)).toBeUndefined();
    expect(cy.chat(chatId).title).toBe('Climbing, then pizza');
    expect([...cy.chat(chatId).memberIds].sort()).toEqual([ada.id, bo.id, cy.id].sort());
  });
});

describe('polls', () => {
  const poll = { choices: ['Pizza', 'Tacos'] };

  test('the author sees who chose what; voters get totals only, and only from three votes', async () => {
    const { world, ada, friends } = await club('Bo Berg', 'Cy Dahl', 'Dina Moe');
    const [bo, cy, dina] = friends;
    const blurb = await ada.post('Dinner?', ALL, { poll });
    await respond(world, ada, bo, 'vote', 1);
    await respond(world, ada, bo, 'vote', 0);
    await respond(world, ada, cy, 'vote', 1);
    expect([ada.blurbs.answers.totalsOf(blurb), tallyAt(ada, ada)]).toEqual([[1, 1], undefined]);
    await respond(world, ada, dina, 'vote', 1);

    await eventually(() => totalsAt(bo, ada)).toEqual([1, 2]);
    expect(JSON.stringify(bo.blurbs.feed.blurbOf(ada.id))).not.toContain(cy.id);
    expect(ada.blurbs.answers.to(blurb).find(({ userId }) => userId === bo.id).choice).toBe('Pizza');
    expect(await codeOf(bo.blurbs.reading.vote(blurb, 2))).toBe('invalid');
  });

  test('the totals reach every device of a voter, and no device of someone who has not voted or has taken the vote back', async () => {
    const { world, ada, friends } = await club('Bo Berg', 'Cy Dahl', 'Dina Moe', 'Eli Ost');
    const [bo, cy, dina, eli] = friends;
    const tablet = await world.approvedDevice(bo);
    const blurb = await ada.post('Dinner?', ALL, { poll });
    unwrap(await eli.blurbs.reading.react(await blurbFrom(eli, ada), '🍕'));
    for (const friend of [bo, cy, dina]) await respond(world, ada, friend, 'vote', friend === bo ? 0 : 1);
    await eventually(() => tallyAt(eli, ada)).toBeDefined();
    expect(JSON.stringify(eli.blurbs.feed.blurbOf(ada.id))).not.toContain('[1,2]');
    expect(totalsAt(eli, ada)).toBeUndefined();

    ada.setOnline(false);
    for (const device of [tablet, await world.approvedDevice(bo)])
      await eventually(() => totalsAt(device, ada)).toEqual([1, 2]);
    await ada.reconnect();
    await respond(world, ada, eli, 'vote', 0);
    await eventually(() => totalsAt(eli, ada)).toEqual([2, 2]);

    const { voteSecret } = cy.blurbs.reading.responseTo(blurb);
    const openedByCy = () => openTotals(tallyAt(cy, ada).sealedTotals, 2, [voteSecret]);
    await eventually(openedByCy).toEqual([2, 2]);
    await respond(world, ada, cy, 'vote', null);
    await eventually(() => totalsAt(bo, ada)).toEqual([2, 1]);
    await eventually(openedByCy).toBeUndefined();
  });

  test("an author's device that cannot open the votes leaves the totals as they are", async () => {
    const { world, ada, friends } = await club('Bo Berg', 'Cy Dahl', 'Dina Moe');
    const blurb = await ada.post('Dinner?', ALL, { poll });
    for (const friend of friends) await respond(world, ada, friend, 'vote', 1);
    const { content } = ada.blurbs.feed.blurbOf(ada.id);
    const { responses } = ada.blurbs.answers.responsesTo(blurb);
    for (const opened of [0, 1, 2]) {
      const unopenedIds = responses.slice(opened).map(({ userId }) => userId);
      expect(tallyOf(content, responses.slice(0, opened), unopenedIds).sealedTotals).toBe(content.tally.sealedTotals);
    }
  });

  test('the choices are fixed once voted on, also when the vote crosses the edit', async () => {
    const { ada, bo } = await twoFriends();
    const blurb = await ada.post('Dinner?', ALL, { poll });
    const writing = { text: 'Dinner at six?', color: 'paper', poll: { choices: ['Sushi', 'Tacos'] } };
    ada.setOnline(false);
    unwrap(await bo.blurbs.reading.vote(await blurbFrom(bo, ada), 0));
    await bo.drained();
    unwrap(await ada.blurbs.own.edit(blurb.id, { writing }));
    ada.setOnline(true);

    expect((await blurbFrom(bo, ada, 'Dinner at six?')).content.poll).toEqual(poll);
    await ada.drained();
    expect(await codeOf(ada.blurbs.own.edit(blurb.id, { writing }))).toBe('blurb_answered');
  });

  test.each([[['One']], [['a', 'b', 'c', 'd', 'e']], [['Same', 'same']], [['x'.repeat(31), 'y']]])(
    'the choices %j are refused',
    async (choices) => {
      const { ada } = await club();
      expect(await codeOf(ada.blurbs.own.post({ text: '?', color: 'sun', audience: ALL, poll: { choices } }))).toBe(
        'invalid',
      );
    },
  );
});

describe('pictures', () => {
  test('a picture can stand alone, reaches only the audience, survives an edit, and is erased everywhere when cleared', async () => {
    const { world, ada, bo, cy } = await threeFriends();
    await ada.post('', named('only', bo), { picture: await pictureOf(ada, 'a view') });
    await rewrite(ada, { text: 'From the top' });
    const { file } = (await blurbFrom(bo, ada, 'From the top')).content.picture;
    expect(`${Buffer.from(await bo.core.encryptedFiles.readBytes(file))}`).toBe('a view');
    expect(await codeOf(cy.core.encryptedFiles.readBytes(file))).toBe('file_gone');

    await ada.clearBlurb();
    for (const device of [ada, bo]) await eventually(() => device.core.encryptedFiles.has(file)).toBe(false);
    await eventually(() => world.db.selectFrom('media').select('id').execute()).toEqual([]);
  });

  test('a draft keeps its picture through a restart, and a post whose upload was swept uploads it again', async () => {
    const { world, ada, bo } = await twoFriends();
    unwrap(await ada.blurbs.drafts.save({ text: '', color: 'sky', picture: await pictureOf(ada, 'kept') }));
    await ada.restart();
    await ada.synced();
    let isSwept = false;
    ada.faults.http = async (path, _init, pass) => {
      if (path.startsWith('/state/blurb%3A') && !isSwept)
        await world.db.updateTable('media').set({ sweepAt: 0 }).execute();
      isSwept ||= path.startsWith('/state/blurb%3A');
      return pass();
    };
    await queuePost(ada, 'late', ALL, { picture: ada.blurbs.drafts.current.get().picture });
    const { file } = (await blurbFrom(bo, ada)).content.picture;
    expect([isSwept, `${Buffer.from(await bo.core.encryptedFiles.readBytes(file))}`]).toEqual([true, 'kept']);
  });
});

describe('shorter lives', () => {
  test('an hour is an hour, and the 24-hour blurb that it replaced cannot be played back afterwards', async () => {
    const { world, ada, bo } = await twoFriends();
    await ada.post('all day');
    await blurbFrom(bo, ada);
    const old = JSON.parse(bo.traffic.find((text) => text.startsWith('{"type":"blurb.updated"'))).data;
    await ada.post('briefly', ALL, { life: 'hour' });
    await blurbFrom(bo, ada, 'briefly');
    world.advance(HOUR - MINUTE);
    expect(bo.blurbText(ada)).toBe('briefly');
    world.advance(2 * MINUTE);
    await Promise.all([world.runJobs(), bo.blurbs.tables.sweep()]);
    await bo.core.store.transact((tx) => bo.blurbs.tables.blurbs.receive(tx, old));
    expect([bo.blurbText(ada), await statesOf(world, 'blurb')]).toEqual([undefined, []]);
  });

  test('"until tonight" ends at midnight, and a short post that waited past its time is not sent late', async () => {
    const { world, ada, bo } = await twoFriends();
    world.advance(new Date(world.now()).setHours(24 + 9) - world.now());
    const { expiresAt } = await ada.post('tonight', ALL, { life: 'tonight' });
    expect(expiresAt).toBe(new Date(world.now()).setHours(24, 0, 0, 0));
    ada.setOnline(false);
    await queuePost(ada, 'at the café now', ALL, { life: 'hour' });
    world.advance(2 * HOUR);
    ada.setOnline(true);
    await eventually(() => ada.blurbs.drafts.current.get()).toMatchObject({ text: 'at the café now', life: 'hour' });
    await eventually(() => bo.blurbText(ada)).toBeUndefined();
  });

  test('a mood clears itself at its time, offline and on the server, and stays among the recent ones', async () => {
    const { world, ada, bo } = await twoFriends();
    unwrap(await ada.blurbs.mood.set({ emoji: '🎧', label: 'Focus' }, 'hour'));
    await eventually(() => bo.blurbs.feed.moodOf(ada.id)?.label).toBe('Focus');
    for (const device of [ada, bo]) device.setOnline(false);
    world.advance(HOUR + MINUTE);
    await world.runJobs();
    expect([bo.blurbs.feed.moodOf(ada.id), ada.blurbs.mood.current, await statesOf(world, 'mood')]).toEqual([
      undefined,
      undefined,
      [],
    ]);
    await Promise.all([ada.reconnect(), bo.reconnect()]);
    unwrap(await ada.blurbs.mood.set(ada.blurbs.mood.recent.get()[0]));
    await eventually(() => bo.blurbs.feed.moodOf(ada.id)?.label).toBe('Focus');
  });
});
