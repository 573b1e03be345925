import { webcrypto } from 'node:crypto';
import { scriptKem } from '@eme/client/core/keys/kems';

const subtle: any = webcrypto.subtle;
const copyOf = (bytes: Uint8Array) => Uint8Array.from(bytes);

// Node 20 has no ML-KEM, so a key for it is just its bytes.
const kem = {
  importKey: (format, key, algorithm, ...rest) =>
    algorithm.name === 'ML-KEM-768' ? Promise.resolve(copyOf(key)) : subtle.importKey(format, key, algorithm, ...rest),
  async encapsulateBits(_algorithm, key) {
    const { capsule, secret } = await scriptKem.encapsulate(key);
    return { ciphertext: copyOf(capsule).buffer, sharedKey: copyOf(secret).buffer };
  },
  decapsulateBits: async (_algorithm, seed, capsule) =>
    copyOf(await scriptKem.decapsulate(seed, copyOf(capsule))).buffer,
};

/** Stands in for react-native-quick-crypto's. */
export const subtleWithKem = new Proxy(kem, { get: (_, name) => kem[name] ?? subtle[name]?.bind(subtle) });
