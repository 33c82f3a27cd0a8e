import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { TRACK_UP_MIN_KT } from '@/constants/thresholds';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import {
  airplaneSpot,
  frameSubject,
  OVERVIEW_SCALE,
  READING_SCALE,
  type Subject,
} from '@/services/map/framing';
import type { ControlLayout, Framing } from '@/utils/clearSpace';
import { mercator } from '@/utils/mercator';
import type { SurfaceHandle } from '../surface/createSurface';
import { useMapSubject } from './useMapSubject';

const SAVE_EVERY_MS = 1000;

/** Steers the camera from the map's state. `layout` is null while the map is out of sight. */
export function useMapCamera(surface: SurfaceHandle, layout: ControlLayout | null): void {
  const { map, ownship, clock } = useServices();
  const following = useStore(map.view, (view) => view.following);
  // From the last known position, so that a dropout neither turns nor zooms the chart.
  const hasPosition = useStore(
    ownship.store,
    ({ position, lastKnown }) => (position ?? lastKnown) !== null,
  );
  const hasTrack = useStore(ownship.store, ({ position, lastKnown }) => {
    const { trackDeg = null, groundSpeedKt = null } = position ?? lastKnown?.position ?? {};
    return trackDeg !== null && (groundSpeedKt ?? 0) >= TRACK_UP_MIN_KT;
  });
  const trackUp = useSetting('orientation') === 'trackUp' && hasTrack;
  const subject = useMapSubject(surface, layout !== null);
  const framed = useRef<{ subject: Subject; framing: Framing } | null>(null);

  useEffect(() => {
    if (!trackUp) return surface.turnTo(0);
    // A chart that turned while the pilot studied another part of it would slide away.
    if (!following) return undefined;
    surface.turnTo('track');
    return () => surface.turnTo(null);
  }, [surface, trackUp, following]);

  useEffect(() => {
    const isFarOut = surface.viewStore.getState().view.scale < OVERVIEW_SCALE;
    if (following && hasPosition && isFarOut) surface.zoomTo(READING_SCALE);
  }, [surface, following, hasPosition]);

  useEffect(() => {
    if (!layout) return;
    const last = framed.current;
    if (!subject) {
      framed.current = null;
      surface.follow(following ? airplaneSpot({ layout, trackUp }) : null);
      // If the map zoomed out only to make room for a card, it zooms back when the card closes.
      const isLent =
        last?.subject.kind === 'touched' && last.framing.scale < last.subject.view.scale;
      if (isLent && following && !map.store.getState().card)
        surface.zoomTo(last.subject.view.scale);
      return;
    }

    const { position, lastKnown } = ownship.store.getState();
    const followed = following ? (position ?? lastKnown?.position) : undefined;
    const airplane = followed ? mercator.toPlane(followed) : null;
    const upDeg = followed?.trackDeg ?? surface.viewStore.getState().view.bearingDeg;
    const situation = { layout, airplane, trackUp, bearingDeg: trackUp ? upDeg : 0 };
    const framing = frameSubject(
      subject,
      situation,
      last?.subject === subject ? last.framing : null,
    );
    framed.current = { subject, framing };
    if (airplane) surface.follow(framing.spot);
    else surface.moveTo(subject.points[0], framing.spot);
    surface.zoomTo(framing.scale);
  }, [surface, map, ownship, layout, subject, following, hasPosition, trackUp]);

  useEffect(() => {
    let saved = surface.viewStore.getState().view;
    return clock.every(SAVE_EVERY_MS, () => {
      const { view, atRest } = surface.viewStore.getState();
      if (atRest && view !== saved) map.saveCamera((saved = view));
    });
  }, [map, clock, surface]);
}
