import { SEEN_BY_KEY } from '@eme/client/features/blurbs/index';
import { DAY, HOUR, MINUTE } from '@eme/protocol/core/time';
import { describe, expect, test } from 'vitest';
import { loadSnapshot } from '../releases/snapshot';
import { unwrap, type Device } from '../support/device';
import { codeOf, createWorld, eventually, threeFriends, twoFriends } from '../support/setup';
import { storedRecordsOf } from '../support/traces';
import { ALL, blurbFrom, club, editList, named, queuePost, rewrite, statesOf, wrappedDevices } from './support';

const textsOf = (device: Device) => device.blurbs.own.circles().map(({ writing }) => writing.text);
const noticesOf = (device: Device) =>
  device.core.notices.table
    .all()
    .flatMap(({ type, alert }) => (type === 'blurb' ? `${alert.type}: ${alert.text}` : []));

function countAlerts(device: Device) {
  const raised = [];
  device.core.notices.raised.listen(({ type, alert }) => type === 'blurb' && raised.push(alert.type));
  return raised;
}

describe('circles', () => {
  test('three audiences have a blurb each, a reader sees the newest of theirs, and nothing reaches anyone else', async () => {
    const { world, ada, bo, cy } = await threeFriends();
    await ada.post('for all');
    world.advance(MINUTE);
    const close = await ada.post('for close friends', named('close', bo));
    world.advance(MINUTE);
    await ada.post('for nobody but Bo', named('only', bo));
    await blurbFrom(bo, ada, 'for nobody but Bo');
    await cy.reconnect();
    expect(cy.blurbText(ada)).toBe('for all');
    expect(cy.traffic.join()).not.toContain(close.slot);
    expect(await codeOf(ada.blurbs.own.post({ text: 'x', color: 'sun', audience: named('only', cy) }))).toBe(
      'blurb_limit',
    );

    await ada.clearBlurb();
    await blurbFrom(bo, ada, 'for close friends');
    await ada.post('for all, again');
    expect(textsOf(ada)).toEqual(['for all, again', 'for close friends']);
  });

  test('two devices that post to one audience while apart end with one blurb, the later, even at the limit', async () => {
    const { world, ada, bo, cy } = await threeFriends();
    const tablet = await world.approvedDevice(ada);
    tablet.setOnline(false);
    for (const audience of [named('only', cy), named('close', cy), ALL]) await ada.post('phone', audience);
    world.advance(MINUTE);
    await queuePost(tablet, 'tablet');
    tablet.setOnline(true);
    await blurbFrom(bo, ada, 'tablet');
    await eventually(() => textsOf(ada)).toEqual(['tablet', 'phone', 'phone']);

    const [all, close] = ada.blurbs.own.circles();
    world.advance(MINUTE);
    unwrap(await ada.blurbs.own.edit(close.blurbId, { audience: ALL }));
    await eventually(() => tablet.blurbs.feed.blurbOf(ada.id, all.blurbId)).toBeUndefined();
    expect(await statesOf(world, 'blurb')).toHaveLength(2);
  });

  test('a named list follows its author to another device; removing someone, or the list, takes the blurb back', async () => {
    const { world, ada, bo, cy } = await threeFriends();
    const tablet = await world.approvedDevice(ada);
    const id = unwrap(await ada.blurbs.lists.name(' Family '));
    expect(await ada.blurbs.lists.name('family')).toMatchObject({ problem: { fields: { name: 'name_taken' } } });
    await ada.post('Sunday dinner', { ...named('list', bo, cy), id });
    await Promise.all([blurbFrom(bo, ada), blurbFrom(cy, ada), blurbFrom(tablet, ada)]);
    expect(tablet.blurbs.lists.named()).toEqual([{ id, name: 'Family' }]);
    ada.setOnline(false);

    await editList(tablet, id, [cy], []);
    await eventually(() => [bo.blurbText(ada), cy.blurbText(ada)]).toEqual(['Sunday dinner', undefined]);
    unwrap(await tablet.blurbs.lists.remove(id));
    await eventually(() => bo.blurbText(ada)).toBeUndefined();
  });

  test('a group as an audience is my friends in it: leaving it takes the blurb, and joining later does not give it', async () => {
    const { world, ada, friends } = await club('Bo Berg', 'Cy Dahl', 'Dina Moe');
    const [bo, cy, dina] = friends;
    const stranger = await world.signUp('Eli Ost');
    const id = await ada.startChat([bo, cy, stranger]);
    await ada.say(id, 'hello');
    await ada.post('for the group', ada.blurbs.audiences.named({ kind: 'group', id }));
    expect((await wrappedDevices(world)).sort()).toEqual([ada, bo, cy].map(({ core }) => core.deviceId).sort());

    unwrap(await ada.session.chat.groups.change(id, { type: 'add', userIds: [dina.id] }));
    await cy.message(id, 'hello');
    unwrap(await cy.session.chat.groups.change(id, { type: 'remove', userId: cy.id }));
    await eventually(async () => (await wrappedDevices(world)).sort()).toEqual(
      [ada, bo].map(({ core }) => core.deviceId).sort(),
    );
  });
});

