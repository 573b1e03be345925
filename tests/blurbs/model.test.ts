import { randomInt } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@eme/protocol/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { unwrap, type Device } from '../support/device';
import { codeOf, eventually } from '../support/setup';
import { storedRecordsOf } from '../support/traces';
import { readWire } from '../support/wire';
import { World } from '../support/world';
import { pictureOf } from './support';

const EVERYONE = [0, 1, 2, 3];
const GROUP = [0, 1, 2];
const LIVES = { day: DAY, fourHours: 4 * HOUR, hour: HOUR };

const index = fc.nat({ max: 23 });
const ACTIONS = {
  post: 6,
  edit: 2,
  clear: 1,
  respond: 4,
  delist: 2,
  block: 1,
  befriend: 1,
  device: 1,
  disconnect: 2,
  wait: 1,
  clock: 1,
};
const step = fc.record({
  action: fc.oneof(...Object.entries(ACTIONS).map(([action, weight]) => ({ arbitrary: fc.constant(action), weight }))),
  // Mostly the same author, so that their circles fill up.
  who: fc.constantFrom(0, 0, 0, 1, 2, 3),
  other: index,
  which: index,
  kind: fc.constantFrom('all', 'close', 'list', 'group', 'except', 'only'),
  named: fc.subarray(EVERYONE),
  form: fc.constantFrom('plain', 'plan', 'poll', 'picture'),
  life: fc.constantFrom('day', 'day', 'fourHours', 'hour'),
});

/** What should be true, kept apart from the code under test. People are numbers here. */
class Expected {
  /** The oldest first, with those that have ended. */
  readonly blurbs = [];
  readonly lists = EVERYONE.map(() => ({ close: [], list: [], except: [] }));
  readonly apart = new Set<string>();

  constructor(private readonly world: World) {}

  liveOf = (author: number) =>
    this.blurbs.filter((blurb) => blurb.author === author && blurb.expiresAt > this.world.now());

  reaches({ author, kind, named }, reader: number) {
    if (reader === author) return true;
    if (this.apart.has([author, reader].sort().join())) return false;
    const listed = this.lists[author][kind] ?? named;
    if (kind === 'except') return !named.includes(reader) && !listed.includes(reader);
    return kind === 'all' || (named.includes(reader) && listed.includes(reader));
  }

  /** Gives a blurb its audience, in place of any other blurb that had it. */
  address(blurb, { kind, named, circle }) {
    for (const other of this.liveOf(blurb.author)) if (other !== blurb && other.circle === circle) other.expiresAt = 0;
    Object.assign(blurb, { kind, named, circle });
    if (this.lists[blurb.author][kind]) this.lists[blurb.author][kind] = named;
  }

  part(author: number, other: number) {
    const without = (people) => people.filter((n) => n !== other);
    for (const kind of ['close', 'list']) this.lists[author][kind] = without(this.lists[author][kind]);
    for (const blurb of this.liveOf(author)) if (blurb.kind !== 'except') blurb.named = without(blurb.named);
  }
}

