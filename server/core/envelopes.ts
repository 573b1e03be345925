import { ENVELOPE_VERSION, type Envelope, type Skip, type Wrap } from '@eme/protocol/core/envelope/format';
import { Refusal } from '@eme/protocol/core/errors';
import type { DeviceCaller } from './sessions';

export function checkSender({ header }: Envelope, caller: DeviceCaller) {
  if (header.version !== ENVELOPE_VERSION) throw new Refusal('invalid', { fields: { 'header.version': 'unknown' } });
  if (header.senderId !== caller.userId || header.senderKey.identityKey !== caller.identityKey) {
    throw new Refusal('forbidden', { detail: 'The header names another sender' });
  }
}

export const bodyJsonOf = ({ header, nonce, ciphertext }: Envelope) => JSON.stringify({ header, nonce, ciphertext });

export function wrapsByDevice({ wraps, skips }: Envelope): Map<string, Wrap | Skip> {
  const byDevice = new Map<string, Wrap | Skip>();
  for (const skip of skips) byDevice.set(skip.deviceId, skip);
  for (const wrap of wraps) byDevice.set(wrap.deviceId, wrap);
  return byDevice;
}

/** Joins texts, so that a body is serialised once however many devices get it. */
export const deliveryJsonOf = (bodyJson: string, wrapJson: string) => `${bodyJson.slice(0, -1)},"wrap":${wrapJson}}`;
