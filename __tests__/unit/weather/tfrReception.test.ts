import { tfrReception } from '@/services/weather/adsbReception';
import { weatherRig } from '../../support/weatherRig';

test('TFRs are counted once over all stations in range, and a silent station’s list lapses', async () => {
  const { weather, clock, wait } = weatherRig();
  const list = (key: string, listed: string, missing: string, isCutShort = false) =>
    weather.receiveList({
      key,
      feed: 'tfrs',
      listedAt: clock.now(),
      listed: [...listed],
      missing: [...missing],
      isCutShort,
    });
  const reception = () => tfrReception(weather.adsbStore.getState().tfrLists, clock.now());

  expect(reception()).toBeNull();
  list('west', 'abcde', 'cde');
  await wait(600);
  list('east', 'defg', 'def');
  expect(reception()).toEqual({ words: '3 of 7 TFRs received', isWhole: false });
  await wait(700);
  list('east', 'defg', '');
  expect(reception()).toEqual({ words: '4 of 4 TFRs received', isWhole: true });
  expect(weather.tfrsAlong([{ lat: 40, lon: -86 }]).confirmedAt).toBeNull();
  list('east', 'defg', '', true);
  expect(reception()).toEqual({ words: '4 of 4+ TFRs received', isWhole: false });
});
