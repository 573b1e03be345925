import { createQueue } from '@eme/client/core/concurrency';
import type { SecretStore } from '@eme/client/core/platform';
import { accountKeyOf, type SavedSignIn } from '@eme/client/features/account/saved-sign-in';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// iOS keeps the keychain when the app is deleted, and cannot list it. So the keychain holds a list of its own names,
// and the app's storage, which iOS does delete, holds a mark. A list without the mark was left by an earlier install.
const NAMES = 'secret-names';
const MARK = 'keychain-is-ours';

// Secrets are readable while the phone is locked, for notifications, and are never copied to another phone by a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const inTurn = createQueue();
let names: Set<string> | undefined;

const saveNames = (list: Iterable<string>) => SecureStore.setItemAsync(NAMES, JSON.stringify([...list]), options);

async function loadNames() {
  const storage = createAsyncStorage('eme-device');
  const listed = JSON.parse((await SecureStore.getItemAsync(NAMES, options)) ?? '[]') as string[];
  if (await storage.getItem(MARK)) return new Set(listed);
  for (const name of [...listed, NAMES]) await SecureStore.deleteItemAsync(name, options);
  await storage.setItem(MARK, 'yes');
  return new Set<string>();
}

const withNames = <Value>(work: (known: Set<string>) => Promise<Value>) =>
  inTurn(async () => work((names ??= await loadNames())));

async function list(known: Set<string>, name: string) {
  if (known.has(name)) return;
  await saveNames([...known, name]);
  known.add(name);
}

/** Version 0.1.0 kept no list. One of its secrets belongs to this install if its account's store is still here. */
async function hasStore(name: string, value: string) {
  const accountKey = name === 'sign-in' ? accountKeyOf(JSON.parse(value) as SavedSignIn) : name.split('.')[1];
  return accountKey !== undefined && (await createAsyncStorage(`eme-${accountKey}`).getItem('format-version')) !== null;
}

export const secrets: SecretStore = {
  get: (name) =>
    withNames(async (known) => {
      const value = await SecureStore.getItemAsync(name, options);
      if (value === null || known.has(name)) return value;
      if (!(await hasStore(name, value))) return SecureStore.deleteItemAsync(name, options).then(() => null);
      await list(known, name);
      return value;
    }),
  set: (name, value) =>
    withNames(async (known) => {
      await list(known, name);
      await SecureStore.setItemAsync(name, value, options);
    }),
  remove: (name) => withNames(() => SecureStore.deleteItemAsync(name, options)),
};
