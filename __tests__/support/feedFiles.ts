import { gzipSync } from 'node:zlib';

// Small files in each government source's format, written from its published layout.

const tags = (fields: Record<string, unknown>, prefix = '') =>
  Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `<${prefix}${name}>${value}</${prefix}${name}>`)
    .join('');

export const bulkFile = (record: string, records: Record<string, unknown>[]) =>
  gzipSync(
    `<?xml version="1.0"?><response><data>${records.map((fields) => tags({ [record]: tags(fields) })).join('')}</data></response>`,
  );

const ROUND_SEATTLE = [
  [-123, 47],
  [-123, 48],
  [-122, 48],
  [-122, 47],
];

export const advisoryList = (...advisories: object[]) =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: advisories.map((properties) => ({
      type: 'Feature',
      properties,
      geometry: { type: 'Polygon', coordinates: [ROUND_SEATTLE] },
    })),
  });

/** An icing area for each product, issued at the time given. */
export function gairmetFile(issues: Record<string, string>) {
  const area = ROUND_SEATTLE.map(([longitude, latitude]) =>
    tags({ point: tags({ longitude, latitude }) }),
  ).join('');
  const records = Object.entries(issues).map(
    ([product, issue_time]) =>
      `<GAIRMET>${tags({ product, issue_time, valid_time: '2027-01-07T18:00:00.000Z', area })}<hazard type="ICE"/><altitude min_ft_msl="06000" max_ft_msl="16000"/></GAIRMET>`,
  );
  return gzipSync(`<response><data>${records.join('')}</data></response>`);
}

export const tfrList = (ids: string[]) =>
  JSON.stringify(
    ids.map((id) => ({
      notam_id: id,
      type: 'HAZARDS',
      facility: 'ZSE',
      description: 'Poulsbo, WA, Thursday, January 7, 2027 UTC',
    })),
  );

/** A square a tenth of a degree across, with its southeast corner at 47.7 N 122.6 W. */
export function tfrDetail(id: string, { shaped = true } = {}) {
  const corners = [
    [47.7, 122.6],
    [47.8, 122.6],
    [47.8, 122.7],
    [47.7, 122.7],
    [47.7, 122.6],
  ];
  const limits = {
    codeDistVerUpper: 'ALT',
    valDistVerUpper: 4500,
    uomDistVerUpper: 'FT',
    codeDistVerLower: 'HEI',
    valDistVerLower: 0,
    uomDistVerLower: 'FT',
  };
  const outline = corners
    .map(([lat, lon]) => tags({ Avx: tags({ geoLat: `${lat}N`, geoLong: `${lon}W` }) }))
    .join('');
  const notice = tags({
    NotUid: tags({ dateIssued: '2027-01-07T12:00:00' }),
    TfrNot: tags({
      TFRAreaGroup: tags({ aseTFRArea: tags(limits), abdMergedArea: shaped ? outline : undefined }),
    }),
    txtDescrUSNS: `!FDC ${id} ZSE WA..TEMPORARY FLIGHT RESTRICTIONS &amp; MORE 2701071400-PERM`,
  });
  return `\uFEFF${tags({ 'XNOTAM-Update': tags({ Group: tags({ Add: tags({ Not: notice }) }) }) })}`;
}

export function aixmMessage(
  key: number,
  text: string,
  {
    pos,
    canceled,
    simpleText = text,
    issued = '2027-01-07T17:50:00.000Z',
    end = 'PERM',
  }: Record<string, string> = {},
) {
  const location = text.split(' ')[2];
  const notice = tags(
    { issued, location, effectiveStart: '202701071000', effectiveEnd: end, text, simpleText },
    'event:',
  );
  const rest = tags({ icaoLocation: `K${location}`, canceled }, 'fnse:');
  return `<AIXMBasicMessage gml:id="NMS_ID_${String(key).padStart(16, '0')}"><aixm:location>\n  ${tags({ pos }, 'gml:')}</aixm:location>${notice}${rest}</AIXMBasicMessage>`;
}

export const aixmBulk = (madeAt: string, messages: string[]) =>
  gzipSync(
    `<soap:Envelope><wfs:FeatureCollection timeStamp="${madeAt}">${messages.join('')}</wfs:FeatureCollection></soap:Envelope>`,
  );

function section(number: number, length: number, write: (bytes: Buffer) => unknown) {
  const bytes = Buffer.alloc(length);
  bytes.writeUInt32BE(length);
  bytes[4] = number;
  write(bytes);
  return bytes;
}

/** One value over 40-50 N, 130-120 W, from the run of 2027-01-07 1200Z. */
function gribMessage(parameter: number[], hpa: number, hour: number, value: number) {
  const message = Buffer.concat([
    Buffer.from('GRIB\0\0\0\x02'.padEnd(16, '\0')),
    section(1, 21, (bytes) => bytes.set([2027 >> 8, 2027 & 255, 1, 7, 12], 12)),
    section(3, 72, (bytes) => {
      const fields = { 30: 2, 34: 2, 46: 40e6, 50: 230e6, 63: 10e6, 67: 10e6 };
      for (const [at, field] of Object.entries(fields)) bytes.writeUInt32BE(field, Number(at));
      bytes[71] = 0x40;
    }),
    section(4, 34, (bytes) => {
      bytes.set(parameter, 9);
      bytes.writeUInt32BE(hour, 18);
      bytes[22] = 100;
      bytes.writeUInt32BE(hpa * 100, 24);
    }),
    section(5, 21, (bytes) => [bytes.writeUInt32BE(4, 5), bytes.writeFloatBE(value, 11)]),
    section(6, 6, (bytes) => (bytes[5] = 255)),
    section(7, 5, () => {}),
    Buffer.from('7777'),
  ]);
  message.writeUInt32BE(message.length, 12);
  return message;
}

/** A west wind of 10 m/s and 15 °C at sea level, and of 30 m/s and -5 °C at 12,000 ft. */
export function gfsFile(hour: number) {
  const levels = [
    [1000, 0, 288.15, 10],
    [600, 3657.61, 268.15, 30],
  ];
  return Buffer.concat(
    levels.flatMap(([hpa, height, kelvins, east]) => [
      gribMessage([3, 5], hpa, hour, height),
      gribMessage([0, 0], hpa, hour, kelvins),
      gribMessage([2, 2], hpa, hour, east),
      gribMessage([2, 3], hpa, hour, 0),
    ]),
  );
}
