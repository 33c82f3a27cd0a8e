import { createStore } from 'zustand/vanilla';
import { DEFAULT_ENDPOINTS } from '@/constants/devices';
import { notamSchema, weatherReportSchema } from '@/models/weather';
import { stationReport } from '@/services/weather/selectors';
import { createReplayLinks } from '../../../dev/fakes/links';
import { uplinkOf, weatherApdu } from '../../../dev/fakes/links/fisbFrames';
import { playRecording, stopRecording } from '../../../dev/fakes/links/recordings';
import { SAMPLE_UNITS } from '../../../dev/fakes/links/sampleUnits';
import { deviceRig } from '../../support/deviceRig';
import { fixAt, manualClock, settle } from '../../support/fakePorts';
import { describeOnRealData } from '../../support/realData';
import { deviceFile } from '../../support/recordings';
import { weatherRig } from '../../support/weatherRig';

function devCockpit() {
  const clock = manualClock();
  const aircraft = () =>
    fixAt(47.6, -122.4, { groundSpeedKt: 110, trackDeg: 135, at: clock.now() });
  const links = createReplayLinks({
    clock,
    aircraft,
    controls: createStore(() => ({ unpowered: [] })),
  });
  return deviceRig({ clock, links });
}

afterEach(stopRecording);

describe('the sample devices, through the real decoders', () => {
  test.each(SAMPLE_UNITS.filter(({ kind }) => kind !== 'autopilot'))(
    '$kind over $endpoint.transport flies where the airplane does',
    async ({ kind, endpoint }) => {
      const { devices, ownship, pass } = devCockpit();
      devices.connectTo(kind, endpoint);
      await pass(2);
      expect(devices.store.getState()[kind]).toMatchObject({
        state: 'connected',
        damagedMessages: 0,
      });
      expect(ownship.store.getState()).toMatchObject({
        origin: kind,
        fix: {
          lat: expect.closeTo(47.6, 4),
          lon: expect.closeTo(-122.4, 4),
          altitudeFtMsl: expect.closeTo(3000),
          groundSpeedKt: expect.closeTo(110),
          trackDeg: 135,
        },
      });
    },
  );

  test('the receiver brings traffic without our echo, and every kind of report and notice', async () => {
    const { devices, traffic, heard, pass } = devCockpit();
    devices.setEnabled('adsb', true);
    await pass(2);
    expect(traffic.store.getState().targets.map(({ distanceNm }) => distanceNm > 1)).toEqual(
      Array(6).fill(true),
    );
    expect([
      ...new Set(heard.reports.map((report) => weatherReportSchema.parse(report).kind)),
    ]).toEqual(['metar', 'taf', 'pirep', 'winds']);
    expect(
      heard.notams.map((notam) => [notamSchema.parse(notam).isTfr, notam.shape !== null]),
    ).toEqual([
      [false, false],
      [true, false],
      [true, true],
    ]);
  });

  test('a file that is no recording is refused by name', async () => {
    await expect(
      playRecording(new File(['hello'], 'notes.txt'), devCockpit().devices),
    ).rejects.toThrow('notes.txt holds no');
  });
});

test('over the air, 312355Z heard on 1 January stays when 312255Z is repeated', async () => {
  const { weather, clock } = weatherRig({ at: '2027-01-01T00:05:00Z' });
  const { devices, udp, pass } = deviceRig({ clock, weather });
  devices.connectTo('adsb', DEFAULT_ENDPOINTS.adsb);
  for (const text of [
    'METAR KSEA 312355Z 00000KT 10SM CLR=',
    'METAR KSEA 312255Z 00000KT 1SM OVC002=',
  ]) {
    await pass(3, () => udp.say(uplinkOf(weatherApdu(text))));
  }
  expect(stationReport(weather.reportStore.getState(), 'KSEA', 'metar')).toMatchObject({
    observedAt: '2026-12-31T23:55:00.000Z',
    flightCategory: 'VFR',
    source: 'adsb',
  });
});

describeOnRealData('recorded flights, replayed at their own pace', () => {
  /** Each half second in which the target was shown. */
  async function historyOf(address: string, name: string, seconds: number) {
    const { devices, traffic, clock } = devCockpit();
    const history = [];
    const others = new Set();
    traffic.store.subscribe(({ targets }) => {
      for (const target of targets) if (target.report.address === address) history.push(target);
      others.add(targets[0]?.id);
    });
    await playRecording(new File([deviceFile(`gdl90/${name}.gdl90`)], name), devices);
    await settle();
    clock.advance(seconds * 1000);
    expect(others.size).toBeGreaterThan(5);
    return history;
  }

  test('Chicago’s ghost, which shadows the airplane for 17 minutes, is never shown', async () => {
    const seen = await historyOf('2709B2', 'stratux-chicago-flight', 2200);
    expect(seen.slice(0, 2)).toEqual([]);
  });

  test('Lancaster’s A1763B is shown as the airplane climbs out over it, and raises no alert while it taxis', async () => {
    const close = (await historyOf('A1763B', 'copyleft/stratux-lancaster-flight', 1800)).filter(
      ({ distanceNm, height }) => distanceNm < 0.25 && Math.abs(height?.aboveFt) <= 500,
    );
    expect(close.length).toBeGreaterThanOrEqual(3);
    expect(close.filter(({ threat }) => threat !== 'none')).toEqual([]);
  });
});
