import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '@/constants/units';
import { ApiError } from '@/models/apiError';
import type { Cancel, Ports } from '@/models/ports';
import { type RadarApi, type RadarPatch, radarSquareSchema } from '@/models/radar';
import { type Instant, instantSchema } from '@/models/time';
import type { Readable } from '@/stores/readable';
import { readStored, writeStored } from '@/stores/storedStore';
import { keepRecent } from '@/utils/keepRecent';
import { loopTimes } from '@/utils/radar/loopTimes';
import { feedState } from '../weather/coverage';
import { createFetcher, type FetcherNeeds } from '../weather/fetcher';
import { isDrawable, patchOfSquare } from './heldPatches';

export interface MosaicStatus {
  /** The frames that the server has, oldest first. */
  times: Instant[];
  /** The server's own source is down or frozen. */
  failing: boolean;
  online: boolean;
  isFetching: boolean;
  /** Why the last request failed. */
  problem: string | null;
}

export interface MosaicFeed {
  store: Readable<MosaicStatus>;
  /** Keeps these pieces fetched, in place of any before, for the newest frame or a whole loop. */
  want(pieces: string[], withLoop: boolean): void;
  retry(): void;
  /** One piece of the newest frame, whatever its age. */
  newest(piece: string): Promise<RadarPatch[]>;
}

export type MosaicNeeds = FetcherNeeds & Pick<Ports, 'keyValues'> & { api: RadarApi };

const pieceSchema = z.object({
  name: z.string(),
  observedAt: instantSchema,
  squares: z.array(radarSquareSchema),
});
type Piece = z.infer<typeof pieceSchema>;

const FORMAT = { key: 'weather.radar', version: 1, schema: z.array(pieceSchema) };
/** Enough for the last view or two to survive a restart with no signal. */
const MOST_SAVED = 24;
const TIMES_KEY = 'times';
const TIMES_REFRESH_MS = MINUTE_MS;

const patchesOf = ({ squares, observedAt }: Piece): RadarPatch[] =>
  squares.flatMap((square) => patchOfSquare(square, Date.parse(observedAt)) ?? []);

/** Radar from the internet. It asks for nothing while no piece is wanted. */
export function createMosaicFeed(
  needs: MosaicNeeds,
  onPatches: (patches: RadarPatch[]) => void,
): MosaicFeed {
  const { api, clock, keyValues, network } = needs;
  const store = createStore<MosaicStatus>(() => ({
    times: [],
    failing: false,
    online: network.current().online,
    isFetching: false,
    problem: null,
  }));
  let saved: Map<string, Piece> | null = null;
  let wanted = { pieces: [] as string[], withLoop: false };
  let subscriptions: Cancel[] = [];
  let listedAt = -Infinity;

  /** Read on first use, so that a launch with radar off pays nothing. */
  function restore(): Map<string, Piece> {
    if (saved) return saved;
    saved = new Map(readStored(keyValues, FORMAT)?.map((piece) => [piece.name, piece]));
    onPatches([...saved.values()].flatMap(patchesOf));
    return saved;
  }

  function save(pieces: Piece[]): void {
    const kept = restore();
    const newest = pieces.filter(({ observedAt }) => observedAt === store.getState().times.at(-1));
    for (const piece of newest) keepRecent(kept, piece.name, piece, MOST_SAVED);
    if (newest.length > 0) writeStored(keyValues, FORMAT, [...kept.values()]);
  }

  async function fetchPiece(observedAt: Instant, name: string): Promise<[Piece, RadarPatch[]]> {
    const piece = { name, observedAt, squares: await api.fetchRadarPiece(observedAt, name) };
    const patches = patchesOf(piece);
    if (patches.length < piece.squares.length) throw new ApiError('notData');
    return [piece, patches];
  }

  const timeFetcher = createFetcher(needs, {
    refreshMs: TIMES_REFRESH_MS,
    fetch: () => api.fetchRadarTimes(),
    keep([[, answer]]) {
      if (answer.items.length > 0) listedAt = clock.now();
      store.setState({ times: answer.items, failing: feedState(answer, 'radar').failing });
      resubscribe();
    },
    isWhole: (answer) => !feedState(answer, 'radar').failing,
  });
  const pieceFetcher = createFetcher(needs, {
    // A piece never changes, and its frame is gone before this is up.
    refreshMs: 60 * MINUTE_MS,
    fetch: (key) => fetchPiece(...(key.split(' ') as [Instant, string])),
    keep(answers) {
      save(answers.map(([, [piece]]) => piece));
      onPatches(answers.flatMap(([, [, patches]]) => patches));
    },
    isWhole: () => true,
  });

  const fetchers = [timeFetcher, pieceFetcher];
  for (const { status } of fetchers) {
    status.subscribe(({ online }) => {
      const states = fetchers.map((fetcher) => fetcher.status.getState());
      store.setState({
        online,
        isFetching: states.some(({ pending }) => pending.size > 0),
        problem: states.find(({ problem }) => problem)?.problem ?? null,
      });
    });
  }

  function resubscribe(): void {
    const { pieces, withLoop } = wanted;
    const listed = store.getState().times.filter((at) => isDrawable(Date.parse(at), clock.now()));
    const looped = loopTimes(listed.map(Date.parse)).slice(withLoop ? 0 : -1);
    const keys = listed
      .filter((at) => looped.includes(Date.parse(at)))
      .flatMap((at) => pieces.map((name) => `${at} ${name}`));
    subscriptions.forEach((cancel) => cancel());
    subscriptions =
      pieces.length > 0 ? [timeFetcher.want([TIMES_KEY]), pieceFetcher.want(keys)] : [];
  }

  return {
    store,
    want(pieces, withLoop) {
      if (pieces.join() === wanted.pieces.join() && withLoop === wanted.withLoop) return;
      wanted = { pieces, withLoop };
      restore();
      resubscribe();
    },
    retry() {
      const hadFailed = pieceFetcher.status.getState().problem !== null;
      void timeFetcher.refresh().then(() => (hadFailed ? pieceFetcher.refresh() : undefined));
    },
    async newest(name) {
      if (clock.now() - listedAt >= TIMES_REFRESH_MS) await timeFetcher.refresh([TIMES_KEY]);
      const { times, problem } = store.getState();
      const observedAt = times.at(-1);
      if (!observedAt) throw new Error(problem ?? 'Radar is unavailable from the server');
      return (await fetchPiece(observedAt, name))[1];
    },
  };
}
