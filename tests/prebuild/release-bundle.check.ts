import { randomBytes } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { root as filesRoot } from '../../app/tests/file-system';
import { Device, PASSWORD, unwrap } from '../support/device';
import { createWorld, eventually } from '../support/setup';
import { newDisk } from './bare-natives';
import { startBarePhone } from './bare-phone';

test("the release bundle's client signs up, chats, posts a blurb, sends and gets a file, restarts and recovers", async () => {
  const world = await createWorld();
  onTestFinished(() => rmSync(filesRoot, { recursive: true, force: true }));
  async function start(disk) {
    const started = await startBarePhone(disk, world.unexpected);
    onTestFinished(started.kill);
    return started;
  }
  const disk = newDisk();
  let phone = await start(disk);
  const missing = '[typeof crypto, typeof Buffer, typeof WebAssembly, typeof [].toSorted].join()';
  expect(phone.evaluate(missing)).toBe('undefined,undefined,undefined,undefined');

  const account = { email: 'ada@example.org', password: PASSWORD, handle: 'ada', displayName: 'Ada Lind' };
  unwrap(await phone.client.signUp(world.url, account));
  const ada = () => phone.client.session;
  await eventually(() => ada().syncPhase.getState()).toBe('synced');
  const bo = await world.signUp('Bo Berg');
  await ada().relations.setStance(bo.id, 'open');
  await bo.session.relations.setStance(ada().userId, 'open');
  await eventually(() => ada().relations.friendIds.getState().size).toBe(1);

  const chatId = unwrap(await ada().chat.start([bo.person]));
  const latest = () => ada().chat.chats.table.get(chatId)?.latest?.content;
  unwrap(await ada().chat.outbound.send(chatId, { kind: 'text', text: 'blåbær 👩‍👩‍👧' }));
  await bo.message(chatId, 'blåbær 👩‍👩‍👧');
  await bo.say(chatId, 'og fløte');
  await eventually(() => latest().text).toBe('og fløte');

  // The tests' own helpers, over the bundle's client.
  const device = () => Object.assign(Object.create(Device.prototype), { client: phone.client }) as Device;
  await device().post('på tur 🏔️');
  await eventually(() => bo.blurbText(device())).toBe('på tur 🏔️');
  await bo.post('hjemme');
  await eventually(() => device().blurbText(bo)).toBe('hjemme');

  const [sent, received, path] = [randomBytes(700_000), randomBytes(700_000), join(filesRoot, 'picked.jpg')];
  mkdirSync(filesRoot, { recursive: true });
  writeFileSync(path, sent);
  const source = await phone.load('/app/core/platform/files.ts').files.sourceOf(path);
  unwrap(await ada().media.send(chatId, { kind: 'photo', mime: 'image/jpeg', source }));
  expect((await bo.fileOf(await bo.nthMessage(chatId, 2))).equals(sent)).toBe(true);
  unwrap(await bo.attach(chatId, received));
  expect((await device().fileOf(await device().nthMessage(chatId, 3))).equals(received)).toBe(true);

  phone.kill();
  await bo.say(chatId, 'while it was off');
  phone = await start(disk);
  await eventually(() => latest().text).toBe('while it was off');

  const words = await device().makePhrase();
  phone.kill();
  phone = await start(newDisk());
  unwrap(await phone.client.signIn(world.url, { email: account.email, password: PASSWORD }));
  await eventually(() => ada().syncPhase.getState()).toBe('synced');
  unwrap(await ada().trust.recovery.restore(words.join(' ')));
  await eventually(() => ada().settings.access).toBe('approved');
  await bo.say(chatId, 'to the new phone');
  await eventually(() => latest()?.text).toBe('to the new phone');
}, 120_000);
