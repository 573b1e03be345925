import { HOUR } from '@eme/protocol/core/time';
import { describe, expect, test } from 'vitest';
import { unwrap } from '../support/device';
import { codeOf, createWorld, eventually, twoFriends } from '../support/setup';
import { until } from '../support/until';
import { linesOf } from './support';

describe('the recovery phrase', () => {
  test.each(['lost', 'erased'])(
    'brings back friends and verified contacts when the only device is %s, with no warning',
    async (fate) => {
      const { world, ada: old, bo, chatId } = await twoFriends();
      await old.verify(bo);
      await bo.verify(old);
      const words = await old.makePhrase();
      const oldId = old.core.deviceId;
      expect([...old.disk.secrets.values(), ...old.traffic].join()).not.toContain(words.slice(0, 2).join(' '));
      if (fate === 'lost') await old.kill();
      else unwrap(await old.client.signOut({ erase: true }));
      const queued = fate === 'erased' && (await bo.queue(chatId, 'while you were gone'));
      if (queued) await eventually(() => bo.core.outbox.items.get(queued)?.reason).toBe('no_reader');

      const fresh = await world.recoveredDevice(old, words);
      expect([...fresh.session.relations.friendIds.getState()]).toEqual([bo.id]);
      if (queued) await fresh.message(chatId, 'while you were gone');
      else unwrap(await fresh.session.trust.devices.remove(oldId));
      await fresh.startChat([bo]);
      await fresh.say(chatId, 'I am back');
      await bo.message(chatId, 'I am back');
      expect(await linesOf(bo, chatId)).toEqual([...(queued ? ['while you were gone'] : []), 'I am back']);
      expect([
        fresh.session.trust.verification.statusOf(bo.id),
        bo.session.trust.verification.statusOf(fresh.id),
      ]).toEqual(['verified', 'verified']);
    },
  );

  test('is taken in any case and spacing, with numbers and line breaks, and a wrong word is pointed out', async () => {
    const world = await createWorld();
    const ada = await world.signUp('Ada Lind');
    const words = await ada.makePhrase();
    const fresh = await world.anotherDevice(ada);
    const { recovery } = fresh.session.trust;
    const problemWith = async (typed: string[]) => ((await recovery.restore(typed.join(' '))) as any).problem;

    expect(await problemWith(words.with(2, 'aple'))).toMatchObject({
      code: 'phrase_word',
      context: { position: 3, word: 'aple' },
    });
    expect(await problemWith(words.slice(1))).toMatchObject({ code: 'phrase_length', context: { count: 11 } });
    expect((await problemWith(recovery.newPhrase().words)).code).toBe('phrase_wrong');
    unwrap(
      await recovery.restore(words.map((word, index) => ` ${index + 1}.\u00a0${word.toUpperCase()},`).join('\r\n')),
    );
    expect(fresh.session.trust.admission()).toBe('approved');
  });

  test('gets wraps of the settings and the index, and of nothing else', async () => {
    const { ada, bo, chatId } = await twoFriends();
    await ada.makePhrase();
    await ada.say(chatId, 'one');
    await bo.say(chatId, 'two');
    await ada.post('three');
    const withPhrase = [...ada.traffic, ...bo.traffic].filter((text) =>
      text.includes(`"deviceId":"${ada.core.deviceLists.recoveryDeviceId}","counter"`),
    );
    const classes = new Set(withPhrase.map((text) => /"class":"([a-z-]+)"/.exec(text)[1]));
    classes.delete('archive');
    expect([...classes]).toEqual(['settings']);
  });

  test('is not confirmed while the settings cannot be sealed to it, and trying again finishes', async () => {
    const world = await createWorld();
    const ada = await world.signUp('Ada Lind');
    const { recovery } = ada.session.trust;
    const { words } = recovery.newPhrase();
    ada.faults.http = (path, _init, pass) =>
      path === '/state/settings' ? Promise.reject(new TypeError('offline')) : pass();
    expect(await codeOf(recovery.confirm(words))).toBe('unreachable');
    ada.faults.http = undefined;
    unwrap(await recovery.confirm(words));
    await ada.kill();
    await world.recoveredDevice(ada, words);
  });
});

