import type { AirportDetails, FrequencyType } from '@/models/airports';
import { formatFeet, formatMhz } from '@/utils/format';

export interface Fact {
  label: string;
  value: string;
  /** The FAA's remarks, which may qualify the value: one runway's pattern can be lower. */
  remarks?: string[];
}

const WEATHER_RADIOS: FrequencyType[] = ['ATIS', 'ASOS', 'AWOS'];

/** What a pilot needs on the way in. What is not published is left out, but for the elevation. */
export function arrivalFacts(airport: AirportDetails): Fact[] {
  const { contact, ctafMhz, frequencies, notes, patternAltitudeFtMsl, runways } = airport;
  const facts: Fact[] = [];
  const add = (label: string, values: string[], remarks?: string[]): void => {
    if (values.length > 0) facts.push({ label, value: [...new Set(values)].join(', '), remarks });
  };

  if (contact)
    add(
      contact.type,
      [formatMhz(contact.mhz)],
      contact.type === 'Tower' ? notes.towerHours : undefined,
    );
  if (ctafMhz !== null && contact?.type !== 'CTAF') add('CTAF', [formatMhz(ctafMhz)]);
  const radio = WEATHER_RADIOS.find((name) => frequencies.some(({ type }) => type === name));
  if (radio) {
    add(
      radio,
      frequencies.flatMap(({ type, mhz }) => (type === radio ? formatMhz(mhz) : [])),
    );
  }
  add('Field elevation', [formatFeet(airport.elevationFt)]);
  if (patternAltitudeFtMsl !== null || notes.pattern) {
    add('Pattern altitude, MSL', [formatFeet(patternAltitudeFtMsl)], notes.pattern);
  }
  add(
    'Right traffic',
    runways.flatMap(({ ends }) => ends).flatMap(({ id, rightTraffic }) => (rightTraffic ? id : [])),
  );
  return facts;
}
