import { execFileSync } from 'node:child_process';

// In a process of its own, whose compiler knows the app's import alias.
const LIST_PAIRS = `
  const { readdirSync } = require('node:fs');
  for (const folder of ['core', 'features'])
    for (const path of readdirSync(folder, { recursive: true })) if (/texts\\.ts$/.test(path)) require('./' + folder + '/' + path);
  const { en, nb } = require('i18next').store.data;
  const pairs = Object.keys(en).flatMap((space) => Object.keys(en[space]).map((key) => [en[space][key], nb[space][key]]));
  console.log(JSON.stringify(pairs));`;

/** Gives a pattern for the app's own Norwegian for an English text, or for the text itself if it is not the app's. */
export function norwegianPatterns() {
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '-e', LIST_PAIRS], { cwd: 'app' });
  const pairs: string[][] = JSON.parse(output.toString());
  return (english: string) => pairs.flatMap(([en, nb]) => (en === english ? nb : [])).join('|') || english;
}
