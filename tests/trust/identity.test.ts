import { HOUR } from '@eme/protocol/core/time';
import { describe, expect, test } from 'vitest';
import { PASSWORD, unwrap } from '../support/device';
import { codeOf, eventually, twoFriends } from '../support/setup';
import { until } from '../support/until';
import { isSignedOut, linesOf, wrappedBy } from './support';

describe('starting over', () => {
  test('needs the password, signs the old devices out with their history, and keeps only confirmed friends', async () => {
    const { world, ada: old, bo, chatId } = await twoFriends();
    await bo.say(chatId, 'before');
    await old.message(chatId, 'before');
    const fresh = await world.anotherDevice(old);
    const { startOver } = fresh.session.trust;
    expect(await codeOf(startOver.begin('not the password', []))).toBe('wrong_password');
    expect(startOver.claimedFriendIds()).toEqual([bo.id]);
    expect(unwrap(await startOver.begin(PASSWORD, []))).toBeNull();
    await fresh.admitted();
    expect([...fresh.session.relations.friendIds.getState()]).toEqual([]);

    await eventually(() => old.client.lastAccount.state.getState().reason).toBe('started-over');
    await old.signIn();
    expect([await old.texts(chatId), old.session.trust.admission()]).toEqual([['before'], 'waiting']);
  });

  test('is shown to a friend, and nothing queued, no blurb and no mood is sealed to it until they answer', async () => {
    const { world, ada: lost, bo, chatId } = await twoFriends();
    await bo.say(chatId, 'before');
    await bo.post('a blurb');
    unwrap(await bo.blurbs.mood.set({ emoji: '🌞', label: 'a mood' }));
    await bo.drained();
    bo.setOnline(false);
    const id = await bo.queue(chatId, 'queued');
    await lost.kill();
    const fresh = await world.startedOverDevice(lost);
    await fresh.post('from the new phone');
    await bo.reconnect();

    await eventually(() => bo.core.outbox.items.get(id)?.reason).toBe('identity_changed');
    await bo.blurbs.reconcile();
    expect(await linesOf(bo, chatId)).toEqual(['before', 'identity-changed']);
    expect([bo.session.trust.verification.statusOf(fresh.id), bo.blurbText(fresh)]).toEqual(['changed', undefined]);
    expect(wrappedBy(bo)).not.toContain(fresh.core.deviceId);

    await bo.acceptChange(fresh);
    await fresh.message(chatId, 'queued');
    await eventually(() => [fresh.blurbText(bo), fresh.blurbs.feed.moodOf(bo.id)?.label]).toEqual([
      'a blurb',
      'a mood',
    ]);
  });

  test("ends a verification, and a friend's new device does not take the new identity on trust", async () => {
    const { world, ada: lost, bo, chatId } = await twoFriends();
    await bo.verify(lost);
    const before = bo.session.trust.verification.safetyNumberWith(lost.id);
    const words = await bo.makePhrase();
    await Promise.all([lost.kill(), bo.kill()]);
    const fresh = await world.startedOverDevice(lost);
    const bosNew = await world.recoveredDevice(bo, words);
    const { verification } = bosNew.session.trust;
    await bosNew.startChat([fresh]);
    const id = await bosNew.queue(chatId, 'hello');
    await eventually(() => bosNew.core.outbox.items.get(id)?.reason).toBe('identity_changed');
    expect(verification.safetyNumberWith(fresh.id)).not.toBe(before);

    await bosNew.acceptChange(fresh);
    await fresh.message(chatId, 'hello');
    expect(verification.statusOf(fresh.id)).toBe('unverified');
    expect(verification.safetyNumberWith(fresh.id)).toBe(fresh.session.trust.verification.safetyNumberWith(bo.id));
  });

  test('leaves a line that the server cannot erase by bringing the old identity back', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await bo.say(chatId, 'before');
    const old = await world.db.selectFrom('deviceLists').selectAll().where('userId', '=', ada.id).executeTakeFirst();
    await world.startedOverDevice(ada);
    await until(() => bo.session.trust.verification.statusOf(ada.id) === 'changed');
    await world.db.updateTable('deviceLists').set(old).where('userId', '=', ada.id).execute();
    unwrap(await bo.session.trust.verification.refresh(ada.id));
    expect(await linesOf(bo, chatId)).toEqual(['before', 'identity-changed', 'identity-changed']);
    expect(bo.session.trust.verification.statusOf(ada.id)).toBe('changed');
  });

  test("a blurb and a mood by another identity stay hidden once the old one is accepted, on the reader's new device too", async () => {
    const { world, ada, bo } = await twoFriends();
    await bo.post('so that Bo knows who Ada is');
    const old = await world.db.selectFrom('deviceLists').selectAll().where('userId', '=', ada.id).executeTakeFirst();
    const other = await world.startedOverDevice(ada);
    await other.post('not by Ada');
    unwrap(await other.blurbs.mood.set({ emoji: '🌞', label: 'nor this' }));
    const { blurbs, moods } = bo.blurbs.tables;
    await until(() => blurbs.allOf(ada.id).length > 0 && moods.allOf(ada.id).length > 0);
    await other.kill();
    await world.db.updateTable('deviceLists').set(old).where('userId', '=', ada.id).execute();
    await bo.acceptChange(ada);
    const shownOn = (device) => [device.blurbText(ada), device.blurbs.feed.moodOf(ada.id)];
    expect(bo.session.trust.verification.statusOf(ada.id)).toBe('unverified');
    expect(shownOn(bo)).toEqual([undefined, undefined]);

    const laptop = await world.approvedDevice(bo);
    await bo.blurbs.reconcile();
    await laptop.blurbs.tables.catchUp();
    expect(shownOn(laptop)).toEqual([undefined, undefined]);
  });
});

