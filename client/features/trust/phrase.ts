import { toBase64, toUtf8, type RandomBytes } from '@eme/protocol/core/bytes';
import { deviceIdOf } from '@eme/protocol/core/devices';
import { Refusal } from '@eme/protocol/core/errors';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { entropyToMnemonic, mnemonicToEntropy, validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import nacl from 'tweetnacl';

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
  const derive = (purpose: string) => hkdf(sha256, entropy, toUtf8(userId), toUtf8(`eme recovery ${purpose}`), 32);
  const signing = nacl.sign.keyPair.fromSeed(derive('identity'));
  const encryption = nacl.box.keyPair.fromSecretKey(derive('encryption'));
  const identityKey = toBase64(signing.publicKey);
  return {
    deviceId: deviceIdOf(identityKey),
    identityKey,
    recoveryKey: toBase64(encryption.publicKey),
    recoverySecret: encryption.secretKey,
    sign: (statement: Uint8Array) => toBase64(nacl.sign.detached(statement, signing.secretKey)),
  };
}