describe('the wrong people', () => {
  test('a draft keeps its audience and all else that was chosen, through a restart and a post from elsewhere', async () => {
    const { ada, bo, cy } = await threeFriends();
    const draft = { text: 'secret', color: 'rose', audience: named('only', cy), life: 'hour', plan: { places: 2 } };
    unwrap(await ada.blurbs.drafts.save(draft));
    unwrap(await ada.blurbs.own.post({ text: 'public', color: 'sun', audience: ALL }, { keepDraft: true }));
    await ada.restart();
    await ada.synced();
    const { audiences, drafts } = ada.blurbs;
    expect(drafts.current.get()).toEqual(draft);
    expect(audiences.readersOf(audiences.renewed(drafts.current.get().audience))).toEqual([cy.id]);
    await blurbFrom(bo, ada, 'public');
  });

  test('a clear shows as waiting, then as failed, and is tried until the server has it', async () => {
    const { ada, bo } = await twoFriends();
    await ada.post('regret');
    await blurbFrom(bo, ada);
    ada.setOnline(false);
    await ada.clearBlurb();
    expect(ada.blurbs.own.circles()).toMatchObject([
      { writing: { text: 'regret' }, pending: { type: 'clear', hasFailed: false } },
    ]);
    const failure = { type: 'x', title: 'x', status: 500, code: 'internal' };
    ada.faults.http = async (path, _init, pass) =>
      path.startsWith('/state/blurb') ? Response.json(failure, { status: 500 }) : pass();
    ada.setOnline(true);
    await eventually(() => ada.blurbs.own.circles()[0].pending.hasFailed).toBe(true);
    expect(bo.blurbText(ada)).toBe('regret');
    ada.faults.http = undefined;
    await eventually(() => [bo.blurbText(ada), textsOf(ada)]).toEqual([undefined, []]);
  });

  test('someone taken off a list is neither counted nor ticked, and ticking them again gives them the blurb', async () => {
    const { ada, bo, cy } = await threeFriends();
    const { id } = await ada.post('close', named('close', bo, cy));
    await blurbFrom(cy, ada);
    await editList(ada, 'close', [cy], []);
    const { audiences, own } = ada.blurbs;
    const ticked = audiences.tickedIn(own.circles()[0].audience);
    expect(ticked).toEqual([bo.id]);
    await eventually(() => cy.blurbText(ada)).toBeUndefined();

    unwrap(await audiences.confirm(named('close', bo, cy), ticked));
    unwrap(await own.edit(id, { audience: named('close', bo, cy) }));
    expect((await blurbFrom(cy, ada)).content.edited).toBe(false);
  });

  test.each(['ada', 'bo'])(
    'after %s blocks and they make up, the other is an ordinary friend, and still left out',
    async (who) => {
      const { world, ada, bo } = await twoFriends();
      await ada.post('close', named('close', bo));
      await ada.post('picked', named('only', bo));
      await ada.post('not for Bo', named('except', bo));
      const [blocker, blocked] = who === 'ada' ? [ada, bo] : [bo, ada];
      world.advance(MINUTE);
      await blocker.session.relations.setStance(blocked.id, 'blocked');
      await blocker.session.relations.setStance(blocked.id, 'none');
      await world.befriend(blocked, blocker);
      await ada.reconnect();
      await ada.blurbs.reconcile();
      expect(await wrappedDevices(world)).not.toContain(bo.core.deviceId);
      expect(ada.blurbs.lists.membersOf('close')).toEqual([]);
      await ada.post('picked again', named('only', bo));
      await blurbFrom(bo, ada, 'picked again');
    },
  );
});

