import { createStore } from 'zustand/vanilla';
import { createReplayLinks } from '../../../dev/fakes/links';
import { playRecording, stopRecording } from '../../../dev/fakes/links/recordings';
import { alertRig } from '../../support/alertRig';
import { fixAt, manualClock } from '../../support/fakePorts';
import { nationwideDatabase } from '../../support/nationwide';
import { describeOnRealData } from '../../support/realData';
import { deviceFile } from '../../support/recordings';

afterEach(stopRecording);

async function spokenOn(name: string) {
  const clock = manualClock('2026-03-01T20:00:00Z');
  const controls = createStore(() => ({ unpowered: [] }));
  const links = createReplayLinks({ clock, controls, aircraft: () => fixAt(1, 1) });
  const rig = await alertRig({ clock, links, packagesDir: await nationwideDatabase() });
  await playRecording(new File([deviceFile(`gdl90/${name}.gdl90`)], name), rig.devices);
  const told = await rig.fly(3);
  while (clock.now() - rig.devices.store.getState().adsb.lastMessageAt < 3000) {
    told.push(...(await rig.fly(1)));
  }
  rig.remove();
  expect(rig.motion.store.getState().phase).toBe('taxiing');
  return told.map(({ kind, level }) => `${kind} ${level}`);
}

describeOnRealData('recorded flights, with the real airports and obstacles', () => {
  const [CAUTION, WARNING] = ['traffic caution', 'traffic warning'];
  const RUNWAY = 'runway caution';

  // It climbs at 850 ft a minute to 2,450 ft, under a Class B floor of 4,000.
  test('Chicago, from taxi to landing, calls its runway, two airplanes and nothing else', async () => {
    expect(await spokenOn('stratux-chicago-flight')).toEqual([
      RUNWAY,
      RUNWAY,
      RUNWAY,
      CAUTION,
      CAUTION,
      WARNING,
      WARNING,
    ]);
  });

  test('Lancaster calls two runways, three airplanes and one gap in its GPS', async () => {
    expect(await spokenOn('copyleft/stratux-lancaster-flight')).toEqual([
      RUNWAY,
      RUNWAY,
      'position caution',
      CAUTION,
      CAUTION,
      WARNING,
      CAUTION,
      WARNING,
      RUNWAY,
    ]);
  });
});
