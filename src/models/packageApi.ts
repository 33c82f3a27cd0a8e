import type { Manifest } from './packages';

export interface PackageApi {
  fetchManifest(): Promise<Manifest>;
}
