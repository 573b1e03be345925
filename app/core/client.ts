import { Client } from '@eme/client/client';
import { createStore } from 'zustand/vanilla';
import { files } from './platform/files';
import { host } from './platform/host';
import type { HostObstacle } from './platform/host-types';
import { platform } from './platform/platform';
import { loadPreferences } from './preferences';

files.sweepPlain();

export const client = new Client(platform);

export type Obstacle = HostObstacle | 'other-tab';

/** Why the app cannot run here at present, if it cannot. */
export const obstacle = createStore<Obstacle | null>(() => null);

/** False once the browser has refused to promise that it will keep the keys and the history. */
export const isStorageKept = createStore(() => true);

async function stopFor(reason: Obstacle) {
  obstacle.setState(reason, true);
  await client.stop();
}

async function stopKeepingDrafts() {
  const { session } = client;
  if (!session) return;
  const save = () => Promise.all([session.chat.drafts.save(), session.mail.drafts.save()]);
  // If this fails, the app goes on with the drafts on its screen. The second save takes what was typed meanwhile.
  await save();
  await Promise.allSettled([save(), client.stop()]);
}

host.onStorageErased(() => void stopFor('erased'));
host.onScriptGone(() => host.update(stopKeepingDrafts));

client.state.subscribe((state) => {
  if (state.status !== 'signed-in') return;
  const { session } = state;
  void host.keepStorage().then((isKept) => isStorageKept.setState(isKept, true));
  session.connectionProblem.subscribe((problem) => {
    if (problem?.code === 'app_outdated') session.lifetime.background(host.update(stopKeepingDrafts));
  });
});

export async function launch({ takeOver }: { takeOver: boolean }) {
  const [found] = await Promise.all([host.findObstacle(), loadPreferences()]);
  if (found) return obstacle.setState(found, true);
  const claimed = await host.claimStore({ takeOver, onLost: () => stopFor('other-tab') });
  obstacle.setState(claimed ? null : 'other-tab', true);
  if (claimed) await client.start();
}

let launching: Promise<void> | undefined;

/** The first launch, whether a screen or a notification asks for it. */
export const launched = () => (launching ??= launch({ takeOver: false }));
