import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { PickedFile } from '@/models/documents';
import { errorMessage } from '@/utils/errorMessage';
import { formatBytes } from '@/utils/format';
import { readXml, type XmlElement } from '@/utils/xml';
import type { FilePlaces } from './filePlaces';
import { readGarmin } from './garmin';
import { readGpx } from './gpx';

/** Ten times a plan of 300 points. */
export const MAX_ROUTE_FILE_BYTES = 1e6;

const NOT_A_ROUTE = 'This is not a Garmin .fpl or a GPX file';

function rootOf(text: string): XmlElement {
  if (!/<(\w+:)?(gpx|flight-plan)\b/i.test(text)) throw new Error(NOT_A_ROUTE);
  try {
    return readXml(text);
  } catch (error) {
    const line = parseInt(errorMessage(error), 10);
    throw new Error(`The file is damaged or cut short at line ${line}`, { cause: error });
  }
}

/** Tells the format by what the file holds, whatever its name. Throws with the cause. */
export function readRouteFile({ size, bytes }: PickedFile): FilePlaces {
  if (!bytes) {
    const most = formatBytes(MAX_ROUTE_FILE_BYTES);
    throw new Error(`A route file may be up to ${most}, and this is ${formatBytes(size)}`);
  }
  const root = rootOf(legacyHookDecode(bytes));
  if (root.name === 'flight-plan') return readGarmin(root);
  if (root.name === 'gpx') return readGpx(root);
  throw new Error(NOT_A_ROUTE);
}
