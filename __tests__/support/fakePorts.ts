import type { Fix } from '@/models/position';

export * from '../../dev/node/standIns';

export type FixValues = Partial<Omit<Fix, 'trackDeg'>> & { trackDeg?: number | null };

export const fixAt = (lat: number, lon: number, rest: FixValues = {}) =>
  ({
    lat,
    lon,
    altitudeFt: 3000,
    altitudeDatum: 'msl',
    groundSpeedKt: 0,
    trackDeg: 0,
    accuracyM: 5,
    at: 0,
    ...rest,
  }) as Fix;

/** Lets pending promises run. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));
