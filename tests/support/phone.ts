import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import axe from 'axe-core';
import type { Disk } from '../../headless/platform';
import { PASSWORD, type Device } from './device';
import type { World } from './world';

export interface PhoneOptions extends BrowserContextOptions {
  /** The browser's text size: 2 is 200%. */
  textScale?: number;
  /** A page to open in place of the app. */
  address?: string;
  /** It runs before the app on each load, to make the browser behave as another does. */
  script?: string;
}

/** Writes a headless device's disk where the web app keeps its own. */
async function copyDisk(page: Page, { stores, secrets }: Disk) {
  // A string, because the function must reach the page exactly as written, whatever compiles this file.
  const copy = `async ({ database, store, entries, wrap }) => {
    const values = await Promise.all(entries.map(async ([, value]) => {
      if (!wrap) return value;
      const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
      const iv = crypto.getRandomValues(new Uint8Array(12));
      return { key, iv, ciphertext: await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, new TextEncoder().encode(value)) };
    }));
    const request = indexedDB.open(database, 1);
    request.onupgradeneeded = () => request.result.createObjectStore(store);
    await new Promise((resolve) => (request.onsuccess = resolve));
    const tx = request.result.transaction(store, 'readwrite');
    entries.forEach(([name], index) => tx.objectStore(store).put(values[index], name));
    await new Promise((resolve) => (tx.oncomplete = resolve));
    request.result.close();
  }`;
  const write = (what: object) => page.evaluate(`(${copy})(${JSON.stringify(what)})`);
  await write({ database: 'eme-secrets', store: 'secrets', entries: [...secrets], wrap: true });
  for (const [name, records] of stores)
    await write({ database: `eme-${name}`, store: 'entries', entries: [...records] });
}

/** The web app in a browser profile of its own, at a phone's size. */
export class Phone {
  /** Uncaught errors and broken content security rules. Any left here fail the test. */
  readonly errors: string[] = [];

  private constructor(
    readonly page: Page,
    private readonly world: World,
  ) {
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isNetwork = /Failed to load resource|WebSocket connection/.test(message.text());
      if (message.type() === 'error' && !isNetwork) this.errors.push(message.text());
    });
  }

  /** With `device`, that device moves into the browser, signed in and with all that it held; its Node client stops. */
  static async open(
    browser: Browser,
    world: World,
    { textScale, script, address = world.url, ...options }: PhoneOptions = {},
    device?: Device,
  ) {
    const context = await browser.newContext({ viewport: { width: 390, height: 844 }, locale: 'en-GB', ...options });
    const phone = new Phone(await context.newPage(), world);
    if (textScale) {
      const devTools = await context.newCDPSession(phone.page);
      await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
    }
    if (device) {
      await device.kill();
      await phone.page.goto(`${world.url}/healthz`);
      await copyDisk(phone.page, device.disk);
    }
    // Chromium promises lasting storage only to sites that are installed or much used.
    await context.addInitScript('if (window.StorageManager) StorageManager.prototype.persist = async () => true');
    if (script) await context.addInitScript(script);
    await phone.page.goto(address);
    return phone;
  }

  /** Matches the whole accessible name, or the part before a comma: "Requests" finds "Requests, 2 new". */
  button(name: string) {
    const escaped = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    return this.page.getByRole('button', { name: new RegExp(`^${escaped}(,|$)`) });
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** The open conversation's messages. */
  get timeline() {
    return this.page.getByRole('log');
  }

  async signUp(displayName: string) {
    await this.fillSignUp(displayName);
    await this.text('No chats yet').waitFor();
  }

  async fillSignUp(displayName: string, handle = displayName.split(' ')[0].toLowerCase()) {
    await this.button('Create account').click();
    await this.field('Display name').fill(displayName);
    await this.field('Handle').fill(handle);
    await this.field('Email').fill(`${handle}@example.org`);
    await this.field('Password').fill(PASSWORD);
    await this.button('Create account').click();
  }

  async signIn(handle: string, password = PASSWORD) {
    await this.field('Email').fill(`${handle}@example.org`);
    await this.field('Password').fill(password);
    await this.button('Sign in').click();
  }

  async startChat(displayName: string) {
    await this.button('New chat').first().click();
    await this.field('Search people').fill(displayName);
    await this.page.getByRole('checkbox', { name: displayName }).click();
    await this.button('Start chat').click();
  }

  async send(text: string) {
    await this.field('Message').fill(text);
    await this.button('Send').click();
  }

  /** A row of a card or a sheet, whose name goes on with its hint. */
  row(label: string) {
    return this.page.getByRole('button', { name: label }).filter({ has: this.page.getByText(label, { exact: true }) });
  }

  get dialog() {
    return this.page.getByRole('dialog');
  }

  /** The second tap goes to the same spot, as soon as the button has gone from it. */
  async doubleTap(name: string) {
    const button = this.button(name).first();
    await button.hover();
    const { x, y, width, height } = await button.boundingBox();
    // In the page, since a busy machine would stretch the pause between two of Playwright's clicks.
    await this.page.evaluate(`(async (clientX, clientY) => {
      const under = () => document.elementFromPoint(clientX, clientY);
      const tap = () => under().dispatchEvent(new MouseEvent('click', { bubbles: true, clientX, clientY }));
      const first = under().closest('[role=button]');
      tap();
      while (first.contains(under())) await new Promise(requestAnimationFrame);
      tap();
    })(${x + width / 2}, ${y + height / 2})`);
  }

  confirm(action: string) {
    return this.dialog.getByRole('button', { name: action, exact: true }).click();
  }

  /** Opens a message's menu by a right click. */
  menuOf(text: string) {
    return this.timeline.getByText(text, { exact: true }).first().click({ button: 'right' });
  }

  async openFromMenu(name: string) {
    await this.button('Menu').click();
    await this.page.getByRole('dialog').getByRole('button', { name }).click();
  }

  async accessibilityFaults() {
    if (!(await this.page.evaluate('Boolean(window.axe)'))) await this.page.evaluate(axe.source);
    const options = { runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa'], resultTypes: ['violations'] };
    const violations = await this.page.evaluate<axe.Result[]>(
      `axe.run(${JSON.stringify(options)}).then(({ violations }) => violations)`,
    );
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  }

  async close() {
    await this.page.context().close();
    this.world.unexpected.push(...this.errors.map((text) => new Error(text)));
  }
}
