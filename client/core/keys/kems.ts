import { KEM_SEED_BYTES, type Kem } from '@eme/protocol/core/kem';
import { nullIfInputIsBad } from '@eme/protocol/core/web-crypto';
import { ml_kem768 as mlKem } from '@noble/post-quantum/ml-kem.js';

export const kemKeyOf = (seed: Uint8Array) => mlKem.keygen(seed).publicKey;

const knownKey = () => kemKeyOf(new Uint8Array(KEM_SEED_BYTES));

function kemFrom(
  encapsulate: (publicKey: Uint8Array) => Promise<{ capsule: Uint8Array; secret: Uint8Array }>,
  decapsulate: Kem['decapsulate'],
): Kem {
  return {
    encapsulate: (publicKey) =>
      nullIfInputIsBad(
        async () => encapsulate(publicKey),
        () => encapsulate(knownKey()),
      ),
    decapsulate,
  };
}

/** For browsers and Node, whose WebCrypto mostly has no ML-KEM. */
export const scriptKem = kemFrom(
  (publicKey) => {
    const { cipherText, sharedSecret } = mlKem.encapsulate(publicKey);
    return Promise.resolve({ capsule: cipherText, secret: sharedSecret });
  },
  (seed, capsule) => Promise.resolve(mlKem.decapsulate(capsule, mlKem.keygen(seed).secretKey)),
);

const ALGORITHM = { name: 'ML-KEM-768' } as const;
type Algorithm = typeof ALGORITHM;
type Usage = 'encapsulateBits' | 'decapsulateBits';

/** The calls of "Modern Algorithms in the Web Cryptography API", which TypeScript does not declare yet. */
interface SubtleWithKem<Key> {
  importKey(
    format: 'raw-public' | 'raw-seed',
    key: Uint8Array,
    algorithm: Algorithm,
    extractable: false,
    usages: Usage[],
  ): Promise<Key>;
  encapsulateBits(algorithm: Algorithm, key: Key): Promise<{ sharedKey: ArrayBuffer; ciphertext: ArrayBuffer }>;
  decapsulateBits(algorithm: Algorithm, key: Key, capsule: Uint8Array): Promise<ArrayBuffer>;
}

/** For phones, where script is too slow for hundreds of capsules. */
export const webCryptoKem = <Key>(subtle: SubtleWithKem<Key>) =>
  kemFrom(
    async (publicKey) => {
      const key = await subtle.importKey('raw-public', publicKey, ALGORITHM, false, ['encapsulateBits']);
      const { ciphertext, sharedKey } = await subtle.encapsulateBits(ALGORITHM, key);
      return { capsule: new Uint8Array(ciphertext), secret: new Uint8Array(sharedKey) };
    },
    async (seed, capsule) => {
      const key = await subtle.importKey('raw-seed', seed, ALGORITHM, false, ['decapsulateBits']);
      return new Uint8Array(await subtle.decapsulateBits(ALGORITHM, key, capsule));
    },
  );
