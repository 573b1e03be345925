import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { fromCondaForge } from '../../scripts/programs';
import vector from '../core/envelope-vector.json';

function printedBy(script: string) {
  const node = join(fromCondaForge('nodejs=24', 'node'), 'node');
  return JSON.parse(`${execFileSync(node, ['--no-warnings', '--import', 'tsx', `tests/engines/${script}`])}`);
}

test("the ML-KEM in script, and the phones' way to the platform's own, agree with OpenSSL's", () => {
  expect(printedBy('both-kems.ts')).toBe(200);
});

test('a second implementation, written from the docs, opens the fixed vector', () => {
  expect(printedBy('second-implementation.ts')).toEqual([
    { class: 'message', scope: 'c'.repeat(32) },
    vector.content.padEnd(256),
  ]);
});
