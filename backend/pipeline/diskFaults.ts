import { errorMessage } from '@/utils/errorMessage';

const FULL = 'the disk is full';
const FORBIDDEN = 'permission is denied';
const CAUSES: [code: RegExp, cause: string][] = [
  [/^(ENOSPC|SQLITE_FULL)$/, FULL],
  [/^(EACCES|EPERM|EROFS|SQLITE_CANTOPEN|SQLITE_READONLY)/, FORBIDDEN],
  [/^(EDQUOT|EFBIG)$/, 'a limit on disk use or file size was reached'],
  [/^(EIO|SQLITE_IOERR)/, 'the disk is full, over a limit or failing'],
];

/** In words, if this machine's disk and not an input is behind the error or any of its causes. */
export function diskFault(error: unknown): string | undefined {
  if (typeof error !== 'object' || error === null) return undefined;
  const { code, cause } = error as NodeJS.ErrnoException;
  // libvips gives no code.
  if (/No space left on device/.test(errorMessage(error))) return FULL;
  return CAUSES.find(([codes]) => codes.test(String(code)))?.[1] ?? diskFault(cause);
}

/** Names the folder and the cause if the disk fails the work. */
export function writingIn<Outcome>(folder: string, work: () => Promise<Outcome>): Promise<Outcome> {
  return work().catch((cause: unknown) => {
    const fault = diskFault(cause);
    throw fault ? new Error(`Cannot write in ${folder}: ${fault}`, { cause }) : cause;
  });
}
