import { deviceIdOf } from '@eme/protocol/core/devices';
import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { hashedId } from '@eme/protocol/core/ids';
import { guestHelloCommand } from '@eme/protocol/features/calls/api';
import { currentAccounts } from '../../core/accounts';
import type { Context } from '../../core/context';
import type { Greeter } from '../../core/socket/gateway';
import { bookingOfGuest } from '../meetings/queries';
import { checkJoinable } from './rooms';

/** Lets in the holder of a booking's private link, under the booking's id. */
export const guestGreeter =
  ({ db, now, limits }: Context): Greeter =>
  async (data, address) => {
    await limits.spend('call', address);
    const { secret, identityKey } = parseOrRefuse(guestHelloCommand.input, data);
    const booking = await bookingOfGuest(db, secret);
    checkJoinable(booking, now());
    const owner = await currentAccounts(db).select('displayName').where('id', '=', booking.ownerId).executeTakeFirst();
    if (!owner) throw new Refusal('not_found');
    // Identity keys are public. Naming a real device's must not get a guest that device's socket.
    const deviceId = hashedId('guest', booking.id, deviceIdOf(identityKey));
    return {
      caller: { sessionId: deviceId, userId: booking.id, deviceId, identityKey },
      reply: { bookingId: booking.id, ownerName: owner.displayName },
    };
  };
