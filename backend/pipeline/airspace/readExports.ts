import { JSONParser } from '@streamparser/json';
import { z } from 'zod';
import type { AirspaceLayer } from '@/models/airspace';
import { errorMessage } from '@/utils/errorMessage';
import { withInputs, type InputFile } from '../inputs';
import { classify, featureSchema, type AirspaceFeature } from './features';

const anyFeature = z.object({ properties: z.record(z.string(), z.unknown()) });

/** One feature at a time, since the FAA's class export is longer than a string can be. */
async function eachFeature({ open }: InputFile, take: (feature: unknown) => void): Promise<void> {
  const parser = new JSONParser({
    paths: ['$.features.*', '$.error', '$.properties.exceededTransferLimit'],
    keepStack: false,
  });
  parser.onValue = ({ key, value }) => {
    if (typeof key === 'number') take(value);
    else if (key === 'error') throw new Error("it holds the server's error, not airspace");
    else if (value) throw new Error('it is only one page of a longer reply');
  };
  for await (const chunk of await open()) parser.write(chunk);
  if (!parser.isEnded) throw new Error('it is cut short');
}

/** Reads the GeoJSON files that lie directly in a folder. Gives the layers that they hold. */
export function readExports(
  path: string,
  take: (feature: AirspaceFeature) => void,
): Promise<AirspaceLayer[]> {
  const layers = new Set<AirspaceLayer>();
  const firstFiles = new Map<string, InputFile>();

  function add(file: InputFile, value: unknown): void {
    const fields = anyFeature.safeParse(value).data?.properties;
    const sort = fields && classify(fields);
    if (!sort) return;
    const { data, error } = featureSchema.safeParse(value);
    if (error) throw new Error(`${fields.NAME} has a bad ${error.issues[0].path.join('.')}`);
    const first = firstFiles.get(data.properties.GLOBAL_ID) ?? file;
    if (first !== file) throw new Error(`${fields.NAME} is also in ${first.name}: keep only one`);
    firstFiles.set(data.properties.GLOBAL_ID, file);
    layers.add(sort.layer);
    take({ ...data, kind: sort.kind });
  }

  const readAll = async (files: InputFile[]): Promise<AirspaceLayer[]> => {
    for (const file of files.filter(({ name }) => /\.(geo)?json$/i.test(name))) {
      await eachFeature(file, (value) => add(file, value)).catch((cause: unknown) => {
        throw new Error(`${file.name}: ${errorMessage(cause)}`, { cause });
      });
    }
    if (layers.size === 0) throw new Error(`${path} has no GeoJSON export of the FAA's airspace`);
    return [...layers];
  };
  return withInputs(path, readAll, { recursive: false });
}
