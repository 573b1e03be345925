import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { createThemes, type Theme } from '../app/core/theme/themes';
import { APP_DIR } from './run';

const variablesOf = ({ colors }: Theme) =>
  `:root{${Object.entries(colors)
    .map(([role, value]) => `--${role}:${value}`)
    .join(';')}}`;

/** The pages that guests see. They share the app's colours and none of its weight. */
export function buildGuestPages(webRoot: string) {
  const { light, dark } = createThemes(1);
  buildSync({
    entryPoints: ['page.ts', 'page.css'].map((name) => join(APP_DIR, 'guest', name)),
    outdir: join(webRoot, 'guest'),
    bundle: true,
    minify: true,
    format: 'esm',
    target: ['es2020', 'safari15'],
    banner: { css: `${variablesOf(light)}@media(prefers-color-scheme:dark){${variablesOf(dark)}}` },
  });
}
