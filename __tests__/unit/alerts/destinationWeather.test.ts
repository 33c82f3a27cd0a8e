import { createStore } from 'zustand/vanilla';
import { destinationWeatherRule } from '@/services/alerts/rules/destinationWeather';
import { reportKey } from '@/utils/weather/merge';
import { readReport } from '@/utils/weather/readReport';
import { settle } from '../../support/fakePorts';

const NOW = Date.parse('2027-01-07T18:00:00Z');
const FIELDS = { BFI: 'KBFI', PWT: 'KPWT', '2S1': null };
const fieldOf = (ident) => ({ ident, weatherStationId: FIELDS[ident] });

async function boundFor(first: string) {
  const [course, reportStore] = [createStore(() => ({})), createStore(() => new Map())];
  const motion = { store: createStore(() => ({ phase: 'airborne' })) };
  const rule = destinationWeatherRule({
    activePoint: { store: course },
    airports: {
      details: async (ident) => fieldOf(ident),
      stationsNear: async () => [fieldOf('BFI')],
    },
    database: { store: createStore(() => ({})) },
    motion,
    weather: { reportStore },
  });
  const check = (flight = {}) => rule.check({ flight, now: NOW })[0]?.message;
  const goTo = (ident) =>
    settle(course.setState({ point: { waypoint: { kind: 'airport', ident } } }));
  await goTo(first);
  return {
    ...{ check, goTo, motion },
    hear(sky: string, heading = 'KBFI 071753Z') {
      const text = `METAR ${heading} 18005KT ${sky} 10/05 A3000`;
      const report = readReport(text, { source: 'adsb', receivedAt: NOW });
      reportStore.getState().set(reportKey(report), report);
      return check();
    },
  };
}

test('each fall of category and each new thunderstorm is told, and no other change', async () => {
  const { hear } = await boundFor('BFI');
  const story = [
    ['4SM BR OVC020', undefined],
    ['10SM CLR', undefined],
    ['10SM BKN025', 'BFI is now MVFR'],
    ['8SM BKN020', 'BFI is now MVFR'],
    ['8SM VCTS BKN020CB', 'BFI reports a thunderstorm'],
    ['1/2SM +TSRA OVC008CB', 'BFI is now LIFR, with a thunderstorm'],
    ['2SM RA OVC008', undefined],
  ];
  expect(story.map(([sky]) => [sky, hear(sky)])).toEqual(story);
});

test('a fall is seen across a report of unknown category', async () => {
  const { hear } = await boundFor('BFI');
  expect(['10SM CLR', '', '2SM OVC008'].map((sky) => hear(sky))).toEqual([
    undefined,
    undefined,
    'BFI is now IFR',
  ]);
});

test('a field with no station goes by its neighbor, and says so', async () => {
  const { hear } = await boundFor('2S1');
  hear('10SM CLR');
  expect(hear('2SM OVC008')).toBe('KBFI, near 2S1, is now IFR');
});

test('a worse destination, an old report and a change while parked are no news', async () => {
  const { hear, goTo, check, motion } = await boundFor('BFI');
  hear('10SM CLR');
  expect(hear('2SM OVC008', 'KBFI 071253Z')).toBeUndefined();
  await goTo('PWT');
  expect(hear('2SM OVC008', 'KPWT 071756Z')).toBeUndefined();
  motion.store.setState({ phase: 'parked' });
  hear('1/4SM FG VV001', 'KPWT 071758Z');
  motion.store.setState({ phase: 'airborne' });
  expect(check()).toBeUndefined();
});

test('news waits while the airplane is on the ground or in the pattern', async () => {
  const { hear, check } = await boundFor('BFI');
  hear('10SM CLR');
  hear('2SM OVC008');
  expect([null, { leg: { name: 'pattern' } }, {}].map(check)).toEqual([
    undefined,
    undefined,
    'BFI is now IFR',
  ]);
});
