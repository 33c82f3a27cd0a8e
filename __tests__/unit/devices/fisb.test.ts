import { notamSchema } from '@/models/weather';
import { packBits } from '../../../dev/fakes/links/bitFields';
import {
  apdu,
  listUplink,
  noticeShapeUplinks,
  noticeTextUplinks,
  uplinkOf,
  weatherApdu,
} from '../../../dev/fakes/links/fisbFrames';
import { decodeAll } from '../../support/recordings';

const TFR = { location: '', year: 7, number: 123 };
const WORDS = `WA..AIRSPACE..TEMPORARY FLIGHT RESTRICTIONS. ${'NO PILOT MAY OPERATE HERE. '.repeat(45)}`;
const TEXT = `NOTAM-TFR 7/0123 071400Z ${WORDS}2701071400-2701072200`;
const RING = { lat: 47, lon: -122, radiusNm: 3, floorFt: 0, topFt: 3000 };

const text = noticeTextUplinks(TFR, TEXT);
const shape = (...overlays) => noticeShapeUplinks(TFR, overlays);
const areasOf = (...overlays) =>
  notamSchema.parse(decodeAll([...text, ...shape(...overlays)]).notams.at(-1)).shape.features;
const corners = (count: number, feet: number) =>
  Array.from({ length: count + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % count)) / count;
    return { lat: 47 + Math.cos(angle), lon: -122 + Math.sin(angle), feet };
  });

test('an unknown product is skipped alone, and one product may hold several reports', () => {
  const reports =
    'METAR KSEA 071753Z 00000KT 2SM OVC004 10/05 A3000=\x1eSPECI KBFI 071755Z 00000KT 10SM CLR 10/05 A3000=';
  const { weather } = decodeAll([
    uplinkOf(apdu(20, [0x22, 0x10, 0, 0, 0, 0, 0xff, 0xff]), weatherApdu(reports)),
  ]);
  expect(weather).toMatchObject([
    {
      stationId: 'KSEA',
      flightCategory: 'LIFR',
      source: 'adsb',
      observedAt: '2027-01-07T17:53:00.000Z',
    },
    { stationId: 'KBFI', flightCategory: 'VFR' },
  ]);
});

test('segments join in any order, with repeats, and only once all are in', () => {
  const [first, second, third] = text;
  expect(decodeAll([third, first, third]).notams).toEqual([]);
  expect(decodeAll([third, first, third, second]).notams).toMatchObject([
    { id: '7/0123', isTfr: true, text: `${WORDS}2701071400-2701072200`, shape: null },
  ]);
});

test('a shape waits for its text', () => {
  expect(decodeAll(shape({ cylinders: [RING] })).notams).toEqual([]);
  expect(
    decodeAll([...shape({ cylinders: [RING] }), ...text]).notams[0].shape.features,
  ).toHaveLength(1);
});

test('a renewal repeats the notice that is held, and makes none up', () => {
  const renewal = noticeTextUplinks(TFR, '');
  const { notams } = decodeAll([...renewal, ...shape({ cylinders: [RING] }), ...text, ...renewal]);
  expect(notams).toEqual([notams[0], notams[0]]);
});

test('a cancellation names the notice, even a TFR whose text was never heard', () => {
  const taxiway = { location: 'KBFI', year: 27, number: 12_001 };
  const closure = noticeTextUplinks(
    taxiway,
    'NOTAM-D KBFI.01/001 071400Z !BFI 01/001 BFI TWY B CLSD 2701071400-2701072200',
  );
  const later = [
    ...noticeTextUplinks(taxiway, null),
    ...noticeTextUplinks(taxiway, ''),
    ...noticeTextUplinks(TFR, null),
  ];
  const { notams, cancelled } = decodeAll([...closure, ...later]);
  expect([notams.length, cancelled]).toEqual([1, ['BFI 01/001', '7/0123']]);
});

test('a ring that is sent for its top and again for its floor is one area', () => {
  const inOneRecord = areasOf({ vertices: [...corners(4, 8000), ...corners(4, 2000)] });
  const inTwo = areasOf(
    { vertices: corners(4, 8000) },
    { vertices: corners(4, 500), reference: 'AGL' },
  );
  expect(
    [...inOneRecord, ...inTwo].map(({ properties }) => [properties.floor, properties.ceiling]),
  ).toEqual([
    [
      { feet: 2000, reference: 'MSL' },
      { feet: 8000, reference: 'MSL' },
    ],
    [
      { feet: 500, reference: 'AGL' },
      { feet: 8000, reference: 'MSL' },
    ],
  ]);
});

