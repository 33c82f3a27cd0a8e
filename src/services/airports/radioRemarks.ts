import type { AirportDetails, AirportNotes, Frequency } from '@/models/airports';
import { isComFrequency } from '@/utils/airband';

const MHZ = /\b1[1-3]\d\.\d+/g;
const COMMON_CHANNEL = /CTAF|UNICOM|MULTICOM/;
const SAYS_NO_MORE =
  /^(?:CTAF|UNICOM|MULTICOM|COMMUNICATIONS?|FREQ(?:UENCY)?|MHZ|FOR|USE|IS|AVBL|[^A-Z])*$/;

/** What the FAA says of a field's radio, which for some fields is all that it says. */
export function radioRemarks({ frequencies = [], general = [] }: AirportNotes): string[] {
  const isNew = (remark: string): boolean => !frequencies.some((same) => same.endsWith(remark));
  return [
    ...frequencies,
    ...general.filter(
      (remark) => COMMON_CHANNEL.test(remark) && remark.match(MHZ) && isNew(remark),
    ),
  ];
}

/** A field with nobody to call gets the CTAF or UNICOM that its remarks give, if they are plain. */
export function withRemarkedFrequency(airport: AirportDetails): AirportDetails {
  if ((airport.towerMhz ?? airport.ctafMhz ?? airport.unicomMhz) !== null) return airport;
  const plain = radioRemarks(airport.notes)
    .filter((remark) => remark.startsWith('CTAF:') || SAYS_NO_MORE.test(remark))
    .join(' ');
  const [mhz, another] = new Set(plain.match(MHZ)?.map(Number));
  if (another || !isComFrequency(mhz) || !COMMON_CHANNEL.test(plain)) return airport;
  const type = plain.includes('CTAF') ? 'CTAF' : 'UNICOM';
  const added: Frequency = { airportIdent: airport.ident, type, mhz, description: 'From a remark' };
  return {
    ...airport,
    [type === 'CTAF' ? 'ctafMhz' : 'unicomMhz']: mhz,
    frequencies: [added, ...airport.frequencies.filter((other) => other.mhz !== mhz)],
  };
}
