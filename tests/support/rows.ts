import { headerIn } from '@eme/protocol/core/envelope/body';
import { readWrap } from '@eme/protocol/core/envelope/wraps';
import { idStartsIn, wrapBytesFor } from '@eme/server/core/logs/stored-wraps';
import { sql } from 'kysely';
import type { World } from './world';

/** An envelope holds ids as bytes and as text. */
const readable = ([column, value]) => [
  column,
  Buffer.isBuffer(value) ? `${value.toString('hex')} ${value.toString('latin1')}` : value,
];

/** Each row that holds one of these texts, as its table's name and its JSON. It reads every table, also one added later. */
export async function rowsThatHold({ db }: World, texts: string[]) {
  const found: string[] = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    found.push(
      ...rows.map((row) => `${name} ${JSON.stringify(Object.fromEntries(Object.entries(row).map(readable)))}`),
    );
  }
  return found.filter((row) => texts.some((text) => row.includes(text))).sort();
}

/** Rows of `entries`, with each envelope's header in its `data`, and its wraps as objects that name their devices. */
export async function laidOpenEntries({ db }: World, rows: any[]) {
  const deviceIds = (await db.selectFrom('devices').select('id').execute()).map(({ id }) => id);
  return rows.map((row) => {
    const { body } = row;
    const starts = idStartsIn(row);
    const wraps = starts.map((start, index) => {
      const end = ((index + 1) * row.wraps.length) / starts.length;
      const deviceId = deviceIds.find((id) => id.startsWith(start));
      return { deviceId, ...readWrap(row.wraps.subarray(end - wrapBytesFor(body), end)) };
    });
    return {
      ...row,
      data: { ...JSON.parse(row.data), ...(body && { header: headerIn(body), body }) },
      wraps: body && wraps,
    };
  });
}
