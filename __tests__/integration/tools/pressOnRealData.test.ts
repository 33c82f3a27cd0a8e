import { createAirportService } from '@/services/airports/airportService';
import { createDatabaseService } from '@/services/database/databaseService';
import { arrivalFacts } from '@/services/press/arrivalFacts';
import { createPressSession } from '@/services/press/pressSession';
import { positionCall, radialDeg, spokenName } from '@/services/press/radioCall';
import { createToastService } from '@/services/toasts/toastService';
import { buildPackages, scratchFolder } from '../../support/commands';
import { manualClock } from '../../support/fakePorts';
import { installedPackages } from '../../support/installedPackages';
import { describeOnRealData, realData } from '../../support/realData';
import { travel } from '../../support/sphere';

const SPIRIT = { lat: 38.66211722, lon: -90.65204666 };
const FORISTELL_VOR = { lat: 38.69433369, lon: -90.97126933 };

describeOnRealData('a press on the FAA’s tables', () => {
  const built = scratchFolder();
  let phone;
  let airports;

  beforeAll(async () => {
    await buildPackages([
      'database',
      '--nasr',
      realData('feeds/nasr/2026-02-19'),
      '--out',
      built.path,
    ]);
    phone = await installedPackages(built.path, { clock: manualClock('2026-03-01T18:00:00Z') });
    airports = createAirportService({ database: createDatabaseService(phone) });
  });
  afterAll(() => [built, phone].forEach((folder) => folder?.remove()));

  async function pressNear(place) {
    const session = createPressSession({ ...phone, airports, toasts: createToastService(phone) });
    await session.press(travel(place, 160, 0.9), 1.5);
    return session.store.getState().points[0].waypoint;
  }

  test('gives the call and the arrival facts for Spirit of St Louis', async () => {
    const field = await pressNear(SPIRIT);
    const airplane = { ...travel(SPIRIT, 45, 8.2), altitudeFtMsl: 3470 };
    expect(positionCall(airplane, field, spokenName(field), phone.clock.now())).toBe(
      '8 miles northeast of Spirit of St Louis, 3,500',
    );
    const facts = arrivalFacts(await airports.details(field.ident));
    expect(facts.map((fact) => Object.values(fact).filter(Boolean))).toEqual([
      ['Tower', '124.75', [expect.stringContaining('0600-2300')]],
      ['CTAF', '124.75'],
      ['ATIS', '134.8'],
      ['Field elevation', '463 ft'],
      // The tables give 1,273 ft above the field.
      ['Pattern altitude, MSL', '1,736 ft', [expect.stringContaining('08L/26R PROP 837 FT AGL')]],
      ['Right traffic', '08R, 26R'],
    ]);
  });

  test('gives Foristell’s radial by its declared 5° east, not today’s 2° west', async () => {
    const station = await pressNear(FORISTELL_VOR);
    expect(radialDeg(station, travel(FORISTELL_VOR, 90, 12))).toBeCloseTo(85, 1);
  });
});
