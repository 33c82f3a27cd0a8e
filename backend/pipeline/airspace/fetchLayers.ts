import { dirname } from 'node:path';
import { json } from 'node:stream/consumers';
import { z, type ZodType } from 'zod';
import { MINUTE_MS } from '@/constants/units';
import { editionInEffect, type Edition } from '@/utils/cycles';
import type { Upstream } from '../../upstream/upstream';
import { UpstreamError } from '../../upstream/upstreamError';
import type { SourceCache } from '../build/sourceCache';
import { withProgress } from '../progress';

const SERVICES = 'https://services6.arcgis.com/ssFJjBXIUyZDrSYZ/arcgis/rest/services';
const LAYERS = ['Class_Airspace', 'Special_Use_Airspace', 'Boundary_Airspace'];
// The server allows 2,000, but times out on that many outlines.
const PAGE_ROWS = 200;
const REQUEST = { maxBytes: 200e6, stallMs: 2 * MINUTE_MS };
const QUOTA_SPENT = 429;

const refusalSchema = z.object({
  error: z.object({ code: z.number().optional(), message: z.string().optional() }),
});
const layerSchema = z.object({ editingInfo: z.object({ dataLastEditDate: z.number() }) });
const countSchema = z.object({ count: z.number().positive() });
const pageSchema = z.object({
  features: z.array(z.looseObject({ properties: z.looseObject({ OBJECTID: z.number() }) })),
});

/** ArcGIS answers every request with status 200, and puts a failure in the body. */
function ask<Reply>(upstream: Upstream, url: string, schema: ZodType<Reply>): Promise<Reply> {
  return upstream.read(url, REQUEST, async (body) => {
    const reply = await json(body).catch((error: unknown) => {
      if (error instanceof UpstreamError) throw error;
    });
    const refusal = refusalSchema.safeParse(reply).data?.error;
    if (refusal) {
      const { code = 500, message = 'no reason given' } = refusal;
      throw new UpstreamError(url, `answered with error ${code}: ${message}`, {
        status: code,
        transient: code === QUOTA_SPENT || code >= 500,
        retryAfterMs: code === QUOTA_SPENT ? MINUTE_MS : 0,
      });
    }
    const { success, data } = schema.safeParse(reply);
    if (!success)
      throw new UpstreamError(url, 'did not send the data expected', { transient: true });
    return data;
  });
}

const layerUrl = (layer: string): string => `${SERVICES}/${layer}/FeatureServer/0`;

const queryUrl = (layer: string, query: Record<string, string>): string =>
  `${layerUrl(layer)}/query?${new URLSearchParams({ where: '1=1', ...query })}`;

async function editedAt(upstream: Upstream, layer: string): Promise<number> {
  const { editingInfo } = await ask(upstream, `${layerUrl(layer)}?f=json`, layerSchema);
  return editingInfo.dataLastEditDate;
}

/**
 * Airspace changes with the sectionals, every other cycle. A coming edition is in a "Pending" layer,
 * which is left to go stale once that edition has taken effect.
 */
async function layerFor(
  upstream: Upstream,
  layer: string,
  edition: Edition,
  now: number,
): Promise<string> {
  const { effectiveAt } = editionInEffect('sectional', Date.parse(edition.effectiveAt));
  if (Date.parse(effectiveAt) <= now) return layer;
  const pending = `Pending_${layer}`;
  if ((await editedAt(upstream, pending)) > (await editedAt(upstream, layer))) return pending;
  throw new Error(`the FAA has not yet published ${layer} for ${effectiveAt.slice(0, 10)}`);
}

async function wholeLayer(upstream: Upstream, layer: string): Promise<string> {
  const editedBefore = await editedAt(upstream, layer);
  const countUrl = queryUrl(layer, { returnCountOnly: 'true', f: 'json' });
  const { count } = await ask(upstream, countUrl, countSchema);
  const rows = new Map<number, string>();
  await withProgress(`Downloading ${layer}`, count, async (advance) => {
    // A short page is not the end: only the count says where that is.
    while (rows.size < count) {
      const before = rows.size;
      const pageUrl = queryUrl(layer, {
        outFields: '*',
        outSR: '4326',
        orderByFields: 'OBJECTID',
        // About a metre.
        maxAllowableOffset: '0.00001',
        geometryPrecision: '6',
        resultOffset: String(before),
        resultRecordCount: String(PAGE_ROWS),
        f: 'geojson',
      });
      const { features } = await ask(upstream, pageUrl, pageSchema);
      for (const row of features) rows.set(row.properties.OBJECTID, JSON.stringify(row));
      if (features.length === 0 || rows.size !== before + features.length) {
        throw new Error(`${layer} gave only ${rows.size} of its ${count} rows`);
      }
      advance(features.length);
    }
  });
  if ((await editedAt(upstream, layer)) !== editedBefore) {
    throw new Error(`${layer} was edited while it was being downloaded`);
  }
  return `{"type":"FeatureCollection","features":[${[...rows.values()].join()}]}`;
}

/** It follows no cycle, and so has no pending layer. */
export function fetchStadiums(sources: SourceCache, edition: Edition): Promise<string> {
  return sources.assemble(`${SERVICES}/Stadiums/Stadiums.geojson`, edition, (upstream) =>
    wholeLayer(upstream, 'Stadiums'),
  );
}

/** A folder with the whole of each of the FAA's layers, as they are in that edition. */
export async function fetchLayers(
  sources: SourceCache,
  edition: Edition,
  now: number,
): Promise<string> {
  let path = '';
  for (const layer of LAYERS) {
    path = await sources.assemble(`${SERVICES}/${layer}.geojson`, edition, async (upstream) =>
      wholeLayer(upstream, await layerFor(upstream, layer, edition, now)),
    );
  }
  return dirname(path);
}
