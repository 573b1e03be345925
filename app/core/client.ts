import { Client } from '@eme/client/client';
import { createStore } from 'zustand/vanilla';
import { files } from './platform/files';
import { host } from './platform/host';
import { platform } from './platform/platform';
import { loadPreferences } from './preferences';

files.sweepPlain();

export const client = new Client(platform);

/** Why the app cannot run here at present, if it cannot. */
export const obstacle = createStore<'insecure' | 'other-tab' | null>(() => null);

async function stepAside() {
  obstacle.setState('other-tab', true);
  await client.stop();
}

export async function launch({ takeOver }: { takeOver: boolean }) {
  await loadPreferences();
  if (!host.isSecure) return obstacle.setState('insecure', true);
  const claimed = await host.claimStore({ takeOver, onLost: stepAside });
  obstacle.setState(claimed ? null : 'other-tab', true);
  if (claimed) await client.start();
}

let launching: Promise<void> | undefined;

/** The first launch, whether a screen or a notification asks for it. */
export const launched = () => (launching ??= launch({ takeOver: false }));
