import type { onRequestHookHandler } from 'fastify';

/**
 * Starts one request in each turn of the event loop, in the order that they came.
 *
 * A turn accepts one new connection and moves each download by one read, but would answer every
 * waiting query. Under load the turns would grow long, and newcomers and downloads would starve.
 */
export function takeTurns(): onRequestHookHandler {
  const waiting: (() => void)[] = [];
  let isTurnTaken = false;

  function startNext(): void {
    const start = waiting.shift();
    isTurnTaken = start !== undefined;
    if (!start) return;
    setImmediate(startNext);
    start();
  }

  return (_request, _reply, start) => {
    waiting.push(start);
    if (!isTurnTaken) startNext();
  };
}
