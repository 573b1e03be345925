import { randomBytes } from 'node:crypto';
import { problemOf } from '@eme/protocol/core/errors';
import sharp from 'sharp';
import { sendBySmtp } from '../support/mail';
import type { Phone } from '../support/phone';
import { expect, friends, test } from './fixtures';

const look = ({ page }: Phone, name: string) =>
  process.env.SCREENSHOTS && page.screenshot({ path: `${process.env.SCREENSHOTS}/fault-${name}.png` });

/** Over a megabyte, so that it is stored in several pieces. */
const noisyPhoto = () =>
  sharp(randomBytes(1200 * 1200 * 3), { raw: { width: 1200, height: 1200, channels: 3 } })
    .jpeg({ quality: 95 })
    .toBuffer();

const photoIsShown = ({ page }: Phone) =>
  page.waitForFunction(() => [...document.images].some(({ naturalWidth }) => naturalWidth === 1200));

test('a browser with no Ed25519 gets one clear page, and no sign-up', async ({ openPhone }) => {
  const script = `const { importKey } = SubtleCrypto.prototype;
    SubtleCrypto.prototype.importKey = function (...args) {
      return args[2].name === 'Ed25519' ? Promise.reject(new DOMException('', 'NotSupportedError')) : importKey.apply(this, args);
    };`;
  const phone = await openPhone(undefined, { script });
  await expect(phone.text('This browser cannot run the app')).toBeVisible();
  await expect(phone.button('Create account')).toBeHidden();
  await look(phone, 'unsupported');
});

test('chat and photos work in a browser that closes its databases, stores no blob and lacks some APIs', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, chatId } = await friends(world);
  const script = `delete Screen.prototype.orientation;
    delete Navigator.prototype.storage;
    window.connections = new Set();
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...args) {
      connections.add(this);
      return transaction.apply(this, args);
    };
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (value instanceof Blob) throw new DOMException('Error preparing Blob/File data', 'UnknownError');
      return put.call(this, value, key);
    };`;
  const phone = await openPhone(ada, { script });
  await phone.button('Protect them').click();
  await expect(phone.dialog.getByText(/Add to Home Screen/)).toBeVisible();
  await expect.poll(() => phone.accessibilityFaults()).toEqual([]);
  await look(phone, 'protect');
  await phone.confirm('Recovery phrase');
  await expect(phone.page.getByRole('heading', { name: 'Recovery phrase', level: 1 })).toBeVisible();
  await phone.button('Back').click();
  await look(phone, 'warning');

  await bo.say(chatId, 'first');
  await phone.button('Bo Berg').click();
  await expect(phone.timeline.getByText('first')).toBeVisible();
  await phone.page.evaluate('connections.forEach((connection) => connection.close())');
  await bo.attach(chatId, await noisyPhoto(), { width: 1200, height: 1200 });
  await photoIsShown(phone);
  await phone.send('second');
  await bo.message(chatId, 'second');
});

test('a file that release 0.1.0 stored as one blob still opens, without the server', async ({ world, openPhone }) => {
  const { ada, bo, chatId } = await friends(world);
  const phone = await openPhone(ada);
  await bo.attach(chatId, await noisyPhoto(), { width: 1200, height: 1200 });
  await phone.button('Bo Berg').click();
  await photoIsShown(phone);
  await phone.page.evaluate(`(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const { name } = (await indexedDB.databases()).find(({ name }) => name.startsWith('eme-files-'));
    const tx = (await done(indexedDB.open(name))).transaction('files', 'readwrite');
    const files = tx.objectStore('files');
    const [[fileName], [, ...pieces]] = await Promise.all([done(files.getAllKeys()), done(files.getAll())]);
    files.clear();
    files.put(new Blob(pieces), fileName);
    await new Promise((resolve) => (tx.oncomplete = resolve));
  })()`);
  await phone.page.route('**/media/*', (route) => route.abort());
  await phone.page.reload();
  await photoIsShown(phone);
});

