import type { DeviceList } from '@eme/protocol/core/device-list/list';
import { deviceIdOf } from '@eme/protocol/core/devices';

/** All that decides whether a person's devices count. The server's word is no part of it. */
export interface PersonTrust {
  isSelf: boolean;
  list?: DeviceList;
  /** The lists of the other identities that this device has seen them with. */
  former: DeviceList[];
  /**
   * Entries have been named that the server has not shown. They are `awaited` while whoever named them is listed, and
   * `contested` otherwise: then either that device lied, or the one that removed it is a stolen one.
   */
  missing?: 'awaited' | 'contested';
  /** Who the user takes them to be: whoever was seen first, or whom the user accepted after a change. */
  accepted?: { identity: string; isAnswer: boolean };
  /** The identity whose safety number the user compared. */
  verified?: string;
}

/**
 * | Verdict   | Gets a wrap | What it sends                      |
 * |-----------|-------------|------------------------------------|
 * | `trusted` | yes         | counts                             |
 * | `behind`  | no          | counts                             |
 * | `changed` | no          | counts, under the line that warns  |
 * | `removed` | no          | a message is shown, marked as such |
 * | `unknown` | no          | is refused                         |
 */
export type Verdict = 'trusted' | 'behind' | 'changed' | 'removed' | 'unknown';

/** They have an identity that the user has not answered for. */
export function hasChanged({ isSelf, list, former, accepted, verified, missing }: PersonTrust) {
  if (isSelf || !list) return false;
  if (missing === 'contested') return true;
  if (accepted?.identity !== list.identity || (verified ?? list.identity) !== list.identity) return true;
  // Another of the user's devices may have been shown the new identity as the first. Only an answer settles that.
  return former.length > 0 && !accepted.isAnswer;
}

export const wasEverOn = ({ entries }: DeviceList, deviceId: string) =>
  Object.values(entries).some(
    ({ change, signer }) => deviceIdOf(change.type === 'add' ? change.identityKey : signer) === deviceId,
  );

/**
 * The one decision of who gets a wrap and whose envelope is accepted. `named` is the identity that a group's
 * revision, or the record of an earlier sending, gives this person. It is null where that names none.
 */
export function verdictOn(deviceId: string, person: PersonTrust, named?: string | null): Verdict {
  const { list, former } = person;
  if (!list?.devices[deviceId])
    return [...former, ...(list ? [list] : [])].some((each) => wasEverOn(each, deviceId)) ? 'removed' : 'unknown';
  if (named !== undefined && named !== list.identity) return 'changed';
  // An admin can let someone back into a group, but only the user can answer for someone that they verified.
  if (hasChanged(person) && (named === undefined || person.verified !== undefined)) return 'changed';
  return person.missing ? 'behind' : 'trusted';
}