describe('replacing the phrase', () => {
  async function replaced() {
    const world = await createWorld();
    const ada = await world.signUp('Ada Lind');
    const [old, newer] = [await ada.makePhrase(), await ada.makePhrase()];
    const tryOn = async (words: string[]) =>
      (await codeOf((await world.anotherDevice(ada)).session.trust.recovery.restore(words.join(' ')))) ?? 'works';
    return { world, ada, old, newer, tryOn };
  }

  test('typing the old one ends it at once, which a device alone cannot do', async () => {
    const { ada, old, newer, tryOn } = await replaced();
    const [oldId] = Object.keys(ada.core.deviceLists.own.devices).slice(1);
    expect(await codeOf(ada.session.trust.devices.remove(oldId))).toBe('phrase_protected');
    expect(await codeOf(ada.session.trust.recovery.removeOld(newer.join(' ')))).toBe('phrase_wrong');
    unwrap(await ada.session.trust.recovery.removeOld(old.join(' ')));
    expect([await tryOn(old), await tryOn(newer)]).toEqual(['phrase_wrong', 'works']);
  });

  test('the old one ends by itself after 72 hours', async () => {
    const { world, ada, old, newer, tryOn } = await replaced();
    world.advance(71 * HOUR);
    await ada.reconnect();
    expect(ada.session.trust.recovery.hasOldPhrase).toBe(true);
    world.advance(2 * HOUR);
    await ada.reconnect();
    await ada.core.settings.flush();
    expect([await tryOn(old), await tryOn(newer)]).toEqual(['phrase_wrong', 'works']);
  });

  test("until then the old one can cancel, which ends a thief's new phrase", async () => {
    const { world, ada: stolen, old, newer, tryOn } = await replaced();
    const stolenId = stolen.core.deviceId;
    const owner = await world.recoveredDevice(stolen, old);
    const { devices, recovery } = owner.session.trust;
    unwrap(await devices.remove(stolenId));
    unwrap(await recovery.keepOldest());
    expect([devices.overview.get().waits, await tryOn(newer), await tryOn(old)]).toEqual([[], 'phrase_wrong', 'works']);
  });
});

test('recovering in place of the device that sealed last keeps the settings and the archive', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  await ada.say(chatId, 'hello');
  await ada.verify(bo);
  const [words, replacedId] = [await ada.makePhrase(), ada.core.deviceId];
  await ada.kill();
  const fresh = await world.anotherDevice(ada);
  unwrap(await fresh.session.trust.recovery.restore(words.join(' '), { replacedId }));
  await fresh.message(chatId, 'hello');
  expect(fresh.core.identities.trustIn(bo.id).verified).toBe(bo.core.deviceLists.own.identity);
});

test('when the server gives no settings, a recovered device starts afresh only if its user says so', async () => {
  const { world, ada } = await twoFriends();
  const words = (await ada.makePhrase()).join(' ');
  await ada.kill();
  await world.db.deleteFrom('states').where('ownerId', '=', ada.id).execute();
  const { session, core } = await world.anotherDevice(ada);
  expect([await codeOf(session.trust.recovery.restore(words)), core.settings.access]).toEqual([
    'no_backup',
    'unapproved',
  ]);
  unwrap(await session.trust.recovery.restore(words, { withoutBackup: true }));
  expect(core.settings.access).toBe('approved');
});

test('a friend who starts over before the first message is still shown as changed', async () => {
  const { world, ada, bo } = await twoFriends();
  await eventually(() => ada.core.identities.trustIn(bo.id).accepted).toBeDefined();
  await world.startedOverDevice(bo);
  await eventually(() => ada.session.trust.verification.statusOf(bo.id)).toBe('changed');
});

test('the device that asked to start over can take that back, and no other waiting device can', async () => {
  const { world, ada } = await twoFriends();
  await ada.makePhrase();
  const [asker, other] = [await world.anotherDevice(ada), await world.anotherDevice(ada)];
  const { startOver, devices } = asker.session.trust;
  unwrap(await startOver.begin(asker.credentials.password, []));
  const [{ id }] = devices.overview.get().waits;
  expect(await codeOf(other.session.trust.startOver.withdraw(id))).toBe('not_found');
  unwrap(await startOver.withdraw(id));
  expect(devices.overview.get().waits).toEqual([]);
});

test('the phrase brings the history to a device whose approver was lost before it had passed that on', async () => {
  const { world, ada: lost, bo, chatId } = await twoFriends();
  await bo.say(chatId, 'from before');
  await lost.message(chatId, 'from before');
  const [words, lostId] = [await lost.makePhrase(), lost.core.deviceId];
  lost.faults.http = (path, _init, pass) =>
    path === '/state/archive' ? Promise.reject(new TypeError('offline')) : pass();
  const phone = await world.anotherDevice(lost);
  await world.admit(lost, phone);
  await Promise.all([lost.kill(), bo.kill()]);
  const { archive, trust } = phone.session;
  unwrap(await trust.devices.remove(lostId));
  await until(() => archive.status.getState().phase === 'waiting');
  await phone.reconnect();

  unwrap(await trust.recovery.restore(words.join(' ')));
  await until(async () => (await phone.texts(chatId)).includes('from before'), 10_000);
  await phone.restored();
  expect(archive.status.getState().isBackup).toBe(true);
});
