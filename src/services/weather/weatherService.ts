import { createStore } from 'zustand/vanilla';
import type { LatLon } from '@/models/geo';
import type { Notam, WeatherReport } from '@/models/weather';
import type { Readable } from '@/stores/readable';

/** Where ADS-B hands in what it hears. Repeats are cheap, and confirm what is held. */
export interface WeatherIntake {
  receiveReport(report: WeatherReport): void;
  receiveNotam(notam: Notam): void;
  cancelNotam(id: string): void;
}

export interface TfrCheck {
  /** Epoch milliseconds. Null when some of the way has never been checked. */
  confirmedAt: number | null;
  stale: boolean;
  /** Drawn TFRs near the way that have not ended. */
  count: number;
}

export interface WeatherService extends WeatherIntake {
  /** Changes whenever an answer of `tfrsAlong` may have. */
  tfrStore: Readable<object>;
  tfrsAlong(route: LatLon[]): TfrCheck;
  /** Fetches TFRs, weather and NOTAMs for the way. It never rejects. */
  refreshAlong(route: LatLon[]): Promise<void>;
}

export function createWeatherService(): WeatherService {
  return {
    receiveReport() {},
    receiveNotam() {},
    cancelNotam() {},
    tfrStore: createStore(() => ({})),
    tfrsAlong: () => ({ confirmedAt: null, stale: false, count: 0 }),
    refreshAlong: async () => {},
  };
}
