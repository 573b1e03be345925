import { HISTORY_COOKIE } from '@eme/protocol/core/session';
import { secrets } from './secrets.web';

const MARK = 'storage-mark';

/**
 * A browser that erases a site's storage keeps its cookies, so the server's cookie without this page's mark shows
 * that history was here and is gone.
 */
export async function wasStorageErased() {
  if (await secrets.get(MARK)) return false;
  if (document.cookie.split('; ').includes(`${HISTORY_COOKIE}=1`)) return true;
  // A full store has no room for the mark, and must still open so that space can be freed.
  await secrets.set(MARK, 'kept').catch(() => undefined);
  return false;
}

export function forgetErasure() {
  document.cookie = `${HISTORY_COOKIE}=; Path=/; Max-Age=0`;
  location.reload();
}
