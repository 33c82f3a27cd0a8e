/** A reader such as `head` may close the pipe early. */
export function exitWhenOutputCloses(): void {
  process.stdout.on('error', ({ code }: NodeJS.ErrnoException) =>
    process.exit(code === 'EPIPE' ? 0 : 1),
  );
}
