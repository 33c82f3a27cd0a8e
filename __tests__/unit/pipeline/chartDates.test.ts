import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import {
  changeoverOn,
  editionFrom,
  editionInMetadata,
} from '../../../backend/pipeline/chart/chartDates';
import { faaMetadata } from '../../support/geoTiffs';
import { describeOnRealData, realData } from '../../support/realData';

test.each([
  '2026-09-03',
  ' 2026/9/3 ',
  '20260903',
  '2026.09.03',
  '3 Sep 2026',
  '03SEP2026',
  'september 3, 2026',
])('"%s" is 0901Z on 3 September 2026', (day) =>
  expect(changeoverOn(day)).toBe(Date.parse('2026-09-03T09:01Z')),
);

test.each([
  ['09-03-2026', 'either the day or the month could come first'],
  ['2026-02-30', 'is not a date'],
  ['3 Sep 26', 'is not a date'],
  ['', 'is not a date'],
])('"%s" is refused', (day, cause) => expect(() => changeoverOn(day)).toThrow(cause));

test('any day reads back as itself', () => {
  const days = fc.date({
    min: new Date('2000-01-01'),
    max: new Date('2099-12-31'),
    noInvalidDate: true,
  });
  const readsBack = (date) => {
    const day = date.toISOString().slice(0, 10);
    expect(changeoverOn(day)).toBe(Date.parse(`${day}T09:01Z`));
    expect(changeoverOn(day.replaceAll('-', ''))).toBe(Date.parse(`${day}T09:01Z`));
  };
  fc.assert(fc.property(days, readsBack), { seed: 3 });
});

test.each([
  [faaMetadata('20261029', '20261125'), '2026-11-26T09:01:00.000Z'],
  [faaMetadata('20261029', '20271223'), '2026-12-24T09:01:00.000Z'],
  ['<i>Beginning_Date:</i> 20261029 <i>Ending_Date:</i> 20261224', '2026-12-24T09:01:00.000Z'],
])('metadata can shorten an edition but not lengthen it: %#', (html, expiresAt) => {
  expect(editionInMetadata('ifrLow', html)).toMatchObject({ cycle: '2611', expiresAt });
});

test.each(['2027-01-05', '2027-01-21'])('no chart may start on %s, between changeovers', (day) => {
  expect(() => editionFrom('sectional', day)).toThrow('2026-12-24 and 2027-02-18');
  expect(editionFrom('canadaTopo', day).expiresAt).toBeNull();
  const stated = faaMetadata(day.replaceAll('-', ''), '20270331');
  expect(editionInMetadata('tac', stated).expiresAt).toBe('2027-02-18T09:01:00.000Z');
});

describeOnRealData("the FAA's own metadata", () => {
  test('a chart expires at 0901Z on the day after its last full one', () => {
    const html = readFileSync(
      realData('raster/charts/metadata/Baltimore-Washington TAC.htm'),
      'utf8',
    );
    expect(editionInMetadata('tac', html)).toEqual({
      cycle: '2611',
      effectiveAt: '2026-10-29T09:01:00.000Z',
      expiresAt: '2026-12-24T09:01:00.000Z',
    });
  });
});
