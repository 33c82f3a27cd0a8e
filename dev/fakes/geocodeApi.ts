import { ApiError } from '@/models/apiError';
import type { GeocodeApi, GeocodeResult } from '@/models/geocode';
import type { DevWorld } from '../world';

const ADDRESSES: [RegExp, GeocodeResult][] = [
  [/\bbroad\b/i, { label: '400 Broad St, Seattle, WA 98109', lat: 47.6205, lon: -122.3493 }],
  [
    /\bmarginal\b/i,
    { label: '9404 E Marginal Way S, Tukwila, WA 98108', lat: 47.5186, lon: -122.2967 },
  ],
  [/\bpike\b/i, { label: '85 Pike St, Seattle, WA 98101', lat: 47.6087, lon: -122.3406 }],
  [/\bdock\b/i, { label: '1801 Dock St, Tacoma, WA 98402', lat: 47.2458, lon: -122.4337 }],
];

const TOWNS: [RegExp, GeocodeResult][] = [
  [/\bseattle\b/i, { label: 'Seattle, WA (town only)', lat: 47.6193, lon: -122.3515 }],
  [/\btacoma\b/i, { label: 'Tacoma, WA (town only)', lat: 47.2522, lon: -122.4598 }],
  [/\beverett\b/i, { label: 'Everett, WA (town only)', lat: 47.9654, lon: -122.1899 }],
];

export function createFakeGeocodeApi({ controls }: Pick<DevWorld, 'controls'>): GeocodeApi {
  return {
    async geocode(query) {
      if (!controls.getState().online) throw new ApiError('unreachable');
      const [addresses, towns] = [ADDRESSES, TOWNS].map((known) =>
        known.filter(([words]) => words.test(query)).map(([, result]) => result),
      );
      return addresses.length > 0 ? addresses : towns;
    },
  };
}
