import { execFileSync } from 'node:child_process';
import { createStore } from 'zustand/vanilla';
import { createReplayLinks } from '../../../dev/fakes/links';
import { createFakeWeatherApi } from '../../../dev/fakes/weatherApi';
import { SCRIPT_MS, scriptedFlight } from '../../../dev/flight/scriptedFlight';
import { nodePorts } from '../../../dev/node/phone';
import { publishSampleDatabase } from '../../../dev/samples/database/maker';
import { readSquawkAirports } from '../../../dev/samples/database/squawkTables';
import { alertRig } from '../../support/alertRig';
import { scratchFolder } from '../../support/commands';
import { manualClock } from '../../support/fakePorts';

/** All that each kind says on the flight. A new kind adds its row. */
const CALLS = {
  traffic: [/^Traffic, \d+ o'clock, \d miles, \d00 above$/],
  obstacle: [/^Obstacle, \d+ o'clock, \d miles$/],
  sigmet: [/^Sigmet, thunderstorms, \d+ minutes ahead$/],
  terrain: [/^Caution, terrain ahead$/],
  destinationWeather: [/^Destination is now marginal V F R$/],
  tfr: [/^T F R ahead, 4 miles$/],
  restrictedAirspace: [/^Prohibited area ahead, 4 miles, surface to 2,500$/],
  classAirspace: [/^Class D ahead, 3 miles, surface to 2,500. Tower 120.6$/],
  runway: [/^Approaching runway 1 4 left, closed$/],
};

let told;

/** With the receiver on, and Boeing Field as the destination. */
beforeAll(async () => {
  const [folder, clock] = [scratchFolder(), manualClock()];
  const inWashington = readSquawkAirports().filter(({ state }) => state === 'WA');
  await publishSampleDatabase(folder.path, clock.now(), inWashington);
  // In a process of its own, since Jest cannot load all that shapes the land.
  const makeTerrain = `require('./dev/samples/terrain/maker').terrainMaker.make(process.argv[1], ${clock.now()})`;
  execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', makeTerrain, folder.path]);
  const world = {
    clock,
    controls: createStore(() => ({ unpowered: [], online: true })),
    scriptMs: clock.monotonic,
    aircraft: () => ({ ...scriptedFlight(clock.monotonic()), at: clock.now() }),
  };
  const server = nodePorts({ packagesDir: folder.path });
  const rig = await alertRig({
    clock,
    packagesDir: folder.path,
    links: createReplayLinks(world),
    api: { ...server.api, ...createFakeWeatherApi(world, () => rig.airports) },
  });
  const { lat, lon } = await rig.airports.details('BFI');
  rig.activePoint.set({ lat, lon, label: 'BFI', waypoint: { kind: 'airport', ident: 'BFI' } });
  rig.devices.setEnabled('adsb', true);
  told = await rig.fly(SCRIPT_MS / 1000 - 1);
  for (const { remove } of [rig, server, folder]) remove();
});

test('the sample flight meets each kind of alert once', () => {
  const said = {};
  for (const { kind, spoken } of told) (said[kind] ??= []).push(spoken);
  const expected = Object.entries(CALLS).map(([kind, calls]) => [
    kind,
    calls.map((call) => expect.stringMatching(call)),
  ]);
  expect(said).toEqual(Object.fromEntries(expected));
});

test('its first minute is calm', () => expect(told[0].second).toBeGreaterThan(60));
