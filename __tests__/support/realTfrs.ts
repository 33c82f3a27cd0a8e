import { readFileSync } from 'node:fs';
import { tfrListSchema, unreadNotam } from '../../backend/server/notams/tfrList';
import { readTfrXml } from '../../backend/server/notams/tfrXml';
import { realData } from './realData';

/** The national list of 3 November 2026. */
export function realTfrs() {
  const file = (name: string) => readFileSync(realData('feeds/tfr/2026-11-03', name), 'utf8');
  return tfrListSchema.parse(JSON.parse(file('exportTfrList.json'))).map((row) => ({
    ...unreadNotam(row, 0),
    ...readTfrXml(file(`detail_${row.notam_id.replace('/', '_')}.xml`)),
  }));
}
