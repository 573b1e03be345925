import { ENVELOPE_VERSION, type Envelope, type Skip, type Wrap } from '@eme/protocol/core/envelope/format';
import { Refusal } from '@eme/protocol/core/errors';
import type { Context } from './context';
import type { DeviceCaller } from './sessions';

export function checkSender({ header }: Envelope, caller: DeviceCaller) {
  if (header.version !== ENVELOPE_VERSION) throw new Refusal('invalid', { fields: { 'header.version': 'unknown' } });
  if (header.senderId !== caller.userId || header.senderKey.identityKey !== caller.identityKey) {
    throw new Refusal('forbidden', { detail: 'The header names another sender' });
  }
}

export const bodyJsonOf = ({ header, nonce, ciphertext }: Envelope) => JSON.stringify({ header, nonce, ciphertext });

/** About what a wrap takes as JSON. */
const WRAP_BYTES = 180;

/** Logs keep an entry for at least 30 days, so this allowance is what bounds an account's share of them. */
export function spendOnEnvelope({ limits }: Context, envelope: Envelope) {
  const { header, ciphertext, wraps, skips } = envelope;
  const bytes = JSON.stringify(header).length + ciphertext.length + (wraps.length + skips.length) * WRAP_BYTES;
  return limits.spendMany('sent_kb', Math.ceil(bytes / 1024), header.senderId);
}

export function wrapsByDevice({ wraps, skips }: Envelope): Map<string, Wrap | Skip> {
  const byDevice = new Map<string, Wrap | Skip>();
  for (const skip of skips) byDevice.set(skip.deviceId, skip);
  for (const wrap of wraps) byDevice.set(wrap.deviceId, wrap);
  return byDevice;
}

/** Joins texts, so that a body is serialised once however many devices get it. */
export const deliveryJsonOf = (bodyJson: string, wrapJson: string) => `${bodyJson.slice(0, -1)},"wrap":${wrapJson}}`;
