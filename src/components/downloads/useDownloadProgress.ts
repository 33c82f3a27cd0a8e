import { useStore } from 'zustand';
import { useConnection } from '@/hooks/useConnection';
import { useServices } from '@/hooks/useServices';
import type { Download } from '@/models/packages';
import type { Connection } from '@/models/ports';
import { connectionAllows } from '@/services/packages/downloadQueue';
import { fileNameOf, totalBytes } from '@/services/packages/editions';

export const STAGE_NAMES = {
  active: 'Downloading',
  queued: 'Waiting its turn',
  offline: 'Waiting for internet',
  metered: 'Waiting for Wi-Fi',
  held: 'Waiting for the database',
  paused: 'Paused',
  failed: 'Failed',
} as const;

type Stage = keyof typeof STAGE_NAMES;

/** The waits that the pilot can end with a tap. */
export const RESUMABLE: Stage[] = ['paused', 'metered', 'held'];

function idleStageOf(downloads: Download[], connection: Connection): Stage {
  const queued = downloads.filter(({ state }) => state === 'queued');
  const has = (wanted: Stage): boolean => downloads.some(({ state }) => state === wanted);
  if (queued.length === 0) return has('failed') ? 'failed' : has('paused') ? 'paused' : 'held';
  if (queued.some((download) => connectionAllows(download, connection))) return 'queued';
  return connection.online ? 'metered' : 'offline';
}

/** How far these downloads have got, taken together. */
export function useDownloadStage(downloads: Download[]): Stage {
  const connection = useConnection();
  const isActive = useStore(useServices().packages.progress, ({ activeFile }) =>
    downloads.some(({ listing }) => fileNameOf(listing) === activeFile),
  );
  const idleStage = idleStageOf(downloads, connection);
  return isActive && idleStage === 'queued' ? 'active' : idleStage;
}

export function useDownloadBytes(downloads: Download[]): { done: number; total: number } {
  const listings = downloads.map(({ listing }) => listing);
  const done = useStore(useServices().packages.progress, ({ bytes }) =>
    listings.reduce((sum, listing) => sum + (bytes[fileNameOf(listing)] ?? 0), 0),
  );
  return { done, total: totalBytes(listings) };
}
