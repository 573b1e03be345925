import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const manifest = readFileSync('app/android/app/src/main/AndroidManifest.xml', 'utf8');

test("Android does not copy the app's data into backups", () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

test('Android does not ask to draw over other apps', () => {
  expect(manifest).toMatch(/SYSTEM_ALERT_WINDOW" tools:node="remove"/);
});
