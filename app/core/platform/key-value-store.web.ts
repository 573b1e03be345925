import type { KeyValueStore } from '@eme/client/core/platform';
import { databaseNamed } from './database.web';

/** It has AsyncStorage's layout. AsyncStorage itself never reopens a connection that the browser has closed. */
export function openKeyValueStore(name: string): KeyValueStore {
  const database = databaseNamed(`eme-${name}`, 'entries');
  return {
    async getMany(keys) {
      const values = await database.read((store) => Promise.all(keys.map((key) => store.get(key) as Promise<unknown>)));
      return Object.fromEntries(keys.map((key, index) => [key, (values[index] ?? null) as string | null]));
    },
    setMany: (entries) => database.write((store) => Object.entries(entries).map(([key, text]) => store.put(text, key))),
    removeMany: (keys) => database.write((store) => keys.map((key) => store.delete(key))),
    clear: () => database.write((store) => [store.clear()]),
  };
}
