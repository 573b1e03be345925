// Checks what can be checked with no phone SDK: that both bundles compile, what prebuild generates, and that the
// release bundle's client runs with only Hermes's globals.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { APP_DIR, EXPO_ENVIRONMENT, run } from './run';

const inApp = { cwd: APP_DIR, env: { ...EXPO_ENVIRONMENT, CI: '1' } };

const output = mkdtempSync(join(tmpdir(), 'eme-bundles-'));
process.on('exit', () => rmSync(output, { recursive: true }));
const RELEASE_BUNDLE = join(output, 'plain');

function bundle() {
  // Hermes ships no compiler for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
  run(`npx expo export --platform ios --platform android --output-dir "${join(output, 'compiled')}" ${flags}`, inApp);
  // This is the JavaScript that Hermes's compiler is given.
  const plain = '--no-bytecode --no-minify --source-maps';
  run(`npx expo export --platform android --output-dir "${RELEASE_BUNDLE}" ${plain}`, inApp);
}

function prebuild() {
  const manifest = join(APP_DIR, 'package.json');
  const original = readFileSync(manifest);
  // Prebuild adds its own scripts to it.
  process.on('exit', () => writeFileSync(manifest, original));
  run('npx expo prebuild --clean --no-install', inApp);
}

const isPrebuildOnly = process.argv.includes('--prebuild-only');
if (!isPrebuildOnly) bundle();
prebuild();
const exclusion = isPrebuildOnly ? '--exclude "**/release-bundle.*"' : '';
run(`npx vitest run --config tests/prebuild/vitest.config.ts ${exclusion}`, { env: { RELEASE_BUNDLE } });
