import type { Database } from '../database/database';
import { newId } from '../random';

/** Names this history of the logs. When it changes, devices know that their cursors mean nothing. */
export async function loadEpoch(db: Database): Promise<string> {
  await db
    .insertInto('meta')
    .values({ name: 'epoch', value: newId() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await db.selectFrom('meta').select('value').where('name', '=', 'epoch').executeTakeFirstOrThrow()).value;
}
