import { launchRelease } from './releaseApp';
import { act, screen } from '@testing-library/react-native';
import { ActivityType } from 'expo-location';
import { AppState } from 'react-native';
import { FIELD, gps, speaker, system } from '.';
import { heartbeatFrame } from '../../../dev/fakes/links/gdl90Frames';

const AUTOPILOT_PORT = 10110;
// In metres and metres a second: 12 kt, and 100 kt at 3,000 ft.
const [PARKED, TAXIING, CRUISING] = [{}, { speed: 6 }, { speed: 51.44, altitude: 914.4 }];

const textsTo = (port: number) =>
  system.sent.filter((each) => each.port === port).map(({ bytes }) => String(bytes));

export function testLockedFlight(os: 'ios' | 'android') {
  /** Lets time pass. Out of sight, each system gives the app only what it has leave to have. */
  const pass = (seconds: number, coords: object, hearsReceiver = true) =>
    act(async () => {
      for (let second = 0; second < seconds; second++) {
        const isAway = AppState.currentState === 'background';
        const isSuspended = isAway && os === 'ios' && gps.tasks.size === 0;
        // Android's timers stop, and between fixes so does its monotonic clock.
        if (isSuspended || (isAway && os === 'android')) jest.setSystemTime(Date.now() + 1000);
        else jest.advanceTimersByTime(1000);
        if (isSuspended) continue;
        gps.report(coords);
        if (hearsReceiver) system.receive(4000, heartbeatFrame(Date.now()));
        for (let turn = 0; turn < 50; turn++) await null;
      }
    });
  const become = (state) => act(async () => system.setAppState(state));

  test(`on ${os} the release flies ten minutes locked, and stops by itself once parked`, async () => {
    gps.tasks.set('flight', { leftBy: 'an app that was killed in flight' });
    const { services, complaints } = await launchRelease(os);
    const { activePoint, autopilot, devices, files, flights, ownship, settings } = services;
    await act(async () => {
      devices.setEnabled('adsb', true);
      const address = `127.0.0.1:${AUTOPILOT_PORT}`;
      devices.connectTo('autopilot', { transport: 'udp', address, name: null });
    });
    await pass(5, PARKED);
    expect(gps.tasks.size).toBe(0);

    await pass(5, TAXIING);
    expect([...gps.tasks.values()]).toMatchObject([
      { activityType: ActivityType.Airborne, pausesUpdatesAutomatically: false },
    ]);
    await act(async () => {
      activePoint.set({ lat: FIELD.latitude, lon: -89, label: 'East', waypoint: null });
      autopilot.acceptProposed();
    });

    const lapses = [];
    ownship.store.subscribe(({ fix }) => fix || lapses.push('position'));
    devices.store.subscribe(({ adsb }) => adsb.state === 'connected' || lapses.push('receiver'));
    await become('background');
    system.sent.length = 0;
    await pass(600, CRUISING);
    const steering = textsTo(AUTOPILOT_PORT);
    expect(steering).toHaveLength(600);
    expect(steering.filter((text) => !/RMC,[\d.]+,A,.*RMB,A,/s.test(text))).toEqual([]);
    expect(textsTo(63093)).toHaveLength(120);
    expect(ownship.store.getState().fix.altitudeFtMsl).toBeCloseTo(3000, 0);
    const { id } = flights.recording.getState().current.flight;
    // 16 bytes each 2 s, for all but the last ten.
    expect(await files.sizeOf(`flight-${id}.track`)).toBeGreaterThanOrEqual(16 * 295);

    await become('active');
    expect(screen.getByText(/3,000/)).toBeOnTheScreen();
    await pass(15, TAXIING);
    await become('background');
    await pass(4 * 60, PARKED);
    expect([gps.tasks.size, lapses]).toEqual([1, []]);
    await pass(65, PARKED);
    system.sent.length = 0;
    await pass(120, PARKED);
    expect([gps.tasks.size, system.sent]).toEqual([0, []]);
    expect(flights.store.getState().flights).toMatchObject([{ id, landedAt: expect.any(Number) }]);
    expect(Date.now() - devices.store.getState().adsb.lastMessageAt).toBeGreaterThan(60_000);

    await become('active');
    expect(ownship.store.getState().fix).toBeNull();
    await pass(5, TAXIING);
    expect([gps.tasks.size, devices.store.getState().adsb.state]).toEqual([1, 'connected']);

    expect(speaker.heard).toEqual([]);
    await become('background');
    await pass(15, CRUISING, false);
    expect(speaker.heard).toEqual(['A D S B receiver lost']);
    await become('active');

    await act(async () => settings.change({ fliesWithScreenOff: false }));
    await become('background');
    system.sent.length = 0;
    await pass(10, CRUISING);
    expect([gps.tasks.size, system.sent, complaints()]).toEqual([0, [], []]);

    // Swiped away.
    screen.unmount();
    expect(devices.store.getState().autopilot.state).toBe('off');
  });
}
