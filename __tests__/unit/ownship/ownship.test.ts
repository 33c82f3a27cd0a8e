import { createInternalGps } from '@/services/ownship/internalGps';
import { createOwnshipService } from '@/services/ownship/ownshipService';
import { fakeHandset, fixAt, manualClock, settle } from '../../support/fakePorts';

function start() {
  const ports = { clock: manualClock(), handset: fakeHandset() };
  const ownship = createOwnshipService(ports);
  return { ...ports, ownship, state: ownship.store.getState };
}

describe('the position', () => {
  test('is unknown after 5 s without a fix, and the last one is kept apart', () => {
    const { ownship, clock, state } = start();
    const fixedAt = clock.now();
    ownship.report('internal', fixAt(40, -93));
    clock.advance(4750);
    expect(state().position).toMatchObject({ lat: 40, source: 'internal' });
    clock.advance(250);
    expect(state()).toMatchObject({
      position: null,
      lastKnown: { position: { lat: 40 }, receivedAt: fixedAt },
    });
  });

  test('is unknown when the phone’s own GPS reports 0, 0', () => {
    const { ownship, state } = start();
    ownship.report('internal', fixAt(0, 0));
    expect(state()).toMatchObject({ position: null, lastKnown: null });
  });

  test('comes from an external GPS, then the simulator, then the phone, each held for 3 s', () => {
    const { ownship, clock, state } = start();
    const after = (ms, ...origins) => {
      clock.advance(ms);
      for (const origin of origins) ownship.report(origin, fixAt(40, -93));
      return state().position.source;
    };
    expect(after(0, 'gps', 'sim', 'internal')).toBe('external');
    expect(after(2999, 'sim', 'internal')).toBe('external');
    expect(after(1, 'sim', 'internal')).toBe('simulator');
    expect(after(3000, 'internal')).toBe('internal');
  });

  test('is not kept alive by a clock change', () => {
    const { ownship, clock, state } = start();
    ownship.report('internal', fixAt(40, -93));
    clock.setWall('2020-01-01T00:00:00Z');
    clock.advance(5000);
    expect(state().position).toBeNull();
  });

  test('once placed has no altitude, speed or track, and outlasts the GPS', () => {
    const { ownship, clock, state } = start();
    ownship.report('internal', fixAt(40, -93));
    ownship.place({ lat: 41, lon: -92 });
    clock.advance(60_000);
    const unknowns = { altitudeFtMsl: null, groundSpeedKt: null, trackDeg: null };
    expect(state().position).toMatchObject({ lat: 41, source: 'manual', ...unknowns });
    ownship.returnToGps();
    expect(state().position).toBeNull();
  });

  test('has an ellipsoid height brought to sea level, once', () => {
    const { ownship, state } = start();
    // One of NGA's EGM96 test points: the geoid is 31.628 m below the ellipsoid there.
    const stLouis = (altitudeDatum) => fixAt(38.628155, -90.220845, { altitudeDatum });
    ownship.report('internal', stLouis('ellipsoid'));
    expect(state().position.altitudeFtMsl).toBeCloseTo(3000 + 31.628 / 0.3048, 0);
    ownship.report('internal', stLouis('msl'));
    expect(state().position.altitudeFtMsl).toBe(3000);
  });
});

describe("the phone's GPS", () => {
  function startGps(phone) {
    const parts = start();
    const location = {
      getPermission: async () => phone.permission,
      requestPermission: async () => (phone.permission = 'granted'),
      async watch(onFix, onEnd) {
        phone.endWatch = onEnd;
        if (phone.switchedOff) throw new Error('Location is switched off');
        phone.mostWatchers = ++phone.watchers;
        onFix(fixAt(40, -93));
        return () => phone.watchers--;
      },
    };
    return { ...parts, gps: createInternalGps({ ...parts, location }) };
  }

  test('is watched once, however the prompt and the return to the app interleave', async () => {
    const phone = { permission: 'undetermined', watchers: 0 };
    const { gps, handset } = startGps(phone);
    const asked = gps.requestPermission();
    handset.setForeground(true);
    await asked;
    await settle();
    expect(phone.watchers).toBe(1);

    phone.permission = 'denied';
    handset.setForeground(true);
    await settle();
    expect([phone.watchers, gps.store.getState().permission]).toEqual([0, 'denied']);
  });

  test('is watched anew after the system ends the watch', async () => {
    const phone = { permission: 'granted', watchers: 0, endWatch: () => {} };
    const { gps, clock } = startGps(phone);
    await settle();
    phone.endWatch();
    expect([gps.store.getState().unavailable, phone.watchers]).toEqual([true, 0]);
    clock.advance(5000);
    await settle();
    expect([gps.store.getState().unavailable, phone.watchers]).toEqual([false, 1]);
  });

  test('is watched anew when the system pauses it without a word, and is never off meanwhile', async () => {
    const phone = { permission: 'granted', watchers: 0, mostWatchers: 0 };
    const { clock, state } = startGps(phone);
    await settle();
    clock.advance(9000);
    expect(state().position).toBeNull();
    clock.advance(1000);
    await settle();
    expect([state().position.lat, phone.watchers, phone.mostWatchers]).toEqual([40, 1, 2]);
  });

  test('starts by itself once location is switched on', async () => {
    const phone = { permission: 'granted', switchedOff: true, watchers: 0 };
    const { gps, clock, state } = startGps(phone);
    await settle();
    expect(gps.store.getState().unavailable).toBe(true);
    phone.switchedOff = false;
    clock.advance(5000);
    await settle();
    expect([gps.store.getState().unavailable, state().position.lat]).toEqual([false, 40]);
  });
});
