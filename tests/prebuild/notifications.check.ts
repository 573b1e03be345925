import { expect, test } from 'vitest';
import { generated, manifest } from './generated';

test('both systems get the mood widget', () => {
  expect(manifest).toMatch(/<receiver[^>]*widget\.Mood"/);
  expect(generated('ios', 'Mood.swift')).toMatch(/supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/);
});

test('neither system is prepared for a push vendor', () => {
  expect(generated('ios', '.entitlements')).not.toContain('aps-environment');
  for (const name of ['FirebaseInitProvider', 'ExpoFirebaseMessagingService', 'FirebaseInstanceIdReceiver', 'RECEIVE'])
    expect(manifest).toContain(`.${name}" tools:node="remove"`);
});

test('the microphone and the photo library are asked for with a reason, and Android reads no whole library', () => {
  const plist = generated('ios', 'Info.plist');
  expect(plist).toContain('Record voice notes');
  expect(plist).toContain('Save photos and videos');
  expect(manifest).toMatch(/RECORD_AUDIO"\/>/);
  expect(manifest).not.toMatch(/READ_MEDIA_(IMAGES|VIDEO|AUDIO)"\/>/);
});
