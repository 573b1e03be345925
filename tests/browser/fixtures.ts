import { test as base } from '@playwright/test';
import { WEB_ROOT } from '../../scripts/web-build';
import type { Device } from '../support/device';
import { Phone, type PhoneOptions } from '../support/phone';
import { World } from '../support/world';

interface Fixtures {
  /** The server's settings; change them with `test.use`. */
  environment: Record<string, string>;
  webRoot: string;
  world: World;
  /** A new browser profile: signed out, or carrying on as a device that was prepared in Node. */
  openPhone: (device?: Device, options?: PhoneOptions) => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  environment: [{}, { option: true }],
  webRoot: [WEB_ROOT, { option: true }],
  world: async ({ environment, webRoot }, provide) => {
    const world = await World.create(environment, webRoot);
    await provide(world);
    await world.close();
  },
  openPhone: async ({ browser, world, serviceWorkers }, provide) => {
    const phones: Phone[] = [];
    await provide(async (device, options) => {
      const phone = await Phone.open(browser, world, { serviceWorkers, ...options }, device);
      phones.push(phone);
      return phone;
    });
    for (const phone of phones) await phone.close();
  },
});

export { expect } from '@playwright/test';

/** Ada, with Bo and any others as her friends. `chatId` is her chat with Bo. */
export async function friends(world: World, ...names: string[]) {
  const [ada, bo, ...others] = await Promise.all(['Ada Lind', 'Bo Berg', ...names].map((name) => world.signUp(name)));
  for (const other of others) await world.befriend(ada, other);
  return { ada, bo, others, chatId: await world.befriend(ada, bo) };
}
