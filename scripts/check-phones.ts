// Checks what can be checked with no phone SDK: that both bundles compile, and what prebuild generates.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { APP_DIR, EXPO_ENVIRONMENT, run } from './run';

const inApp = { cwd: APP_DIR, env: { ...EXPO_ENVIRONMENT, CI: '1' } };

function bundle() {
  const output = mkdtempSync(join(tmpdir(), 'eme-bundles-'));
  // Hermes ships no compiler for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
  run(`npx expo export --platform ios --platform android --output-dir "${output}" ${flags}`, inApp);
  rmSync(output, { recursive: true });
}

function prebuild() {
  const manifest = join(APP_DIR, 'package.json');
  const original = readFileSync(manifest);
  // Prebuild adds its own scripts to it.
  process.on('exit', () => writeFileSync(manifest, original));
  run('npx expo prebuild --clean --no-install', inApp);
  run('npx vitest run --config tests/prebuild/vitest.config.ts');
}

if (!process.argv.includes('--prebuild-only')) bundle();
prebuild();
