import { formatBearing, formatWhole, nmToUnit } from '@/utils/format';
import { toMagnetic } from '@/utils/magnetic';
import { usePosition } from './usePosition';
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
  const { clock } = useServices();
  const position = usePosition();
  const unit = useSetting('distanceUnit');
  const { groundSpeedKt = null, trackDeg = null, altitudeFtMsl = null } = position ?? {};
  return {
    speed: {
      label: 'GS',
      spokenLabel: 'Ground speed',
      value: formatWhole(groundSpeedKt === null ? null : nmToUnit(groundSpeedKt, unit)),
      unit: unit === 'nm' ? 'kt' : 'mph',
    },
    track: {
      label: 'TRACK',
      spokenLabel: 'Magnetic track',
      value: formatBearing(
        position && trackDeg !== null ? toMagnetic(trackDeg, position, clock.now()) : null,
      ),
      unit: 'M',
    },
    altitude: {
      label: 'GPS ALT',
      spokenLabel: 'GPS altitude',
      value: formatWhole(altitudeFtMsl),
      unit: 'ft',
    },
  };
}
