import fc from 'fast-check';
import { PLATE_REGIONS } from '@/constants/plateRegions';
import { openNationwide } from '../../support/nationwide';
import { describeOnRealData } from '../../support/realData';
import { SEEDED } from '../../unit/map/views';

const SEATTLE = { lat: 47.6, lon: -122.33 };
const LAREDO = { lat: 27.5, lon: -99.5 };
const AURORA = { lat: 41.77, lon: -88.48 };

describeOnRealData('search, as people type', () => {
  let phone;
  beforeAll(async () => (phone = await openNationwide()));
  afterAll(() => phone.remove());

  async function found(text, from = SEATTLE) {
    phone.ownship.place(from);
    const { results } = await phone.search.find(text);
    return results.map(({ kind, point }) =>
      kind === 'airport' ? point.label : `${kind} ${point.label}`,
    );
  }

  test.each(
    Object.entries({
      'Portland, Oregon': 'PDX',
      'portland oreg': 'PDX',
      'portland airport maine': 'PWM',
      'Spokane, Washington': 'GEG',
      'charleston west virginia': 'CRW',
      'Washington D.C.': 'IAD',
      'vancouver bc': 'CYVR',
      'ontario california': 'ONT',
      seatac: 'SEA',
      saltlakecity: 'SLC',
      'la guardia': 'LGA',
      'mac dill': 'MCF',
      'SEA VOR': 'navaid SEA',
      'saint louis vor': 'navaid STL',
      'HAROB intersection': 'fix HAROB',
      'jfk airport': 'JFK',
      'lake hood seaplane base': 'LHD',
      'Nellis Air Force Base': 'LSV',
      'naval air station whidbey island': 'NUW',
      'bush intercontinental': 'IAH',
      'bremerton municipal': 'PWT',
      '069': 'O69',
      ko69: 'O69',
      OS9: '0S9',
      's-43': 'S43',
      'San Juan': 'SJU',
      chicago: 'ORD',
      miami: 'MIA',
      houston: 'IAH',
      nyc: 'JFK',
      maui: 'OGG',
    }),
  )('"%s" finds %s first, from anywhere', async (text, first) => {
    for (const from of [SEATTLE, LAREDO, AURORA]) expect((await found(text, from))[0]).toBe(first);
  });

  test('any public airport is found by its name, its town and state, or a mistyped id', async () => {
    const fields = await phone.database.all(
      "SELECT ident, name, city, state, lat, lon FROM airports WHERE isPublic AND isOpen AND type = 'airport' AND country = 'US'",
    );
    const inStates = fields.filter(({ state }) => PLATE_REGIONS[state]);
    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(inStates.length - 1)), async (index) => {
        const { ident, name, city, state } = inStates[index];
        const spellings = [
          `${name} airport`,
          `${city}, ${PLATE_REGIONS[state]}`,
          ` ${city.toUpperCase()}  ${state.toLowerCase()} `,
          /\d/.test(ident) ? ident.replace('O', '0') : ident.toLowerCase(),
        ];
        for (const text of spellings) {
          expect([text, await found(text, inStates[index])]).toEqual([
            text,
            expect.arrayContaining([ident]),
          ]);
        }
      }),
      { ...SEEDED, numRuns: 250 },
    );
  });

  test('no run of the words that it knows makes it fail, or list a place twice', async () => {
    const word = fc.constantFrom(
      ...'la lacrosse new york st vor airport usa wa air force 0 % fix'.split(' '),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(word, { maxLength: 10 }), async (words) => {
        const { results } = await phone.search.find(words.join(' '));
        return new Set(results.map(({ point }) => JSON.stringify(point))).size === results.length;
      }),
      SEEDED,
    );
  });
});
