import { randomBytes } from 'node:crypto';
import { sourceOfBytes } from '@eme/client/core/files';
import { HOUR } from '@eme/protocol/core/time';
import { expect, test } from 'vitest';
import { unwrap } from '../support/device';
import { codeOf, eventually, threeFriends, twoFriends } from '../support/setup';

async function uploadBy({ core: { encryptedFiles } }, bytes = randomBytes(1000)) {
  const file = await encryptedFiles.add(sourceOfBytes(new Uint8Array(bytes)));
  return { ...file, id: await encryptedFiles.upload(file) };
}

const publish = ({ core }, readers, files) =>
  core.states.overwrite({
    slot: 'blurb',
    replaces: 0,
    expiresAt: core.clock.now() + HOUR,
    mediaIds: files.map(({ id }) => id),
    userIds: readers.map(({ id }) => id),
    content: {},
  });

const readBy = ({ core }, file) => core.encryptedFiles.readBytes(file);

test('a sealed state’s file is for those who have a wrap, and goes when a new value leaves it out', async () => {
  const { world, ada, bo, cy } = await threeFriends();
  const bytes = randomBytes(300_000);
  const [kept, dropped] = [await uploadBy(ada, bytes), await uploadBy(ada)];
  expect(await codeOf(readBy(bo, kept))).toBe('file_gone');
  await publish(ada, [ada, bo], [kept, dropped]);
  await publish(ada, [ada, bo], [kept]);
  unwrap(await ada.session.media.clearFromServer(0));
  await eventually(() => world.blobKeys('media')).toHaveLength(1);
  expect(bytes.equals(await readBy(bo, kept))).toBe(true);
  expect([await codeOf(readBy(cy, kept)), await codeOf(readBy(bo, dropped))]).toEqual(['file_gone', 'file_gone']);
});

test('a sealed state’s file goes when the state is erased, and when it expires', async () => {
  const { world, ada, bo } = await twoFriends();
  const { revision } = await publish(ada, [ada, bo], [await uploadBy(ada)]);
  await ada.core.states.erase('blurb', revision);
  await eventually(() => world.blobKeys('media')).toEqual([]);

  const file = await uploadBy(ada);
  await publish(ada, [ada, bo], [file]);
  world.advance(HOUR + 1000);
  expect(await codeOf(readBy(bo, file))).toBe('file_gone');
  await world.runJobs();
  expect(world.blobKeys('media')).toEqual([]);
});

test('a sealed state cannot claim another person’s upload, or one that a message has claimed', async () => {
  const { ada, bo, chatId } = await twoFriends();
  unwrap(await ada.attach(chatId, randomBytes(10)));
  const { content } = await bo.nthMessage(chatId, 0);
  for (const file of [await uploadBy(bo), content.file])
    expect(await codeOf(publish(ada, [ada, bo], [file]))).toBe('media_missing');
});

test('a file stays on the device until its last holder lets go, and a copy depends on nothing', async () => {
  const { ada } = await twoFriends();
  const { encryptedFiles, store } = ada.core;
  const bytes = randomBytes(600_000);
  const file = await uploadBy(ada, bytes);
  const copy = await encryptedFiles.copy(file);
  for (const holder of ['one', 'two']) await store.transact((tx) => encryptedFiles.hold(tx, holder, file));
  await store.transact((tx) => encryptedFiles.release(tx, 'one', file));
  await store.transact(() => undefined);
  expect(await encryptedFiles.has(file)).toBe(true);
  await store.transact((tx) => encryptedFiles.release(tx, 'two', file));
  await eventually(() => encryptedFiles.has(file)).toBe(false);
  expect(copy.key).not.toBe(file.key);
  expect(bytes.equals(await readBy(ada, copy))).toBe(true);
});
