import { fieldCall } from '@/services/airports/calling';
import { radioName } from '@/services/airports/radioName';
import { arrivalFacts } from '@/services/press/arrivalFacts';
import { createPressSession } from '@/services/press/pressSession';
import { positionCall, radialDeg } from '@/services/press/radioCall';
import { DASH } from '@/utils/format';
import { openNationwide } from '../../support/nationwide';
import { describeOnRealData } from '../../support/realData';
import { travel } from '../../support/sphere';

const SPIRIT = { lat: 38.66211722, lon: -90.65204666 };
const FORISTELL_VOR = { lat: 38.69433369, lon: -90.97126933 };

describeOnRealData('a press on the FAA’s tables', () => {
  let phone;
  beforeAll(async () => (phone = await openNationwide()));
  afterAll(() => phone?.remove());

  async function pressNear(place) {
    const session = createPressSession(phone);
    await session.press(travel(place, 160, 0.9), 1.5);
    return session.store.getState().points[0].waypoint;
  }

  test('gives the call and the arrival facts for Spirit of St Louis', async () => {
    const field = await phone.airports.details((await pressNear(SPIRIT)).ident);
    const airplane = { ...travel(SPIRIT, 45, 8.2), altitudeFtMsl: 3470 };
    expect(positionCall(airplane, field, radioName(field), phone.clock.now())).toBe(
      '8 miles northeast of Spirit, 3,500',
    );
    const facts = arrivalFacts(field, fieldCall(field, airplane, phone.clock.now()));
    expect(facts.map((fact) => Object.values(fact).filter(Boolean))).toEqual([
      ['Tower', '124.75', [expect.stringContaining('0600-2300')]],
      ['CTAF', '124.75'],
      ['ATIS', '134.8'],
      ['Field elevation', '463 ft'],
      // The tables give 1,273 ft above the field, and the remark 1,237 or 837 by runway.
      ['Pattern altitude, MSL', DASH, [expect.stringContaining('08L/26R PROP 837 FT AGL')]],
      ['Right traffic', '08R, 26R'],
    ]);
  });

  test('on IFR Low snaps to BLAKO, which the Seattle sheet prints, and on a sectional does not', async () => {
    const [blako] = await phone.database.all(
      "SELECT lat, lon FROM waypoints WHERE ident = 'BLAKO'",
    );
    async function snapOn(layer) {
      const session = createPressSession(phone, () => layer);
      await session.press(travel(blako, 200, 0.3), 3);
      return session.store.getState().points[0].waypoint;
    }
    expect(await snapOn('ifrLow')).toMatchObject({ ident: 'BLAKO', type: 'ENROUTE LOW' });
    expect((await snapOn('sectional')).kind).toBe('airport');
  });

  test('gives Foristell’s radial by its declared 5° east, not today’s 2° west', async () => {
    const station = await pressNear(FORISTELL_VOR);
    expect(radialDeg(station, travel(FORISTELL_VOR, 90, 12))).toBeCloseTo(85, 1);
  });
});
