import { accountKeyOf } from '@eme/client/features/account/saved-sign-in';
import { createAsyncStorage, deleteAll } from '@react-native-async-storage/async-storage';
import { keychain } from 'expo-secure-store';

/** Gives the secret store of a newly started app. */
function launch() {
  let secrets;
  jest.isolateModules(() => ({ secrets } = require('@/core/platform/secrets')));
  return secrets;
}

const signIn = { serverUrl: 'https://eme.test', userId: 'ada' };
const accountKey = accountKeyOf(signIn);
const SECRETS = { 'sign-in': JSON.stringify(signIn), [`device-keys.${accountKey}`]: 'keys' };
const readAll = (secrets) => Promise.all(Object.keys(SECRETS).map((name) => secrets.get(name)));

beforeEach(() => {
  keychain.clear();
  deleteAll();
});

test('secrets last through a restart, and a fresh install erases those that the keychain kept', async () => {
  const secrets = launch();
  for (const [name, value] of Object.entries(SECRETS)) await secrets.set(name, value);
  expect(await readAll(launch())).toEqual(Object.values(SECRETS));

  deleteAll();
  expect(await launch().get('sign-in')).toBeNull();
  expect([...keychain]).toEqual([]);
});

test.each([
  ['are kept by an update', true],
  ['are erased by a fresh install', false],
])('the secrets of version 0.1.0 %s', async (_title, isUpdate) => {
  for (const [name, value] of Object.entries(SECRETS)) keychain.set(name, value);
  if (isUpdate) await createAsyncStorage(`eme-${accountKey}`).setItem('format-version', 'sealed');
  expect(await readAll(launch())).toEqual(isUpdate ? Object.values(SECRETS) : [null, null]);
  expect(keychain.has('sign-in')).toBe(isUpdate);
});
