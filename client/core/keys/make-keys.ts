import { fromBase64, toBase64, type RandomBytes } from '@eme/protocol/core/bytes';
import { dayKeyStatement, type SignedDayKey } from '@eme/protocol/core/devices';
import nacl from 'tweetnacl';

export function makeIdentity(random: RandomBytes) {
  const { publicKey, secretKey } = nacl.sign.keyPair.fromSeed(random(nacl.sign.seedLength));
  return { identityKey: toBase64(publicKey), identitySecret: toBase64(secretKey) };
}

export function makeDayKey(random: RandomBytes, userId: string, identitySecret: string, counter: number) {
  const identity = nacl.sign.keyPair.fromSecretKey(fromBase64(identitySecret));
  const pair = nacl.box.keyPair.fromSecretKey(random(nacl.box.secretKeyLength));
  const publicKey = toBase64(pair.publicKey);
  const signature = toBase64(nacl.sign.detached(dayKeyStatement(userId, { publicKey, counter }), identity.secretKey));
  const signed: SignedDayKey = { identityKey: toBase64(identity.publicKey), publicKey, counter, signature };
  return { signed, secretKey: toBase64(pair.secretKey) };
}
