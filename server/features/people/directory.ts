import { unique } from '@eme/protocol/core/collections';
import { Refusal } from '@eme/protocol/core/errors';
import { foldForSearch, nameQueryOf, nameTermsOf } from '@eme/protocol/core/search';
import { normalizeEmail, normalizeHandle } from '@eme/protocol/features/account/fields';
import type { FoundPerson } from '@eme/protocol/features/people/api';
import type { Person } from '@eme/protocol/features/people/profile';
import { currentAccounts } from '../../core/accounts';
import type { Context } from '../../core/context';
import type { Database } from '../../core/database/database';

const MAX_RESULTS = 20;
const LAST_CHARACTER = '\u{10ffff}';

export async function findPeople({ settings }: Context, db: Database, ids: string[]): Promise<Person[]> {
  if (ids.length === 0) return [];
  const rows = await currentAccounts(db)
    .select(['id', 'handle', 'displayName', 'avatarUrl', 'createdAt'])
    .where('id', 'in', ids)
    .execute();
  return rows.map((row) => ({ ...row, mailAddress: `${row.handle}@${settings.MAIL_DOMAIN}` }));
}

export async function getPerson(context: Context, db: Database, id: string): Promise<Person> {
  const [person] = await findPeople(context, db, [id]);
  if (!person) throw new Refusal('not_found');
  return person;
}

/** A name is found from the start of any of its parts. */
export async function indexForSearch(
  db: Database,
  { id, handle, displayName }: Pick<Person, 'id' | 'handle' | 'displayName'>,
) {
  const terms = unique([handle, ...nameTermsOf(displayName)]);
  await db.deleteFrom('searchTerms').where('userId', '=', id).execute();
  await db
    .insertInto('searchTerms')
    .values(terms.map((term) => ({ term, userId: id })))
    .execute();
}

/** An address must match in full, so that nobody can list addresses a letter at a time. */
async function matchOfAddress({ db, settings }: Context, address: string) {
  const [handle = '', domain] = address.split('@');
  const isOurs = domain === settings.MAIL_DOMAIN;
  const users = currentAccounts(db).select(['id', 'emailVerifiedAt']);
  const user = await (
    isOurs ? users.where('handle', '=', handle) : users.where('email', '=', address).where('emailHiddenAt', 'is', null)
  ).executeTakeFirst();
  return user && { id: user.id, isProven: isOurs || user.emailVerifiedAt !== null };
}

function idsByPrefix(db: Database, prefix: string) {
  return db
    .selectFrom('searchTerms')
    .select('userId as id')
    .where('term', '>=', prefix)
    .where('term', '<', prefix + LAST_CHARACTER)
    .orderBy('term')
    .limit(3 * MAX_RESULTS)
    .execute();
}

export async function searchDirectory(context: Context, callerId: string, query: string): Promise<FoundPerson[]> {
  const prefix = foldForSearch(normalizeHandle(query));
  if (!prefix) return [];
  const { db } = context;
  // The exact handle comes first, however many names start like it.
  const address = prefix.includes('@') ? normalizeEmail(query) : `${prefix}@${context.settings.MAIL_DOMAIN}`;
  // A handle keeps its punctuation, and a name does not.
  const starts = prefix.includes('@') ? [] : unique([prefix, nameQueryOf(query)]).filter(Boolean);
  const found = (await Promise.all(starts.map((start) => idsByPrefix(db, start)))).flat();
  const match = await matchOfAddress(context, address);
  const ids = unique((match ? [match, ...found] : found).map(({ id }) => id))
    .filter((id) => id !== callerId)
    .slice(0, MAX_RESULTS);
  const people = (await findPeople(context, db, ids)).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return match?.isProven === false ? people.map((person) => ({ ...person, byUnverifiedEmail: true })) : people;
}
