import { randomBytes } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sourceOfBytes } from '@eme/client/core/files';
import { openFile, sealFile } from '@eme/client/core/encrypted-files/cipher';
import { searchGallery } from '@eme/client/features/media/gallery';
import { gifWithoutMetadata, webpWithoutMetadata } from '@eme/client/features/media/picture-without-metadata';
import { videoWithoutMetadata } from '@eme/client/features/media/video-without-metadata';
import { DAY } from '@eme/protocol/core/time';
import { CHUNK_BYTES, MAX_FILE_BYTES, sealedSizeOf, UPLOAD_PART_BYTES } from '@eme/protocol/core/encrypted-file';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { unwrap } from '../support/device';
import { box, LOCATION, movieOf, movieWithRoute } from '../support/media';
import { codeOf, eventually, threeFriends, twoFriends } from '../support/setup';
import { holdsTraceOf, storedRecordsOf } from '../support/traces';

const VIDEO = { kind: 'video', mime: 'video/mp4' };
const sourceOf = (bytes) => sourceOfBytes(new Uint8Array(bytes));
const namesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
const blobsOf = (world) => world.blobKeys('media');

async function collect(fill) {
  const pieces = [];
  const value = await fill(async (bytes) => void pieces.push(bytes));
  return { value, pieces, bytes: Buffer.concat(pieces) };
}

describe('the file cipher', () => {
  const key = randomBytes(32).toString('base64');
  const seal = (bytes) => collect((append) => sealFile(crypto.subtle, key, sourceOf(bytes), append));
  const open = (bytes, hash, sealed) =>
    collect((append) => openFile(crypto.subtle, { key, hash, bytes } as never, sourceOf(sealed), append));

  test.each([1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1, 6 * CHUNK_BYTES])(
    'returns %i bytes whole',
    async (size) => {
      const plain = randomBytes(size);
      const sealed = await seal(plain);
      expect((await open(size, sealed.value, sealed.bytes)).bytes.equals(plain)).toBe(true);
    },
  );

  test('is the same from a source that fills the buffers that it is lent, however slowly it is written', async () => {
    const [bytes, key] = [randomBytes(9.5 * CHUNK_BYTES), randomBytes(32).toString('base64')];
    const filling = { size: bytes.length, read: async (from, to, room) => (bytes.copy(room, 0, from, to), room) };
    const hashOf = (source) => sealFile(crypto.subtle, key, source, () => sleep(2));
    expect(await hashOf(filling)).toBe(await hashOf(sourceOf(bytes)));
  });

  test('detects a reordered, cut, altered or swapped file, even one swapped by someone with the key', async () => {
    const size = 3 * CHUNK_BYTES;
    const { value: hash, pieces, bytes } = await seal(randomBytes(size));
    const [a, b, c] = pieces;
    const altered = Buffer.from(bytes);
    altered[CHUNK_BYTES + 99] ^= 1;
    const swapped = (await seal(randomBytes(size))).bytes;
    for (const damaged of [Buffer.concat([b, a, c]), Buffer.concat([a, b]), altered, swapped])
      expect(await codeOf(open(size, hash, damaged))).toBe('file_damaged');
    expect(await codeOf(open(2 * CHUNK_BYTES, hash, Buffer.concat([a, b])))).toBe('file_damaged');
  });
});

