import { basename, dirname } from 'node:path';
import { KIND_NAMES } from '@/constants/packageKinds';
import type { Edition } from '@/utils/cycles';
import { changeoverOn } from '../chart/chartDates';
import { buildDatabase } from '../database/buildDatabase';
import { withNasr } from '../database/nasr/tables';
import { publishedIn, type Run, type Step } from './run';
import { trying } from './sourceCache';
import { nasrUrl, OBSTACLES_URL, OURAIRPORTS_URLS } from './sourceUrls';

async function checkDate(nasr: string, { effectiveAt }: Edition): Promise<void> {
  let day = '';
  await withNasr(nasr, ({ read }) =>
    read('APT_BASE', ['EFF_DATE'], (row) => (day ||= row.EFF_DATE)),
  );
  if (changeoverOn(day) !== Date.parse(effectiveAt)) {
    throw new Error(`${basename(nasr)} holds the tables of ${day}, so it was not published`);
  }
}

export function databaseStep({ out, edition, sources, say }: Run): Step {
  const { cycle } = edition;
  return {
    name: KIND_NAMES.database,
    async work() {
      if (publishedIn(out).some((other) => other.kind === 'database' && other.cycle === cycle)) {
        return [];
      }
      const nasr = await sources.fetch(nasrUrl(edition), edition);
      const dof = await sources.fetch(OBSTACLES_URL, edition);
      const foreign = await sources.fetchExisting('OurAirports', OURAIRPORTS_URLS, edition);
      const ourairports =
        foreign.length === OURAIRPORTS_URLS.length ? dirname(foreign[0]) : undefined;
      if (!ourairports) say("OurAirports was not found, so only the FAA's airports are read");

      return trying([nasr, dof, ...foreign], async () => {
        await checkDate(nasr, edition);
        return [await buildDatabase({ nasr, dof, ourairports, out, refuseShrinking: true })];
      });
    },
  };
}
