import { AIRSPACE_KIND_NAMES } from '@/constants/airspace';
import type { AirspaceKind } from '@/models/airspace';
import type { DistanceUnit } from '@/models/settings';
import { formatMhz } from '@/utils/format';
import { destination } from '@/utils/geodesy';
import { spelledOut, spokenDistance } from '@/utils/spoken';
import type { ActivePointService } from '../../activePoint/activePointService';
import type { AirspaceWatch, Encounter } from '../../airspace/airspaceWatch';
import { LEFT_AFTER_MS } from '../../airspace/departure';
import { isSurface } from '../../airspace/stack';
import { limitsWords, limitWords, shortName } from '../../airspace/words';
import type { AlertLevel, AlertRule, AlertSwitch, Flight, Hazard } from '../rule';

type Levels = Partial<Record<AirspaceKind, AlertLevel>>;

interface Needs {
  activePoint: Pick<ActivePointService, 'store'>;
  airspaceWatch: AirspaceWatch;
}

/** An approach leads into these, so being inside one is no reason to cover its plate. */
const ENTERED_ON_APPROACH: AirspaceKind[] = ['classB', 'classC', 'classD'];

/** The limit that keeps the airplane out, or both where there is no way under. */
function heightWords({ stretch: { shelf }, where, isFromAbove }: Encounter): string {
  if (isFromAbove) return `top ${limitWords(shelf.ceiling)}`;
  const needsBoth = where === 'inside' || isSurface(shelf.floor);
  return needsBoth ? limitsWords(shelf) : `floor ${limitWords(shelf.floor)}`;
}

function sentence(name: string, encounter: Encounter, flight: Flight, unit: DistanceUnit): string {
  const { where, nm, stretch } = encounter;
  const { contact } = stretch;
  const isUnsure = flight.altitudeFtMsl === null;
  const inside = isUnsure ? `${name} here` : `Inside ${name}`;
  const facts = [
    where === 'inside' ? inside : `${name} ${where}`,
    where === 'ahead' && spokenDistance(nm, unit),
    heightWords(encounter),
    isUnsure && 'your altitude unknown',
  ];
  const call = contact?.mhz ? `. ${contact.name} ${formatMhz(contact.mhz)}` : '';
  return facts.filter(Boolean).join(', ') + call;
}

function hazardOf(
  encounter: Encounter,
  level: AlertLevel,
  flight: Flight,
  unit: DistanceUnit,
): Hazard {
  const { shelf } = encounter.stretch;
  const kindName = AIRSPACE_KIND_NAMES[shelf.kind];
  // "R-6703A" does not say what it is, and takes long to hear.
  const isNumbered = /^\S*\d/.test(shelf.title);
  const name = isNumbered ? `${kindName} ${shelf.title}` : shortName(shelf);
  const message = sentence(name, encounter, flight, unit);
  const place =
    flight.trackDeg === null ? flight : destination(flight, flight.trackDeg, encounter.nm);
  const hazard = {
    id: shelf.airspaceKey,
    level,
    message,
    leadsTo: { focus: { place, withAirplane: true } },
  };
  if (level === 'notice') return hazard;
  const spoken = (isNumbered ? message.replace(name, kindName) : message)
    .replace(/\bFL(\d+)/g, (_, digits: string) => `flight level ${spelledOut(digits)}`)
    .replace(/\b(AGL|SFRA|FRZ)\b/g, spelledOut);
  return { ...hazard, spoken };
}

const airspaceRule =
  (kind: string, levels: Levels, alertSwitch: AlertSwitch) =>
  ({ activePoint, airspaceWatch }: Needs): AlertRule => ({
    kind,
    switch: alertSwitch,
    watches: [airspaceWatch.store],
    rearmsAfterMs: LEFT_AFTER_MS,
    staysAcknowledged: airspaceWatch.isSkirting,
    check({ flight, unit }) {
      if (!flight) return [];
      const isOnApproach = activePoint.store.getState().leg?.isApproach ?? false;
      return airspaceWatch.encounters(flight).flatMap((encounter) => {
        const { shelf } = encounter.stretch;
        const level = levels[shelf.kind];
        const isMapOnly =
          isOnApproach && encounter.where === 'inside' && ENTERED_ON_APPROACH.includes(shelf.kind);
        return level ? { ...hazardOf(encounter, level, flight, unit), isMapOnly } : [];
      });
    },
  });

export const restrictedAirspaceRule = airspaceRule(
  'restrictedAirspace',
  { prohibited: 'warning', restricted: 'caution', specialRules: 'caution' },
  {
    setting: 'restrictedAirspaceAlerts',
    title: 'Prohibited and restricted areas',
    detail: 'And special rules areas, such as Washington’s',
    sample: 'Restricted area ahead, 4 miles, surface to 14,000',
  },
);

export const classAirspaceRule = airspaceRule(
  'classAirspace',
  { classB: 'caution', classC: 'caution', classD: 'caution' },
  {
    setting: 'classAirspaceAlerts',
    title: 'Class B, C and D',
    detail: 'Switch off for an IFR flight',
    sample: 'Class B ahead, 3 miles, floor 3,000',
  },
);

export const moaRule = airspaceRule(
  'moa',
  { moa: 'notice', warning: 'notice', danger: 'notice', alert: 'notice' },
  {
    setting: 'moaNotices',
    title: 'MOAs, warning and alert areas',
    detail: 'A silent notice on the map',
    sample: 'M O A notices are shown, not spoken',
  },
);
