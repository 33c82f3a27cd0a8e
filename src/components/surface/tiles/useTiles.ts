import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createStore } from 'zustand/vanilla';
import type { Viewport } from '@/models/camera';
import type { Cancel } from '@/models/ports';
import type { TileCell } from '@/services/charts/resolveTiles';
import { createTileLoader, type TileLoader, type TileScene } from '@/services/charts/tileLoader';
import type { Tile, TileSource } from '@/services/charts/tileSource';
import { wantedTiles } from '@/services/charts/wantedTiles';
import type { Own, Painter, PaintLevel } from '../painter';
import { usePainterFeed, useSurface, watchView } from '../surfaceHooks';
import { VIEW_STEP_PT } from '../useFrameLoop';

// The rest of the cache holds stand-ins and what has just scrolled out of sight.
const WANTED_SHARE = 0.85;

export interface TileDrawing {
  level: PaintLevel;
  /** Tile pixels wanted for each screen point, for tiles of 512 px. */
  density: number;
  /** The most decoded tiles to hold. */
  capacity: number;
  /** Memoized. Called whenever the set of tiles to draw changes. A new one loads nothing again. */
  makePainter: (own: Own, view: Viewport, cells: TileCell<SkImage>[]) => Painter | null;
  /** Memoized. Asks for a new painter of the same tiles. */
  repaintOn?: (repaint: () => void) => Cancel;
}

export interface TileSupply<Source extends TileSource> {
  /** Memoized, and bottom first. */
  sources: Source[];
  /** Memoized. Null where the source has no such tile; a rejection marks it unreadable. */
  load: (tile: Tile<Source>) => Promise<SkImage | null>;
}

/** Each new tile is an upload to the GPU, so they are spread over the frames. */
function oneEachFrame<Input, Output>(job: (input: Input) => Promise<Output>): typeof job {
  let turn: Promise<unknown> = Promise.resolve();
  return (input) => {
    const result = turn.then(() => job(input));
    turn = turn.then(() => new Promise((resolve) => requestAnimationFrame(resolve)));
    return result;
  };
}

/** Draws the tiles of any sources under the view. Returns the sources there that cannot be read. */
export function useTiles<Source extends TileSource>(
  { sources, load }: TileSupply<Source>,
  { level, density, capacity, makePainter, repaintOn }: TileDrawing,
): Source[] {
  const { surface } = useSurface();
  const [scene] = useState(() =>
    createStore<TileScene<SkImage, Source>>(() => ({ cells: [], unreadable: [] })),
  );
  const [loader, setLoader] = useState<TileLoader<Source> | null>(null);

  useEffect(() => {
    const opened = createTileLoader<SkImage, Source>({
      capacity,
      load: oneEachFrame(load),
      release: (image) => image.dispose(),
      onChange: scene.setState,
    });
    setLoader(opened);
    return () => {
      scene.setState(scene.getInitialState());
      opened.close();
    };
  }, [scene, load, capacity]);

  useEffect(() => {
    const maxTiles = Math.floor(capacity * WANTED_SHARE);
    const demand = { density, marginPt: VIEW_STEP_PT, maxTiles };
    return watchView(surface, (view) => loader?.want(wantedTiles(sources, view, demand)));
  }, [surface, loader, sources, density, capacity]);

  usePainterFeed(
    level,
    useCallback(
      (show) => {
        const repaint = (): void =>
          show((own) =>
            makePainter(own, surface.viewStore.getState().view, scene.getState().cells),
          );
        if (surface.viewStore.getState().view.width > 0) repaint();
        const stops = [scene.subscribe(repaint), repaintOn?.(repaint)];
        return () => stops.forEach((stop) => stop?.());
      },
      [surface, scene, makePainter, repaintOn],
    ),
  );

  return useStore(
    scene,
    useShallow(({ unreadable }) => unreadable),
  );
}
