import { fromBase64, toBase64 } from '@eme/protocol/core/bytes';
import type { WholeDayKey } from '@eme/protocol/core/devices';
import type { EnvelopeHeader } from '@eme/protocol/core/envelope/header';
import { padJson } from '@eme/protocol/core/envelope/padding';
import { makeCapsule, openCapsule, pairKeyFrom, pairKeyTo, type HeldKey } from '@eme/protocol/core/envelope/pair-key';
import { sealEnvelope } from '@eme/protocol/core/envelope/seal';
import { kemKeyIdOf } from '@eme/protocol/core/kem';
import type { Platform } from '../platform';
import { readerKeyOf } from './make-keys';

// An envelope for one reader can bring its own capsule. It then needs nothing stored, which suits a call and its guest.

type Crypto = Pick<Platform, 'subtle' | 'kem' | 'random'>;

/** Undefined if the key is not a usable one. */
export async function sealWithOwnCapsule(
  { subtle, kem, random }: Crypto,
  { secret }: HeldKey,
  key: WholeDayKey,
  header: EnvelopeHeader,
  content: unknown,
) {
  const [to, kemKey] = [readerKeyOf(key), fromBase64(key.kemKey)];
  const made = kemKeyIdOf(kemKey) === to.kemKeyId && (await makeCapsule(kem, kemKey));
  const pairKey = made && (await pairKeyTo(subtle, { ...header.senderKey, secret }, to, made.secret));
  if (!made || !pairKey) return undefined;
  const addressees = [{ ...to, pairKey }];
  return sealEnvelope(
    { ...header, capsule: toBase64(made.capsule) },
    padJson(content),
    { addressees, skips: [] },
    random,
  );
}

export async function pairKeyInHeader({ subtle, kem }: Crypto, { senderKey, capsule }: EnvelopeHeader, to: HeldKey) {
  if (!capsule) return null;
  return pairKeyFrom(subtle, senderKey, to, await openCapsule(kem, to.kemSeed, fromBase64(capsule)));
}
