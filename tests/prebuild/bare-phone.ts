// Runs the client of Android's release bundle in a context that has only what Hermes and React Native give it.
// The engine is still V8, so this finds a missing global or method, and not a fault of Hermes itself.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createContext, runInContext, runInNewContext } from 'node:vm';
import { nativesFor, type newDisk } from './bare-natives';

/** What V8 has and Hermes does not. */
const HERMES_LACKS = [
  'WebAssembly',
  'SharedArrayBuffer',
  'Atomics',
  'FinalizationRegistry',
  'Array.prototype.toSorted',
  'Object.getPrototypeOf(Uint8Array.prototype).toSorted',
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map(
    (name) => `Intl.${name}`,
  ),
];

function readBundle() {
  const folder = join(process.env.RELEASE_BUNDLE, '_expo/static/js/android');
  const read = (ending: string) =>
    readFileSync(
      join(
        folder,
        readdirSync(folder).find((name) => name.endsWith(ending)),
      ),
      'utf8',
    );
  const text = read('.js');
  const [firstModule, firstRun] = [text.search(/^__d\(/m), text.search(/^__r\(\d+\);$/m)];
  const modules = text.slice(firstModule, firstRun);
  const ids: number[] = [];
  runInNewContext(modules, { __d: (_factory, id: number) => ids.push(id) });
  // The source map lists the modules in the bundle's order, after the scripts that come before them.
  const sources: string[] = JSON.parse(read('.js.map')).sources;
  const paths = sources.slice(sources.findIndex((path) => path === '/app/index.ts'));
  return {
    prelude: text.slice(0, firstModule),
    modules,
    polyfillIds: [...text.slice(firstRun).matchAll(/^__r\((\d+)\);$/gm)].map(([, id]) => Number(id)).slice(0, -1),
    idOf(pattern: RegExp) {
      const id = ids[paths.findIndex((path) => pattern.test(path))];
      if (id === undefined) throw new Error(`The bundle has no module like ${pattern}`);
      return id;
    },
  };
}

let bundle: ReturnType<typeof readBundle> | undefined;

/** Starts a process of the app, without its screens. `faults` gets whatever it reports or fails to catch. */
export async function startBarePhone(disk: ReturnType<typeof newDisk>, faults: unknown[]) {
  const { prelude, modules, polyfillIds, idOf } = (bundle ??= readBundle());
  const context = createContext();
  const app = runInContext('globalThis', context);
  runInContext(HERMES_LACKS.map((name) => `delete ${name};`).join(''), context);

  let isAlive = true;
  const natives = nativesFor(app, disk, () => isAlive);
  const timerOf = (start) => (run, ms) => Number(start(() => isAlive && run(), ms).unref());
  Object.assign(app, {
    // These are Hermes's own.
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {} },
    TextEncoder: class {
      encode = (text: string) => app.Uint8Array.from(Buffer.from(text));
    },
    atob,
    btoa,
    // These are what React Native and Expo install from native code.
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    setTimeout: timerOf(setTimeout),
    setInterval: timerOf(setInterval),
    clearTimeout,
    clearInterval,
    nativePerformanceNow: () => performance.now(),
    nativeLoggingHook: (text: string, level: number) => level >= 3 && faults.push(new Error(text)),
    nativeModuleProxy: natives.turboModules,
    expo: { modules: natives.expoModules },
  });

  runInContext(prelude, context);
  for (const [name, exports] of Object.entries(natives.packages)) {
    // The first definition of a module holds, and a package's first module is its entry.
    const factory = (_global, _require, _default, _all, module) => (module.exports = exports);
    app.__d(factory, idOf(new RegExp(`/node_modules/${name}/`)), []);
  }
  runInContext(modules, context, { filename: 'index.android.bundle' });
  for (const id of polyfillIds) app.__r(id);

  const load = (path: string) => app.__r(idOf(new RegExp(`^${path}$`)));
  load('/app/core/configure-zod.ts');
  load('/app/core/i18n/common-texts.ts');
  load('/app/core/signed-in-part.ts').provideSignedInPart(async () => load('/client/session.ts'));
  const { client, launched } = load('/app/core/client.ts');
  await launched();
  return {
    client,
    load,
    evaluate: (code: string) => runInContext(code, context),
    kill() {
      isAlive = false;
      natives.closeSockets();
    },
  };
}
