import { METRES_PER_NM, METRES_PER_SM } from '@/constants/units';
import type { TrueDeg } from '@/models/geo';
import { FLIGHT_CATEGORIES, type FlightCategory } from '@/models/weather';
import { trueDeg } from '../angles';

export interface Wind {
  /** Null when variable. */
  fromDeg: TrueDeg | null;
  speedKt: number;
  gustKt: number | null;
}

export interface Visibility {
  miles: number;
  bound: 'under' | 'over' | null;
}

export interface CloudLayer {
  /** Null where a sensor could not tell. */
  cover: 'FEW' | 'SCT' | 'BKN' | 'OVC' | 'VV' | null;
  baseFt: number | null;
}

/** The groups that METARs and TAFs share. Null means that the text does not say. */
export interface Conditions {
  wind: Wind | null;
  visibility: Visibility | null;
  /** Coded groups, such as "-RA". */
  weather: string[] | null;
  /** Empty for a clear sky. */
  clouds: CloudLayer[] | null;
}

const WIND = /^(\d{3}|VRB)P?(\d{2,3})(?:GP?(\d{2,3}))?(KT|MPS)$/;
const MILES = /^([MP])?(\d{1,3})(?:\/([1-9]\d?))?SM$/;
const METRES = /^(\d{4})(?:NDV|[NS]?[EW]?)$/;
const CLOUD = /^(FEW|SCT|BKN|OVC|VV|\/{3})(\d{3}|\/{3})(?:CB|TCU|\/{3})?$/;
const CLEAR = /^(?:CLR|SKC|NSC|NCD)$/;
const WEATHER =
  /^(?:[-+]|VC)?(?:MI|PR|BC|DR|BL|SH|TS|FZ|DZ|RA|SN|SG|IC|PL|GR|GS|UP|BR|FG|FU|VA|DU|SA|HZ|PY|PO|SQ|FC|SS|DS)+$/;

const KNOTS_PER_MPS = 3600 / METRES_PER_NM;
const TEN_KM_OR_MORE: Visibility = { miles: 6, bound: 'over' };

function readWind([, direction, speed, gust, unit]: string[]): Wind | null {
  if (Number(direction) > 360) return null;
  const knots = (value: string): number =>
    Math.round(Number(value) * (unit === 'KT' ? 1 : KNOTS_PER_MPS));
  return {
    fromDeg: direction === 'VRB' ? null : trueDeg(Number(direction)),
    speedKt: knots(speed),
    gustKt: gust ? knots(gust) : null,
  };
}

/** "1 1/2SM" is two words, and is sometimes sent as "11/2SM". */
function readMiles([, sign, top, bottom]: string[], previousWord = ''): Visibility {
  const bound = sign === 'M' ? 'under' : sign === 'P' ? 'over' : null;
  if (!bottom) return { miles: Number(top), bound };
  if (top.length === 2 && Number(top) > Number(bottom))
    return { miles: Number(top[0]) + Number(top[1]) / Number(bottom), bound };
  const whole = /^\d$/.test(previousWord) ? Number(previousWord) : 0;
  return { miles: whole + Number(top) / Number(bottom), bound };
}

export function readConditions(words: string[]): Conditions {
  const found: Conditions = { wind: null, visibility: null, weather: null, clouds: null };
  words.forEach((word, index) => {
    let match: RegExpExecArray | null;
    if ((match = CLOUD.exec(word))) {
      (found.clouds ??= []).push({
        cover: match[1] === '///' ? null : (match[1] as CloudLayer['cover']),
        baseFt: match[2] === '///' ? null : Number(match[2]) * 100,
      });
    } else if ((match = WIND.exec(word))) {
      found.wind ??= readWind(match);
    } else if ((match = MILES.exec(word))) {
      found.visibility ??= readMiles(match, words[index - 1]);
    } else if (CLEAR.test(word)) {
      found.clouds ??= [];
    } else if ((match = METRES.exec(word))) {
      found.visibility ??=
        match[1] === '9999'
          ? TEN_KM_OR_MORE
          : { miles: Number(match[1]) / METRES_PER_SM, bound: null };
    } else if (word === 'CAVOK') {
      found.visibility ??= TEN_KM_OR_MORE;
      found.weather ??= [];
      found.clouds ??= [];
    } else if (word === 'NSW') {
      found.weather ??= [];
    } else if (WEATHER.test(word)) {
      (found.weather ??= []).push(word);
    }
  });
  return found;
}

const mayBeCeiling = ({ cover }: CloudLayer): boolean => cover !== 'FEW' && cover !== 'SCT';

/** The lowest broken, overcast or obscured layer. Infinity with no ceiling; null when unknown. */
export function ceilingFt({ clouds }: Pick<Conditions, 'clouds'>): number | null {
  if (!clouds) return null;
  const layers = clouds.filter(mayBeCeiling);
  if (layers[0]?.baseFt === null) return null;
  return Math.min(...layers.map(({ baseFt }) => baseFt ?? Infinity));
}

export function worseCategory(a: FlightCategory, b: FlightCategory): FlightCategory {
  return FLIGHT_CATEGORIES.indexOf(a) > FLIGHT_CATEGORIES.indexOf(b) ? a : b;
}

const byCeiling = (feet: number): FlightCategory =>
  feet < 500 ? 'LIFR' : feet < 1000 ? 'IFR' : feet <= 3000 ? 'MVFR' : 'VFR';

function byVisibility({ miles, bound }: Visibility): FlightCategory {
  const seen = miles + (bound === 'under' ? -0.01 : bound === 'over' ? 0.01 : 0);
  return seen < 1 ? 'LIFR' : seen < 3 ? 'IFR' : seen <= 5 ? 'MVFR' : 'VFR';
}

/** The worse of ceiling and visibility. One of them alone can show IFR, but never VFR or MVFR. */
export function flightCategory(conditions: Conditions): FlightCategory | null {
  const ceiling = ceilingFt(conditions);
  const fromSky = ceiling === null ? null : byCeiling(ceiling);
  const fromVisibility = conditions.visibility && byVisibility(conditions.visibility);
  if (fromSky && fromVisibility) return worseCategory(fromSky, fromVisibility);
  const half = fromSky ?? fromVisibility;
  return half === 'IFR' || half === 'LIFR' ? half : null;
}

/** A report's words, up to its remarks. */
export function bodyWords(raw: string): string[] {
  const remarks = raw.search(/\sRMK/);
  return (remarks < 0 ? raw : raw.slice(0, remarks)).match(/[^\s=]+/g) ?? [];
}
