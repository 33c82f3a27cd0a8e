import type { Instant } from './time';

export type FlightCategory = 'VFR' | 'MVFR' | 'IFR' | 'LIFR';
export type ReportSource = 'internet' | 'adsb';

export interface WeatherReport {
  stationId: string;
  kind: 'metar' | 'taf' | 'pirep' | 'winds';
  raw: string;
  observedAt: Instant;
  fetchedAt: Instant;
  source: ReportSource;
  flightCategory: FlightCategory | null;
}

export interface WeatherApi {
  fetchWeather(stationIds: string[]): Promise<WeatherReport[]>;
}