describe('removing metadata', () => {
  test('a video loses its location and trailer however it is read, and keeps its samples in place', async () => {
    const samples = randomBytes(500);
    const movie = movieOf(samples);
    const source = await videoWithoutMetadata(sourceOf(Buffer.concat([movie, Buffer.from(`trailer ${LOCATION}`)])));
    const whole = Buffer.from(await source.read(0, source.size));
    expect([whole.length, whole.indexOf(samples)]).toEqual([movie.length, movie.indexOf(samples)]);
    expect(whole.toString('latin1')).toMatch(/tkhdturn/);
    expect(whole.toString('latin1')).not.toMatch(/59\.9139|udta|meta/);
    for (let cut = 0; cut <= source.size; cut++)
      expect(Buffer.concat([await source.read(0, cut), await source.read(cut, source.size)])).toEqual(whole);
  });

  test('anything else that calls itself a video is refused or cleaned, and never hangs', async () => {
    const boxes = fc.array(fc.tuple(fc.constantFrom('moov', 'trak', 'udta', 'mdat'), fc.uint8Array({ maxLength: 24 })));
    const check = async (parts, noise) => {
      const bytes = Buffer.concat([...parts.map(([type, body]) => box(type, Buffer.from(body))), noise]);
      expect([undefined, 'video_format']).toContain(await codeOf(videoWithoutMetadata(sourceOf(bytes))));
    };
    await fc.assert(fc.asyncProperty(boxes, fc.uint8Array(), check), { seed: 5 });
  });

  test.each([false, true])('a video keeps no track but picture and sound (in fragments: %s)', async (isFragmented) => {
    const movie = movieWithRoute(isFragmented);
    const source = await videoWithoutMetadata(sourceOf(movie));
    const cleaned = Buffer.from(await source.read(0, source.size));
    expect(cleaned.toString('latin1')).not.toMatch(/59\.9|7522|meta/);
    for (const kept of ['vide', 'first picture', 'second picture'])
      expect(cleaned.indexOf(kept)).toBe(movie.indexOf(kept));
    expect(cleaned.toString('latin1').match(/trak|traf/g)).toEqual(isFragmented ? ['trak', 'traf'] : ['trak']);
  });

  test('a WebP loses its EXIF, still moves, and is no larger', async () => {
    const gif = sharp('server/gallery/gifs/rocket, launch, rakett.gif', { animated: true });
    const webp = await gif
      .withExif({ IFD0: { ImageDescription: LOCATION } })
      .webp()
      .toBuffer();
    const source = await webpWithoutMetadata(sourceOf(webp));
    const cleaned = Buffer.from(await source.read(0, source.size));
    expect([webp.includes(LOCATION), cleaned.includes(LOCATION), cleaned.length < webp.length]).toEqual([
      true,
      false,
      true,
    ]);
    const framesOf = (bytes) => sharp(bytes, { animated: true }).raw().toBuffer();
    expect((await framesOf(cleaned)).equals(await framesOf(webp))).toBe(true);
    expect((await sharp(cleaned).metadata()).pages).toBe(12);
  });

  test('a GIF loses its comments and still moves', async () => {
    const gif = readFileSync('server/gallery/gifs/rocket, launch, rakett.gif');
    const comment = Buffer.concat([Buffer.from([0x21, 0xfe, LOCATION.length]), Buffer.from(`${LOCATION}\0;`)]);
    const source = await gifWithoutMetadata(sourceOf(Buffer.concat([gif.subarray(0, -1), comment])));
    const cleaned = Buffer.from(await source.read(0, source.size));
    expect(cleaned.includes(LOCATION)).toBe(false);
    expect(cleaned.subarray(0, gif.length - 1)).toEqual(gif.subarray(0, -1));
    expect((await sharp(cleaned).metadata()).pages).toBe(12);
  });
});

