import { json } from 'node:stream/consumers';
import { z } from 'zod';
import type { Stadium } from '@/models/weather';
import { fetchStadiums } from '../../airspace/fetchLayers';
import { type InputFile, withInputs } from '../../inputs';
import { airspacePart } from './airspace';
import type { DatabasePart } from './part';

const exportSchema = z.object({
  features: z.array(
    z.object({
      properties: z.object({
        GLOBAL_ID: z.string(),
        NAME: z.string().trim(),
        STATUS_CODE: z.string().nullish(),
      }),
      geometry: z.object({
        coordinates: z.tuple(
          [z.number().min(-180).max(180), z.number().min(-90).max(90)],
          z.number(),
        ),
      }),
    }),
  ),
  properties: z.object({ exceededTransferLimit: z.literal(false).optional() }).optional(),
});

async function readExport({ name, open }: InputFile): Promise<Stadium[]> {
  const body = await json(await open()).catch((cause: unknown) => {
    throw new Error(`${name} is cut short, or is not GeoJSON`, { cause });
  });
  const { data, error } = exportSchema.safeParse(body);
  if (error)
    throw new Error(
      `${name} is not a whole export of stadiums: see ${error.issues[0].path.join('.')}`,
    );
  // One that is still being built is kept, since it may open within the cycle.
  return data.features
    .filter(({ properties }) => !/closed|demolished/i.test(properties.STATUS_CODE ?? ''))
    .map(
      ({
        properties,
        geometry: {
          coordinates: [lon, lat],
        },
      }) => ({ id: properties.GLOBAL_ID, name: properties.NAME, lat, lon }),
    );
}

export const stadiumsPart: DatabasePart = {
  name: 'Stadiums',
  schema: `
CREATE TABLE stadiums (
  id TEXT PRIMARY KEY, name TEXT NOT NULL, lat REAL NOT NULL, lon REAL NOT NULL
) WITHOUT ROWID;`,
  source: { ...airspacePart.source!, fetch: fetchStadiums },
  // A floor, not a count: major league baseball and the NFL alone have 60.
  nationalCounts: { stadiums: 100 },
  async read(path) {
    const lists = await withInputs(
      path,
      (files) =>
        Promise.all(files.filter(({ name }) => /stadium.*json$/i.test(name)).map(readExport)),
      { recursive: false },
    );
    if (lists.length === 0)
      console.error(`${path} has no Stadiums.geojson, so no stadium will be drawn`);
    return {
      tables: { stadiums: [...new Map(lists.flat().map((one) => [one.id, one])).values()] },
    };
  },
};
