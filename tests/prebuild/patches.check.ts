import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

const LIBRARY = 'node_modules/expo-notifications';
const checkout = mkdtempSync(join(tmpdir(), 'eme-patches-'));

// This runs what npm runs after an install, on a copy of the library.
beforeAll(() => {
  for (const path of ['package.json', 'patches', `${LIBRARY}/package.json`, `${LIBRARY}/ios`])
    cpSync(path, join(checkout, path), { recursive: true });
  symlinkSync(resolve('node_modules/patch-package'), join(checkout, 'node_modules/patch-package'));
  const env = { ...process.env, INIT_CWD: checkout, npm_command: 'ci' };
  execFileSync(process.execPath, [resolve('scripts/prepare.mjs')], { cwd: checkout, env });
});
afterAll(() => rmSync(checkout, { recursive: true }));

/** The code of the Swift block that follows `start`, without its comments. */
function swiftBlock(file: string, start: string) {
  const source = readFileSync(join(checkout, LIBRARY, 'ios/ExpoNotifications/Notifications', file), 'utf8');
  const code = source.replace(/\/\/.*/g, '');
  expect(code).toContain(start);
  const open = code.indexOf('{', code.indexOf(start));
  let end = open + 1;
  for (let depth = 1; depth > 0; end++) depth += { '{': 1, '}': -1 }[code[end]] ?? 0;
  return code.slice(open, end);
}

test('on iOS a notification is given its thread', () => {
  const making = swiftBlock('NotificationRecords.swift', 'func toUNMutableNotificationContent');
  expect(making).toContain('content.threadIdentifier = threadIdentifier');
});

test("on iOS a reply's handler reaches no delegate, and is called when JavaScript clears the response", () => {
  const receiving = swiftBlock('NotificationCenterManager.swift', 'didReceive response: UNNotificationResponse');
  // Every use of the handler as a value, as opposed to the label of an argument.
  const uses = receiving.split('\n').filter((line) => /completionHandler(?!:)/.test(line));
  expect(uses.map((line) => line.trim())).toEqual(['heldHandlers.withLock { $0[id] = completionHandler }']);
  expect(receiving).toMatch(/asyncAfter\(deadline: \.now\(\) \+ 25\) \{ self\.finishResponse\(id\) \}/);

  expect(swiftBlock('Emitter/EmitterModule.swift', '"clearLastNotificationResponse"')).toContain('.finishResponses()');
  expect(swiftBlock('NotificationCenterManager.swift', 'func finishResponses')).toContain('finishResponse(id)');
  expect(swiftBlock('NotificationCenterManager.swift', 'func finishResponse(')).toMatch(/removeValue[^]*handler\?\(\)/);
});