describe('devices', () => {
  test('a device that was recovered with the phrase uses a list only once the user has looked it over', async () => {
    const { world, ada, bo } = await twoFriends();
    await editList(ada, 'close', [], [bo]);
    const recovered = await world.recoveredDevice(ada, await ada.makePhrase());
    await eventually(() => recovered.blurbs.audiences.friendIds()).toEqual([bo.id]);
    const audience = recovered.blurbs.audiences.named({ kind: 'close' });
    expect(await recovered.blurbs.own.post({ text: 'back', color: 'sun', audience })).toMatchObject({
      problem: { fields: { audience: 'unconfirmed' } },
    });
    await recovered.post('back', audience);
    await blurbFrom(bo, ada, 'back');
  });

  test('a blurb and a mood that only a lost phone had end when it is removed', async () => {
    const { world, ada, bo } = await twoFriends();
    const [words, lostId] = [await ada.makePhrase(), ada.core.deviceId];
    await ada.post('from the lost phone');
    unwrap(await ada.blurbs.mood.set({ emoji: '🎧', label: 'Focus' }));
    const seenByBo = () => [bo.blurbText(ada), bo.blurbs.feed.moodOf(ada.id)?.label];
    await eventually(seenByBo).toEqual(['from the lost phone', 'Focus']);
    await ada.kill();

    const found = await world.recoveredDevice(ada, words);
    await bo.reconnect();
    expect(seenByBo()).toEqual(['from the lost phone', 'Focus']);
    unwrap(await found.session.trust.devices.remove(lostId));
    await eventually(seenByBo).toEqual([undefined, undefined]);
  });

  test('they end too when the other devices have passed copies of other things to each other', async () => {
    const { world, ada, bo } = await twoFriends();
    const [words, lostId] = [await ada.makePhrase(), ada.core.deviceId];
    await ada.post('from the lost phone');
    await blurbFrom(bo, ada);
    await ada.kill();
    const found = await world.recoveredDevice(ada, words);
    await bo.post('something to copy');
    await blurbFrom(found, bo);
    await world.approvedDevice(found);
    await eventually(() => statesOf(world, 'blurb-copies')).toHaveLength(1);

    unwrap(await found.session.trust.devices.remove(lostId));
    await eventually(() => bo.blurbText(ada)).toBeUndefined();
  });

  test('they end too when the only other device was away until the one that sealed them had been removed', async () => {
    const { world, ada, bo } = await twoFriends();
    const tablet = await world.approvedDevice(ada);
    tablet.setOnline(false);
    await ada.post('from the old phone');
    unwrap(await ada.blurbs.mood.set({ emoji: '🎧', label: 'Focus' }));
    const seenByBo = () => [bo.blurbText(ada), bo.blurbs.feed.moodOf(ada.id)?.label];
    await eventually(seenByBo).toEqual(['from the old phone', 'Focus']);
    unwrap(await ada.client.signOut({ erase: true }));

    await tablet.reconnect();
    expect(textsOf(tablet)).toEqual([]);
    await eventually(seenByBo).toEqual([undefined, undefined]);
  });

  test('a blurb that a removed device sealed is sealed again, so that a reader who was away still gets it', async () => {
    const { world, ada, bo } = await twoFriends();
    const tablet = await world.approvedDevice(ada);
    bo.setOnline(false);
    await tablet.post('from the tablet');
    await blurbFrom(ada, ada);
    unwrap(await ada.session.trust.devices.remove(tablet.core.deviceId));
    await eventually(() => ada.blurbs.feed.blurbOf(ada.id).senderDeviceId).toBe(ada.core.deviceId);
    bo.setOnline(true);
    await blurbFrom(bo, ada, 'from the tablet');
  });

  test('after a server crash, a device that was away does not put back a blurb that another one cleared', async () => {
    const { world, ada, bo } = await twoFriends();
    const tablet = await world.approvedDevice(ada);
    await ada.post('regret');
    await blurbFrom(tablet, ada);
    ada.setOnline(false);
    await tablet.clearBlurb();
    await tablet.drained();
    await tablet.core.settings.flush();
    for (const device of [tablet, bo]) device.setOnline(false);
    await world.restartServer();
    await world.db.updateTable('runs').set({ hasStopped: 0 }).execute();
    await ada.reconnect();
    expect([await statesOf(world, 'blurb'), textsOf(ada)]).toEqual([[], []]);
  });

  test('a change of audience that is still waiting at the deadline keeps nothing of the blurb', async () => {
    const { world, ada, bo } = await twoFriends();
    const { id } = await ada.post('marked-text-5c1e');
    ada.setOnline(false);
    unwrap(await ada.blurbs.own.edit(id, { audience: named('only', bo) }));
    world.advance(DAY + MINUTE);
    await ada.blurbs.tables.sweep();
    await eventually(() => storedRecordsOf(ada)).not.toContain('marked-text-5c1e');
  });
});

