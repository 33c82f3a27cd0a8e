import { readReport } from '@/utils/weather/readReport';
import { weatherRig } from '../../support/weatherRig';

const KEY = 'weather.reports';
const COUNT = 1500;

const metarOf = (index: number) =>
  readReport(
    `METAR K${index.toString(36).toUpperCase().padStart(3, '0')} 071753Z 18009KT 10SM BKN060 11/06 A3024=`,
    { source: 'adsb', receivedAt: Date.parse('2027-01-07T18:00:00Z') },
  );

async function relaunched(damage = (text: string) => text) {
  const { weather, keyValues, wait } = weatherRig();
  for (let index = 0; index < COUNT; index++) weather.receiveReport(metarOf(index));
  await wait(60);
  keyValues.set(KEY, damage(keyValues.get(KEY)));
  const rig = weatherRig({ keyValues });
  return { ...rig, before: weather.reportStore.getState(), held: rig.weather.reportStore.getState };
}

describe('a cache too long to read in the launch’s own task', () => {
  test('comes back whole and in order straight after it', async () => {
    const { before, held, wait } = await relaunched();
    expect([before.size, held().size]).toEqual([COUNT, 0]);
    await wait(0);
    expect([...held()]).toEqual([...before]);
  });

  test('loses nothing to a report that is saved meanwhile', async () => {
    const { weather, handset, keyValues, held, wait } = await relaunched();
    weather.receiveReport(metarOf(COUNT));
    handset.setForeground(false);
    expect(JSON.parse(keyValues.get(KEY)).value).toHaveLength(COUNT + 1);
    await wait(1);
    expect(held().size).toBe(COUNT + 1);
  });

  test('loses only its damaged report, and its text is set aside', async () => {
    const { keyValues, held, wait } = await relaunched((text) =>
      text.replace('"stationId":"K100"', '"stationId":7'),
    );
    await wait(0);
    expect(held().size).toBe(COUNT - 1);
    expect(keyValues.get(`unreadable.${KEY}`)).toContain('"stationId":7');
  });
});
