// Every `import()` goes through the loader that Expo gives Metro. It is wrapped here, so that a failure is handled once.
import 'expo';
import { Refusal } from '@eme/protocol/core/errors';

const metro = globalThis as unknown as { __loadBundleAsync: (path: string) => Promise<void> };
const loadScript = metro.__loadBundleAsync;

const asked: Promise<void>[] = [];
let onGone: (() => Promise<void>) | undefined;

/** The failure is not remembered, so the next `import()` tries again. */
async function refuse(path: string, error: unknown): Promise<never> {
  const response = await fetch(path, { method: 'HEAD', cache: 'no-store' }).catch(() => undefined);
  if (response?.status === 404) await onGone?.();
  throw new Refusal('unreachable', { detail: String(error) });
}

metro.__loadBundleAsync = (path) => {
  const loading = loadScript(path).catch((error) => refuse(path, error));
  asked.push(loading);
  return loading;
};

export const onScriptGone = (listener: () => Promise<void>) => void (onGone = listener);

/** Ends when the scripts that have been asked for so far have arrived or failed. */
export const afterLateScripts = () => Promise.allSettled(asked);
