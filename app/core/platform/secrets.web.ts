import type { SecretStore } from '@eme/client/core/platform';
import { fromUtf8, toUtf8, type Bytes } from '@eme/protocol/core/bytes';
import { databaseNamed } from './database.web';

/** Each secret has a key of its own, which scripts can use but not export. */
interface WrappedSecret {
  key: CryptoKey;
  iv: Bytes;
  ciphertext: ArrayBuffer;
}

const database = databaseNamed('eme-secrets', 'secrets');
/** A day key must be on the disk before its public half is uploaded. */
const DURABILITY = 'strict';

export const secrets: SecretStore = {
  async get(name) {
    const wrapped = (await database.read((store) => store.get(name))) as WrappedSecret | undefined;
    if (!wrapped) return null;
    const { key, iv, ciphertext } = wrapped;
    return fromUtf8(new Uint8Array(await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, ciphertext)));
  },
  async set(name, value) {
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const ciphertext = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, toUtf8(value));
    await database.write((store) => [store.put({ key, iv, ciphertext } satisfies WrappedSecret, name)], DURABILITY);
  },
  remove: (name) => database.write((store) => [store.delete(name)], DURABILITY),
};
