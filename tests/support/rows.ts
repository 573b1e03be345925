import { sql } from 'kysely';
import type { World } from './world';

/** Each row that holds one of these texts, as its table's name and its JSON. It reads every table, also one added later. */
export async function rowsThatHold({ db }: World, texts: string[]) {
  const found: string[] = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    found.push(...rows.map((row) => `${name} ${JSON.stringify(row)}`));
  }
  return found.filter((row) => texts.some((text) => row.includes(text))).sort();
}
