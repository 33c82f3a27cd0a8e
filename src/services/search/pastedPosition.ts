const HEMISPHERES = /\b(NORTH|SOUTH|EAST|WEST)\b/g;
const LABEL = /\b(LAT(?:ITUDE)?|LON(?:G|GITUDE)?|LNG)(?![A-Z])\.?["']? ?[:=]?/;
const HEADING =
  /^(LAT\w*[ /,&-]+LON\w*|GPS|POSITION|LOCATION|COORD\w*) ?[:=]? ?(?=[-+(]?[NS]? ?\d)/;
const LINK = /^(GEO:|HTTPS?:)/;
const PAIR = String.raw`([-+]?[\d.]+(?:,|%2C)[+ ]?-?[\d.]+)`;
// A link's query names the place itself, and its path may only be the middle of the map.
const IN_LINK = [`[?&](?:Q|LL|QUERY)=${PAIR}`, `(?:^GEO: ?(?!0,0\\?)|/@)${PAIR}`].map(
  (each) => new RegExp(each),
);
const ALTITUDE =
  /[ ,;/|]+(?:(?:ALT|ELEV)\w*\.? ?[:=]? ?-?[\d,.]+ ?\w*|-?(?:\d\d?,\d{3}|[\d.]+) ?(?:FT|FEET|M|METERS|METRES|MSL))(?: A?MSL)?$/;

/** "Lon -87.3 Lat 41.5" becomes "41.5;-87.3". Other text stays as it is. */
function withoutLabels(text: string): string {
  const [before, first, one, second, other, ...more] = text.split(LABEL);
  const isLat = (label: string): boolean => label.startsWith('LAT');
  if (!other || more.length > 0 || /\w/.test(before) || isLat(first) === isLat(second)) return text;
  const sides = [one, other].map((side) => side.replace(/[ ,;/|&}"']+$/, ''));
  return (isLat(first) ? sides : sides.reverse()).join(';');
}

/** A comma is a decimal mark where there is no point, and something else parts the two halves. */
function withDecimalPoints(text: string): string {
  const commas = text.match(/\d,(?=\d)/g)?.length ?? 0;
  const isParted = commas === 2 || text.includes(';');
  return isParted && !/\.|\d,\d+,\d/.test(text) ? text.replace(/(\d),(?=\d)/g, '$1.') : text;
}

export const isMarkedAsPosition = (typed: string): boolean =>
  /^\W*(geo:|(lat|latitude|lon|lng|longitude)\W*\d)/i.test(typed);

/** Of a position, leaves digits, points, signs, hemisphere letters, commas and single spaces. */
export function tidyPosition(typed: string): string {
  const text = typed
    .toUpperCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\s\u200b-\u200f]+/g, ' ')
    .trim();
  const linked = LINK.test(text) && IN_LINK.map((form) => form.exec(text)?.[1]).find(Boolean);
  if (linked) return linked.replace('%2C', ',');
  const plain = withDecimalPoints(withoutLabels(text.replace(HEADING, '').replace(ALTITUDE, '')))
    .replace(HEMISPHERES, ([letter]) => letter)
    .replace(/(\d) ?(?:DEG(?:REE)?|MIN(?:UTE)?|SEC(?:OND)?)S?\b/g, '$1 ')
    .replace(/(\d)D ?([\d.]+)M(?: ?([\d.]+)S)?/g, '$1 $2 $3');
  return (
    plain
      // "37-37-08N" joins its parts with hyphens; "37.62-122.37" has run two numbers together.
      .replace(/(\d)-(?=\d)/g, /[NSEW]/.test(plain) ? '$1 ' : '$1 -')
      .replace(/(\d)\+/g, '$1 +')
      .replace(/[°º˚*'"‘’“”′″´`:()[\]{}<>]/g, ' ')
      .replace(/[;/\\|_&，]| (?:AND|X|BY) /g, ',')
      .replace(/ +/g, ' ')
      .replace(/([-+]) /g, '$1')
      .replace(/^[ ,@]+|[ ,.]+$/g, '')
  );
}
