import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { sourceOfBytes } from '@eme/client/core/files';
import { LONG_UPLOAD_BYTES, LONG_UPLOAD_MS } from '@eme/client/features/media/uploads';
import { MAX_FILE_BYTES } from '@eme/protocol/core/encrypted-file';
import { describe, expect, test, vi } from 'vitest';
import { unwrap } from '../support/device';
import { movieOf } from '../support/media';
import { codeOf, eventually, threeFriends, twoFriends } from '../support/setup';
import { holdsTraceOf } from '../support/traces';

const VIDEO = { kind: 'video', mime: 'video/mp4' };
const photoOf = (bytes, look = {}) =>
  ({ kind: 'photo', mime: 'image/jpeg', source: sourceOfBytes(new Uint8Array(bytes)), ...look }) as any;
const bytesOf = async (device, file) => Buffer.from(await device.core.encryptedFiles.readBytes(file));
const filesOn = ({ disk }) =>
  readdirSync(disk.directory, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
const kindsIn = async (device, chatId) => (await device.messages(chatId)).map(({ content }) => content.kind);

/** Holds back the device's uploads until the function that it gives is called. */
function holdUploads(device) {
  let open;
  const gate = new Promise((resolve) => (open = resolve));
  device.faults.http = (path, _init, pass) => (path.startsWith('/media') ? gate.then(pass) : pass());
  return open;
}

describe('the order of messages with files', () => {
  test('text does not overtake the photo that was sent before it, after a time offline too', async () => {
    const { ada, bo, chatId } = await twoFriends();
    ada.setOnline(false);
    for (const text of ['one', 'two']) {
      unwrap(await ada.attach(chatId, randomBytes(300_000)));
      unwrap(await ada.session.chat.outbound.send(chatId, { kind: 'text', text }));
    }
    await ada.restart();
    ada.setOnline(true);
    await eventually(() => kindsIn(bo, chatId)).toEqual(['photo', 'text', 'photo', 'text']);
  });

  test('an upload that takes long lets later messages go ahead, and is sent only once', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const timers = vi.spyOn(ada.core.lifetime, 'after');
    const open = holdUploads(ada);
    unwrap(await ada.attach(chatId, randomBytes(1000)));
    unwrap(await ada.session.chat.outbound.send(chatId, { kind: 'text', text: 'later' }));
    timers.mock.calls.find(([delayMs]) => delayMs === LONG_UPLOAD_MS)[1]();
    await bo.message(chatId, 'later');
    open();
    await eventually(() => kindsIn(bo, chatId)).toEqual(['text', 'photo']);
    expect(world.blobKeys('media')).toHaveLength(1);
  });

  test('a large video holds up nothing, and when it has failed a sticker still goes', async () => {
    const { ada, bo, chatId } = await twoFriends({ STORAGE_QUOTA_MB: '1' });
    const open = holdUploads(ada);
    unwrap(await ada.attach(chatId, movieOf(Buffer.alloc(LONG_UPLOAD_BYTES)), VIDEO));
    await ada.say(chatId, 'ahead');
    open();
    await eventually(() => ada.session.chat.chats.unsentIn(chatId)).toMatchObject([{ state: 'failed' }]);
    unwrap(await ada.attach(chatId, randomBytes(10), { kind: 'sticker', mime: 'image/png' }));
    await eventually(() => kindsIn(bo, chatId)).toEqual(['text', 'sticker']);
  });
});

test('any file arrives as it is, under a name that the server never sees and that cannot hide its ending', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const page = Buffer.from('<script>alert(1)</script>');
  unwrap(await ada.attach(chatId, page, { kind: 'file', name: 'marked-plan\u202Efdp.html', mime: 'text/html' }));
  const message = await bo.nthMessage(chatId, 0);
  expect(message.content.file).toMatchObject({ name: 'marked-planfdp.html', bytes: page.length });
  expect(message.content.file).not.toHaveProperty('mime');
  expect(await bo.fileOf(message)).toEqual(page);
  expect(holdsTraceOf('marked-plan', [...world.dataFiles(), ...ada.traffic])).toBe(false);

  const source = { size: MAX_FILE_BYTES + 1, read: () => Promise.reject(new Error('It was read')) };
  expect(await codeOf(ada.session.media.send(chatId, { kind: 'file', name: 'a', source }))).toBe('file_too_large');
});

describe('albums', () => {
  test('thirty with the largest previews are one message, and deleting it removes every file', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const photos = Array.from({ length: 30 }, () => randomBytes(100));
    const album = photos.map((bytes) => photoOf(bytes, { preview: randomBytes(8192).toString('base64') }));
    expect(await codeOf(ada.session.media.sendAlbum(chatId, [...album, album[0]]))).toBe('too_large');
    unwrap(await ada.session.media.sendAlbum(chatId, album, { text: 'å'.repeat(10_000) }));
    const { content } = await bo.nthMessage(chatId, 0);
    expect(await Promise.all(content.files.map((file) => bytesOf(bo, file)))).toEqual(photos);
    expect(content.files[0].preview).toBe(album[0].preview);
    unwrap(await ada.session.chat.actions.deleteForEveryone(chatId, await ada.nthMessage(chatId, 0)));
    await eventually(() => [world.blobKeys('media'), filesOn(ada), filesOn(bo)]).toEqual([[], [], []]);
  });

  test('one that is refused leaves no file, and one that a restart breaks repeats no file', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const album = [1, 2, 3].map(() => photoOf(randomBytes(100)));
    expect(await codeOf(ada.session.media.sendAlbum(chatId, [...album, photoOf(randomBytes(9), VIDEO)]))).toBe(
      'video_format',
    );
    await eventually(() => filesOn(ada)).toEqual([]);
    let uploads = 0;
    ada.faults.http = (path, _init, pass) => (path === '/media' && ++uploads === 3 ? new Promise(() => {}) : pass());
    unwrap(await ada.session.media.sendAlbum(chatId, album));
    await eventually(() => uploads).toBe(3);
    await ada.restart();
    await bo.nthMessage(chatId, 0);
    expect(world.blobKeys('media')).toHaveLength(3);
  });
});

