import { HOUR, MINUTE } from '@eme/protocol/core/time';
import {
  changeMailEndpoint,
  dkimRecordEndpoint,
  downloadAttachmentEndpoint,
  emptyTrashEndpoint,
  eraseMailEndpoint,
  getMailEndpoint,
  listMailEndpoint,
  lookUpMailEndpoint,
  searchMailEndpoint,
} from '@eme/protocol/features/mail/api';
import { blockSenderEndpoint, listBlockedSendersEndpoint } from '@eme/protocol/features/mail/blocking';
import {
  changeCategoryEndpoint,
  createCategoryEndpoint,
  deleteCategoryEndpoint,
  listCategoriesEndpoint,
} from '@eme/protocol/features/mail/categories';
import { discardUploadEndpoint, sendMailEndpoint, uploadAttachmentEndpoint } from '@eme/protocol/features/mail/send';
import type { ServerFeature } from '../../core/context';
import { transact } from '../../core/database/database';
import { listBlockedSenders, setBlocked } from './blocking';
import { changeCategory, createCategory, deleteCategory, overviewOf } from './categories';
import { mailChecks } from './checks';
import { SWEEP_JOB } from './contents';
import { dkimRecordOf } from './dkim';
import {
  changeMail,
  emptyTrash,
  eraseMail,
  getMail,
  listMail,
  lookUpMail,
  searchMail,
  sendAttachment,
} from './mailbox';
import { RELAY_JOB, relayDueMail } from './relay';
import { sendMail } from './send';
import { SERVICE_MAIL_JOB } from './service-mail';
import { writeServiceMails } from './service-writer';
import { listenForMail } from './smtp';
import { finishAllSortings, SORT_JOB } from './sortings';
import { eraseAccountMail, sweepMail } from './sweep';
import { mailMigrations } from './tables';
import { dropUploads, receiveAttachment } from './uploads';

export const mailFeature: ServerFeature = {
  migrations: mailMigrations,
  checks: mailChecks,
  async register(context, { router }) {
    const { db, jobs, hooks } = context;
    router.on(listMailEndpoint, ({ folder, categoryId, cursor }, { userId }) =>
      listMail(db, userId, categoryId ?? folder, cursor),
    );
    router.on(lookUpMailEndpoint, async ({ ids }, { userId }) => ({
      items: await lookUpMail(db, userId, ids),
      overview: await overviewOf(db, userId),
    }));
    router.on(searchMailEndpoint, (search, { userId }) => searchMail(db, userId, search));
    router.on(getMailEndpoint, ({ id }, { userId }) => getMail(db, userId, id));
    router.on(changeMailEndpoint, (change, { userId }) => changeMail(context, userId, change));
    router.on(eraseMailEndpoint, ({ id }, { userId }) => eraseMail(context, userId, id));
    router.on(emptyTrashEndpoint, (_input, { userId }) => emptyTrash(context, userId));
    router.on(downloadAttachmentEndpoint, ({ id, attachmentId }, { userId }, exchange) =>
      sendAttachment(context, userId, id, attachmentId, exchange),
    );

    router.on(sendMailEndpoint, (input, { userId }) => sendMail(context, userId, input));
    router.on(uploadAttachmentEndpoint, (_input, { userId }, exchange) => receiveAttachment(context, userId, exchange));
    router.on(discardUploadEndpoint, async ({ id }, { userId }) => {
      await transact(db, (work) => dropUploads(context, work, userId, [id]));
      return {};
    });
    router.on(dkimRecordEndpoint, () => dkimRecordOf(context));

    router.on(listCategoriesEndpoint, (_input, { userId }) => overviewOf(db, userId));
    router.on(createCategoryEndpoint, ({ name, senderRules }, { userId }) =>
      createCategory(context, userId, name, senderRules),
    );
    router.on(changeCategoryEndpoint, (change, { userId }) => changeCategory(context, userId, change));
    router.on(deleteCategoryEndpoint, ({ id }, { userId }) => deleteCategory(context, userId, id));

    router.on(listBlockedSendersEndpoint, (_input, { userId }) => listBlockedSenders(db, userId));
    router.on(blockSenderEndpoint, ({ address, isBlocked }, { userId }) =>
      setBlocked(context, userId, address, isBlocked),
    );

    hooks.accountDeleted.add((userId) => eraseAccountMail(context, userId));
    jobs.every(MINUTE, SERVICE_MAIL_JOB, () => writeServiceMails(context));
    jobs.every(MINUTE, RELAY_JOB, () => relayDueMail(context));
    jobs.every(MINUTE, SORT_JOB, () => finishAllSortings(context));
    jobs.every(HOUR, SWEEP_JOB, () => sweepMail(context));
    await listenForMail(context);
  },
};
