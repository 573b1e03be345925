import { toBase64, toUtf8, type RandomBytes } from '@eme/protocol/core/bytes';
import { deviceIdOf } from '@eme/protocol/core/devices';
import type { HeldKey } from '@eme/protocol/core/envelope/pair-key';
import { RECOVERY_COUNTER } from '@eme/protocol/core/envelope/wraps';
import { Refusal } from '@eme/protocol/core/errors';
import { KEM_SEED_BYTES, kemKeyIdOf } from '@eme/protocol/core/kem';
import { importDaySecret } from '@eme/protocol/core/x25519';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { entropyToMnemonic, mnemonicToEntropy, validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import nacl from 'tweetnacl';
import { kemKeyOf } from '../../core/keys/kems';

export const PHRASE_WORDS = 12;
const ENTROPY_BYTES = 16;

export const makePhrase = (random: RandomBytes) => entropyToMnemonic(random(ENTROPY_BYTES), wordlist).split(' ');

/** Takes any case and spacing, and leaves out the numbers and commas that a pasted list has. */
export const wordsIn = (typed: string): string[] =>
  typed
    .normalize('NFKC')
    .toLowerCase()
    .match(/\p{L}+/gu) ?? [];

/** What `phrase_word` carries. `position` counts from 1. */
export interface WrongWord {
  position: number;
  word: string;
}

function checkWords(words: string[]) {
  const index = words.findIndex((word) => !wordlist.includes(word));
  if (index >= 0) throw new Refusal('phrase_word', { context: { position: index + 1, word: words[index] } });
  if (words.length !== PHRASE_WORDS) throw new Refusal('phrase_length', { context: { count: words.length } });
  if (!validateMnemonic(words.join(' '), wordlist)) throw new Refusal('phrase_wrong');
}

/** A recovery phrase as the device on paper that it is. Keep it only for as long as one action takes. */
export function phraseDevice(userId: string, typed: string) {
  const words = wordsIn(typed);
  checkWords(words);
  const entropy = mnemonicToEntropy(words.join(' '), wordlist);
  const derive = (purpose: string, bytes = 32) =>
    hkdf(sha256, entropy, toUtf8(userId), toUtf8(`eme recovery ${purpose}`), bytes);
  const signing = nacl.sign.keyPair.fromSeed(derive('identity'));
  const encryption = nacl.box.keyPair.fromSecretKey(derive('encryption'));
  const identityKey = toBase64(signing.publicKey);
  const deviceId = deviceIdOf(identityKey);
  const publicKey = toBase64(encryption.publicKey);
  const kemSeed = derive('kem', KEM_SEED_BYTES);
  const kemKey = kemKeyOf(kemSeed);
  return {
    deviceId,
    identityKey,
    recoveryKey: { publicKey, kemKey: toBase64(kemKey) },
    hold: async (subtle: SubtleCrypto): Promise<HeldKey> => ({
      deviceId,
      counter: RECOVERY_COUNTER,
      publicKey,
      kemKeyId: kemKeyIdOf(kemKey),
      secret: await importDaySecret(subtle, encryption.secretKey),
      kemSeed,
    }),
    sign: (statement: Uint8Array) => toBase64(nacl.sign.detached(statement, signing.secretKey)),
  };
}
