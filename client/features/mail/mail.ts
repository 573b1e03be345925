import { blockSenderEndpoint, listBlockedSendersEndpoint } from '@eme/protocol/features/mail/blocking';
import {
  changeCategoryEndpoint,
  createCategoryEndpoint,
  deleteCategoryEndpoint,
  type CategoryChange,
} from '@eme/protocol/features/mail/categories';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import { Bodies } from './bodies';
import { MailDrafts } from './drafts';
import { Mailbox } from './mailbox';
import { raiseMailNotices } from './notices';
import { Sending } from './sending';

function createCategories({ api }: Pick<Core, 'api'>, mailbox: Mailbox) {
  /** The change comes back through the log, so it is on the screen when the action ends. */
  const andCatchUp = <Value>(call: () => Promise<Value>) =>
    attempt(async () => {
      const value = await call();
      await mailbox.sync.refresh();
      return value;
    });
  return {
    create: (name: string) => andCatchUp(() => api.call(createCategoryEndpoint, { name })),
    change: (change: CategoryChange) => andCatchUp(() => api.call(changeCategoryEndpoint, change)),
    delete: (id: string) => andCatchUp(() => api.call(deleteCategoryEndpoint, { id })),
  };
}

const createBlockedSenders = ({ api }: Pick<Core, 'api'>) => ({
  list: () => attempt(async () => (await api.call(listBlockedSendersEndpoint, {})).addresses),
  set: (address: string, isBlocked: boolean) =>
    attempt(async () => (await api.call(blockSenderEndpoint, { address, isBlocked })).addresses),
});

export function createMail(
  core: Pick<Core, 'api' | 'encryptedFiles' | 'lifetime' | 'notices' | 'outbox' | 'platform' | 'store' | 'sync'>,
) {
  const mailbox = new Mailbox(core);
  const bodies = new Bodies(core, mailbox);
  raiseMailNotices(core, mailbox);
  const sending = new Sending(core, bodies);
  return {
    mailbox,
    bodies,
    sending,
    drafts: new MailDrafts(core, sending),
    categories: createCategories(core, mailbox),
    blocked: createBlockedSenders(core),
  };
}
