import type { EventEmitter } from 'node:events';
import type { onRequestHookHandler } from 'fastify';

const MOST_NEWCOMERS_IN_A_ROW = 8;

/**
 * Starts one request in each turn of the event loop, in the order that they came.
 *
 * A turn accepts one new connection and moves each download by one read, but would answer every
 * waiting query. Under load the turns would grow long, and newcomers and downloads would starve.
 */
export function takeTurns(listener: EventEmitter): onRequestHookHandler {
  const waiting: (() => void)[] = [];
  let isTurnTaken = false;
  let hasNewcomer = false;
  let turnsSkipped = 0;
  listener.on('connection', () => (hasNewcomer = true));

  function startNext(): void {
    // After a new connection a turn starts no request, so that others behind it are accepted sooner.
    const skips = isTurnTaken && hasNewcomer && turnsSkipped < MOST_NEWCOMERS_IN_A_ROW;
    hasNewcomer = false;
    turnsSkipped = skips ? turnsSkipped + 1 : 0;
    isTurnTaken = waiting.length > 0;
    if (isTurnTaken) setImmediate(startNext);
    if (!skips) waiting.shift()?.();
  }

  return (_request, _reply, start) => {
    waiting.push(start);
    if (!isTurnTaken) startNext();
  };
}
