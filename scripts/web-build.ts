import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join, relative, sep } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';
import { buildGuestPages } from './guest-build';
import { APP_DIR, EXPO_ENVIRONMENT, ROOT, run } from './run';

export const WEB_ROOT = join(APP_DIR, 'dist');
const STAMP = join(WEB_ROOT, '.built-from');
const NOT_SOURCE = /^(node_modules|dist|ios|android|tests|\..*|.*\.tsbuildinfo)$/;

function filesIn(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => (entry.isDirectory() ? filesIn(join(directory, entry.name)) : join(directory, entry.name)))
    .sort();
}

function hashOfSources() {
  const sources = ['app', 'client', 'protocol'].flatMap((name) => filesIn(join(ROOT, name)));
  const hash = createHash('sha256');
  for (const file of [join(ROOT, 'package-lock.json'), ...sources])
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex').slice(0, 16);
}

function buildServiceWorker(id: string) {
  const paths = filesIn(WEB_ROOT).map((file) => `/${relative(WEB_ROOT, file).replaceAll(sep, '/')}`);
  const files = paths.filter((path) => !['/index.html', '/metadata.json'].includes(path));
  buildSync({
    entryPoints: [join(APP_DIR, 'web/service-worker.ts')],
    outdir: WEB_ROOT,
    bundle: true,
    minify: true,
    resolveExtensions: ['.web.ts', '.ts', '.web.js', '.js'],
    define: { BUILD: JSON.stringify({ id, files }) },
  });
}

/** The best compression takes seconds for each megabyte, so it is kept for the scripts that the first load waits for. */
function compressScripts() {
  const page = readFileSync(join(WEB_ROOT, 'index.html'), 'utf8');
  for (const file of filesIn(WEB_ROOT).filter((name) => name.endsWith('.js'))) {
    const script = readFileSync(file);
    const quality = page.includes(basename(file)) ? constants.BROTLI_MAX_QUALITY : 7;
    writeFileSync(`${file}.gz`, gzipSync(script));
    writeFileSync(`${file}.br`, brotliCompressSync(script, { params: { [constants.BROTLI_PARAM_QUALITY]: quality } }));
  }
}

export function buildWebIfStale() {
  const id = hashOfSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === id) return;
  console.log('Building the web app. The first time takes a minute or two.');
  run('npx expo export --platform web', { cwd: APP_DIR, env: EXPO_ENVIRONMENT });
  buildServiceWorker(id);
  // After the service worker's list is made: they are no part of the app, and must never be served stale.
  buildGuestPages(WEB_ROOT);
  compressScripts();
  writeFileSync(STAMP, id);
}
