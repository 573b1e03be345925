import pg from 'pg';
import { StartupError } from '../settings';

/** For each of psql's modes, the driver's modes to try in turn. The driver itself never tries a second way. */
const ATTEMPTS: Record<string, string[]> = {
  disable: ['disable'],
  allow: ['disable', 'prefer'],
  prefer: ['prefer', 'disable'],
  require: ['require'],
  'verify-ca': ['verify-ca'],
  'verify-full': ['verify-full'],
};

/** The addresses to try, in order, so that `sslmode` and `sslrootcert` mean what they mean to psql. */
export function addressesFor(url: string) {
  const [base, query] = url.split(/\?(.*)/s);
  const parameters = new URLSearchParams(query);
  const trustsSystem = parameters.get('sslrootcert') === 'system';
  if (trustsSystem) parameters.delete('sslrootcert');
  const implied = trustsSystem ? 'verify-full' : parameters.get('ssl') === 'true' ? 'require' : 'prefer';
  const mode = parameters.get('sslmode') ?? process.env.PGSSLMODE ?? implied;
  const attempts = ATTEMPTS[mode];
  if (!attempts) throw new StartupError(`sslmode in DATABASE_URL must be one of ${Object.keys(ATTEMPTS).join(', ')}.`);
  if (trustsSystem && mode !== implied) throw new StartupError('sslrootcert=system needs sslmode=verify-full.');
  parameters.set('uselibpqcompat', 'true');
  const isUnixSocket = parameters.get('host')?.startsWith('/') ?? /^[^@]*(@|\/\/)%2f/i.test(url);
  return (isUnixSocket ? ['disable'] : attempts).map((attempt) => {
    parameters.set('sslmode', attempt);
    return `${base}?${parameters.toString()}`;
  });
}

const INVALID_AUTHORIZATION = '28000';

/** The database answered, and will not talk this way. A connection that merely failed is no reason to give up TLS. */
export const refusesThisWay = (error: unknown) =>
  error instanceof pg.DatabaseError
    ? error.code === INVALID_AUTHORIZATION || /SSL required/.test(error.message)
    : /does not support SSL/.test((error as Error).message);
