import { createPublicKey, generateKeyPair } from 'node:crypto';
import { promisify } from 'node:util';
import type { Context } from '../../core/context';

const SELECTOR = 'eme';
const KEY_NAME = 'dkim-key';

/** The key is made when it is first needed, and kept in the database so that every server signs alike. */
async function privateKeyOf({ db }: Pick<Context, 'db'>): Promise<string> {
  const stored = db.selectFrom('meta').select('value').where('name', '=', KEY_NAME);
  const existing = await stored.executeTakeFirst();
  if (existing) return existing.value;
  const { privateKey } = await promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  await db
    .insertInto('meta')
    .values({ name: KEY_NAME, value: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await stored.executeTakeFirstOrThrow()).value;
}

export const dkimOptionsOf = async (context: Context) => ({
  domainName: context.settings.MAIL_DOMAIN,
  keySelector: SELECTOR,
  privateKey: await privateKeyOf(context),
});

export async function dkimRecordOf(context: Pick<Context, 'db' | 'settings'>) {
  const publicKey = createPublicKey(await privateKeyOf(context)).export({ type: 'spki', format: 'der' });
  return {
    name: `${SELECTOR}._domainkey.${context.settings.MAIL_DOMAIN}`,
    value: `v=DKIM1; k=rsa; p=${publicKey.toString('base64')}`,
  };
}
