import type { StoreApi } from 'zustand/vanilla';

/** How a service shows its store to others, so that it stays the only writer. */
export type Readable<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;
