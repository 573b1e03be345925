import type { Result } from '@eme/client/core/result';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** For what only the server knows. It is asked for whenever the screen comes to the front; `load` must be stable. */
export function useLoaded<Value>(load: () => Promise<Result<Value>>) {
  const [result, setResult] = useState<Result<Value>>();
  const reload = useCallback(() => load().then(setResult), [load]);
  useFocusEffect(useCallback(() => void reload(), [reload]));
  return {
    value: result?.ok ? result.value : undefined,
    problem: result?.ok === false ? result.problem : undefined,
    reload,
  };
}