describe('sending files', () => {
  test('a file reaches the members whole, nobody else can fetch it, and no disk holds it in the clear', async () => {
    const { world, ada, bo, cy, chatId } = await threeFriends();
    const marked = Buffer.from('marked-photo-bytes-'.repeat(40_000));
    unwrap(await ada.attach(chatId, marked, {}, { text: ' marked-caption\r\n' }));
    const message = await bo.nthMessage(chatId, 0);
    expect(message.content.text).toBe('marked-caption');
    expect((await bo.fileOf(message)).equals(marked)).toBe(true);
    expect(await codeOf(cy.fileOf(message))).toBe('file_gone');

    const onDevices = [ada, bo].flatMap(({ disk }) => namesIn(disk.directory));
    const places = [
      ...world.dataFiles(),
      ...onDevices.map(({ parentPath, name }) => readFileSync(join(parentPath, name))),
    ];
    expect(onDevices).toHaveLength(2);
    for (const secret of ['marked-photo-bytes-marked', 'marked-caption', message.content.file.key])
      expect(holdsTraceOf(secret, [...places, ...ada.traffic, ...world.serverLog])).toBe(false);
    bo.setOnline(false);
    expect((await bo.fileOf(message)).equals(marked)).toBe(true);
  });

  test('someone who is out of a group can fetch the files of their time in it, however old, and no others', async () => {
    const { world, ada, bo, cy } = await threeFriends();
    const groupId = await ada.startChat([bo, await world.signUp('Di Eng')], 'Trip');
    async function send(index: number) {
      unwrap(await ada.attach(groupId, Buffer.from(`file ${index}`)));
      return bo.nthMessage(groupId, index);
    }
    const before = await send(0);
    unwrap(await ada.session.chat.groups.change(groupId, { type: 'add', userIds: [cy.id] }));
    await eventually(() => cy.chat(groupId)).toBeDefined();
    const during = await send(1);
    unwrap(await ada.session.chat.groups.change(groupId, { type: 'remove', userId: cy.id }));
    const after = await send(2);
    await world.db.deleteFrom('entries').where('logId', '=', groupId).execute();
    expect((await cy.fileOf(during)).toString()).toBe('file 1');
    expect([await codeOf(cy.fileOf(before)), await codeOf(cy.fileOf(after))]).toEqual(['file_gone', 'file_gone']);
  });

  test('deleting for everyone removes the blob, the devices’ copies and the key, and frees the room', async () => {
    const { world, ada, bo, chatId } = await twoFriends({ STORAGE_QUOTA_MB: '1' });
    unwrap(await ada.attach(chatId, randomBytes(700_000)));
    const message = await bo.nthMessage(chatId, 0);
    await bo.fileOf(message);

    unwrap(await ada.attach(chatId, randomBytes(700_000)));
    await eventually(() => ada.session.chat.chats.unsentIn(chatId)[0]).toMatchObject({
      state: 'failed',
      reason: 'storage_full',
    });
    await ada.say(chatId, 'text is not held up');

    unwrap(await ada.session.chat.actions.deleteForEveryone(chatId, await ada.nthMessage(chatId, 0)));
    await eventually(() => world.db.selectFrom('media').selectAll().execute()).toEqual([]);
    await eventually(() => [blobsOf(world).length, namesIn(bo.disk.directory).length]).toEqual([0, 0]);
    expect(await storedRecordsOf(bo)).not.toContain(message.content.file.key);
    expect(await codeOf(bo.fileOf(message))).toBe('file_gone');

    await ada.restart();
    unwrap(await ada.session.chat.outbound.retry(ada.session.chat.chats.unsentIn(chatId)[0].id));
    expect(await bo.fileOf(await bo.nthMessage(chatId, 1))).toHaveLength(700_000);
  });

  test('clearing old files makes room, and leaves newer ones, other people’s and fetched copies', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    for (const [index, sender] of [ada, ada, bo, ada].entries()) {
      if (index === 3) world.advance(31 * DAY);
      unwrap(await sender.attach(chatId, randomBytes(1000)));
      await bo.nthMessage(chatId, index);
    }
    const [fetched, unfetched, theirs, newer] = await bo.messages(chatId);
    await bo.fileOf(fetched);
    expect(unwrap(await ada.session.media.clearFromServer(30)).usedBytes).toBe(1016);
    const outcomes = [bo.fileOf(fetched), bo.fileOf(unfetched), ada.fileOf(theirs), bo.fileOf(newer)];
    expect(await Promise.all(outcomes.map(codeOf))).toEqual([undefined, 'file_gone', undefined, undefined]);
  });

  test('a broken upload fails after five tries, time offline uses none, and a cancelled one leaves nothing', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const { chat } = ada.session;
    ada.setOnline(false);
    unwrap(await ada.attach(chatId, randomBytes(10)));
    let tries = 0;
    ada.faults.http = (path, _init, pass) =>
      path === '/media' ? Promise.reject(new Error(`Reset ${++tries}`)) : pass();
    ada.setOnline(true);
    await eventually(() => chat.chats.unsentIn(chatId)[0]).toMatchObject({ state: 'failed', reason: 'upload_broken' });
    expect(tries).toBe(5);
    unwrap(await chat.actions.takeBack(chatId, chat.chats.unsentIn(chatId)[0].id));
    await eventually(() => namesIn(ada.disk.directory)).toEqual([]);
    await ada.drained();
    expect([await bo.timeline(chatId), blobsOf(world)]).toEqual([[], []]);
  });

  test('a broken upload goes on from its last part, after a restart too, and its parts go with its message', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const bytes = randomBytes(8.5 * UPLOAD_PART_BYTES);
    let parts = 0;
    ada.faults.http = async (path, _init, pass) => {
      if (!path.startsWith('/media')) return pass();
      const number = ++parts;
      if (number === 4) return new Promise(() => {});
      const response = await pass();
      // Every other reply is lost: more breaks in all than the five tries that a message has.
      return number % 2 === 0 ? Promise.reject(new Error('Reset')) : response;
    };
    unwrap(await ada.attach(chatId, bytes));
    await eventually(() => parts).toBe(4);
    await ada.restart();
    const message = await bo.nthMessage(chatId, 0);
    expect(bytes.equals(await bo.fileOf(message))).toBe(true);
    expect([parts, blobsOf(world).length]).toEqual([17, 9]);
    expect(unwrap(await ada.session.media.storageUse()).usedBytes).toBe(sealedSizeOf(bytes.length));
    unwrap(await ada.session.chat.actions.deleteForEveryone(chatId, await ada.nthMessage(chatId, 0)));
    await eventually(() => blobsOf(world)).toEqual([]);
  });

  test('half an upload cannot be claimed, and starts again once it has been swept', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const bytes = randomBytes(2 * UPLOAD_PART_BYTES);
    ada.faults.http = (_path, { method }, pass) => (method === 'PATCH' ? new Promise(() => {}) : pass());
    unwrap(await ada.attach(chatId, bytes));
    await eventually(() => Object.values(ada.core.encryptedFiles.progress.getState())[0]).toBeGreaterThan(0);
    const { id } = await world.db.selectFrom('media').select('id').executeTakeFirstOrThrow();
    const claim = { slot: 'blurb', replaces: 0, expiresAt: world.now() + 60_000, userIds: [ada.id], content: {} };
    expect(await codeOf(ada.core.states.write({ ...claim, mediaIds: [id] }))).toBe('media_missing');
    await ada.kill();
    world.advance(DAY + 1000);
    await world.runJobs();
    expect(blobsOf(world)).toEqual([]);
    ada.faults.http = undefined;
    await ada.start();
    expect(bytes.equals(await bo.fileOf(await bo.nthMessage(chatId, 0)))).toBe(true);
  });

  test('an upload that no message claims is swept, and its message uploads it again', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    ada.faults.outgoing = (frame) => (frame.type === 'message.send' ? [] : [frame]);
    const bytes = randomBytes(1000);
    unwrap(await ada.attach(chatId, bytes));
    await eventually(() => ada.core.outbox.queued(chatId)).toHaveLength(1);
    await ada.kill();
    world.advance(DAY + 1000);
    await world.runJobs();
    expect(blobsOf(world)).toEqual([]);
    ada.faults.outgoing = undefined;
    await ada.start();
    expect(await bo.fileOf(await bo.nthMessage(chatId, 0))).toEqual(bytes);
  });

  test('a damaged download says so, and can be fetched again', async () => {
    const { ada, bo, chatId } = await twoFriends();
    unwrap(await ada.attach(chatId, movieOf(randomBytes(400_000)), VIDEO));
    const message = await bo.nthMessage(chatId, 0);
    bo.faults.http = async (_path, _init, pass) =>
      new Response(new Uint8Array(await (await pass()).arrayBuffer()).reverse());
    expect(await codeOf(bo.fileOf(message))).toBe('file_damaged');
    bo.faults.http = undefined;
    expect((await bo.fileOf(message)).includes(LOCATION)).toBe(false);
  });

  test('a video over 100 MB, an empty file and an unknown format are refused before any upload', async () => {
    const { world, ada, chatId } = await twoFriends();
    const source = { size: MAX_FILE_BYTES + 1, read: () => Promise.reject(new Error('It was read')) };
    expect(await codeOf(ada.session.media.send(chatId, { ...VIDEO, source } as never))).toBe('file_too_large');
    expect(await codeOf(ada.attach(chatId, Buffer.alloc(0)))).toBe('file_empty');
    expect(await codeOf(ada.attach(chatId, Buffer.from('not a video at all'), VIDEO))).toBe('video_format');
    expect(await codeOf(ada.attach(chatId, Buffer.from('<svg/>'), { mime: 'image/svg+xml' }))).toBe('invalid');
    expect(blobsOf(world)).toEqual([]);
  });
});

