import type { AirportDetails, FrequencyType } from '@/models/airports';
import { isCivilVhf } from '@/utils/airband';
import { formatFeet, formatMhz } from '@/utils/format';
import { callsOf, type Call } from '../airports/calling';
import { radioRemarks } from '../airports/radioRemarks';

export interface Fact {
  label: string;
  value: string;
  /** The FAA's remarks, which may qualify the value: one runway's pattern can be lower. */
  remarks?: string[];
}

const WEATHER_RADIOS: FrequencyType[] = ['ATIS', 'ASOS', 'AWOS'];

/** Each of the tower's frequencies, with whom it is for. The one to call is first, with the hours. */
function towerFacts(airport: AirportDetails, first: Call): Fact[] {
  const uses = callsOf(airport, ['Tower']);
  return [...new Set([first, ...uses].map(({ mhz }) => mhz))].map((mhz, index) => {
    const qualifiers = uses.flatMap((use) => (use.mhz === mhz && use.qualifier) || []);
    const hours = (index === 0 && airport.notes.towerHours?.join(' ')) || [];
    const remark = qualifiers.concat(hours).join(' · ');
    return { label: 'Tower', value: formatMhz(mhz), remarks: remark ? [remark] : undefined };
  });
}

/** What a pilot needs on the way in. What is not published is left out, but for the elevation. */
export function arrivalFacts(airport: AirportDetails, call: Call | null): Fact[] {
  const { ctafMhz, notes, patternAltitudeFtMsl, runways } = airport;
  const frequencies = airport.frequencies.filter(({ mhz }) => isCivilVhf(mhz));
  const facts = call?.type === 'Tower' ? towerFacts(airport, call) : [];
  const add = (label: string, values: string[], remarks?: string[]): void => {
    if (values.length > 0) facts.push({ label, value: [...new Set(values)].join(', '), remarks });
  };

  if (ctafMhz !== null) add('CTAF', [formatMhz(ctafMhz)]);
  if (call?.type === 'UNICOM') add('UNICOM', [formatMhz(call.mhz)]);
  const remarks = call ? [] : radioRemarks(notes);
  if (remarks.length > 0) add('Radio', ['By remark'], remarks);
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
