import { Platform } from 'react-native';
import { serverAddressSchema } from '@/features/account/server-address';

const faultOf = (address: string) => serverAddressSchema.safeParse(address).error?.issues[0].message;

test('a release build on Android says that it refuses plain HTTP, and no other build does', () => {
  expect(faultOf('http://192.0.2.1:8080')).toBeUndefined();
  globalThis.__DEV__ = false;
  const faults = [faultOf('HTTP://192.0.2.1:8080'), faultOf('chat.example.org')];
  globalThis.__DEV__ = true;
  expect(faults).toEqual([Platform.OS === 'android' ? 'server_plain' : undefined, undefined]);
});
