import { fromBase64, toBase64, type RandomBytes } from '@eme/protocol/core/bytes';
import { dayKeyStatement, deviceIdOf, type SignedDayKey } from '@eme/protocol/core/devices';
import type { HeldKey } from '@eme/protocol/core/envelope/pair-key';
import { KEM_SEED_BYTES, kemKeyIdOf } from '@eme/protocol/core/kem';
import { importDaySecret } from '@eme/protocol/core/x25519';
import nacl from 'tweetnacl';
import { kemKeyOf } from './kems';

/** A day key with its secrets, as text. */
export interface DayKey {
  signed: SignedDayKey & { kemKeyId: string };
  secretKey: string;
  kemSeed: string;
}

export function makeIdentity(random: RandomBytes) {
  const { publicKey, secretKey } = nacl.sign.keyPair.fromSeed(random(nacl.sign.seedLength));
  return { identityKey: toBase64(publicKey), identitySecret: toBase64(secretKey) };
}

/** It has a new ML-KEM key, unless it is given the week's. */
export function makeDayKey(
  random: RandomBytes,
  userId: string,
  identitySecret: string,
  counter: number,
  kemSeed = toBase64(random(KEM_SEED_BYTES)),
): DayKey {
  const identity = nacl.sign.keyPair.fromSecretKey(fromBase64(identitySecret));
  const pair = nacl.box.keyPair.fromSecretKey(random(nacl.box.secretKeyLength));
  const key = { publicKey: toBase64(pair.publicKey), counter, kemKeyId: kemKeyIdOf(kemKeyOf(fromBase64(kemSeed))) };
  const signature = toBase64(nacl.sign.detached(dayKeyStatement(userId, key), identity.secretKey));
  const signed = { identityKey: toBase64(identity.publicKey), ...key, signature };
  return { signed, secretKey: toBase64(pair.secretKey), kemSeed };
}

export const wholeKeyOf = ({ signed, kemSeed }: DayKey) => ({
  ...signed,
  kemKey: toBase64(kemKeyOf(fromBase64(kemSeed))),
});

export const readerKeyOf = ({ identityKey, counter, publicKey, kemKeyId }: DayKey['signed']) => ({
  deviceId: deviceIdOf(identityKey),
  counter,
  publicKey,
  kemKeyId,
});

export const holdKey = async (subtle: SubtleCrypto, { signed, secretKey, kemSeed }: DayKey): Promise<HeldKey> => ({
  ...readerKeyOf(signed),
  secret: await importDaySecret(subtle, fromBase64(secretKey)),
  kemSeed: fromBase64(kemSeed),
});
