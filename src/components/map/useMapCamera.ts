import { useEffect } from 'react';
import { useStore } from 'zustand';
import { TRACK_UP_MIN_KT } from '@/constants/thresholds';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { Box } from '@/models/camera';
import { boxCentre } from '@/utils/camera';
import { mercatorBox } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import type { SurfaceHandle } from '../surface/createSurface';

// Scales are screen points across the whole world.
/** Where a sectional's print is comfortable to read. */
const READING_SCALE = 2 ** 18.7;
/** Further out than this, going to a place also zooms in. */
const OVERVIEW_SCALE = 2 ** 15;

/** In Track Up the airplane sits this far down the clear area, to show what is ahead. */
const LOOK_AHEAD_SHARE = 0.76;
const FIT_SHARE = 0.7;
const SAVE_EVERY_MS = 1000;

/** Steers the camera from the map's state. `clear` is the part of the screen that no card covers. */
export function useMapCamera(surface: SurfaceHandle, clear: Box | null): void {
  const { map, ownship, clock } = useServices();
  const following = useStore(map.view, (view) => view.following);
  // From the last known position, so that a dropout neither turns nor zooms the chart.
  const hasPosition = useStore(ownship.store, ({ lastKnown }) => lastKnown !== null);
  const hasTrack = useStore(
    ownship.store,
    ({ lastKnown }) =>
      lastKnown !== null &&
      lastKnown.position.trackDeg !== null &&
      (lastKnown.position.groundSpeedKt ?? 0) >= TRACK_UP_MIN_KT,
  );
  const trackUp = useSetting('orientation') === 'trackUp' && hasTrack;

  useEffect(() => {
    if (!trackUp) return surface.turnTo(0);
    // A chart that turned while the pilot studied another part of it would slide away.
    if (!following) return undefined;
    surface.turnTo('track');
    return () => surface.turnTo(null);
  }, [surface, trackUp, following]);

  useEffect(() => {
    const spot = clear && {
      x: boxCentre(clear).x,
      y: clear.y + clear.height * (trackUp ? LOOK_AHEAD_SHARE : 0.5),
    };
    surface.follow(following ? spot : null);
  }, [surface, clear, following, trackUp]);

  useEffect(() => {
    const isFarOut = surface.viewStore.getState().view.scale < OVERVIEW_SCALE;
    if (following && hasPosition && isFarOut) surface.zoomTo(READING_SCALE);
  }, [surface, following, hasPosition]);

  useEffect(() => {
    if (!clear) return undefined;
    return map.onFocus((focus) => {
      if ('place' in focus) {
        surface.moveTo(mercator.toPlane(focus.place), boxCentre(clear));
        if (surface.viewStore.getState().view.scale < OVERVIEW_SCALE) surface.zoomTo(READING_SCALE);
      } else {
        const box = mercatorBox(focus.bounds);
        const fit = FIT_SHARE * Math.min(clear.width / box.width, clear.height / box.height);
        surface.moveTo(boxCentre(box), boxCentre(clear));
        surface.zoomTo(Math.min(fit, 2 * READING_SCALE));
      }
    });
  }, [map, surface, clear]);

  useEffect(() => {
    let saved = surface.viewStore.getState().view;
    return clock.every(SAVE_EVERY_MS, () => {
      const { view } = surface.viewStore.getState();
      if (view !== saved) map.saveCamera((saved = view));
    });
  }, [map, clock, surface]);
}
