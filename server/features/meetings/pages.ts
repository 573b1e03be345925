import { Refusal } from '@eme/protocol/core/errors';
import { bookingPageChangedEvent } from '@eme/protocol/features/meetings/api';
import { slugSchema, type BookingPage, type WeeklyWindow } from '@eme/protocol/features/meetings/page';
import type { Context } from '../../core/context';
import { transact, type Database } from '../../core/database/database';
import { appendEvent, lockLogs } from '../../core/logs/append';

export interface OwnedPage extends BookingPage {
  ownerId: string;
  ownerName: string;
  ownerHandle: string;
}

const pages = (db: Database) =>
  db
    .selectFrom('bookingPages')
    .innerJoin('users', 'users.id', 'bookingPages.ownerId')
    .selectAll('bookingPages')
    .select(['displayName as ownerName', 'handle as ownerHandle']);

async function pageIn(query: ReturnType<typeof pages>): Promise<OwnedPage> {
  const page = await query.executeTakeFirst();
  if (!page) throw new Refusal('not_found');
  return { ...page, windows: JSON.parse(page.windows) as WeeklyWindow[] };
}

const findPage = (db: Database, column: 'slug' | 'ownerId', value: string) =>
  pageIn(pages(db).where(column, '=', value).where('deletedAt', 'is', null));

export const pageOfDeleted = (db: Database, ownerId: string) => pageIn(pages(db).where('ownerId', '=', ownerId));
export const pageOfOwner = (db: Database, ownerId: string) => findPage(db, 'ownerId', ownerId);
export const pageAtSlug = (db: Database, slug: string) => findPage(db, 'slug', slugSchema.safeParse(slug).data ?? '');

export function savePage(context: Context, ownerId: string, page: BookingPage) {
  return transact(context.db, async (work) => {
    await lockLogs(work, [ownerId]);
    // The row is replaced rather than updated, so that the one conflict left is another account's slug.
    await work.db.deleteFrom('bookingPages').where('ownerId', '=', ownerId).execute();
    const saved = await work.db
      .insertInto('bookingPages')
      .values({ ...page, ownerId, windows: JSON.stringify(page.windows) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('ownerId')
      .executeTakeFirst();
    if (!saved) throw new Refusal('slug_taken', { fields: { slug: 'slug_taken' } });
    await appendEvent(context, work, ownerId, bookingPageChangedEvent, page);
    return { ...page, ownerId };
  });
}
