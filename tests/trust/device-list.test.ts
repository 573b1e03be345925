import { randomBytes } from 'node:crypto';
import { makeIdentity } from '@eme/client/core/keys/make-keys';
import { verdictOn } from '@eme/client/core/keys/who-may-read';
import { fromBase64, toBase64 } from '@eme/protocol/core/bytes';
import { consentStatement, entryStatement } from '@eme/protocol/core/device-list/entry';
import { entriesInOrder, extendList, isForked, nextEntry } from '@eme/protocol/core/device-list/list';
import { deviceIdOf } from '@eme/protocol/core/devices';
import nacl from 'tweetnacl';
import { describe, expect, test } from 'vitest';

const USER = 'a'.repeat(32);

function device() {
  const { identityKey, identitySecret } = makeIdentity(randomBytes);
  const sign = (statement) => toBase64(nacl.sign.detached(statement, fromBase64(identitySecret)));
  return { id: deviceIdOf(identityKey), identityKey, sign };
}
const [phone, laptop, tablet, thief] = [device(), device(), device(), device()];

function signed(list, by, change, consent?) {
  const entry = nextEntry(USER, list, change, by.identityKey);
  return { ...entry, signature: by.sign(entryStatement(entry)), consent };
}
const extend = (list, ...entries) => extendList(crypto.subtle, USER, list, entries);
const start = (by, invitedIds = []) => signed(undefined, by, { type: 'start', nonce: USER, invitedIds });
const add = (list, by, added) =>
  signed(list, by, { type: 'add', identityKey: added.identityKey }, added.sign(consentStatement(USER, list.identity)));
const remove = (list, by, { id }) => signed(list, by, { type: 'remove', deviceId: id, keptDigests: [] });
const idsOn = (list) => Object.keys(list.devices).sort();
const idsOf = (...devices) => devices.map(({ id }) => id).sort();

const first = await extend(undefined, start(phone));
const two = await extend(first, add(first, phone, laptop));
const removed = await extend(two, remove(two, phone, laptop));

describe('a device list', () => {
  test('keeps its identity as devices come and go, and is the same in whatever order its entries arrive', async () => {
    expect([two.identity, removed.identity, idsOn(two), idsOn(removed)]).toEqual([
      first.identity,
      first.identity,
      idsOf(phone, laptop),
      idsOf(phone),
    ]);
    expect(await extend(undefined, ...entriesInOrder(removed).reverse())).toEqual(removed);
  });

  test.each([
    ['by a device that is not listed', () => add(removed, thief, tablet)],
    ['by which a device lists itself', () => add(removed, thief, thief)],
    ['by a removed device', () => add(removed, laptop, thief)],
    ['that lists a removed device again', () => add(removed, phone, laptop)],
    ["without the added device's consent", () => ({ ...add(removed, phone, tablet), consent: undefined })],
    [
      'with its consent to another identity',
      () => ({ ...add(removed, phone, tablet), consent: tablet.sign(consentStatement(USER, USER)) }),
    ],
    [
      'that was changed after it was signed',
      () => ({
        ...add(removed, phone, tablet),
        change: add(removed, phone, thief).change,
        consent: add(removed, phone, thief).consent,
      }),
    ],
    ['for another account', () => ({ ...add(removed, phone, tablet), userId: 'b'.repeat(32) })],
    ['that starts the list again', () => start(thief)],
    ['that a removed device signs on a branch from before its removal', () => add(two, laptop, thief)],
  ])('refuses an entry %s', async (_how, entry) => {
    expect(await extend(removed, entry())).toBe(removed);
  });

  test('is never shortened', async () => {
    expect(await extend(removed, ...entriesInOrder(two))).toBe(removed);
  });

  test('lets an invited device add itself, unless it was removed first', async () => {
    const inviting = await extend(undefined, start(phone, [laptop.id]));
    expect(idsOn(inviting)).toEqual(idsOf(phone));
    expect(idsOn(await extend(inviting, add(inviting, laptop, laptop)))).toEqual(idsOf(phone, laptop));
    const withdrawn = await extend(inviting, remove(inviting, phone, laptop));
    expect(await extend(withdrawn, add(withdrawn, laptop, laptop))).toBe(withdrawn);
  });

  test('after a fork has only the devices that are on both branches, and only one of those can merge it', async () => {
    const forked = await extend(two, add(two, laptop, thief), remove(two, phone, laptop));
    expect([isForked(forked), idsOn(forked)]).toEqual([true, idsOf(phone)]);
    for (const by of [laptop, thief]) expect(await extend(forked, signed(forked, by, { type: 'merge' }))).toBe(forked);
    const merged = await extend(forked, signed(forked, phone, { type: 'merge' }));
    expect([isForked(merged), idsOn(merged)]).toEqual([false, idsOf(phone)]);
    expect(await extend(removed, ...entriesInOrder(merged))).toEqual(merged);
  });
});

describe('who gets a wrap, and whose envelope is accepted', async () => {
  const other = await extend(undefined, start(thief));
  const [same, changed] = [first.identity, other.identity];
  const known = {
    isSelf: false,
    list: removed,
    former: [],
    accepted: { identity: same, isAnswer: false },
  };
  const startedOver = { ...known, list: other, former: [removed] };
  const answered = { ...startedOver, accepted: { identity: changed, isAnswer: true } };

  test.each([
    ['a listed device', phone, known, undefined, 'trusted'],
    ['a listed device of someone verified', phone, { ...known, verified: same }, undefined, 'trusted'],
    ["one's own listed device", phone, { ...known, isSelf: true, accepted: undefined }, undefined, 'trusted'],
    ['a device that was never listed', tablet, known, undefined, 'unknown'],
    ['a device of someone with no list', phone, { ...known, list: undefined }, undefined, 'unknown'],
    ['a removed device', laptop, known, undefined, 'removed'],
    ['a removed device that a group names', laptop, known, same, 'removed'],
    ['a device of an earlier identity', phone, answered, undefined, 'removed'],
    ['a listed device, while entries are withheld', phone, { ...known, missing: 'awaited' }, undefined, 'behind'],
    [
      'a listed device, while withheld entries are contested',
      phone,
      { ...known, missing: 'contested' },
      undefined,
      'changed',
    ],
    ['someone whom the user has no record of', phone, { ...known, accepted: undefined }, undefined, 'changed'],
    ['a new identity', thief, startedOver, undefined, 'changed'],
    ['a new identity that the user accepted', thief, answered, undefined, 'trusted'],
    [
      'a new identity that another own device only saw first',
      thief,
      { ...answered, accepted: { identity: changed, isAnswer: false } },
      undefined,
      'changed',
    ],
    ['a new identity in a group that names the old one', thief, answered, same, 'changed'],
    ['a new identity that an admin let back in', thief, startedOver, changed, 'trusted'],
    ['the same, of someone verified', thief, { ...startedOver, verified: same }, changed, 'changed'],
    ['someone whom a group names no identity for', phone, known, null, 'changed'],
  ])('%s', (_who, { id }, person, named, verdict) => {
    expect(verdictOn(id, person, named)).toBe(verdict);
  });
});