test('full storage has its own notice, and messages arrive once space is freed', async ({ world, openPhone }) => {
  const { ada, bo, chatId } = await friends(world);
  // Chromium takes half a minute to notice a lowered quota, so the refusal is made here. Removing a file ends it.
  const script = `const { put, delete: remove } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...args) {
      if (window.isFull) throw new DOMException('', 'QuotaExceededError');
      return put.apply(this, args);
    };
    IDBObjectStore.prototype.delete = function (key) {
      if (this.name === 'files') window.isFull = false;
      return remove.call(this, key);
    };`;
  const phone = await openPhone(ada, { script });
  await bo.attach(chatId, await noisyPhoto(), { width: 1200, height: 1200 });
  await phone.button('Bo Berg').click();
  await photoIsShown(phone);
  await phone.button('Back').click();

  await phone.page.evaluate('window.isFull = true');
  await bo.say(chatId, 'no room for this');
  await phone.page.getByRole('button', { name: /^Storage is full/ }).click();
  await expect(phone.text(/Photos and files take .*MB/)).toBeVisible();
  await expect(phone.text('Offline')).toBeHidden();
  await look(phone, 'full');
  await phone.row('Remove photos and files').click();
  await phone.confirm('Remove');
  await expect(phone.row('Remove photos and files')).toBeHidden();
  await expect(phone.page.getByRole('button', { name: /^Storage is full/ })).toBeHidden();
  await phone.button('Back').click();
  await phone.button('Bo Berg').click();
  await expect(phone.timeline.getByText('no room for this')).toBeVisible();
});

test('erased storage is explained, under an open tab and after a reload', async ({ world, openPhone }) => {
  const { ada } = await friends(world);
  const phone = await openPhone(ada);
  const { page } = phone;
  await expect.poll(() => page.context().cookies()).toHaveLength(1);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', { origin: world.url, storageTypes: 'indexeddb,local_storage' });
  await expect(phone.text('The browser erased your chats here')).toBeVisible();
  await look(phone, 'erased');
  await page.reload();
  await expect(phone.text('The browser erased your chats here')).toBeVisible();
  await phone.button('Sign in again').click();
  await expect(phone.button('Create account')).toBeVisible();
});

test('an app that is too old reloads once, keeps its draft, and says so if that did not help', async ({
  world,
  openPhone,
}) => {
  const { ada } = await friends(world);
  const script = `const { send } = WebSocket.prototype;
    WebSocket.prototype.send = function (text) {
      window.socket = this;
      send.call(this, sessionStorage.isOld ? text.replace(/"protocol":\\d+/, '"protocol":1') : text);
    };`;
  const phone = await openPhone(ada, { script });
  const { page } = phone;
  await phone.button('Bo Berg').click();
  await page.waitForFunction('window.socket');
  let loads = 0;
  page.on('load', () => (loads += 1));
  await phone.field('Message').fill('half a thought');
  await page.evaluate('sessionStorage.isOld = true; socket.close()');
  await expect.poll(() => loads).toBe(1);
  await expect(phone.text(/This app is too old/)).toBeVisible();
  await look(phone, 'outdated');

  await page.evaluate('delete sessionStorage.isOld');
  await expect(phone.text(/This app is too old/)).toBeHidden();
  await expect(phone.field('Message')).toHaveValue('half a thought');
  expect(loads).toBe(1);
});

test('a screen that crashes shows a way on, and a feature that fails says so on its own screen', async ({
  world,
  openPhone,
}) => {
  const { ada } = await friends(world);
  const phone = await openPhone(ada);
  const { page } = phone;
  await phone.button('Bo Berg').waitFor();
  await page.evaluate(`const { createElement } = Document.prototype;
    Document.prototype.createElement = function (name, ...rest) {
      if (name === 'textarea' && !window.isMended) throw new Error('Broken on purpose');
      return createElement.call(this, name, ...rest);
    }; 0`);
  await phone.button('Bo Berg').click();
  await expect(phone.text('This could not be shown')).toBeVisible();
  await look(phone, 'crashed');
  await page.evaluate('window.isMended = true');
  await phone.button('Retry').click();
  await expect(phone.field('Message')).toBeVisible();
  expect(phone.errors.splice(0).join()).toContain('Broken on purpose');

  await page.route('**/mail/lookup', (route) => route.fulfill({ status: 500, json: problemOf('internal') }));
  await sendBySmtp(world, { from: 'shop@sender.example', to: 'ada@eme.test', subject: 'Waiting', text: 'Hello' });
  await phone.button('Back').click();
  await page.getByRole('tab', { name: /Mail/ }).click();
  const strip = page.getByRole('button', { name: /could not be brought up to date/ });
  await expect(strip).toBeVisible();
  await look(phone, 'mail');
  await page.unroute('**/mail/lookup');
  await expect(strip).toBeHidden();
});
