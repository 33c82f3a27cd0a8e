import { z } from 'zod';
import { boundsSchema } from './geo';
import { instantSchema } from './time';

export const CHART_LAYERS = [
  'sectional',
  'ifrLow',
  'ifrHigh',
  'wac',
  'tac',
  'terrain',
  'canadaTopo',
] as const;
export type ChartLayer = (typeof CHART_LAYERS)[number];

/** The last is drawn from the database, and has no packages of its own. */
export const MAP_LAYERS = [...CHART_LAYERS, 'aeronautical'] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

export const PACKAGE_KINDS = ['database', ...CHART_LAYERS, 'plates', 'diagrams'] as const;
export type PackageKind = (typeof PACKAGE_KINDS)[number];

export const MANIFEST_FORMAT = 1;

// A chunk is held in memory until it is verified.
const MOST_CHUNK_BYTES = 16 * 1024 * 1024;

const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

/** One edition of one package, as the manifest offers it. */
const packageListingSchema = z.object({
  /** Names the file on the phone too, so it can hold no path. */
  id: z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,119}$/),
  kind: z.enum(PACKAGE_KINDS),
  region: z.string().min(1),
  cycle: z.string(),
  effectiveAt: instantSchema,
  expiresAt: instantSchema.nullable(),
  sizeBytes: z.int().positive(),
  /** Relative to the manifest. */
  url: z.string(),
  checksum: sha256Schema,
  chunkBytes: z.int().positive().max(MOST_CHUNK_BYTES),
  chunkChecksums: z.array(sha256Schema),
  /** The version of the file's own layout. */
  format: z.int().positive(),
  /** Null where a package is not tied to a place. */
  bounds: boundsSchema.nullable(),
  /** The ground that a sheet really covers, longitude first, where that is less than its bounds. */
  outline: z.array(z.tuple([z.number(), z.number()])).optional(),
  /** The zooms of a tile package, counted in 512 px tiles. */
  zooms: z.object({ min: z.int(), max: z.int() }).optional(),
  /** The ground under one pixel of the printed sheet. A finer sheet is drawn over a coarser. */
  metresPerPixel: z.number().positive().optional(),
  /** A sheet that still has its collar, and so is drawn under its neighbors. */
  beneath: z.boolean().optional(),
  credit: z.string().optional(),
});
export type PackageListing = z.infer<typeof packageListingSchema>;

export const manifestSchema = z.object({
  format: z.literal(MANIFEST_FORMAT),
  latestAppVersion: z.string().nullable(),
  packages: z.array(packageListingSchema),
});
export type Manifest = z.infer<typeof manifestSchema>;

const isKnownKind = ({ kind }: { kind: string }): boolean =>
  PACKAGE_KINDS.some((known) => known === kind);

/** The manifest as the app reads it: a later server may offer kinds that this app has no use for. */
export const receivedManifestSchema = manifestSchema.extend({
  packages: z
    .array(z.looseObject({ kind: z.string() }))
    .transform((listings): unknown => listings.filter(isKnownKind))
    .pipe(manifestSchema.shape.packages),
});

export type PackageStatus = 'notInstalled' | 'downloading' | 'installed' | 'outdated' | 'failed';

/** An edition that is whole and verified on the phone. */
export const installedPackageSchema = packageListingSchema.omit({ chunkChecksums: true }).extend({
  /** Its name in the FileStore. */
  localPath: z.string(),
});
export type InstalledPackage = z.infer<typeof installedPackageSchema>;

/** An edition that the pilot has asked for, and that is not yet whole. */
export const downloadSchema = z.object({
  listing: packageListingSchema,
  /** A held one is an update that waits for its cycle's database. */
  state: z.enum(['queued', 'held', 'paused', 'failed']),
  /** Why it failed, in words fit to show. */
  problem: z.string().nullable(),
  mayUseMobileData: z.boolean(),
});
export type Download = z.infer<typeof downloadSchema>;
