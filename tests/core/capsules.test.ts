import { randomBytes } from 'node:crypto';
import { kemKeyOf } from '@eme/client/core/keys/kems';
import { makeDayKey } from '@eme/client/core/keys/make-keys';
import { fromBase64, toBase64 } from '@eme/protocol/core/bytes';
import { addCapsulesEndpoint } from '@eme/protocol/core/capsules';
import { possessionStatement, weekOf } from '@eme/protocol/core/devices';
import { deliverySchema } from '@eme/protocol/core/envelope/format';
import { openEnvelope } from '@eme/protocol/core/envelope/open';
import { DAY } from '@eme/protocol/core/time';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { envelopeFrom } from '../support/bare-socket';
import { unwrap, type Device } from '../support/device';
import { sealAs } from '../support/forgery';
import { groupOfThree } from '../support/messages';
import { eventually, twoFriends } from '../support/setup';
import { storedRecordsOf } from '../support/traces';
import { until } from '../support/until';
import { responseOf } from '../support/wire';

const requestsAboutKeys = ({ traffic }: Device) =>
  traffic.filter((text) => /^http.*\/(capsules|devices\/kem-keys)/.test(text));

const keysOn = ({ disk }: Device) => JSON.parse([...disk.secrets].find(([name]) => name.startsWith('device-keys'))[1]);

const weeksFor = async (world, { core }: Device) =>
  (
    await world.db
      .selectFrom('capsules')
      .select('week')
      .distinct()
      .where('toId', '=', core.deviceId)
      .orderBy('week')
      .execute()
  ).map(({ week }) => week);

