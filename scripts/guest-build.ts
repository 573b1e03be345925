import { createRequire } from 'node:module';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import type * as Themes from '../app/core/theme/themes';
import { APP_DIR } from './run';

const variablesOf = ({ colors }: Themes.Theme) =>
  `:root{${Object.entries(colors)
    .map(([role, value]) => `--${role}:${value}`)
    .join(';')}}`;

/** The pages that guests see. They share the app's colours and none of its weight. */
export function buildGuestPages(webRoot: string) {
  // The app's package is CommonJS, whose named exports not every loader of this module can see.
  const { createThemes } = createRequire(import.meta.url)('../app/core/theme/themes.ts') as typeof Themes;
  const { light, dark } = createThemes(1);
  buildSync({
    entryPoints: ['page.ts', 'page.css', 'call.ts', 'call.css'].map((name) => join(APP_DIR, 'guest', name)),
    outdir: join(webRoot, 'guest'),
    bundle: true,
    external: ['./call.js'],
    minify: true,
    format: 'esm',
    target: ['es2020', 'safari15'],
    banner: { css: `${variablesOf(light)}@media(prefers-color-scheme:dark){${variablesOf(dark)}}` },
  });
}
