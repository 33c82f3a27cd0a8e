import { PLATE_REGIONS } from '@/constants/plateRegions';
import type { FacilityType } from '@/models/airports';

/** What people type, and what the FAA's names have in its place. */
export const AS_LISTED: Record<string, string> = {
  'AIR FORCE BASE': 'AFB',
  'AIRFORCE BASE': 'AFB',
  'AIR FORCE ACADEMY': 'USAF ACADEMY',
  'AIR FORCE': 'AFB',
  'SPACE FORCE BASE': 'SFB',
  'AIR RESERVE BASE': 'ARB',
  'AIR NATIONAL GUARD BASE': 'ANG',
  'AIR NATIONAL GUARD': 'ANG',
  'NAVAL AIR STATION': 'NAS',
  'NAVAL AIR FACILITY': 'NAF',
  'NAVAL STATION': 'NS',
  'MARINE CORPS AIR STATION': 'MCAS',
  'MARINE CORPS AIR FACILITY': 'MCAF',
  'COAST GUARD AIR STATION': 'CG',
  'AIR STATION': 'AS',
  'ARMY AIRFIELD': 'AAF',
  'ARMY AIR FIELD': 'AAF',
  'ARMY HELIPORT': 'AHP',
  'JOINT RESERVE BASE': 'JRB',
  INTERCONTINENTAL: 'INTCNTL',
  AUXILIARY: 'AUX',
  TERMINAL: 'TRML',
  JUNIOR: 'JR',
  SAINT: 'ST',
  SAINTE: 'STE',
  FT: 'FORT',
  MT: 'MOUNT',
  MTN: 'MOUNTAIN',
  PT: 'POINT',
  BCH: 'BEACH',
  CNTY: 'COUNTY',
  CTR: 'CENTER',
  HBR: 'HARBOR',
  HARBOUR: 'HARBOR',
  HTS: 'HEIGHTS',
  JCT: 'JUNCTION',
  LK: 'LAKE',
  NATL: 'NTL',
  SPGS: 'SPRINGS',
  VLY: 'VALLEY',
  'D C': 'DC',
  NYC: 'NEW YORK',
  'NEW YORK CITY': 'NEW YORK',
  PHILLY: 'PHILADELPHIA',
};

/** Words that people add to a name whether or not it has them. */
export const LOOSE_WORDS =
  /^(THE|OF|AND|AT|AIRPORT|AIRFIELD|FIELD|INTERNATIONAL|INTL|MUNICIPAL|MUNI|REGIONAL|NATIONAL|COUNTY|CITY)$/;

/** `waypoints` is a LIKE pattern for a navaid's type. A fix has none. */
export type Kind = { fields: FacilityType } | { waypoints: string };

export const KINDS: [words: string, kind: Kind][] = [
  ['AIRPO|AIRPOR|AIRPORT|ARPT|APT|AIRFIELD|AIRSTRIP', { fields: 'airport' }],
  ['HELIPORT|HELIPAD', { fields: 'heliport' }],
  ['SEAPLANE BASE|SEAPLANE|SPB', { fields: 'seaplaneBase' }],
  ['GLIDERPORT', { fields: 'gliderport' }],
  ['VOR DME|VORTAC|VOR', { waypoints: 'VOR%' }],
  ['NDB DME|NDB', { waypoints: '%NDB%' }],
  ['TACAN', { waypoints: '%TAC%' }],
  ['DME|NAVAID', { waypoints: '_%' }],
  ['FIX|INTERSECTION|INTXN|WAYPOINT', { waypoints: '' }],
];

export interface Region {
  name: string;
  country: string;
  state: string | null;
}

const TERRITORIES = {
  AS: 'American Samoa',
  GU: 'Guam',
  MP: 'Northern Mariana Islands',
  VI: 'USVI',
};
const PROVINCES = {
  AB: 'Alberta',
  BC: 'British Columbia',
  MB: 'Manitoba',
  NB: 'New Brunswick',
  NL: 'Newfoundland',
  NS: 'Nova Scotia',
  NT: 'Northwest Territories',
  NU: 'Nunavut',
  ON: 'Ontario',
  PE: 'Prince Edward Island',
  QC: 'Quebec',
  SK: 'Saskatchewan',
  YT: 'Yukon',
};
const COUNTRIES = { US: 'USA', CA: 'CANADA', MX: 'MEXICO', BS: 'BAHAMAS' };

const statesOf = (country: string, names: Record<string, string | undefined>): Region[] =>
  Object.entries(names).map(([state, name = state]) => ({
    name: name.toUpperCase(),
    country,
    state,
  }));

export const REGIONS: Region[] = [
  ...statesOf('US', PLATE_REGIONS),
  ...statesOf('US', TERRITORIES),
  ...statesOf('CA', PROVINCES),
  ...Object.entries(COUNTRIES).map(([country, name]) => ({ name, country, state: null })),
];