describe('capsules', () => {
  test('one is uploaded and fetched once, and serves through restarts and new day keys', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const exchange = async (text: string) => {
      await ada.say(chatId, `${text}?`);
      await bo.say(chatId, `${text}!`);
      await Promise.all([bo.message(chatId, `${text}?`), ada.message(chatId, `${text}!`)]);
    };
    await exchange('first');
    for (const device of [ada, bo]) expect(requestsAboutKeys(device)).not.toEqual([]);
    for (const device of [ada, bo]) device.traffic.length = 0;
    world.advance(2 * DAY);
    for (const device of [ada, bo]) await device.restart().then(() => device.synced());
    await exchange('later');
    expect([ada, bo].flatMap(requestsAboutKeys)).toEqual([]);
  });

  test('an ML-KEM key is replaced after a week, and then nothing is left anywhere of what opened its capsules', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await bo.say(chatId, 'in the first week');
    await ada.message(chatId, 'in the first week');
    const secretsOf = async (device: Device) => [...device.disk.secrets.values(), await storedRecordsOf(device)].join();
    const { kemSeed } = keysOn(ada).dayKeys[0];
    const secret = new RegExp(`"${ada.core.keys.current.kemKeyId}/${bo.core.deviceId}/\\w+","([^"]+)"`).exec(
      await storedRecordsOf(ada),
    )[1];
    expect(await secretsOf(bo)).toContain(secret);

    const weeks = [];
    for (let day = 1; day <= 11; day++) {
      world.advance(DAY + 1000);
      await Promise.all([ada.reconnect(), bo.reconnect()]);
      await bo.say(chatId, `day ${day}`);
      await ada.message(chatId, `day ${day}`);
      weeks.push(weekOf(ada.core.keys.current.counter));
    }
    expect(weeks).toEqual([1, 1, 1, 1, 1, 1, 2, 2, 2, 2, 2]);
    await world.runJobs();
    expect(await weeksFor(world, ada)).toEqual([2]);
    for (const device of [ada, bo])
      for (const each of [kemSeed, secret]) expect(await secretsOf(device)).not.toContain(each);
  });

  test("a sender who knows only a friend's key of weeks ago reaches them with the first try", async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await bo.say(chatId, 'hello');
    for (const days of [8, 8]) {
      world.advance(days * DAY);
      await ada.reconnect();
    }
    await bo.core.keys.rotateIfDue(bo.core.api, world.now());
    const { wraps, skips } = await envelopeFrom(bo, chatId, [ada.id]);
    expect([wraps, skips]).toMatchObject([[{ counter: ada.core.keys.current.counter }], []]);
  });

  test('an ML-KEM key that the day key does not name is refused by the server, and is not sealed to', async () => {
    const { world, ada, chatId } = await twoFriends();
    const other = kemKeyOf(randomBytes(64));
    const { keys, api } = ada.core;
    const proof = keys.sign(possessionStatement(api.sessionId));
    const body = { name: 'Phone', dayKey: keys.current, kemKey: toBase64(other), proof };
    expect((await world.request('POST', '/devices', { token: ada.accessToken, body })).body.code).toBe('bad_signature');

    const cy = await world.signUp('Cy Dahl');
    ada.faults.http = async (path, _init, pass) =>
      path === '/devices/kem-keys' ? responseOf({ keys: [other] }) : pass();
    expect(await envelopeFrom(ada, chatId, [cy.id])).toMatchObject({ wraps: [], skips: [{ reason: 'bad_key' }] });
    ada.faults.http = undefined;
    expect(await envelopeFrom(ada, chatId, [cy.id])).toMatchObject({ wraps: { length: 1 }, skips: [] });
  });

  test.each(['before', 'after'])('a device killed just %s uploading a capsule loses nothing', async (moment) => {
    const { world, ada } = await twoFriends();
    const cy = await world.signUp('Cy Dahl');
    let killed: Promise<void>;
    ada.faults.http = async (path, _init, pass) => {
      if (path !== '/capsules') return pass();
      if (moment === 'after') await pass();
      killed = ada.kill();
      throw new TypeError('killed');
    };
    const chatId = await ada.startChat([cy]);
    await ada.queue(chatId, 'hello');
    await until(() => killed !== undefined);
    await killed;
    ada.faults.http = undefined;
    await ada.start();
    await cy.message(chatId, 'hello');
  });

  test('a device that is removed while its capsule is being made gets no wrap', async () => {
    const { world, ada, chatId } = await twoFriends();
    const cy = await world.signUp('Cy Dahl');
    const laptop = await world.approvedDevice(cy);
    const laptopId = laptop.core.deviceId;
    ada.faults.http = async (path, _init, pass) => {
      const response = await pass();
      if (path !== '/capsules') return response;
      unwrap(await cy.session.trust.devices.remove(laptopId));
      await ada.core.deviceLists.refresh([cy.id]);
      return response;
    };
    const { wraps } = await envelopeFrom(ada, chatId, [cy.id]);
    expect(wraps.map(({ deviceId }) => deviceId)).toEqual([cy.core.deviceId]);
    await world.runJobs();
    expect(await world.db.selectFrom('capsules').select('toId').where('toId', '=', laptopId).execute()).toEqual([]);
  });

  test('a blurb is not stored without its capsules, and the sender makes new ones', async () => {
    const { world, ada, bo } = await twoFriends();
    await ada.core.sealer.warm([ada.id, bo.id]);
    await world.db.deleteFrom('capsules').execute();
    await ada.post('still here');
    await eventually(() => bo.blurbText(ada)).toBe('still here');
  });

  test('a message whose capsule was withheld shows a gap, and is repaired', async () => {
    const { ada, bo, chatId } = await twoFriends();
    let withheld = 0;
    bo.faults.http = async (path, _init, pass) =>
      path === '/capsules/lookup' && withheld++ === 0 ? responseOf({ capsules: [null] }) : pass();
    await ada.say(chatId, 'hello');
    await bo.message(chatId, 'hello');
    expect(withheld).toBeGreaterThan(1);
  });

  test("nobody can add to another's set, or park capsules for keys that do not exist", async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const { capsuleSet } = (await envelopeFrom(ada, chatId, [ada.id])).header;
    const cy = await world.signUp('Cy Dahl');
    const readers = [
      { toId: cy.core.deviceId, week: 1 },
      { toId: cy.core.deviceId, week: 9 },
      { toId: bo.core.deviceId, week: 9 },
      { toId: 'f'.repeat(32), week: 0 },
    ];
    const capsule = Buffer.alloc(1088, 7);
    await bo.core.api.call(addCapsulesEndpoint, {
      capsuleSet,
      capsules: readers.map((each) => ({ ...each, capsule })),
    });
    const parked = await world.db
      .selectFrom('capsules')
      .select(['toId', 'week'])
      .where('capsule', '=', capsule)
      .execute();
    expect(parked).toEqual([readers[0]]);

    const withCy = await ada.startChat([cy]);
    await ada.say(withCy, 'hello');
    await cy.message(withCy, 'hello');
  });

  test.each([800, 0xffffffff])(
    'a member who sends under an unpublished key with the counter %d stops nobody else',
    async (counter) => {
      const { world, ada, bo, cy, groupId } = await groupOfThree();
      const { identitySecret, dayKeys } = keysOn(bo);
      const dayKey = makeDayKey(randomBytes, bo.id, identitySecret, counter, dayKeys[0].kemSeed);
      const place = { class: 'message', scope: groupId };
      const { wraps, ...sealed } = await sealAs(world, dayKey, [ada], { ...place, id: groupId, senderId: bo.id }, {});
      const delivery = { ...sealed, wrap: wraps[0] };
      await ada.core.sealer.prepareToOpen([delivery]);
      await ada.core.store.transact((tx) => ada.core.sealer.open(delivery, place, z.unknown(), tx));

      await ada.say(groupId, 'still works');
      await cy.message(groupId, 'still works');
      await ada.post('so does this');
      await eventually(() => cy.blurbText(ada)).toBe('so does this');
    },
  );

  test('the pair keys that a recovered device borrowed from the phrase open nothing that is sealed after its removal', async () => {
    const { world, ada } = await twoFriends();
    const words = await ada.makePhrase();
    const recovered = await world.recoveredDevice(ada, words);
    const [deviceId, borrowed] = [recovered.core.deviceId, Object.values<string>(keysOn(recovered).recoveryPairKeys)];
    await recovered.kill();
    async function slotsOpened() {
      const rows = await world.db
        .selectFrom('states')
        .innerJoin('stateWraps', (join) =>
          join.onRef('states.ownerId', '=', 'stateWraps.ownerId').onRef('states.slot', '=', 'stateWraps.slot'),
        )
        .select(['states.slot', 'body', 'wrap'])
        .where('deviceId', '=', ada.core.deviceLists.recoveryDeviceId)
        .execute();
      const opens = (delivery) => borrowed.some((key) => openEnvelope(delivery, delivery.wrap, fromBase64(key) as any));
      return rows.filter((row) => opens(deliverySchema.parse(row))).map(({ slot }) => slot);
    }
    unwrap(await ada.session.chat.list.mute(ada.session.chat.chats.table.all()[0].id));
    await eventually(slotsOpened).toContain('settings');

    unwrap(await ada.session.trust.devices.remove(deviceId));
    await ada.backUp();
    await eventually(slotsOpened).toEqual([]);
  });

  test('a recovery phrase that is removed leaves no capsules', async () => {
    const { world, ada } = await twoFriends();
    const words = await ada.makePhrase();
    const capsulesFor = world.db
      .selectFrom('capsules')
      .select('week')
      .where('toId', '=', ada.core.deviceLists.recoveryDeviceId);
    await ada.makePhrase();
    expect(await capsulesFor.execute()).not.toEqual([]);
    unwrap(await ada.session.trust.recovery.removeOld(words.join(' ')));
    expect(await capsulesFor.execute()).toEqual([]);
  });
});
