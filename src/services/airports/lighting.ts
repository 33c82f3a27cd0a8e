import type { AirportNotes, Runway } from '@/models/airports';

const RUNWAY_LIGHTS =
  /\b(?:[HML]IRLS?|PCL|(?:RWY|RY|EDGE|PERIMETER|ALL|ARPT|AFLD|AIRFIELD)(?: \S+)? (?:LGTS|LIGHTS))\b/i;
const BY_RADIO = /\b(?:ACTVT?|ACVT|PCL|ACTIVATE|CLICKS?)\b/i;
const OUT_OF_SERVICE = /\b(?:OTS|U\/S|INOP|UNAVBL)\b/i;
const BY_ARRANGEMENT = /\b(?:CALL|CTC|PHONE|REQ|PPR)\b/i;

/** What to expect after dark of the runways that are open. Anything doubtful points to the remarks. */
export function describeLighting(runways: Runway[], notes: AirportNotes): string {
  const lit = runways.filter(({ lighted }) => lighted);
  if (lit.length === 0) return 'No lights listed';

  const remarks = [...(notes.lighting ?? []), ...(notes.runways ?? []), ...(notes.general ?? [])];
  const ofLights = remarks.filter((remark) => RUNWAY_LIGHTS.test(remark)).join(' ');
  const isByRadio = BY_RADIO.test(ofLights);
  if (OUT_OF_SERVICE.test(ofLights) || (!isByRadio && BY_ARRANGEMENT.test(ofLights))) {
    return 'Lights: see remarks';
  }
  const words = isByRadio ? 'Pilot-controlled lights' : 'Lighted';
  const longest = (of: Runway[]): number => Math.max(...of.map(({ lengthFt }) => lengthFt ?? 0));
  return longest(lit) < longest(runways)
    ? `${words}, ${lit.map(({ ids }) => ids).join(' and ')} only`
    : words;
}
