import type { Envelope } from '@eme/protocol/core/envelope/format';
import type { Routing } from '@eme/protocol/core/envelope/header';
import { LISTED_WRAP_BYTES, type Skip, type Wrap } from '@eme/protocol/core/envelope/wraps';
import { Refusal } from '@eme/protocol/core/errors';
import type { Context } from './context';
import type { DeviceCaller } from './sessions';

export function checkSender({ header }: Envelope<Routing>, caller: DeviceCaller) {
  if (header.senderId !== caller.userId || header.senderKey.identityKey !== caller.identityKey) {
    throw new Refusal('forbidden', { detail: 'The header names another sender' });
  }
}

/** Logs keep an entry for at least 30 days, so this allowance is what bounds an account's share of them. */
export function spendOnEnvelope({ limits }: Context, { header, body, wraps, skips }: Envelope<Routing>) {
  const bytes = body.length + (wraps.length + skips.length) * LISTED_WRAP_BYTES;
  return limits.spendMany('sent_kb', Math.ceil(bytes / 1024), header.senderId);
}

export function wrapsByDevice({ wraps, skips }: Envelope<Routing>): Map<string, Wrap | Skip> {
  const byDevice = new Map<string, Wrap | Skip>();
  for (const skip of skips) byDevice.set(skip.deviceId, skip);
  for (const wrap of wraps) byDevice.set(wrap.deviceId, wrap);
  return byDevice;
}
