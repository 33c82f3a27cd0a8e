import type { PackageKind } from '@/models/packages';

export interface SampleMaker {
  name: string;
  /** What it publishes. Earlier samples of these kinds are removed first. */
  kinds: PackageKind[];
  /** Folders, from the project's root, whose change makes its samples out of date. */
  sources: string[];
  /** Publishes the editions in effect at `now`, through the real package writers. */
  make(folder: string, now: number): Promise<void>;
}
