import { LINK_LIFETIMES_MS } from '@eme/protocol/features/account/links';
import type { SocialStart } from '@eme/protocol/features/account/social';
import type { ResetRequest } from '@eme/protocol/features/account/credentials';
import type { Context } from '../../core/context';
import type { Database } from '../../core/database/database';
import { newToken } from '../../core/random';
import { hashOf } from '../../core/sessions';
import type { ProviderChecks, SocialIdentity } from './social/provider';

interface TicketData {
  invite: object;
  verify: { userId: string; email: string };
  reset: { userId: string };
  /** Waits for the job that looks the address up. */
  'reset-request': ResetRequest;
  /** Its code is the `state` that goes to the provider and back. */
  'social-start': Omit<SocialStart, 'prompt'> & Omit<ProviderChecks, 'state'>;
  social: SocialIdentity & { challenge: string };
}
type Kind = keyof TicketData;

const LIFETIMES_MS: Record<Kind, number> = {
  ...LINK_LIFETIMES_MS,
  'reset-request': LINK_LIFETIMES_MS.reset,
  'social-start': LINK_LIFETIMES_MS.social,
};

/** Codes that work once and for a while. Only their hashes are stored, and the database decides who used one first. */
export function ticketsOf({ now }: Pick<Context, 'now'>, db: Database) {
  const taking = (kind: Kind) =>
    db.deleteFrom('tickets').where('kind', '=', kind).where('expiresAt', '>', now()).returning('data');
  return {
    async issue<Of extends Kind>(kind: Of, data: TicketData[Of] & { userId?: string }) {
      const code = newToken();
      const row = { kind, userId: data.userId, data: JSON.stringify(data), expiresAt: now() + LIFETIMES_MS[kind] };
      await db
        .insertInto('tickets')
        .values({ hash: hashOf(code), ...row })
        .execute();
      return code;
    },

    /** In a transaction that then fails, the code stays good. */
    async take<Of extends Kind>(kind: Of, code: string) {
      const row = await taking(kind).where('hash', '=', hashOf(code)).executeTakeFirst();
      return row && (JSON.parse(row.data) as TicketData[Of]);
    },

    async peek<Of extends Kind>(kind: Of, code: string) {
      const live = db.selectFrom('tickets').select('data').where('kind', '=', kind).where('expiresAt', '>', now());
      const row = await live.where('hash', '=', hashOf(code)).executeTakeFirst();
      return row && (JSON.parse(row.data) as TicketData[Of]);
    },

    async takeAny<Of extends Kind>(kind: Of) {
      const any = db.selectFrom('tickets').select('hash').where('kind', '=', kind).where('expiresAt', '>', now());
      const row = await taking(kind).where('hash', '=', any.limit(1)).executeTakeFirst();
      return row && (JSON.parse(row.data) as TicketData[Of]);
    },

    async revoke(kind: Kind, userId: string) {
      await db.deleteFrom('tickets').where('userId', '=', userId).where('kind', '=', kind).execute();
    },
  };
}
