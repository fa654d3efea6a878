import { useCallback, useEffect, useState } from 'react';

export type Loaded<Value> = { value?: Value; failed?: boolean; reload: () => void };

/**
 * Runs a read whenever it changes, and gives its latest answer. The previous answer stays until
 * the next arrives, and a slow one never overwrites a newer. Memoise `read`.
 */
export function useLoaded<Value>(read: () => Promise<Value>): Loaded<Value> {
  const [outcome, setOutcome] = useState<{ value?: Value; failed?: boolean }>({});
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    let isLatest = true;
    read().then(
      (value) => isLatest && setOutcome({ value }),
      () => isLatest && setOutcome({ failed: true })
    );
    return () => {
      isLatest = false;
    };
  }, [read, attempt]);
  const reload = useCallback(() => setAttempt((count) => count + 1), []);
  return { ...outcome, reload };
}
