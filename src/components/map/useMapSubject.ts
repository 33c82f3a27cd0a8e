import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import type { LatLon } from '@/models/geo';
import { subjectOfFocus, subjectOfTouch, type Subject } from '@/services/map/framing';
import { placeOf } from '@/services/press/pressSession';
import type { SurfaceHandle } from '../surface/createSurface';

/** Time for a page to close and its toast to come up. From then on the zoom is the pilot's. */
const DESTINATION_HELD_MS = 3000;

/** What the pilot last touched or asked to see, until they move the map by hand. */
export function useMapSubject(surface: SurfaceHandle, onShow: boolean): Subject | null {
  const { map, press, clock } = useServices();
  const [subject, setSubject] = useState<Subject | null>(null);

  useEffect(() => {
    const letGo = (): void => setSubject(null);
    const hold = (places: LatLon[]): void =>
      setSubject(subjectOfTouch(places, surface.viewStore.getState().view));
    const byHand = { order: 0, current: { onPan: letGo, onZoom: letGo } };
    surface.touchHandlers.add(byHand);
    const stops = [
      () => surface.touchHandlers.delete(byHand),
      map.onFocus((focus) =>
        setSubject(focus && subjectOfFocus(focus, surface.viewStore.getState().view)),
      ),
      map.store.subscribe(({ card }, before) => {
        if (card === before.card) return;
        if (card?.place) hold([card.place]);
        else if (!card) letGo();
      }),
      press.onMap.store.subscribe(({ points }, before) => {
        if (points !== before.points && points.length > 0) hold(points.map(placeOf));
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [surface, map, press]);

  useEffect(() => {
    if (subject?.kind !== 'destination' || !onShow) return undefined;
    return clock.after(DESTINATION_HELD_MS, () => setSubject(null));
  }, [clock, subject, onShow]);

  return subject;
}
