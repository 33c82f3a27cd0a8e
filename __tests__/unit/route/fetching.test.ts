import { pointAt } from '../../support/routeRig';
import { weatherRig } from '../../support/weatherRig';

test('TFRs are fetched round each bend of a route, and NOTAMs for each of its stops', async () => {
  const fixes = Array.from({ length: 60 }, (_, index) => pointAt(`FIX${index}`, 0, 10 * index));
  const [KAAA, KSTP, KZZZ] = [
    pointAt('KAAA', 0, -5),
    pointAt('KSTP', 5, 595),
    pointAt('KZZZ', 600, 0),
  ];
  const fields = [KAAA, KSTP, KZZZ].map((point) => ({
    ...point,
    ident: point.word.slice(1),
    faaId: point.word.slice(1),
    country: 'US',
  }));
  const rig = weatherRig({
    airports: {
      nearest: async ({ lat, lon }) =>
        fields.filter((field) => field.lat === lat && field.lon === lon),
    },
  });
  rig.database.all = async () => fields;
  rig.wayAhead.setState({ start: KAAA, points: [...fixes, KSTP, KZZZ], destination: KZZZ });
  await rig.wait(1);
  expect(rig.weather.tfrsAlong([KAAA, KSTP, KZZZ]).confirmedAt).not.toBeNull();
  expect([...rig.weather.notamStore.getState().keys()].sort()).toEqual(['AAA', 'STP', 'ZZZ']);
});
