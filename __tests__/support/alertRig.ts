import type { LatLon } from '@/models/geo';
import type { Fix } from '@/models/position';
import { openPhone, type PhoneOptions } from '../../dev/node/phone';
import { fixAt, manualClock, settle, type FixValues } from './fakePorts';
import { travel } from './sphere';

/** The fix at each second of a straight, steady flight. */
export function straight(from: LatLon, values: FixValues, climbFpm = 0) {
  const start = fixAt(from.lat, from.lon, { groundSpeedKt: 120, ...values });
  return (second: number): Fix => ({
    ...start,
    ...travel(from, start.trackDeg ?? 0, (start.groundSpeedKt * second) / 3600),
    altitudeFt: start.altitudeFt === null ? null : start.altitudeFt + (climbFpm * second) / 60,
  });
}

const isReadFor = (fix, before) => fix !== before && fix !== null && fix.altitudeFtMsl !== null;

/** The whole app but for its screens, flown a second at a time. Call `remove` when done. */
export async function alertRig({ clock = manualClock(), ...options }: PhoneOptions = {}) {
  const phone = await openPhone({ clock, ...options });
  const { alerts, ownship, terrain } = phone;
  // A tile is decoded on another thread, which the manual clock would outrun.
  let isReading = false;
  ownship.store.subscribe(({ fix }, before) => void (isReading ||= isReadFor(fix, before.fix)));
  terrain.store.subscribe(() => (isReading = false));

  /** Gives each alert that was news with words to say, and the second at which it came. */
  async function fly(seconds: number, fixAfter: (second: number) => Fix | null = () => null) {
    const told = [];
    let second = 0;
    const stop = alerts.onNews((news) =>
      told.push(...news.filter(({ spoken }) => spoken).map((alert) => ({ ...alert, second }))),
    );
    for (; second < seconds; second++) {
      clock.advance(1000);
      const fix = fixAfter(second);
      if (fix) ownship.report('internal', { ...fix, at: clock.now() });
      do await settle();
      while (isReading);
    }
    stop();
    return told;
  }

  /** Forgets the last flight, and leaves the airplane high over a place with its ground read. */
  const startOver = ({ lat, lon }: LatLon) =>
    fly(32, () => fixAt(lat, lon, { altitudeFt: 70_000, groundSpeedKt: 120 }));

  return { ...phone, fly, startOver, raised: () => alerts.store.getState().alerts };
}
