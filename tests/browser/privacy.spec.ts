import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumOptions } from '../../scripts/chromium';
import { Phone } from '../support/phone';
import { holdsTraceOf } from '../support/traces';
import { expect, test } from './fixtures';

const SENT = 'marked-text-from-the-browser-7f3a';
const RECEIVED = 'marked-text-to-the-browser-91c4';
const UNSENT = 'marked-text-in-the-outbox-55d0';

test('marked text is in no database file, log, network frame or browser storage', async ({ world }) => {
  const [ada, bo] = await Promise.all([world.signUp('Ada Lind'), world.signUp('Bo Berg')]);
  const chatId = await world.befriend(ada, bo);
  // A profile on disk, so that everything the browser keeps can be searched.
  const profile = mkdtempSync(join(tmpdir(), 'eme-profile-'));
  const context = await chromium.launchPersistentContext(profile, { ...chromiumOptions(), locale: 'en-GB' });
  const network: (string | Buffer)[] = [];
  context.on('request', (request) => network.push(request.url(), request.postDataBuffer() ?? ''));
  context.on('console', (message) => network.push(message.text()));
  context.on('page', (page) =>
    page.on('websocket', (socket) => {
      socket.on('framesent', ({ payload }) => network.push(payload));
      socket.on('framereceived', ({ payload }) => network.push(payload));
    }),
  );

  const phone = await Phone.open({ newContext: async () => context } as never, world, {}, ada);
  await phone.button('Bo Berg').click();
  // What keeps typed text out of the session files, which the browser writes only now and then.
  await expect(phone.field('Message')).toHaveAttribute('autocomplete', 'off');
  await phone.send(SENT);
  await expect.poll(() => bo.texts(chatId)).toEqual([SENT]);
  await bo.say(chatId, RECEIVED);
  await expect(phone.timeline.getByText(RECEIVED)).toBeVisible();
  await context.setOffline(true);
  await expect(phone.text('Offline')).toBeVisible();
  await phone.send(UNSENT);
  await expect(phone.timeline.getByText(UNSENT)).toBeVisible();
  await phone.close();

  const browserFiles = readdirSync(profile, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name)));
  rmSync(profile, { recursive: true });
  const places = {
    database: world.dataFiles(),
    network: [...network, ...bo.traffic],
    browser: browserFiles,
    device: [...bo.disk.stores.values()].flatMap((records) => [...records].flat()),
  };
  for (const [name, place] of Object.entries(places)) {
    // The conversation's id is no secret. Finding it shows that the search looks in the right place.
    expect(holdsTraceOf(chatId, place), `${name} was searched`).toBe(true);
    for (const text of [SENT, RECEIVED, UNSENT])
      expect(holdsTraceOf(text, [...place, ...world.serverLog]), name).toBe(false);
  }
});
