// npm runs this before packing, and for an install from git. It also runs it after `npm install` or `npm ci` in a checkout,
// which needs no package, only the changes in patches/. An installed package has no phone libraries, and never runs it.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { sep } from 'node:path';

const { npm_command: command, INIT_CWD: calledFrom = '' } = process.env;
const isInCheckout = (calledFrom + sep).startsWith(process.cwd() + sep);

// npm would link the global package to its temporary clone, and then delete the clone.
const { _PACOTE_NO_PREPARE_: isFromGit, npm_config_global: isGlobal, npm_config_install_links: copies } = process.env;
if (isFromGit && isGlobal && !copies) {
  console.error('A global install from git needs --install-links. Add it, and run the command again.');
  process.exit(1);
}

if (!isInCheckout || ['pack', 'publish'].includes(command)) {
  // Options of the outer command, such as --global, --prefix and --dry-run, are not meant for the build's own install.
  const isOuterOption = (name) =>
    /^npm_config_(global|location|install_links|allow_scripts|(local_|global_)?prefix|omit|dry_run)$/i.test(name);
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !isOuterOption(name)));
  // Standard output is for the name of the tarball.
  const options = { env, shell: true, stdio: ['ignore', 2, 2] };
  process.exit(spawnSync('npm run --silent build:package', options).status ?? 1);
}

// An install without the development tools builds no phone app, so it needs no patches.
const PATCHER = 'node_modules/patch-package/index.js';
if (existsSync(PATCHER))
  process.exit(spawnSync(process.execPath, [PATCHER, '--error-on-fail'], { stdio: ['ignore', 2, 2] }).status ?? 1);
