import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import { MOSAIC_BOUNDS, RADAR_OLD_MS, SQUARE_DEG, UNKNOWN } from '@/constants/radar';
import { SECOND_MS } from '@/constants/units';
import type { Box, Viewport } from '@/models/camera';
import type { LatLon } from '@/models/geo';
import type { Cancel } from '@/models/ports';
import type { RadarBlock } from '@/models/radar';
import type { Readable } from '@/stores/readable';
import type { TimeStore } from '@/stores/timeStore';
import { boundsContain } from '@/utils/bounds';
import { groundBounds, visibleBounds } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import { pieceName } from '@/utils/radar/pieces';
import { levelAt } from '@/utils/radar/runs';
import { type HeldPatches, isDrawable, patchOfBlock, addPatch } from './heldPatches';
import { createMosaicFeed, type MosaicNeeds, type MosaicStatus } from './mosaicFeed';
import { pictureOf, type RadarPicture, timesOf } from './picture';
import { rasterBox } from './raster';
import { wantedPieces } from './wantedPieces';

export interface RadarState {
  /** Null while radar is not shown. Its patches fill `box`, a box of the Mercator square. */
  picture: (RadarPicture & { box: Box }) | null;
  isLooping: boolean;
}

export interface RadarService {
  store: Readable<RadarState>;
  mosaicStore: Readable<MosaicStatus>;
  /** Keeps a picture ready for this view, and fetched. While it moves, only leaving the box counts. */
  show(view: Viewport, atRest: boolean): void;
  hide(): void;
  setLooping(isLooping: boolean): void;
  retry(): void;
  receiveBlock(block: RadarBlock): void;
  /** The level at a place in the mosaic's newest frame, whatever its age. */
  probe(place: LatLon): Promise<{ level: number; observedAt: number | null }>;
}

const LOOP_STEP_MS = 600;
/** A ground station sends dozens of blocks a second. */
const BATCH_MS = 2 * SECOND_MS;

/** When a patch turns old or too old, another beneath it may have to be drawn instead. */
const stageOf = (observedAt: number, now: number): string =>
  !isDrawable(observedAt, now) ? 'gone' : now - observedAt >= RADAR_OLD_MS ? 'old' : 'fresh';

export function createRadarService(needs: MosaicNeeds & { time: TimeStore }): RadarService {
  const { clock, time } = needs;
  const store = createStore<RadarState>(() => ({ picture: null, isLooping: false }));
  const held: HeldPatches = { mosaic: new Map(), regional: new Map(), national: new Map() };
  let shown: { view: Viewport; box: Box } | null = null;
  let loop: { step: number; stop: Cancel } | null = null;
  let isBatching = false;
  let publishedAt = 0;
  let shownTimes: number[] = [];

  const mosaic = createMosaicFeed(needs, (patches) => {
    for (const patch of patches) addPatch(held.mosaic, patch, clock.now());
    publish();
  });

  function publish(): void {
    if (!shown) return;
    const { view, box } = shown;
    const sight = {
      area: groundBounds(box),
      onScreen: visibleBounds(view, 0),
      middle: mercator.toGround(view),
    };
    publishedAt = clock.now();
    const picture = { ...pictureOf(held, sight, publishedAt, loop?.step ?? null), box };
    shownTimes = timesOf(picture.patches);
    const before = store.getState().picture;
    // The same list again, so that the map need not paint it again.
    if (before && shallow(before.patches, picture.patches)) picture.patches = before.patches;
    store.setState({ picture });
  }

  function refresh(): void {
    mosaic.want(shown ? wantedPieces(shown.view) : [], loop !== null);
    publish();
  }

  function setLooping(isLooping: boolean): void {
    loop?.stop();
    loop = isLooping ? { step: 0, stop: clock.every(LOOP_STEP_MS, stepLoop) } : null;
    store.setState({ isLooping });
    refresh();
  }

  function stepLoop(): void {
    if (loop) loop.step++;
    publish();
  }

  time.subscribe(({ now }) => {
    if (shownTimes.some((at) => stageOf(at, now) !== stageOf(at, publishedAt))) publish();
  });

  return {
    store,
    mosaicStore: mosaic.store,
    setLooping,
    retry: mosaic.retry,
    show(view, atRest) {
      const before = shown?.box ?? null;
      shown = { view, box: rasterBox(view, before) };
      if (atRest || shown.box !== before) refresh();
    },
    hide() {
      shown = null;
      setLooping(false);
      store.setState({ picture: null });
    },
    receiveBlock(block) {
      const isNews = addPatch(held[block.product], patchOfBlock(block), clock.now());
      if (!isNews || !shown || isBatching) return;
      isBatching = true;
      clock.after(BATCH_MS, () => {
        isBatching = false;
        publish();
      });
    },
    async probe(place) {
      const isOnMosaic = boundsContain(MOSAIC_BOUNDS, place) && place.lat < MOSAIC_BOUNDS.north;
      const name = pieceName(SQUARE_DEG, { west: place.lon, south: place.lat });
      const [patch] = isOnMosaic ? await mosaic.newest(name) : [];
      return patch
        ? { level: levelAt(patch, place), observedAt: patch.observedAt }
        : { level: UNKNOWN, observedAt: null };
    },
  };
}
