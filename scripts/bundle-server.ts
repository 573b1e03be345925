import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync, type Metafile } from 'esbuild';
import packageJson from '../package.json' with { type: 'json' };
import { ROOT } from './run';

/** Much of what is bundled is CommonJS, which expects these. */
const COMMON_JS_GLOBALS = `import { createRequire as __createRequire } from 'node:module';
const require = __createRequire(import.meta.url), __filename = import.meta.filename, __dirname = import.meta.dirname;`;

function licencesOf({ inputs }: Metafile) {
  const folders = Object.keys(inputs).flatMap((path) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? []);
  return [...new Set(folders)].sort().map((folder) => {
    const read = (name: string) => readFileSync(join(ROOT, folder, name), 'utf8');
    const { name, version, license } = JSON.parse(read('package.json')) as Record<string, string>;
    const texts = readdirSync(join(ROOT, folder)).filter((file) => /^(licen[cs]e|notice)([.-]|$)/i.test(file));
    return [`# ${name} ${version} (${license})`, ...texts.map(read)].join('\n\n');
  });
}

/** Each is loaded by its path, on a thread of its own. */
const WORKERS = ['server/features/mail/mime-worker', 'server/core/database/sqlite-writer'];

/**
 * Everything goes in but the root package's few dependencies, which load files of their own. So an installed
 * server runs the versions that were tested. What it finds by `packagePath` lies as it does in a checkout.
 */
export function bundleServer(outdir: string) {
  rmSync(outdir, { recursive: true, force: true });
  const { metafile } = buildSync({
    absWorkingDir: ROOT,
    entryPoints: { eme: 'server/cli/main.ts', ...Object.fromEntries(WORKERS.map((path) => [path, `${path}.mjs`])) },
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    // The OpenID Connect provider finds its models' lifetimes and storage by their class names.
    keepNames: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(packageJson.dependencies),
    banner: { js: COMMON_JS_GLOBALS },
    metafile: true,
    logLevel: 'error',
  });
  cpSync(join(ROOT, 'server/gallery'), join(outdir, 'server/gallery'), { recursive: true });
  writeFileSync(join(outdir, 'LICENCES.md'), licencesOf(metafile).join('\n\n'));
  return join(outdir, 'eme.mjs');
}