async function play(steps) {
  const world = await World.create();
  try {
    const people: Device[][] = await Promise.all(EVERYONE.map(async (n) => [await world.signUp(`Person${n}`)]));
    const ids = people.map(([{ id }]) => id);
    for (const a of EVERYONE) for (let b = 0; b < a; b++) await world.befriend(people[a][0], people[b][0]);
    const groupId = await people[0][0].startChat([people[1][0], people[2][0]]);
    await people[0][0].say(groupId, 'hello');
    for (const n of GROUP) await people[n][0].message(groupId, 'hello');
    const listIds = await Promise.all(people.map(async ([{ blurbs }]) => unwrap(await blurbs.lists.name('Family'))));
    const expected = new Expected(world);
    const offline = new Set<Device>();
    const writes = [];

    function watch(device: Device) {
      device.faults.http = async (path, init, pass) => {
        const envelope = path.startsWith('/state/blurb%3A') && readWire(init.body).envelope;
        const response = await pass();
        if (envelope && response.ok) writes.push(envelope);
        return response;
      };
    }
    people.flat().forEach(watch);
    const online = async (device: Device) => void (offline.delete(device) && (await device.reconnect()));
    const personOf = (deviceId) =>
      people.findIndex((devices) => devices.some(({ core }) => core.deviceId === deviceId));
    const readersOf = (blurb) => EVERYONE.filter((reader) => expected.reaches(blurb, reader));

    async function settle() {
      const connected = people.flat().filter((device) => !offline.has(device));
      for (const device of connected) await device.drained();
      for (const device of connected) {
        await Promise.all([device.core.settings.catchUp(), device.core.logs.catchUp([device.id])]);
        await device.blurbs.tables.catchUp();
        await device.blurbs.reconcile();
        await device.blurbs.tables.sweep();
      }
      const live = EVERYONE.flatMap(expected.liveOf);
      for (const blurb of live) blurb.going = blurb.going.filter((n) => expected.reaches(blurb, n));

      // A write that crossed this step may have had the audience from before it.
      for (const { header, wraps } of writes.splice(0)) {
        const blurb = expected.blurbs.find(({ id }) => id === header.id);
        const allowed = [...blurb.readers, ...readersOf(blurb)];
        for (const n of allowed) blurb.everReaders.add(n);
        expect(wraps.map(({ deviceId }) => personOf(deviceId)).filter((n) => !allowed.includes(n))).toEqual([]);
      }
      for (const blurb of live) blurb.readers = readersOf(blurb);

      for (const device of connected) {
        const reader = ids.indexOf(device.id);
        const mine = live.filter(({ readers }) => readers.includes(reader));
        const held = () =>
          device.blurbs.tables.blurbs.table
            .all()
            .flatMap(({ value }) =>
              value ? `${value.content.text}: ${value.content.tally?.goingIds.map((id) => ids.indexOf(id)) ?? ''}` : [],
            );
        await eventually(() => held().sort()).toEqual(mine.map(({ text, going }) => `${text}: ${going}`).sort());
        const newest = EVERYONE.map((author) => mine.findLast((blurb) => blurb.author === author)?.text);
        expect(ids.map((id) => device.blurbText({ id }))).toEqual(newest);
        for (const blurb of expected.blurbs.filter(({ file }) => file)) {
          if (mine.includes(blurb))
            expect(`${Buffer.from(await device.core.encryptedFiles.readBytes(blurb.file))}`).toBe('a picture');
          else await eventually(() => device.core.encryptedFiles.has(blurb.file)).toBe(false);
        }
      }
    }

    async function act(count, { action, who: a, other, which, kind: wanted, named: picked, form, life }) {
      const b = other % EVERYONE.length;
      const device = people[a][which % people[a].length];
      // The first device stays online, since latecomers are owed a blurb only once one of its author's devices is.
      if (action === 'disconnect') {
        if (offline.has(device)) return online(device);
        return device !== people[a][0] && device.setOnline(!offline.add(device));
      }
      if (action === 'wait') return world.advance(7 * HOUR);
      if (action === 'clock') {
        device.clockErrorMs += (other % 2 ? 1 : -1) * 30 * HOUR;
        return offline.has(device) || device.reconnect();
      }
      await online(device);

      const { own, audiences, lists } = device.blurbs;
      const live = expected.liveOf(a);
      const target = live[which % live.length];
      const kind = wanted === 'group' && !GROUP.includes(a) ? 'all' : wanted;
      const friends = audiences.friendIds().map((id) => ids.indexOf(id));
      const pool = { all: [], group: GROUP }[kind] ?? picked;
      const named = pool.filter((n) => friends.includes(n));
      const audience = { kind, id: { list: listIds[a], group: groupId }[kind], ids: named.map((n) => ids[n]) };
      const address = { kind, named, circle: kind === 'only' ? `only ${named}` : kind };
      const text = `blurb ${count}.`;

      if (action === 'post') {
        if (live.length === 3 && live.every(({ circle }) => circle !== address.circle))
          return expect(await codeOf(own.post({ text, color: 'sun', audience }))).toBe('blurb_limit');
        const picture = form === 'picture' ? await pictureOf(device, 'a picture') : undefined;
        const extra = { plan: { plan: { places: 1 } }, poll: { poll: { choices: ['a', 'b'] } } }[form];
        const { id, expiresAt, content } = await device.post(text, audience, { ...extra, picture, life });
        expect(Math.abs(expiresAt - world.now() - LIVES[life])).toBeLessThan(MINUTE);
        const blurb = {
          id,
          author: a,
          text,
          form,
          expiresAt,
          file: content.picture?.file,
          going: [],
          readers: [],
          everReaders: new Set(),
        };
        expected.address(blurb, address);
        expected.blurbs.push(blurb);
      } else if (action === 'edit' && target) {
        const { writing } = own.circles().find(({ blurbId }) => blurbId === target.id);
        unwrap(await audiences.confirm(audience));
        await device.blurbs.reconcile();
        if (expected.lists[a][kind]) expected.lists[a][kind] = named;
        target.going = target.going.filter((n) => expected.reaches(target, n));
        unwrap(await own.edit(target.id, { writing: { ...writing, text }, audience }));
        expected.address(Object.assign(target, { text }), address);
      } else if (action === 'clear' && target) {
        unwrap(await own.clear(target.id));
        target.expiresAt = 0;
      } else if (action === 'respond' && target && a !== b && expected.reaches(target, b)) {
        const { feed, reading } = people[b][0].blurbs;
        const blurb = feed.blurbOf(ids[a], target.id);
        unwrap(await reading.markSeen(blurb));
        unwrap(
          await (target.form === 'plan'
            ? reading.answer(blurb, 'in')
            : target.form === 'poll'
              ? reading.vote(blurb, 1)
              : reading.react(blurb, '🦄')),
        );
        if (target.form === 'plan' && !target.going.includes(b)) target.going.push(b);
      } else if (action === 'delist') {
        const list = which % 2 ? 'close' : 'list';
        unwrap(await lists.change(list === 'close' ? list : listIds[a], [ids[b]], []));
        expected.lists[a][list] = expected.lists[a][list].filter((n) => n !== b);
      } else if (action === 'block' && a !== b) {
        await device.session.relations.setStance(ids[b], 'blocked');
        expected.apart.add([a, b].sort().join());
        expected.part(a, b);
        expected.part(b, a);
      } else if (action === 'befriend' && expected.apart.delete([a, b].sort().join())) {
        await world.befriend(device, people[b][0]);
      } else if (action === 'device' && people[a].length < 3) {
        const added = await world.anotherDevice(device);
        watch(added);
        people[a].push(added);
        await world.approve(device, added);
      }
    }

    for (const [count, each] of steps.entries()) {
      // Longer than the longest pause between two tallies.
      world.advance(7 * MINUTE);
      await act(count, each);
      await settle();
    }
    for (const device of [...offline]) await online(device);
    await settle();

    for (const [reader, devices] of people.entries()) {
      const heard = devices.flatMap(({ traffic }) => traffic).join();
      const hidden = expected.blurbs.filter(({ everReaders }) => !everReaders.has(reader));
      expect(hidden.flatMap(({ id, file }) => [id, file?.id ?? id]).filter((trace) => heard.includes(trace))).toEqual(
        [],
      );
    }

    world.advance(DAY + 7 * HOUR);
    await world.runJobs();
    await settle();
    expect(await world.db.selectFrom('states').select('slot').where('class', 'like', 'blurb%').execute()).toEqual([]);
    const pictureIds = expected.blurbs.flatMap(({ file }) => file?.id ?? []);
    expect(
      (await world.db.selectFrom('media').select('id').execute()).filter(({ id }) => pictureIds.includes(id)),
    ).toEqual([]);
    const traces = expected.blurbs.flatMap(({ id, text, file }) => [id, text, '🦄', file?.key ?? id]);
    for (const device of people.flat()) {
      const stored = await storedRecordsOf(device);
      expect(traces.filter((trace) => stored.includes(trace))).toEqual([]);
    }
  } finally {
    await world.close();
  }
}

test('whatever people do, each device holds exactly the blurbs that it should, nobody outside an audience gets a wrap or hears of one, and nothing outlives its deadline', async () => {
  const numRuns = Number(process.env.BLURB_RUNS ?? 2);
  const seed = Number(process.env.BLURB_SEED ?? randomInt(2 ** 31));
  console.log(`To play these blurbs again, set BLURB_SEED=${seed}`);
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 40 }), play), {
    seed,
    numRuns,
    endOnFailure: true,
  });
}, 1_200_000);
