import type { WaypointRecord } from '../../../backend/pipeline/database/records';

type Navaid = [
  ident: string,
  name: string,
  type: string,
  lat: number,
  lon: number,
  frequency: number,
  variationDeg: number,
];

const NAVAIDS: Navaid[] = [
  ['SEA', 'Seattle', 'VORTAC', 47.43537, -122.30961, 116.8, 19],
  ['PAE', 'Paine', 'VOR/DME', 47.91983, -122.2778, 110.6, 20],
  ['OLM', 'Olympia', 'VORTAC', 46.97163, -122.90183, 113.4, 19],
  ['CVV', 'Penn Cove', 'VOR/DME', 48.24469, -122.72441, 117.2, 19],
  ['HQM', 'Hoquiam', 'VORTAC', 46.94704, -124.14926, 117.7, 19],
  ['TCM', 'McChord', 'TACAN', 47.14766, -122.47503, 109.6, 15],
];

const DISTANT: Navaid[] = [
  ['BTG', 'Battle Ground', 'VORTAC', 45.74781, -122.59154, 116.6, 21],
  ['EAT', 'Wenatchee', 'VOR/DME', 47.39969, -120.21083, 114.35, 15],
  ['ELN', 'Ellensburg', 'VOR/DME', 47.02437, -120.45841, 117.9, 21],
  ['TOU', 'Tatoosh', 'VORTAC', 48.2999, -124.62704, 112.2, 22],
  ['YDC', 'Princeton', 'VORTAC', 49.38155, -120.37372, 113.9, 16],
  ['YKM', 'Yakima', 'VORTAC', 46.57024, -120.44464, 116, 21],
  ['YVR', 'Vancouver', 'VOR/DME', 49.07732, -123.14907, 115.9, 17],
  ['YYJ', 'Victoria', 'VOR/DME', 48.72704, -123.48436, 113.7, 17],
];

const FIXES: [ident: string, lat: number, lon: number][] = [
  ['ARPEE', 47.8339, -122.7826],
  ['BLAKO', 47.3266, -122.0681],
  ['CARRO', 47.2938, -122.8577],
  ['CIDUG', 47.0078, -122.3827],
  ['DIGGN', 47.9471, -122.7666],
  ['HUMPP', 47.2093, -121.8101],
  ['JAWBN', 48.0317, -122.8432],
  ['LOFAL', 47.8515, -122.6805],
  ['PERLL', 47.5598, -122.6292],
  ['VAMPS', 47.3648, -121.9802],
  ['WOODI', 47.7687, -121.8632],
  ['ZOLGI', 47.2729, -122.9376],
  ['VPBKD', 47.4544, -122.4758],
  ['VPDOM', 47.2366, -122.427],
  ['VPEFD', 47.8133, -122.3855],
  ['VPGIG', 47.3343, -122.5811],
  ['VPHCB', 47.8591, -122.6232],
  ['VPKNT', 47.3827, -122.2269],
  ['VPLSH', 47.6383, -122.0877],
  ['VPWIN', 47.6261, -122.5211],
];

function navaidRecord([
  ident,
  name,
  type,
  lat,
  lon,
  frequency,
  stationVariationDeg,
]: Navaid): WaypointRecord {
  const state = lat < 48.5 ? 'WA' : null;
  return { kind: 'navaid', ident, name, type, state, lat, lon, frequency, stationVariationDeg };
}

/** Real VORs beyond the sample charts, where their airways lead. */
export const DISTANT_NAVAIDS = DISTANT.map(navaidRecord);

/** Real navaids, fixes and visual waypoints around Puget Sound, where the FAA places them. */
export const SAMPLE_WAYPOINTS: WaypointRecord[] = [
  ...NAVAIDS.map(navaidRecord),
  ...FIXES.map(([ident, lat, lon]): WaypointRecord => ({
    kind: ident.startsWith('VP') ? 'visualWaypoint' : 'fix',
    ident,
    name: null,
    type: null,
    state: 'WA',
    lat,
    lon,
    frequency: null,
    stationVariationDeg: null,
  })),
];
