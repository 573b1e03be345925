import type { Context } from '../../core/context';
import { transact } from '../../core/database/database';
import { rowsInSlices } from '../../core/slices';
import { composeMail } from './compose';
import { releaseContents, withStoredMail } from './contents';
import { deliver, isLocal, ownerOf } from './delivery';
import { queueForRelay } from './relay';
import type { ServiceMail } from './service-mail';

const SERVICE_NAME = 'Encrypted Messaging Email';

function write(context: Context, id: string, serviceMail: ServiceMail) {
  const { from = 'no-reply', fromName, to, isRecord, unsubscribeUrl, ...rest } = serviceMail;
  const unsubscribing = unsubscribeUrl && {
    'List-Unsubscribe': `<${unsubscribeUrl}>`,
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
  const raw = composeMail(context, {
    ...rest,
    from: { name: fromName ?? SERVICE_NAME, address: `${from}@${context.settings.MAIL_DOMAIN}` },
    to: [to],
    headers: { 'Auto-Submitted': 'auto-generated', ...unsubscribing },
  });
  return withStoredMail(context, raw, (mail) =>
    transact(context.db, async (work) => {
      // Of two servers that wrote it at once, the one that removes the row sends it.
      const taken = await work.db.deleteFrom('serviceMails').where('id', '=', id).returning('id').executeTakeFirst();
      const owner = await ownerOf(context, work.db, to);
      if (taken && owner) await deliver(context, work, mail, [owner.id], isRecord ? 'record' : 'service');
      else if (taken && !isLocal(context, to)) await queueForRelay(context, work, mail, null, [to]);
      else await releaseContents(context, work, [mail.contentId]);
    }),
  );
}

/** Turns what `queueServiceMail` stored into mail. One that fails is tried again, and holds up no other. */
export async function writeServiceMails(context: Context) {
  for await (const { id, mail } of rowsInSlices(context, context.db.selectFrom('serviceMails').selectAll(), 'id')) {
    await write(context, id, JSON.parse(mail) as ServiceMail).catch((error: unknown) =>
      context.log.error({ err: error }, 'A service mail could not be written'),
    );
  }
}
