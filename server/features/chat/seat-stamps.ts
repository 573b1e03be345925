import { sql, type Migration } from 'kysely';
import { isSqlite, type Database } from '../../core/database/database';

const ownLog = (row: string) => `id = ${row}."userId"`;
const chatsOfOwner = (row: string) => `id in (select "conversationId" from members where "userId" = ${row}."userId")`;

/**
 * The columns that a seat is made of, and the logs that a change to them concerns. A device's change locks its account's
 * log first, as does adding a member, so that neither misses the other.
 */
const WATCHED = [
  { table: 'conversations', columns: 'type, "revisionHash"', logs: [(row: string) => `id = ${row}.id`] },
  { table: 'members', columns: 'state', logs: [(row: string) => `id = ${row}."conversationId"`] },
  { table: 'relations', columns: 'stance', logs: [(row: string) => `id = ${row}."pairId"`] },
  { table: 'devices', columns: 'counter, "replacedKeys", status, "retiredAt"', logs: [ownLog, chatsOfOwner] },
];

const onSqlite = (name: string, when: string, conditions: string[]) => [
  `create trigger "${name}" after ${when} begin
     ${conditions.map((condition) => `update logs set stamp = random() >> 11 where ${condition};`).join(' ')}
   end`,
];

function onPostgres(name: string, when: string, conditions: string[]) {
  const restamp = (condition: string) =>
    `update logs set stamp = floor(random() * 2 ^ 52)
     where id = any(array(select id from logs where ${condition} order by id for no key update));`;
  return [
    `create function "${name}"() returns trigger language plpgsql as $$
     begin ${conditions.map(restamp).join(' ')} return null; end $$`,
    `create trigger "${name}" after ${when} for each row execute function "${name}"()`,
  ];
}

/**
 * The database itself gives a conversation's log a new stamp whenever its seats change, so no writer and no other server
 * can forget to. A stamp is random, since a count would repeat itself after an older copy of the data was put back.
 */
export const seatStampMigrations: Record<string, Migration> = {
  'seats-001': {
    async up(db: Database) {
      await db.schema
        .alterTable('logs')
        .addColumn('stamp', 'bigint', (column) => column.notNull().defaultTo(0))
        .execute();
      const triggerOf = isSqlite(db) ? onSqlite : onPostgres;
      for (const { table, columns, logs } of WATCHED) {
        for (const change of ['insert', 'update', 'delete']) {
          const when = `${change === 'update' ? `update of ${columns}` : change} on ${table}`;
          const conditions = logs.map((conditionOf) => conditionOf(change === 'delete' ? 'old' : 'new'));
          for (const statement of triggerOf(`stamp on ${change} ${table}`, when, conditions))
            await sql.raw(statement).execute(db);
        }
      }
    },
  },
};
