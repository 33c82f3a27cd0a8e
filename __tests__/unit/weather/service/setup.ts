import { stationReport } from '@/services/weather/selectors';
import { readNotam } from '@/utils/weather/readNotam';
import { readReport } from '@/utils/weather/readReport';
import { circleRing, tfrArea } from '@/utils/weather/tfrAreas';
import { weatherRig } from '../../../support/weatherRig';

export const SEATTLE = { lat: 47.53, lon: -122.3 };
export const BOISE = { lat: 43.56, lon: -116.22 };
export const CELL = '-123,45,-119,49';
export const AREA = tfrArea(circleRing(SEATTLE, 3), {
  name: null,
  floor: null,
  ceiling: null,
  schedule: [],
});

export let rig: ReturnType<typeof weatherRig>;
export const relaunch = (options = {}) => void (rig = weatherRig(options));
beforeEach(() => relaunch());

export const report = (text: string, source = 'adsb') =>
  readReport(text, { source, receivedAt: rig.clock.now() });
export const notam = (text: string, source = 'adsb', areas = []) =>
  readNotam(text, { source, receivedAt: rig.clock.now() }, areas);
export const held = (kind = 'metar', id = 'KSEA') =>
  stationReport(rig.weather.reportStore.getState(), id, kind);
export const tfrs = () => rig.weather.tfrStore.getState().tfrs;

export async function hear(...texts: string[]) {
  for (const text of texts) rig.weather.receiveReport(report(text));
  await rig.wait(1);
}

export async function fetchReports(...texts: string[]) {
  rig.server.fetchWeather = texts.map((text) => report(text, 'internet'));
  await rig.weather.fetchers.stations.refresh([CELL]);
}
