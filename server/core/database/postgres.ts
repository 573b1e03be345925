import { SECOND } from '@eme/protocol/core/time';
import {
  PostgresDialect,
  PostgresQueryCompiler,
  type DataTypeNode,
  type Dialect,
  type PostgresPoolClient,
} from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import { Outage } from '../trouble';
import { addressesFor, refusesThisWay } from './postgres-tls';

/** Text sorts by its bytes, as in SQLite, whatever the database's locale. Paging and search rely on that. */
const DATA_TYPES: Record<string, string> = { text: 'text collate "C"', blob: 'bytea' };

class PortableCompiler extends PostgresQueryCompiler {
  protected override visitDataType({ dataType }: DataTypeNode) {
    this.append(DATA_TYPES[dataType] ?? dataType);
  }

  /** PostgreSQL refuses a NUL in text, and a mail or a search can hold one. */
  protected override addParameter(value: unknown) {
    super.addParameter(typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : value);
  }
}

/** Times, counts and sums all fit a number. */
const types = new pg.TypeOverrides();
for (const type of [pg.types.builtins.INT8, pg.types.builtins.NUMERIC]) types.setTypeParser(type, Number);

/** The classes "connection exception" and "operator intervention", and errors that the database did not answer with. */
const isConnectionLost = (error: unknown) => !(error instanceof pg.DatabaseError) || /^(08|57P)/.test(error.code ?? '');

const namedStatements = new Map<string, { name: string; commits: boolean }>();

/** Each connection then keeps the statement's plan. */
export function nameStatement(text: string, commits: boolean) {
  if (!namedStatements.has(text)) namedStatements.set(text, { name: `eme${namedStatements.size}`, commits });
}

interface PostgresOptions {
  url: string;
  connections: number;
  /** A commit got no answer, so it may have taken effect with nobody told. */
  onCommitInDoubt?: () => void;
}

function poolFor(connectionString: string, connections: number) {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: connections,
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    // A server that vanished in mid-transaction must not hold its locks against the others. PgBouncer refuses this
    // as a startup parameter. The pool waits for the statement, though its types do not say so.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises
    onConnect: (client) => client.query("set idle_in_transaction_session_timeout = '60s'"),
  });
  // The pool drops a broken connection by itself, and whoever was using it gets the error from their query.
  return pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
}

export function postgresDialect({ url, connections, onCommitInDoubt }: PostgresOptions): Dialect {
  const pools = addressesFor(url).map((address) => poolFor(address, connections));
  let inUse = pools[0] as pg.Pool;

  async function takeClient() {
    const tried = inUse;
    try {
      return await tried.connect();
    } catch (error) {
      const other = pools.find((pool) => pool !== tried);
      if (!other || !refusesThisWay(error)) throw error;
      const client = await other.connect();
      inUse = other;
      return client;
    }
  }

  async function connect() {
    const client = await takeClient().catch((error: unknown) => {
      throw new Outage('The database', error);
    });
    function query(text: string | Cursor, values: unknown[]) {
      if (typeof text !== 'string') return client.query(text);
      const named = namedStatements.get(text);
      return client.query({ text, values, name: named?.name }).catch((error: unknown) => {
        if (!isConnectionLost(error)) throw error;
        if (text === 'commit' || named?.commits) onCommitInDoubt?.();
        throw new Outage('The database', error);
      });
    }
    return { query, release: (discard?: boolean) => client.release(discard) } as unknown as PostgresPoolClient;
  }

  const end = async () => void (await Promise.all(pools.map((pool) => pool.end())));
  return Object.assign(new PostgresDialect({ pool: { connect, end }, cursor: Cursor }), {
    createQueryCompiler: () => new PortableCompiler(),
  });
}