describe('a file that two messages have', () => {
  test('deleting a re-sent copy keeps the original’s file', async () => {
    const { ada, bo, chatId } = await twoFriends();
    const bytes = randomBytes(1000);
    unwrap(await ada.attach(chatId, bytes));
    const original = await bo.nthMessage(chatId, 0);
    await bo.fileOf(original);
    // The server gives the upload to one message only, so Bo uploads the same file again under the same key.
    unwrap(await bo.session.chat.outbound.send(chatId, original.content));
    unwrap(await bo.session.chat.actions.deleteForEveryone(chatId, await bo.nthMessage(chatId, 1)));
    for (const device of [ada, bo]) {
      await eventually(async () => (await device.timeline(chatId)).at(-1).type).toBe('deleted');
      await device.core.store.transact(() => undefined);
      device.setOnline(false);
      expect(await device.fileOf(original)).toEqual(bytes);
    }
  });

  test('a forwarded album has files and keys of its own, and outlives the original', async () => {
    const { ada, bo, cy, chatId } = await threeFriends();
    const photos = [randomBytes(1000), randomBytes(300_000)];
    unwrap(
      await ada.session.media.sendAlbum(
        chatId,
        photos.map((bytes) => photoOf(bytes)),
      ),
    );
    const { content } = await bo.nthMessage(chatId, 0);
    const withCy = await bo.startChat([cy]);
    await bo.session.chat.kinds.of(content).sendCopy(withCy, { ...content, forwarded: true });
    unwrap(await ada.session.chat.actions.deleteForEveryone(chatId, await ada.nthMessage(chatId, 0)));
    await eventually(() => bo.messages(chatId)).toEqual([]);
    const copy = (await cy.nthMessage(withCy, 0)).content;
    expect([copy.forwarded, copy.files[0].key === content.files[0].key]).toEqual([true, false]);
    for (const device of [bo, cy])
      expect(
        Buffer.concat(await Promise.all(copy.files.map((file) => bytesOf(device, file)))).equals(Buffer.concat(photos)),
      ).toBe(true);
  });
});

describe('a chat’s media, files and links', () => {
  const textsIn = async ({ session }, chatId, list, range = {}) =>
    unwrap<any[]>(await session.media.shared.read(chatId, list, { towards: 'older', limit: 50, ...range })).map(
      ({ content }) => content.text,
    );

  test('each is listed newest first, in both directions from any message, and follows a deletion', async () => {
    const { ada, bo, chatId } = await twoFriends();
    unwrap(await ada.attach(chatId, randomBytes(9), {}, { text: 'first' }));
    unwrap(await ada.attach(chatId, randomBytes(9), { kind: 'sticker' }, { text: 'cat' }));
    unwrap(await ada.attach(chatId, randomBytes(9), { kind: 'file', name: 'a.pdf' }, { text: 'see example.org/a' }));
    unwrap(await ada.attach(chatId, movieOf(randomBytes(9)), VIDEO, { text: 'second' }));
    await ada.say(chatId, 'write to ada@example.org');
    const from = await bo.nthMessage(chatId, 0);
    await bo.nthMessage(chatId, 4);
    const lists = () => Promise.all(['pictures', 'files', 'links'].map((list) => textsIn(bo, chatId, list)));
    expect(await lists()).toEqual([['second', 'first'], ['see example.org/a'], ['see example.org/a']]);
    expect(await textsIn(bo, chatId, 'pictures', { from, towards: 'newer' })).toEqual(['second']);
    expect(await textsIn(bo, chatId, 'pictures', { from })).toEqual([]);
    unwrap(await ada.session.chat.actions.deleteForEveryone(chatId, await ada.nthMessage(chatId, 2)));
    await eventually(lists).toEqual([['second', 'first'], [], []]);
  });

  test('history from before the lists existed is listed, across pages', async () => {
    const { ada, chatId } = await twoFriends();
    await ada.say(chatId, 'hello');
    const { chats } = ada.session.chat;
    const texts = Array.from({ length: 2500 }, (_, index) => (index % 100 ? 'plain' : `example.org/${index}`));
    const follow = vi.spyOn(ada.session.media.shared as any, 'follow').mockResolvedValue(undefined);
    await ada.core.store.transact(async (tx) => {
      for (const [index, text] of texts.entries()) {
        const id = chats.newId();
        const message = { type: 'message', id, key: `${id}:${ada.id}`, senderId: ada.id, seq: 10 + index, at: 1 };
        await chats.timelines.append(tx, chatId, { ...message, content: { kind: 'text', text } } as any);
      }
      tx.remove('shared-items-indexed/0');
    });
    follow.mockRestore();
    await ada.restart();
    await eventually(() => textsIn(ada, chatId, 'links')).toEqual(texts.filter((text) => text !== 'plain').reverse());
  });
});
