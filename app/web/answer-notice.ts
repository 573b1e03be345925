import '@/core/configure-zod';
import { Client } from '@eme/client/client';
import { scriptKem } from '@eme/client/core/keys/kems';
import { createQueue } from '@eme/client/core/concurrency';
import { createSession } from '@eme/client/session';
import i18next from 'i18next';
import { commonPlatform } from '@/core/platform/common-platform';
import { openFileStore } from '@/core/platform/file-store.web';
import { claimStore, releaseStore, WORKER_LOCK } from '@/core/platform/tab-lock.web';
import { browserList, OPENING_PREFIX } from '@/features/notifications/browser-list.web';
import { presentNotices, storeAnswer } from '@/features/notifications/present';
import type { NoticeResponse } from '@/features/notifications/system-types';

declare const self: ServiceWorkerGlobalScope;

/** A tab that the browser has frozen never answers. */
const TAB_WAIT_MS = 3000;

const inTurn = createQueue();

/** Gives the tab that acted on it, if one did. */
async function handToTab(response: NoticeResponse) {
  const tabs = await self.clients.matchAll({ type: 'window' });
  const asking = tabs.map(
    (tab) =>
      new Promise<WindowClient>((resolve, reject) => {
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = ({ data: isHandled }) => (isHandled ? resolve(tab) : reject(new Error('Not its store')));
        setTimeout(reject, TAB_WAIT_MS);
        tab.postMessage(response, [port2]);
      }),
  );
  return Promise.any(asking).catch(() => undefined);
}

/** Runs the client here, for as long as it takes to send the answer. */
async function answerAlone(response: NoticeResponse) {
  const client = new Client({
    ...commonPlatform,
    loadSession: () => Promise.resolve(createSession),
    kem: scriptKem,
    deviceName: '',
    subtle: crypto.subtle,
    openFiles: openFileStore,
    watchNetwork: () => () => undefined,
  });
  let storing: Promise<unknown> = Promise.resolve();
  let presented: (() => Promise<void>) | undefined;
  await i18next.changeLanguage(response.data.language);
  await claimStore({ takeOver: true, onLost: () => storing.finally(() => client.stop()).then(() => undefined) });
  try {
    await (storing = client.start().then(() => {
      if (!client.session) return undefined;
      const list = browserList(() => Promise.resolve(self.registration));
      presented = presentNotices(client.session, list, () => false);
      return storeAnswer(client.session, response);
    }));
    await client.session?.notifications.finishSending();
    await presented?.();
  } finally {
    releaseStore();
  }
}

export async function respondToNotice(response: NoticeResponse) {
  const opensApp = response.action === 'open' || (response.action === 'reply' && !response.text);
  const tab = await handToTab(response);
  if (!opensApp) return tab ?? inTurn(() => navigator.locks.request(WORKER_LOCK, () => answerAlone(response)));
  if (tab) return tab.focus();
  return self.clients.openWindow(`/${OPENING_PREFIX}${encodeURIComponent(JSON.stringify(response.data))}`);
}
