// Plain JavaScript, since a thread loads it by its path. It has a connection of its own; see `sqlite.ts`.
import Sqlite from 'better-sqlite3';
import { workerData } from 'piscina';

const sqlite = new Sqlite(workerData.path);
for (const pragma of workerData.pragmas) sqlite.pragma(pragma);

/** There are only a few, since they all come from `prepare`. */
const statements = new Map();

function execute({ sql, parameters }) {
  if (!statements.has(sql)) statements.set(sql, sqlite.prepare(sql));
  const statement = statements.get(sql);
  if (statement.reader) return statement.all(parameters);
  statement.run(parameters);
  return [];
}

const tasks = {
  commit: sqlite.transaction((queries) => queries.map(execute)).immediate,
  checkpoint(mode) {
    // Waiting for a backup's snapshot to end would hold up every write, so it is left to the next sweep.
    const patience = sqlite.pragma('busy_timeout', { simple: true });
    sqlite.pragma('busy_timeout = 0');
    try {
      sqlite.pragma(`wal_checkpoint(${mode})`);
    } finally {
      sqlite.pragma(`busy_timeout = ${patience}`);
    }
  },
};

export default function run({ task, input }) {
  try {
    return { value: tasks[task](input) };
  } catch ({ message, code }) {
    // An error that is thrown across threads loses its code.
    return { failure: { message, code } };
  }
}
