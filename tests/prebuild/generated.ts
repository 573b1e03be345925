import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The text of every file under a folder of the app whose name ends so. */
export function generated(folder: string, ending: string) {
  const paths = readdirSync(join('app', folder), { recursive: true }).filter((path) => String(path).endsWith(ending));
  if (paths.length === 0) throw new Error(`Nothing in ${folder} ends with ${ending}`);
  return paths.map((path) => readFileSync(join('app', folder, String(path)), 'utf8')).join('\n');
}

export const manifest = generated('android/app/src/main', 'AndroidManifest.xml');
