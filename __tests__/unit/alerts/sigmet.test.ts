import { advisoryShape } from '@/utils/weather/advisoryShape';
import { readAdvisory } from '@/utils/weather/readAdvisory';
import { alertRig, straight } from '../../support/alertRig';

test('a SIGMET is told ten minutes ahead and on entry, and not again under its next number', async () => {
  const rig = await alertRig();
  const shape = advisoryShape([
    [-91, 39],
    [-91, 40],
    [-90, 40],
    [-90, 39],
  ]);
  const hear = (series: string) =>
    rig.weather.receiveAdvisory(
      readAdvisory(
        `CONVECTIVE SIGMET ${series} AREA TS`,
        { kind: 'sigmet', shape },
        { source: 'adsb', receivedAt: rig.clock.now() },
      ),
    );
  // 22 nm short, at 120 kt.
  const flight = straight({ lat: 39 - 22 / 60, lon: -90.5 }, { trackDeg: 0, altitudeFt: 5500 });
  hear('1C');
  const told = await rig.fly(700, (second) => {
    if (second === 300) hear('8C');
    return flight(second);
  });
  rig.remove();
  expect(told.map(({ spoken, second }) => [spoken, Math.round(second / 60)])).toEqual([
    ['Sigmet, thunderstorms, 10 minutes ahead', 1],
    ['Inside a sigmet, thunderstorms', 11],
  ]);
});