describe('with a recovery phrase', () => {
  async function underThreat() {
    const scene = await twoFriends();
    const words = await scene.ada.makePhrase();
    const intruder = await scene.world.anotherDevice(scene.ada);
    return {
      ...scene,
      words,
      intruder,
      ask: async (password = PASSWORD) => unwrap(await intruder.session.trust.startOver.begin(password, [])),
    };
  }

  test('starting over waits 72 hours', async () => {
    const { world, ada, intruder, ask } = await underThreat();
    expect(await ask()).toBeGreaterThan(world.now() + 71 * HOUR);
    world.advance(71 * HOUR);
    await world.runJobs();
    await Promise.all([ada.reconnect(), intruder.reconnect()]);
    expect([ada, intruder].map(({ session }) => session.trust.admission())).toEqual(['approved', 'waiting']);
    world.advance(2 * HOUR);
    await world.runJobs();
    await intruder.admitted();
    await until(() => intruder.session.trust.startOver.asked.get() === null);
    await until(() => isSignedOut(ada));
  });

  test('a device that a password change signed out learns of it and cancels, a second time only with the phrase or the password', async () => {
    const { world, ada, intruder, ask, words } = await underThreat();
    const newPassword = 'the password of the intruder';
    unwrap(await intruder.session.account.changePassword({ password: PASSWORD, newPassword }));
    await until(() => isSignedOut(ada));
    const { lastAccount } = ada.client;
    const waitId = async () => {
      await ask(newPassword);
      unwrap(await lastAccount.ask());
      return lastAccount.state.getState().waits[0].id;
    };
    unwrap(await lastAccount.cancel(await waitId()));
    const second = await waitId();
    expect(await codeOf(lastAccount.cancel(second))).toBe('wrong_password');
    unwrap(await lastAccount.cancel(second, { phrase: words.join(' ') }));

    world.advance(73 * HOUR);
    await world.runJobs();
    await intruder.reconnect();
    expect([lastAccount.state.getState().waits, intruder.session.trust.admission()]).toEqual([[], 'waiting']);
    await until(() => intruder.session.trust.startOver.asked.get()?.isCancelled);
  });

  test('deleting the account from an unlisted sign-in waits too, and a listed device can stop it', async () => {
    const { world, ada, intruder } = await underThreat();
    const { trust } = ada.session;
    const users = async () => (await world.db.selectFrom('users').select('id').execute()).length;
    expect(unwrap(await intruder.client.deleteAccount(PASSWORD))).toBeGreaterThan(world.now());
    await until(() => trust.devices.overview.get().waits.length === 1);
    unwrap(await trust.cancelWait(trust.devices.overview.get().waits[0].id));
    world.advance(73 * HOUR);
    await world.runJobs();
    expect(await users()).toBe(2);

    unwrap(await intruder.client.deleteAccount(PASSWORD));
    world.advance(73 * HOUR);
    await world.runJobs();
    expect(await users()).toBe(1);
  });
});

