import type { Envelope } from '@eme/protocol/core/envelope/format';
import type { Routing } from '@eme/protocol/core/envelope/header';
import type { Skip, Wrap } from '@eme/protocol/core/envelope/wraps';
import { isCovered, type DeviceKeys } from '../../core/devices/day-keys';
import { wrapsByDevice } from '../../core/envelopes';
import type { DeviceCaller } from '../../core/sessions';
import { hasAccepted, hasDeclined } from './membership';
import type { Seating } from './seats';

/** `request` says that nobody else has accepted the conversation, so the entry counts against a limit. */
type Admission =
  | { objection: 'not_found' | 'forbidden' | 'group_changed' | 'roster_changed' }
  | { objection?: undefined; kept: [deviceId: string, Wrap | Skip][]; request?: 'direct' | 'group' };

/** What a conversation's seats alone say of an envelope, and which of its wraps to keep. */
export function admissionOf(
  seating: Seating | undefined,
  envelope: Envelope<Routing>,
  caller: DeviceCaller,
  now: number,
  takesMessageBack = false,
): Admission {
  const own = seating?.seatsOfUser.get(caller.userId)?.find(({ deviceId }) => deviceId === caller.deviceId);
  if (!seating || !own) return { objection: 'not_found' };
  // Taking a message back needs nobody's acceptance, and is no new request.
  if (!hasAccepted(own) && !takesMessageBack) return { objection: 'forbidden' };
  if (own.type === 'group' && !takesMessageBack && own.revisionHash !== envelope.header.addressed)
    return { objection: 'group_changed' };

  // Every current device has a wrap under a key that it still holds, or a skip; and nobody else has either.
  const given = wrapsByDevice(envelope);
  const kept: [string, Wrap | Skip][] = [];
  let devices = 0;
  for (const seat of seating.seats) {
    if (!seat.deviceId) continue;
    devices += 1;
    const wrap = given.get(seat.deviceId);
    if (!wrap || !isCovered(seat as DeviceKeys, wrap, now)) return { objection: 'roster_changed' };
    // A declined sender is numbered and acknowledged like any other; only the wraps are dropped.
    if (!hasDeclined(seat)) kept.push([seat.deviceId, wrap]);
  }
  if (devices !== given.size) return { objection: 'roster_changed' };

  const isAnswered = takesMessageBack || seating.seatsOfUser.size === 1 || seating.sharingIds.size > 1;
  return { kept, request: isAnswered ? undefined : own.type };
}
