import { isForDronesOnly } from '@/utils/weather/tfrKinds';
import { tfrAlertsAt } from '../../support/tfrAlerts';
import { describeOnRealData } from '../../support/realData';
import { realTfrs } from '../../support/realTfrs';

const MINUTE = 60_000;

/** The middle of the first stretch of a ring's middle parallel that lies inside it. */
function placeInside(ring) {
  const lats = ring.map(([, lat]) => lat);
  const lat = (Math.min(...lats) + Math.max(...lats)) / 2 + 1e-7;
  const [west, east] = ring
    .slice(1)
    .map((to, index) => [ring[index], to])
    .filter(([from, to]) => from[1] > lat !== to[1] > lat)
    .map(([from, to]) => from[0] + ((to[0] - from[0]) * (lat - from[1])) / (to[1] - from[1]))
    .sort((a, b) => a - b);
  return { lat, lon: (west + east) / 2 };
}

describeOnRealData('alerts in the real TFRs of 3 November 2026', () => {
  test('each area warns inside, in its hours and between its heights, and not otherwise', () => {
    const GROUND_FT = 700;
    const feetOf = ({ feet, reference }) => feet + (reference === 'AGL' ? GROUND_FT : 0);
    const clearOf = ({ reference }) => (reference === 'FL' ? 1010 : 10);
    const wrong = [];
    let areas = 0;
    for (const tfr of realTfrs().filter(({ shape }) => shape)) {
      for (const area of tfr.shape.features.filter(({ geometry }) => geometry)) {
        const { floor, ceiling, schedule, name } = area.properties;
        const [ring] = area.geometry.coordinates;
        const [period] = schedule.toSorted((a, b) => (a.startAt < b.startAt ? -1 : 1));
        const opens = new Date(period?.startAt ?? tfr.startAt);
        const start = opens.getTime();
        if (period?.daily) {
          const { fromMinute, weekdays } = period.daily;
          opens.setUTCHours(0, fromMinute);
          while (+opens < start || (weekdays && !weekdays.includes(opens.getUTCDay())))
            opens.setUTCDate(opens.getUTCDate() + 1);
        }
        const inside = { ...placeInside(ring), now: +opens, altitudeFtMsl: feetOf(ceiling) - 10 };
        const binds = !isForDronesOnly(tfr);
        const cases = {
          inside: [{}, binds],
          'altitude unknown': [{ altitudeFtMsl: null }, binds],
          above: [{ altitudeFtMsl: feetOf(ceiling) + clearOf(ceiling) }],
          below: floor.feet > 0 && [{ altitudeFtMsl: feetOf(floor) - clearOf(floor) }],
          beside: [{ lat: Math.max(...ring.map(([, lat]) => lat)) + 0.001 }],
          before: [{ now: start - 3 * MINUTE }],
          after: tfr.endAt && [{ now: Date.parse(tfr.endAt) + MINUTE }],
        };
        const alone = { ...tfr, shape: { ...tfr.shape, features: [area] } };
        for (const [title, [changes, warns]] of Object.entries(cases).filter(([, is]) => is)) {
          const found = tfrAlertsAt([alone], { ...inside, groundFt: GROUND_FT, ...changes });
          if (found.map(({ level }) => level).join() !== (warns ? 'warning' : ''))
            wrong.push(`${tfr.id} ${name}: ${title}`);
        }
        areas++;
      }
    }
    expect(wrong).toEqual([]);
    expect(areas).toBe(53);
  });
});
