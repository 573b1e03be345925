import { SECOND } from '@eme/protocol/core/time';
import { errors, type Adapter, type AdapterPayload } from 'oidc-provider';
import type { Context } from '../../../core/context';
import { hashOf } from '../../../core/sessions';

const nothing = () => Promise.resolve(undefined);

/**
 * The library's storage for one kind of record. A code's or a token's id is the secret itself, so only its hash is kept.
 * Sessions are not kept at all: the app knows who is signed in, and signing out of it must leave nothing in the browser.
 */
export function recordsOf({ db, now }: Context, model: string): Adapter {
  const keyOf = (id: string) => hashOf(`${model} ${id}`);
  return {
    async upsert(id, { jti: _id, ...payload }, lifetimeSeconds = 0) {
      if (model === 'Session') return;
      const row = {
        grantId: payload.grantId,
        payload: JSON.stringify(payload),
        expiresAt: now() + lifetimeSeconds * SECOND,
      };
      await db
        .insertInto('sisterAppRecords')
        .values({ hash: keyOf(id), ...row })
        .onConflict((conflict) => conflict.column('hash').doUpdateSet(row))
        .execute();
    },

    async find(id) {
      const row = await db
        .selectFrom('sisterAppRecords')
        .select(['payload', 'consumedAt'])
        .where('hash', '=', keyOf(id))
        .where('expiresAt', '>', now())
        .executeTakeFirst();
      if (!row) return undefined;
      const consumed = row.consumedAt ? Math.floor(row.consumedAt / SECOND) : undefined;
      return { ...(JSON.parse(row.payload) as AdapterPayload), jti: id, consumed };
    },

    /** The library checks first and consumes later, so two requests at once are told apart here. */
    async consume(id) {
      const { numUpdatedRows } = await db
        .updateTable('sisterAppRecords')
        .set({ consumedAt: now() })
        .where('hash', '=', keyOf(id))
        .where('consumedAt', 'is', null)
        .executeTakeFirst();
      if (numUpdatedRows === 0n) throw new errors.InvalidGrant('the code was already used');
    },

    async destroy(id) {
      await db.deleteFrom('sisterAppRecords').where('hash', '=', keyOf(id)).execute();
    },

    async revokeByGrantId(grantId) {
      await db.deleteFrom('sisterAppRecords').where('grantId', '=', grantId).execute();
    },

    findByUid: nothing,
    findByUserCode: nothing,
  };
}
