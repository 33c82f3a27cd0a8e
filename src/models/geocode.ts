import type { LatLon } from './geo';

export interface GeocodeResult extends LatLon {
  label: string;
}

export interface GeocodeApi {
  geocode(query: string): Promise<GeocodeResult[]>;
}
