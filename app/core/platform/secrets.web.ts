import type { SecretStore } from '@eme/client/core/platform';
import { fromUtf8, toUtf8, type Bytes } from '@eme/protocol/core/bytes';
import { openDB } from 'idb';

const STORE = 'secrets';

/** Each secret has a key of its own, which scripts can use but not export. */
interface WrappedSecret {
  key: CryptoKey;
  iv: Bytes;
  ciphertext: ArrayBuffer;
}

let opening: ReturnType<typeof openDB> | undefined;
const database = () => (opening ??= openDB('eme-secrets', 1, { upgrade: (db) => void db.createObjectStore(STORE) }));

/** Strict, because a day key must be on the disk before its public half is uploaded. */
const writing = async () => (await database()).transaction(STORE, 'readwrite', { durability: 'strict' });

export const secrets: SecretStore = {
  async get(name) {
    const wrapped = (await (await database()).get(STORE, name)) as WrappedSecret | undefined;
    if (!wrapped) return null;
    const { key, iv, ciphertext } = wrapped;
    return fromUtf8(new Uint8Array(await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, ciphertext)));
  },
  async set(name, value) {
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const ciphertext = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, toUtf8(value));
    const tx = await writing();
    await Promise.all([tx.store.put({ key, iv, ciphertext } satisfies WrappedSecret, name), tx.done]);
  },
  async remove(name) {
    const tx = await writing();
    await Promise.all([tx.store.delete(name), tx.done]);
  },
};
