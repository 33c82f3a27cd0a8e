import { readFileSync } from 'node:fs';
import { feedCovers } from '@/services/weather/advisories/advisoryReach';
import { groupByWay, isForDronesOnly } from '@/utils/weather/tfrKinds';
import { tfrListSchema, unreadNotam } from '../../../backend/server/notams/tfrList';
import { readTfrXml } from '../../../backend/server/notams/tfrXml';
import { readSquawkAirports } from '../../../dev/samples/database/squawkTables';
import { describeOnRealData, realData } from '../../support/realData';

const idsOf = (tfrs) => tfrs.map(({ id }) => id).sort();

describeOnRealData('the real TFRs of 3 November 2026', () => {
  let tfrs;
  beforeAll(() => {
    const file = (name: string) => readFileSync(realData('feeds/tfr/2026-11-03', name), 'utf8');
    tfrs = tfrListSchema.parse(JSON.parse(file('exportTfrList.json'))).map((row) => ({
      ...unreadNotam(row, 0),
      ...readTfrXml(file(`detail_${row.notam_id.replace('/', '_')}.xml`)),
    }));
  });

  test('are for drones only where nothing else is prohibited, unlike the theme parks and the stadiums', () => {
    expect(idsOf(tfrs.filter(isForDronesOnly))).toEqual(
      '5/6379 5/6874 5/7224 6/0708 6/3366 6/4331 6/4332 6/4333 6/9954 6/9956 6/9978'.split(' '),
    );
  });

  test.each([
    ['IL', []],
    ['NM', ['6/9978']],
    ['TX', ['6/9956', '6/9978']],
    ['VA', ['4/1789', '4/2565', '4/9433', '5/7224']],
  ])('with no outline come first in %s only if they are its own', (state, own) => {
    const { onTheWay, nationwide, elsewhere } = groupByWay(
      tfrs.filter(({ shape }) => !shape),
      [state],
    );
    expect([idsOf(onTheWay), nationwide.length, elsewhere.length]).toEqual([
      own,
      8,
      7 - own.length,
    ]);
  });
});

test('SIGMETs cover every airport of the lower 48, and none in the other states and territories', () => {
  const elsewhere = ['AK', 'HI', 'PR', 'VI', 'GU', 'MP', 'AS', 'QM', 'QW', 'XL'];
  const airports = readSquawkAirports().filter(({ country, state }) => country === 'US' && state);
  const wrong = airports.filter(
    (airport) => feedCovers('sigmets', airport) === elsewhere.includes(airport.state),
  );
  expect(airports.length).toBeGreaterThan(15_000);
  expect(wrong.map(({ faaId, state, lat, lon }) => `${faaId} ${state} ${lat} ${lon}`)).toEqual([]);
});
