import { fromBase64, fromUtf8, toBase64, toUtf8 } from '@eme/protocol/core/bytes';
import { chunk } from '@eme/protocol/core/collections';
import type { KeyValueStore, Platform } from '../platform';

// AsyncStorage on Android cannot read a much larger row, or take more keys in one call.
const MAX_PART_LENGTH = 900_000;
const KEYS_PER_CALL = 900;
const IV_BYTES = 12;
/** `setMany` cannot delete, so a removal commits as this and is tidied afterwards. */
const REMOVED = '';

const partName = (name: string, index: number) => (index === 0 ? name : `${name}#${index}`);

/** JSON under AES-256-GCM, bound to its name. Stored as `parts:iv:ciphertext`, split when it is long. */
export class EncryptedRecords {
  /** For the few records in several parts, so that a shorter version removes the rest. */
  private readonly partCounts = new Map<string, number>();

  constructor(
    private readonly platform: Platform,
    private readonly backing: KeyValueStore,
    private readonly key: CryptoKey,
  ) {}

  async read(names: string[]): Promise<unknown[]> {
    const stored: Record<string, string | null> = {};
    for (const some of chunk(names, KEYS_PER_CALL)) Object.assign(stored, await this.backing.getMany(some));
    return Promise.all(names.map((name) => this.decrypt(name, stored[name])));
  }

  /** Atomic. An undefined value removes its record. */
  async write(records: Map<string, unknown>) {
    const encrypted = await Promise.all(
      [...records].map(async ([name, value]) => ({ name, parts: await this.encrypt(name, value) })),
    );
    const entries: Record<string, string> = {};
    for (const { name, parts } of encrypted) {
      const count = Math.max(parts.length, this.partCounts.get(name) ?? 1);
      for (let index = 0; index < count; index++) entries[partName(name, index)] = parts[index] ?? REMOVED;
      if (count > 1) this.partCounts.set(name, count);
    }
    await this.backing.setMany(entries);
    const removed = Object.keys(entries).filter((name) => entries[name] === REMOVED);
    // The commit stands even if this fails: an empty record reads as a missing one.
    for (const some of chunk(removed, KEYS_PER_CALL)) await this.backing.removeMany(some).catch(() => undefined);
  }

  private async encrypt(name: string, value: unknown): Promise<string[]> {
    if (value === undefined) return [];
    const iv = this.platform.random(IV_BYTES);
    const algorithm = { name: 'AES-GCM', iv, additionalData: toUtf8(name) };
    const ciphertext = await this.platform.subtle.encrypt(algorithm, this.key, toUtf8(JSON.stringify(value)));
    const text = toBase64(new Uint8Array(ciphertext));
    const count = Math.ceil(text.length / MAX_PART_LENGTH);
    return Array.from({ length: count }, (_, index) => {
      const part = text.slice(index * MAX_PART_LENGTH, (index + 1) * MAX_PART_LENGTH);
      return index === 0 ? `${count}:${toBase64(iv)}:${part}` : part;
    });
  }

  private async decrypt(name: string, stored: string | null | undefined): Promise<unknown> {
    if (!stored) return undefined;
    const [count = '', iv = '', first = ''] = stored.split(':');
    if (!/^[1-9]\d{0,2}$/.test(count)) throw new Error('A stored record is damaged');
    let text = first;
    if (count !== '1') {
      this.partCounts.set(name, Number(count));
      const names = Array.from({ length: Number(count) - 1 }, (_, index) => partName(name, index + 1));
      const parts = await this.backing.getMany(names);
      text += names.map((part) => parts[part]).join('');
    }
    const algorithm = { name: 'AES-GCM', iv: fromBase64(iv), additionalData: toUtf8(name) };
    return JSON.parse(
      fromUtf8(new Uint8Array(await this.platform.subtle.decrypt(algorithm, this.key, fromBase64(text)))),
    );
  }
}