describe('a server that lies about keys or friends', () => {
  test('a day key that it swaps in is not sealed to, and the message waits for the real one', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const device = world.db.updateTable('devices').where('userId', '=', bo.id);
    await device.set({ publicKey: ada.core.keys.current.publicKey, counter: 2 }).execute();
    await ada.core.deviceLists.refresh([bo.id]);
    const id = await ada.queue(chatId, 'for Bo only');
    await eventually(() => ada.core.outbox.items.get(id)).toMatchObject({ state: 'waiting', reason: 'no_reader' });
    await device.set(bo.core.keys.current).execute();
    await ada.reconnect();
    await bo.message(chatId, 'for Bo only');
  });

  test('saying that two people are contacts does not make them friends', async () => {
    const { world, ada } = await twoFriends();
    const cy = await world.signUp('Cy Dahl');
    await cy.session.relations.setStance(ada.id, 'open');
    await world.db.updateTable('relations').set({ stance: 'open' }).execute();
    await ada.core.store.transact((tx) =>
      ada.session.relations.table.put(tx, cy.id, { userId: cy.id, stance: 'open', theyAreOpen: true }),
    );
    await ada.post('friends only');
    await ada.blurbs.reconcile();
    expect(wrappedBy(ada)).not.toContain(cy.core.deviceId);
  });
});

test("a new identity's reaction counts only once the change is accepted, on any device", async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const tablet = await world.approvedDevice(bo);
  await bo.say(chatId, 'shall I pay?');
  const { key } = await ada.message(chatId, 'shall I pay?');
  unwrap(await ada.session.chat.actions.react(chatId, key, '👎'));
  const shownOn = async (text: string, device = bo) => (await device.message(chatId, text)).reactions?.[ada.id];
  await eventually(() => shownOn('shall I pay?')).toBe('👎');
  await ada.kill();
  const newAda = await world.startedOverDevice(ada);
  await newAda.say(await newAda.startChat([bo]), 'new phone');
  const { chats, outbound, actions } = newAda.session.chat;
  await outbound.transmit({ class: 'reaction', scope: chatId, id: chats.newId() }, { key, emoji: '👍' });
  unwrap(await actions.react(chatId, (await newAda.message(chatId, 'new phone')).key, '🎉'));
  await newAda.drained();
  for (const device of [bo, tablet]) await device.reconnect();
  await until(() => tablet.session.chat.repair.wanted.all().filter(({ askedAt }) => askedAt).length === 2);
  // The phone answers the tablet while it has nothing to give.
  await bo.reconnect();
  await bo.drained();
  expect([await shownOn('shall I pay?'), await shownOn('new phone')]).toEqual(['👎', undefined]);

  await bo.acceptChange(newAda);
  await eventually(() => shownOn('new phone')).toBe('🎉');
  await bo.core.settings.flush();
  // Otherwise the tablet would get it from the archive.
  await bo.kill();
  await eventually(() => shownOn('new phone', tablet)).toBe('🎉');
});
