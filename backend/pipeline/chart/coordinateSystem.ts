import { METRES_PER_FOOT } from '@/constants/units';

/** A GeoTIFF's keys, named without their "GeoKey". */
export type GeoKey = (name: string) => number | undefined;

const USER_DEFINED = 32767;
const GEOGRAPHIC_MODEL = 2;
const WGS84_RADIUS_M = 6378137;

// WGS 84, NAD83, NAD83(CSRS) and NAD83(2011), which agree within 2 m: each system, then its datum.
const MODERN_DATUMS = [4326, 6326, 4269, 6269, 4617, 6140, 6318, 1116];

const METRES_PER_UNIT: Record<number, number> = {
  9001: 1,
  9002: METRES_PER_FOOT,
  9003: 1200 / 3937,
};

// The EPSG codes of NAD83(CSRS) UTM zones 7 to 22, which are not in sequence.
const CANADIAN_UTM = [
  3154, 3155, 3156, 3157, 2955, 2956, 2957, 3158, 3159, 3160, 2958, 2959, 2960, 2961, 2962, 3761,
];

// proj4 takes a standard parallel of 0, which the Pacific sheets have, for a missing one.
const EQUATOR_DEG = 1e-9;

function registered(code: number): string {
  if (code === 3857) return 'EPSG:3857';
  if (code === 3978 || code === 3979) return '+proj=lcc +lat_0=49 +lon_0=-95 +lat_1=49 +lat_2=77';
  if (CANADIAN_UTM.includes(code)) return `+proj=utm +zone=${7 + CANADIAN_UTM.indexOf(code)}`;
  const utm = `+proj=utm +zone=${code % 100}`;
  if ((code > 26900 && code <= 26923) || (code > 32600 && code <= 32660)) return utm;
  if (code > 32700 && code <= 32760) return `${utm} +south`;
  throw new Error(`its coordinate system, EPSG:${code}, is not supported`);
}

function userDefined(key: GeoKey): string {
  const metres = METRES_PER_UNIT[key('ProjLinearUnits') ?? 9001];
  if (!metres) throw new Error('its unit of length is not supported');
  const need = (...names: string[]): number => {
    const value = names.map(key).find((found) => found !== undefined);
    if (value === undefined) throw new Error(`its projection has no ${names[0]}`);
    return value;
  };
  const origin = (): string =>
    [
      `+lon_0=${need('ProjFalseOriginLong', 'ProjNatOriginLong', 'ProjCenterLong')}`,
      `+lat_0=${need('ProjFalseOriginLat', 'ProjNatOriginLat', 'ProjCenterLat')}`,
      `+x_0=${(key('ProjFalseOriginEasting') ?? key('ProjFalseEasting') ?? 0) * metres}`,
      `+y_0=${(key('ProjFalseOriginNorthing') ?? key('ProjFalseNorthing') ?? 0) * metres}`,
      `+k_0=${key('ProjScaleAtNatOrigin') ?? 1} +to_meter=${metres}`,
    ].join(' ');

  switch (key('ProjCoordTrans')) {
    case 1:
      return `+proj=tmerc ${origin()}`;
    case 7: {
      const trueScaleLat = key('ProjStdParallel1');
      return `+proj=merc ${origin()} ${trueScaleLat ? `+lat_ts=${trueScaleLat}` : ''}`;
    }
    case 8: {
      const [first, second] = [1, 2].map((n) => need(`ProjStdParallel${n}`) || EQUATOR_DEG);
      return `+proj=lcc ${origin()} +lat_1=${first} +lat_2=${second}`;
    }
    case 9:
      return `+proj=lcc ${origin()} +lat_1=${need('ProjNatOriginLat')}`;
    default:
      throw new Error('its projection is not Lambert, Mercator or transverse Mercator');
  }
}

/** The system that a GeoTIFF's keys describe, as proj4 names it. */
export function coordinateSystem(key: GeoKey): string {
  const datum = [key('GeographicType'), key('GeogGeodeticDatum')].find(
    (code) => code !== undefined && code !== USER_DEFINED,
  );
  const radius = key('GeogSemiMajorAxis') ?? WGS84_RADIUS_M;
  if ((datum && !MODERN_DATUMS.includes(datum)) || Math.round(radius) !== WGS84_RADIUS_M) {
    throw new Error('its datum is neither NAD83 nor WGS 84');
  }
  if (key('GTModelType') === GEOGRAPHIC_MODEL) return 'EPSG:4326';
  const code = key('ProjectedCSType') ?? USER_DEFINED;
  return code === USER_DEFINED ? userDefined(key) : registered(code);
}
