import { useRef, useState } from 'react';
import { errorMessage } from '@/utils/errorMessage';

interface FileAction {
  /** Why the last one failed. */
  problem: string | null;
  /** Does nothing while another is under way, since a phone shows one picker or share sheet at a time. */
  run(ifItFails: string, work: () => Promise<void>): void;
}

export function useFileAction(): FileAction {
  const isBusy = useRef(false);
  const [problem, setProblem] = useState<string | null>(null);
  return {
    problem,
    run(ifItFails, work) {
      if (isBusy.current) return;
      isBusy.current = true;
      setProblem(null);
      void work()
        .catch((error: unknown) =>
          setProblem(`${ifItFails} ${errorMessage(error).replace(/\.?$/, '.')}`),
        )
        .finally(() => (isBusy.current = false));
    },
  };
}
