/** A service that the server depends on is not answering. */
export class Outage extends Error {
  constructor(service: string, cause: unknown) {
    super(`${service} cannot be reached`, { cause });
  }
}

/** From the file system, SQLite and PostgreSQL. */
const FULL_DISK_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];

/** Trouble that is no fault of the request, and that passes once the operator or time has mended it. */
export function troubleOf(error: unknown): 'server_full' | 'unavailable' | undefined {
  if (!(error instanceof Error)) return undefined;
  const { code = '' } = error as NodeJS.ErrnoException;
  if (FULL_DISK_CODES.includes(code)) return 'server_full';
  if (error instanceof Outage || /^SQLITE_(BUSY|IOERR)/.test(code)) return 'unavailable';
  return troubleOf(error.cause);
}

/** One line, with each cause. A failed connection to a name with several addresses has only a code. */
export function describeTrouble({ message, code, cause }: NodeJS.ErrnoException): string {
  return [message || code, ...(cause instanceof Error ? [describeTrouble(cause)] : [])].join(': ');
}