test('a ring of more than 64 corners runs on into the next record', () => {
  const ring = corners(90, 5000);
  const areas = areasOf({ vertices: ring.slice(0, 64) }, { vertices: ring.slice(64) });
  expect(areas.map(({ geometry }) => geometry.coordinates[0].length)).toEqual([91]);
});

test('a cancelled area is not drawn', () => {
  expect(areasOf({ cylinders: [RING], cancelled: true }, { cylinders: [RING] })).toHaveLength(1);
});

test.each([
  ['over New Year', '2026-12-30T14:00', '2027-01-09T02:00'],
  ['that began ten months ago', '2026-03-01T00:00', '2027-02-28T23:59'],
  ['with ten months to run', '2026-12-01T00:00', '2027-11-15T00:00'],
  ['of exactly a year', '2027-01-01T00:00', '2028-01-01T00:00'],
  ['that ended this morning', '2027-01-07T08:00', '2027-01-07T09:00'],
])('the years of a period %s are worked out', (_, start, end) => {
  const [area] = areasOf({
    cylinders: [RING],
    startAt: Date.parse(`${start}Z`),
    endAt: Date.parse(`${end}Z`),
  });
  expect(area.properties.schedule).toMatchObject([
    { startAt: `${start}:00.000Z`, endAt: `${end}:00.000Z` },
  ]);
});

test('a text that is cut off before its dates takes them from its areas', () => {
  const [startAt, endAt] = ['2027-01-08T14:00:00.000Z', '2027-01-08T22:00:00.000Z'];
  const { notams } = decodeAll([
    ...noticeTextUplinks(TFR, `NOTAM-TFR 7/0123 081400Z ${WORDS}(INCMPL)`),
    ...shape({ cylinders: [RING], startAt: Date.parse(startAt), endAt: Date.parse(endAt) }),
  ]);
  expect(notams.at(-1)).toMatchObject({ startAt, endAt });
});

test.each([18, 19])(
  'product %i carries TFRs, and its segments do not mix with those of 8',
  (product) => {
    const other = { ...TFR, number: TFR.number + 1024, product };
    const otherText = noticeTextUplinks(other, TEXT.replace('7/0123', '7/1147'));
    const mixed = text.flatMap((uplink, index) => [uplink, otherText[index]]);
    const { notams } = decodeAll([...mixed, ...noticeShapeUplinks(other, [{ cylinders: [RING] }])]);
    expect(notams.map(({ id, isTfr, shape }) => [id, isTfr, shape?.features.length])).toEqual([
      ['7/0123', true, undefined],
      ['7/1147', true, undefined],
      ['7/1147', true, 1],
    ]);
  },
);

test('a renewal in product 18 that claims 1,130 bytes confirms the text held', () => {
  const renewal = apdu(18, [
    0x22,
    0x10,
    0,
    0,
    0,
    0xff,
    ...packBits([
      [1130, 16],
      [123, 14],
      [7, 7],
      [1, 1],
    ]),
  ]);
  const { notams } = decodeAll([...text, uplinkOf(renewal)]);
  expect(notams).toEqual([notams[0], notams[0]]);
});

test('a listed TFR has arrived only when both its text and its outline have, and not by a renewal', () => {
  const list = listUplink(8, 100, [TFR, { ...TFR, number: 124 }]);
  const missingAfter = (...uplinks) => decodeAll([list, ...uplinks]).lists.at(-1).missing;
  expect(missingAfter(...text)).toEqual(['7/123', '7/124']);
  expect(missingAfter(...noticeTextUplinks(TFR, ''), ...shape({ cylinders: [RING] }))).toHaveLength(
    2,
  );
  expect(missingAfter(...text, ...shape({ cylinders: [RING] }))).toEqual(['7/124']);
});

test('a center advisory and a G-AIRMET are each cancelled under the id that they were given', () => {
  const [cwa, icing] = [15, 14].map((product) => ({ location: '', year: 27, number: 5, product }));
  const layer = { vertices: [...corners(4, 15_000), ...corners(4, 5000)], element: 4 };
  const { advisories, cancelled } = decodeAll([
    ...noticeShapeUplinks(cwa, [layer]),
    ...noticeTextUplinks(cwa, 'CWA KZSE 071755 ZSE CWA 101 VALID UNTIL 071955\nAREA MOD ICE'),
    ...noticeShapeUplinks(icing, [layer]),
    ...noticeTextUplinks(cwa, null),
    ...noticeShapeUplinks(icing, [{ ...layer, cancelled: true }]),
  ]);
  const expected = { hazard: 'icing', floor: { feet: 5000 }, ceiling: { feet: 15_000 } };
  expect(advisories).toMatchObject([
    { ...expected, id: 'ZSE 101 071955' },
    { ...expected, kind: 'gairmet' },
  ]);
  expect(cancelled).toEqual(advisories.map(({ id }) => id));
});
