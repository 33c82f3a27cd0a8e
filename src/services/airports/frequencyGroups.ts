import type { Frequency, FrequencyType } from '@/models/airports';
import { isCivilVhf } from '@/utils/airband';

const HEADINGS: Record<FrequencyType, string> = {
  ATIS: 'Weather',
  ASOS: 'Weather',
  AWOS: 'Weather',
  Clearance: 'At the field',
  Ground: 'At the field',
  Ramp: 'At the field',
  Tower: 'At the field',
  CTAF: 'At the field',
  UNICOM: 'At the field',
  'Approach/Departure': 'Departure and approach',
  Departure: 'Departure and approach',
  Approach: 'Departure and approach',
  Center: 'Departure and approach',
  'Class B': 'Entering the airspace',
  'Class C': 'Entering the airspace',
  TRSA: 'Entering the airspace',
  'Flight Service': 'Other',
  Emergency: 'Other',
  'Departure procedures': 'By procedure',
  'Arrival procedures': 'By procedure',
  Other: 'Other',
};

export interface FrequencyGroup {
  heading: string;
  frequencies: Frequency[];
  /** Few pilots need it, so it starts closed. */
  folded: boolean;
}

/** In the order of use, with all that a civil radio cannot tune last. */
export function groupFrequencies(all: Frequency[]): FrequencyGroup[] {
  const headingOf = ({ type, mhz }: Frequency): string =>
    isCivilVhf(mhz) ? HEADINGS[type] : 'UHF and other bands';
  const vhfFirst = [...all].sort((a, b) => Number(isCivilVhf(b.mhz)) - Number(isCivilVhf(a.mhz)));
  return [...new Set(vhfFirst.map(headingOf))].map((heading) => {
    const frequencies = vhfFirst.filter((frequency) => headingOf(frequency) === heading);
    return {
      heading,
      frequencies,
      folded: heading === 'By procedure' || !isCivilVhf(frequencies[0].mhz),
    };
  });
}
