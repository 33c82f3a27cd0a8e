import type { LatLon } from '@/models/geo';

export interface Pirep {
  isUrgent: boolean;
  /** By the two letters that head each field: OV, FL, TP, TB, IC and so on. */
  fields: Partial<Record<string, string>>;
}

/** A named point, with the way from it where the report gives one. */
export interface PirepOrigin {
  ident: string;
  bearingDeg: number;
  distanceNm: number;
}

const FIELD_START = /\s*\/(?=OV|TM|FL|TP|SK|WX|TA|WV|TB|IC|RM)/;
const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

export function decodePirep(raw: string): Pirep {
  const [heading, ...parts] = raw.replace(/\s+/g, ' ').split(FIELD_START);
  const fields: Pirep['fields'] = {};
  for (const part of parts) fields[part.slice(0, 2)] ??= part.slice(2).trim();
  return { isUrgent: /\bUUA\b/.test(heading), fields };
}

/** Reads "4117N04905W", "SEA", "SEA160010" and "4 W CVG". A route counts as its first point. */
export function pirepLocation(over: string): LatLon | PirepOrigin | null {
  const text = over.split('-')[0].trim();
  const place = /^(\d\d)(\d\d)N ?(\d{3})(\d\d)W$/.exec(text)?.map(Number);
  if (place) {
    const [lat, west] = [place[1] + place[2] / 60, place[3] + place[4] / 60];
    return lat <= 90 && west <= 180 ? { lat, lon: -west } : null;
  }
  const radial = /^(\w{3,4}?)(?: ?(\d{3})(\d{3}))?$/.exec(text);
  if (radial)
    return {
      ident: radial[1],
      bearingDeg: Number(radial[2] ?? 0),
      distanceNm: Number(radial[3] ?? 0),
    };

  const [, miles, point, ident] =
    /^(\d+) ?(?:NM )?([NSEW]{1,3}) (?:OF )?(\w{3,4})$/.exec(text) ?? [];
  const index = COMPASS_POINTS.indexOf(point);
  return index < 0 ? null : { ident, bearingDeg: index * 22.5, distanceNm: Number(miles) };
}