describe('alerts', () => {
  test('a mention alerts once: when added for someone who has read the blurb, and through a later typo fix', async () => {
    const { ada, bo } = await twoFriends();
    const raised = countAlerts(bo);
    await ada.post('Dinner');
    await bo.blurbs.reading.markSeen(await blurbFrom(bo, ada));
    await rewrite(ada, { text: 'Diner with @bo' });
    await eventually(() => noticesOf(bo)).toEqual(['mention: Diner with @bo']);
    for (const text of ['Dinner alone', 'Dinner with @bo']) await rewrite(ada, { text });
    await eventually(() => noticesOf(bo)).toEqual(['mention: Dinner with @bo']);
    await bo.blurbs.reading.markSeen(await blurbFrom(bo, ada));
    await eventually(() => noticesOf(bo)).toEqual([]);
    expect(raised).toEqual(['mention']);
  });

  test('a mention follows a change of name, and an eleventh is refused', async () => {
    const { ada, friends } = await club(...Array.from({ length: 11 }, (_, n) => `F${n}`));
    const text = friends.map(({ handle }) => `@${handle}`).join(' ');
    expect(await ada.blurbs.own.post({ text, color: 'sun', audience: ALL })).toMatchObject({
      problem: { fields: { text: 'too_many_mentions' } },
    });
    await ada.post('Hi @f0');
    unwrap(await friends[0].session.profile.rename('New Name'));
    await eventually(() => friends[1].blurbs.feed.blurbOf(ada.id)?.content.mentions[0].name).toBe('New Name');
  });

  test('only a follower is told of a post, once, and the author learns nothing of it', async () => {
    const { ada, bo, cy } = await threeFriends();
    const raised = [countAlerts(bo), countAlerts(cy)];
    unwrap(await bo.blurbs.reading.setFollowed(ada.id, true));
    const blurb = await ada.post('news');
    await rewrite(ada, { text: 'big news' });
    await blurbFrom(cy, ada, 'big news');
    await eventually(() => noticesOf(bo)).toEqual(['post: big news']);
    expect([raised, ada.blurbs.answers.responsesTo(blurb).responses]).toEqual([[['post'], []], []]);
  });

  test('"Seen by" counts a blurb that is opened again after both have turned it on', async () => {
    const { ada, bo } = await twoFriends();
    const blurb = await ada.post('look');
    await bo.blurbs.reading.markSeen(await blurbFrom(bo, ada));
    for (const { core } of [ada, bo]) await core.settings.set(SEEN_BY_KEY, true);
    await eventually(() => bo.blurbs.feed.blurbOf(ada.id).content.wantsSeen).toBe(true);
    await bo.blurbs.reading.markSeen(bo.blurbs.feed.blurbOf(ada.id));
    await eventually(() => ada.blurbs.answers.to(blurb)).toMatchObject([{ userId: bo.id, hasSeen: true }]);
  });
});

