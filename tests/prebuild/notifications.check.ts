import { expect, test } from 'vitest';
import { generated, manifest } from './generated';

test('both systems get the mood widget', () => {
  expect(manifest).toMatch(/<receiver[^>]*widget\.Mood"/);
  expect(generated('ios', 'Mood.swift')).toMatch(/supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/);
});

test('iOS needs no push capability, groups by thread, and leaves time for a reply', () => {
  expect(generated('ios', '.entitlements')).not.toContain('aps-environment');
  const library = '../node_modules/expo-notifications/ios';
  expect(generated(library, 'NotificationRecords.swift')).toContain('content.threadIdentifier = threadIdentifier');
  expect(generated(library, 'NotificationCenterManager.swift')).toContain('asyncAfter');
});

test('the microphone and the photo library are asked for with a reason, and Android reads no whole library', () => {
  const plist = generated('ios', 'Info.plist');
  expect(plist).toContain('Record voice notes');
  expect(plist).toContain('Save photos and videos');
  expect(manifest).toMatch(/RECORD_AUDIO"\/>/);
  expect(manifest).not.toMatch(/READ_MEDIA_(IMAGES|VIDEO|AUDIO)"\/>/);
});
