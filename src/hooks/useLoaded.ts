import { useEffect, useState } from 'react';
import { errorMessage } from '@/utils/errorMessage';

export type Loaded<Value> =
  { status: 'loading' } | { status: 'ready'; value: Value } | { status: 'failed'; message: string };

const LOADING = { status: 'loading' } as const;

/**
 * Runs a memoized read, and again when the `source` that it reads changes. The answer to an earlier
 * `load` is never shown for a later one.
 */
export function useLoaded<Value>(load: () => Promise<Value>, source?: unknown): Loaded<Value> {
  const [answer, setAnswer] = useState<{ to: typeof load; result: Loaded<Value> } | null>(null);

  useEffect(() => {
    let wanted = true;
    const settle = (result: Loaded<Value>): void => {
      if (wanted) setAnswer({ to: load, result });
    };
    load().then(
      (value) => settle({ status: 'ready', value }),
      (error: unknown) => settle({ status: 'failed', message: errorMessage(error) }),
    );
    return () => {
      wanted = false;
    };
  }, [load, source]);

  return answer?.to === load ? answer.result : LOADING;
}
