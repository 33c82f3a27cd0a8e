import { toFix } from '@/native/locationReading';

const reading = (coords) => ({
  timestamp: 1000,
  coords: {
    latitude: 40,
    longitude: -93,
    altitude: 914.4,
    altitudeAccuracy: 8,
    accuracy: 5,
    speed: 51.4444,
    heading: 247,
    ...coords,
  },
});
const UNKNOWN = { altitudeFt: null, groundSpeedKt: null, trackDeg: null };

test('a reading becomes feet and knots, with each system’s altitude datum', () => {
  const figures = {
    altitudeFt: expect.closeTo(3000),
    groundSpeedKt: expect.closeTo(100),
    trackDeg: 247,
  };
  expect(toFix(reading(), 'ios')).toMatchObject({ ...figures, altitudeDatum: 'msl' });
  expect(toFix(reading(), 'android')).toMatchObject({ ...figures, altitudeDatum: 'ellipsoid' });
});

test('what iOS marks with -1 and Android with 0 is unknown', () => {
  const ios = reading({ altitude: 0, altitudeAccuracy: -1, speed: -1, heading: -1 });
  expect(toFix(ios, 'ios')).toMatchObject(UNKNOWN);
  expect(toFix(reading({ altitude: 0, speed: 0, heading: 0 }), 'android')).toMatchObject(UNKNOWN);
});

test('on Android a parked airplane has a speed of 0 and no track, and due north is a track', () => {
  const parked = toFix(reading({ speed: 0, heading: 0 }), 'android');
  expect(parked).toMatchObject({ groundSpeedKt: 0, trackDeg: null });
  expect(toFix(reading({ heading: 0 }), 'android').trackDeg).toBe(0);
});

test('an invalid reading, or a guess from cell towers, is no fix', () => {
  expect(toFix(reading({ accuracy: -1 }), 'ios')).toBeNull();
  expect(toFix(reading({ accuracy: 1400 }), 'android')).toBeNull();
});
