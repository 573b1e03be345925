import { randomInt } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@eme/protocol/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { unwrap, type Device } from '../support/device';
import { eventually } from '../support/setup';
import { World } from '../support/world';

const PEOPLE = 4;
const index = fc.nat({ max: 23 });
const audience = fc.record({
  kind: fc.constantFrom('all', 'close', 'except', 'only'),
  named: fc.subarray([0, 1, 2, 3]),
});
const step = fc.record({
  action: fc.constantFrom(
    'post',
    'post',
    'post',
    'edit',
    'edit',
    'clear',
    'block',
    'befriend',
    'device',
    'disconnect',
    'disconnect',
    'wait',
    'clock',
  ),
  who: index,
  other: index,
  audience,
});

/** What should be true, kept apart from the code under test. */
class Expected {
  readonly blurbs = new Map<number, { text: string; expiresAt: number; kind: string; named: number[] }>();
  readonly apart = new Set<string>();

  areFriends = (a: number, b: number) => !this.apart.has([a, b].sort().join());

  reaches(author: number, reader: number) {
    const { kind, named } = this.blurbs.get(author);
    return (
      reader === author ||
      (this.areFriends(author, reader) && (kind === 'all' || named.includes(reader) !== (kind === 'except')))
    );
  }
}

async function play(steps) {
  const world = await World.create();
  try {
    const people: Device[][] = await Promise.all(
      Array.from({ length: PEOPLE }, async (_, n) => [await world.signUp(`Person${n}`)]),
    );
    for (let a = 0; a < PEOPLE; a++) for (let b = 0; b < a; b++) await world.befriend(people[a][0], people[b][0]);
    const expected = new Expected();
    const offline = new Set<Device>();
    const leaks = [];

    const personOf = async (deviceId) => {
      const { userId } = await world.db
        .selectFrom('devices')
        .select('userId')
        .where('id', '=', deviceId)
        .executeTakeFirst();
      return people.findIndex(([{ id }]) => id === userId);
    };
    const watch = (device: Device, author: number) => {
      device.faults.http = async (path, init, pass) => {
        const wraps = path === '/state/blurb' ? (JSON.parse(String(init.body)).envelope?.wraps ?? []) : [];
        const readers = await Promise.all(wraps.map(({ deviceId }) => personOf(deviceId)));
        const outside = readers.filter((reader) => !expected.reaches(author, reader));
        const response = await pass();
        if (response.ok) leaks.push(...outside);
        return response;
      };
    };
    people.forEach(([device], author) => watch(device, author));
    const online = async (device: Device) => void (offline.delete(device) && (await device.reconnect()));

    async function settle() {
      const connected = people.flat().filter((device) => !offline.has(device));
      for (const device of connected) {
        await device.drained();
        await device.core.settings.catchUp();
        await device.blurbs.reconcile();
      }
      for (const [reader, devices] of people.entries()) {
        const isLive = (author) => expected.blurbs.get(author)?.expiresAt > world.now();
        const wanted = people.map((_, author) =>
          isLive(author) && expected.reaches(author, reader) ? expected.blurbs.get(author).text : undefined,
        );
        for (const device of devices.filter((each) => !offline.has(each))) {
          await eventually(() => people.map(([author]) => device.blurbText(author))).toEqual(wanted);
        }
      }
      expect(leaks).toEqual([]);
    }

    for (const [count, { action, who, other, audience }] of steps.entries()) {
      const [a, b] = [who % PEOPLE, other % PEOPLE];
      const device = people[a][other % people[a].length];
      // The first device stays online, since latecomers are owed a blurb only once one of its author's devices is.
      if (action === 'disconnect') {
        if (offline.has(device)) await online(device);
        else if (device !== people[a][0]) device.setOnline(!offline.add(device));
      } else if (action === 'wait') world.advance(7 * HOUR + MINUTE);
      else if (action === 'clock') {
        device.clockErrorMs += (who % 2 ? 1 : -1) * 30 * HOUR;
        if (!offline.has(device)) await device.reconnect();
      } else await online(device);

      const live = expected.blurbs.get(a)?.expiresAt > world.now() ? expected.blurbs.get(a) : undefined;
      const named = audience.kind === 'all' ? [] : audience.named.filter((n) => n !== a);
      const request = {
        text: `blurb ${count}`,
        color: 'paper',
        audience: { kind: audience.kind, ids: named.map((n) => people[n][0].id) },
      };
      if (action === 'post' || (action === 'edit' && live)) {
        expected.blurbs.set(a, {
          text: request.text,
          kind: audience.kind,
          named,
          expiresAt: action === 'post' ? world.now() + DAY : live.expiresAt,
        });
        unwrap(await device.blurbs.own[action](request));
      } else if (action === 'clear' && live) {
        live.expiresAt = 0;
        unwrap(await device.blurbs.own.clear());
      } else if (action === 'block' && a !== b) {
        await device.session.relations.setStance(people[b][0].id, 'blocked');
        expected.apart.add([a, b].sort().join());
      } else if (action === 'befriend' && expected.apart.delete([a, b].sort().join())) {
        await device.session.relations.setStance(people[b][0].id, 'open');
        await people[b][0].session.relations.setStance(device.id, 'open');
      } else if (action === 'device' && people[a].length < 3) {
        const added = await world.device(device.handle);
        watch(added, a);
        people[a].push(added);
        await added.signIn();
        await world.approve(device, added);
      }
      await settle();
    }
    for (const device of [...offline]) await online(device);
    await settle();
  } finally {
    await world.close();
  }
}

test('whatever people do, each device shows exactly the blurbs that it should, and nobody outside an audience gets a wrap', async () => {
  const numRuns = Number(process.env.BLURB_RUNS ?? 3);
  const seed = Number(process.env.BLURB_SEED ?? randomInt(2 ** 31));
  console.log(`To play these blurbs again, set BLURB_SEED=${seed}`);
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 40 }), play), {
    seed,
    numRuns,
    endOnFailure: true,
  });
}, 1_200_000);
