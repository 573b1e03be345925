import { expect, test } from 'vitest';
import { manifest } from './generated';

test("Android does not copy the app's data into backups", () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

test('Android does not ask to draw over other apps', () => {
  expect(manifest).toMatch(/SYSTEM_ALERT_WINDOW" tools:node="remove"/);
});