describe('nothing is lost', () => {
  test('a new device has the same answers, replies and seen marks as the first, with every friend away', async () => {
    const { world, ada, bo, cy } = await threeFriends();
    await cy.post('read already');
    await ada.blurbs.reading.markSeen(await blurbFrom(ada, cy));
    const blurb = await ada.post('Swim?', ALL, { plan: {} });
    await bo.blurbs.reading.react(await blurbFrom(bo, ada), '🔥');
    await bo.blurbs.reading.answer(blurb, 'in');
    await cy.blurbs.reading.reply(await blurbFrom(cy, ada), 'Too cold');
    await eventually(() => ada.blurbs.feed.blurbOf(ada.id).content.tally?.goingIds).toEqual([bo.id]);
    await eventually(() => ada.blurbs.answers.repliesTo(blurb)).toEqual({ [cy.id]: 'Too cold' });
    for (const friend of [bo, cy]) friend.setOnline(false);

    const tablet = await world.approvedDevice(ada);
    const { answers, feed, unreachedIds } = tablet.blurbs;
    await eventually(() => answers.to(blurb)).toMatchObject([{ userId: bo.id, place: 'in', emoji: '🔥' }]);
    await eventually(() => answers.repliesTo(blurb)).toEqual({ [cy.id]: 'Too cold' });
    await tablet.blurbs.reconcile();
    expect([feed.isSeen(feed.blurbOf(cy.id)), unreachedIds.getState()[blurb.slot], noticesOf(tablet)]).toEqual([
      true,
      [],
      [],
    ]);

    await cy.clearBlurb();
    ada.setOnline(false);
    cy.setOnline(true);
    await eventually(() => tablet.blurbText(cy)).toBeUndefined();
  });

  test('a dropped post is kept beside another draft, and so is an edit that crossed the deadline', async () => {
    const { world, ada, bo } = await twoFriends();
    const { id } = await ada.post('first', named('only', bo));
    ada.setOnline(false);
    unwrap(await ada.blurbs.own.edit(id, { writing: { text: 'a late edit', color: 'sky' } }));
    await queuePost(ada, 'a late post');
    const { drafts } = ada.blurbs;
    unwrap(await drafts.save({ text: 'another draft', color: 'sun' }));
    world.advance(DAY + MINUTE);
    ada.setOnline(true);
    await ada.drained();
    const setAside = () =>
      drafts.setAside
        .all()
        .map(({ text }) => text)
        .sort();
    expect([drafts.current.get().text, setAside()]).toEqual(['another draft', ['a late edit', 'a late post']]);

    const [editId] = [...drafts.setAside.entries()].find(([, { text }]) => text === 'a late edit');
    unwrap(await drafts.takeUp(editId));
    expect([drafts.current.get().audience, setAside()]).toEqual([named('only', bo), ['a late post', 'another draft']]);
    unwrap(await ada.blurbs.own.post(drafts.current.get()));
    await blurbFrom(bo, ada, 'a late edit');
  });

  test('a vote on one device and a reaction on another both hold', async () => {
    const { world, ada, bo } = await twoFriends();
    const tablet = await world.approvedDevice(bo);
    const blurb = await ada.post('Dinner?', ALL, { poll: { choices: ['Yes', 'No'] } });
    await Promise.all([blurbFrom(bo, ada), blurbFrom(tablet, ada)]);
    tablet.setOnline(false);
    unwrap(await tablet.blurbs.reading.react(blurb, '🍕'));
    unwrap(await bo.blurbs.reading.vote(blurb, 0));
    await bo.drained();
    tablet.setOnline(true);
    await eventually(() => ada.blurbs.answers.to(blurb)).toMatchObject([{ choice: 'Yes', emoji: '🍕' }]);
  });

  test("release 0.1.0's live blurb, reaction, mood, list, seen mark, draft, queued post and queued clear all carry on", async () => {
    const world = await createWorld({ DATABASE_URL: '' });
    const devices = await loadSnapshot(world, 'tests/blurbs/blurbs-0.1.0.json.gz');
    const [ada, bo, cy] = devices;
    const [{ live, audience }] = ada.blurbs.own.circles();
    expect([audience.kind, ada.blurbs.audiences.readersOf(audience)]).toEqual(['close', [bo.id]]);
    expect(ada.blurbs.answers.to(live)).toMatchObject([{ userId: bo.id, emoji: '👍' }]);
    expect(ada.blurbs.drafts.current.get()).toEqual({ text: 'a draft', color: 'rose' });
    expect([bo.blurbText(ada), bo.blurbs.feed.moodOf(ada.id).label]).toEqual(['for Bo, who is close', 'a mood']);

    for (const device of devices) await device.reconnect();
    await eventually(() => [ada.blurbText(cy), ada.blurbText(bo)]).toEqual(['waiting in the outbox', undefined]);
    await bo.drained();
    expect([textsOf(cy), bo.blurbs.feed.isSeen(live)]).toEqual([['waiting in the outbox'], true]);
    world.advance(HOUR);
    await ada.post('for all');
    await editList(ada, 'close', [bo], []);
    await eventually(() => bo.blurbs.feed.blurbOf(ada.id, live.id)).toBeUndefined();
    expect(textsOf(ada)).toEqual(['for all', 'for Bo, who is close']);
  });
});
