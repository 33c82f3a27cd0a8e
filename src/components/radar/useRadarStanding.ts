import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '@/hooks/useServices';
import { type RadarStanding, radarStanding } from '@/services/radar/words';

/** Null while radar is not shown. */
export function useRadarStanding(): RadarStanding | null {
  const { radar, time } = useServices();
  const picture = useStore(radar.store, (state) => state.picture);
  const mosaic = useStore(radar.mosaicStore);
  return useStore(
    time,
    useShallow(({ now }) => picture && radarStanding(picture, mosaic, now)),
  );
}
