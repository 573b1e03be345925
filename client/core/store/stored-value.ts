import type { Rows, Table } from './table';
import type { Transaction } from './transaction';

const ONLY_ROW = 'value';

/** One small value that is kept in memory and in the store. */
export class StoredValue<Value> {
  constructor(
    private readonly table: Table<Value>,
    private readonly initial: Value,
  ) {}

  /** With `select`, for a screen: `useStore(value.rows, value.select)`. */
  get rows() {
    return this.table.rows;
  }

  readonly select = (rows: Rows<Value>): Value => rows.get(ONLY_ROW) ?? this.initial;

  get(tx?: Transaction): Value {
    return this.table.get(ONLY_ROW, tx) ?? this.initial;
  }

  set(tx: Transaction, value: Value) {
    this.table.put(tx, ONLY_ROW, value);
  }
}
