import { VERSION_1_WRAP_BYTES } from '@eme/protocol/core/envelope/version-1';
import { writeWrap, type SkipReason } from '@eme/protocol/core/envelope/wraps';
import { sql, type Kysely, type Migration } from 'kysely';
import { storeWraps } from '../logs/stored-wraps';

type Row = Record<string, unknown>;
type AnyDatabase = Kysely<Record<string, Row>>;
type TextWrap = { deviceId: string } & ({ counter: number; box: string } | { reason: SkipReason });

/** Few, because a row can hold megabytes. */
const ROWS_AT_A_TIME = 100;

const bodyOf = (json: string) => Buffer.concat([Buffer.of(1), Buffer.from(json)]);

const wrapOf = (wrap: TextWrap) => ('box' in wrap ? { ...wrap, box: Buffer.from(wrap.box, 'base64') } : wrap);

/** Puts a column of bytes in the place of one of text. `convert` gives its value as `converted`, and any other changes. */
async function convertColumn(
  db: AnyDatabase,
  table: string,
  key: string[],
  column: string,
  convert: (row: Row) => Row,
) {
  await db.schema.alterTable(table).addColumn('converted', 'blob').execute();
  const keyColumns = sql.join(key.map((name) => sql.ref(name)));
  const keyOf = (row: Row) => sql.join(key.map((name) => row[name]));
  let page = db.selectFrom(table).selectAll().where(column, 'is not', null).limit(ROWS_AT_A_TIME);
  for (const name of key) page = page.orderBy(name);
  for (let rows = await page.execute(); rows.length > 0;) {
    for (const row of rows)
      await db
        .updateTable(table)
        .set(convert(row))
        .where(sql<boolean>`(${keyColumns}) = (${keyOf(row)})`)
        .execute();
    rows = await page.where(sql<boolean>`(${keyColumns}) > (${keyOf(rows.at(-1) as Row)})`).execute();
  }
  await db.schema.alterTable(table).dropColumn(column).execute();
  await db.schema.alterTable(table).renameColumn('converted', column).execute();
}

/** Release 0.1.0 stored envelopes as JSON. They stay version 1, since only their senders could seal them again. */
export const storeEnvelopesAsBytes: Migration = {
  async up(db: AnyDatabase) {
    await db.schema.alterTable('entries').addColumn('body', 'blob').execute();
    await convertColumn(db, 'entries', ['logId', 'seq'], 'wraps', (row) => {
      const { inPlace, ...sealed } = JSON.parse(row.data as string) as { inPlace?: boolean };
      const wraps = JSON.parse(row.wraps as string) as TextWrap[];
      const { stored } = storeWraps(
        wraps.map((wrap) => [wrap.deviceId, wrapOf(wrap)]),
        VERSION_1_WRAP_BYTES,
      );
      return { converted: stored, body: bodyOf(JSON.stringify(sealed)), data: JSON.stringify({ inPlace }) };
    });
    await convertColumn(db, 'states', ['ownerId', 'slot'], 'body', (row) => ({
      converted: bodyOf(row.body as string),
    }));
    await convertColumn(db, 'stateWraps', ['ownerId', 'slot', 'deviceId'], 'wrap', (row) => ({
      converted: writeWrap(wrapOf(JSON.parse(row.wrap as string) as TextWrap), new Uint8Array(VERSION_1_WRAP_BYTES)),
    }));
  },
};
