import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { formatBearing, formatWhole, nmToUnit } from '@/utils/format';
import { toMagnetic } from '@/utils/magnetic';
import { useServices } from './useServices';
import { useSetting } from './useSetting';

export interface Reading {
  label: string;
  spokenLabel: string;
  /** A dash when unknown. */
  value: string;
  unit: string;
}

export function useFlightReadings(): Record<'speed' | 'track' | 'altitude', Reading> {
  const { clock, ownship } = useServices();
  const unit = useSetting('distanceUnit');
  // Selected as text, so that a fix which changes no figure renders nothing.
  const [speed, track, altitude] = useStore(
    ownship.store,
    useShallow(({ position }) => {
      const { groundSpeedKt = null, trackDeg = null, altitudeFtMsl = null } = position ?? {};
      return [
        formatWhole(groundSpeedKt === null ? null : nmToUnit(groundSpeedKt, unit)),
        formatBearing(
          position && trackDeg !== null ? toMagnetic(trackDeg, position, clock.now()) : null,
        ),
        formatWhole(altitudeFtMsl),
      ];
    }),
  );
  return {
    speed: {
      label: 'GS',
      spokenLabel: 'Ground speed',
      value: speed,
      unit: unit === 'nm' ? 'kt' : 'mph',
    },
    track: { label: 'TRACK', spokenLabel: 'Magnetic track', value: track, unit: 'M' },
    altitude: { label: 'GPS ALT', spokenLabel: 'GPS altitude', value: altitude, unit: 'ft' },
  };
}
