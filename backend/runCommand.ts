import { errorMessage } from '@/utils/errorMessage';

/** Runs a command's work. A failure is one line on stderr and exit code 1. */
export function runCommand(work: () => Promise<unknown>): void {
  work().catch((error: unknown) => {
    console.error(errorMessage(error).replace(/\s*\n\s*/g, ' '));
    process.exit(1);
  });
}