test('the gallery has the starter set and the operator’s files, and is searched on the device', async () => {
  const { world, ada } = await twoFriends();
  const folder = join(world.dataDir, 'gallery/stickers');
  mkdirSync(folder, { recursive: true });
  const picture = await sharp({ create: { width: 8, height: 6, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  writeFileSync(join(folder, 'Crème brûlée, dessert.png'), picture);
  writeFileSync(join(folder, 'notes.txt'), 'not a picture');

  const { gallery } = ada.session.media;
  await gallery.refresh();
  const find = (kind, query) => searchGallery(gallery.items.get(), kind, query);
  expect([find('sticker', '').length, find('gif', '').length]).toEqual([27, 41]);
  expect(find('sticker', ' CREME ')).toMatchObject([{ width: 8, height: 6 }]);
  expect(find('gif', 'good night').map(({ tags }) => tags[0])).toEqual(['sleeping']);
  const namesFor = (kind, query) => find(kind, query).map(({ tags }) => tags[0]);
  const wanted = {
    hi: 'wave',
    haha: 'laughing',
    '😂': 'laughing',
    congrats: 'clap',
    sorry: 'sorry',
    cats: 'cat',
    '👍🏽': 'thumbs up',
    '❤️': 'heart',
  };
  for (const kind of ['sticker', 'gif']) {
    for (const [query, name] of Object.entries(wanted)) expect(namesFor(kind, query), query).toContain(name);
    expect(namesFor(kind, 'hi')).not.toContain('laughing');
  }
  expect((await gallery.sourceOf(find('sticker', 'dessert')[0])).size).toBe(picture.length);
});

test('the server cannot tell by size which sticker or GIF was sent, and each still shows the same picture', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const { gallery } = ada.session.media;
  await gallery.refresh();
  const chosen = ['sticker', 'gif'].flatMap((kind) => searchGallery(gallery.items.get(), kind, '').slice(0, 2));
  const pixelsOf = (bytes) => sharp(bytes, { animated: true }).raw().toBuffer();
  for (const [index, item] of chosen.entries()) {
    const source = await gallery.sourceOf(item);
    unwrap(await ada.session.media.send(chatId, { ...item, source }));
    const received = await pixelsOf(await bo.fileOf(await bo.nthMessage(chatId, index)));
    expect(received.equals(await pixelsOf(await source.read(0, source.size)))).toBe(true);
  }
  const stored = await world.db.selectFrom('media').select('bytes').where('conversationId', '=', chatId).execute();
  expect(stored).toEqual(Array(4).fill(stored[0]));
});
