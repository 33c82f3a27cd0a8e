import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createPlateLibrary } from '@/services/plateLibrary/plateLibrary';
import { airportHeadings } from '../../../backend/pipeline/plates/airportHeadings';
import { buildPlates } from '../../../backend/pipeline/plates/buildPlates';
import { pageText, readPages } from '../../../backend/pipeline/plates/pdf/pdfium';
import { openPhone } from '../../../dev/node/phone';
import { scratchFolder } from '../../support/commands';
import { writeInputs } from '../../support/elevation';
import { latin1Csv, nasrCut, realText, saveTables } from '../../support/nasrTables';
import { describeOnRealData, realData } from '../../support/realData';

const SAN_DIEGO = { faaId: 'SAN', state: 'CA', lat: 32.73, lon: -117.19 };
const ALTON = { faaId: 'ALN', state: 'IL', lat: 38.89, lon: -90.05 };

// Page numbers and counts are poppler's.
describeOnRealData("the FAA's books of many airports", () => {
  test.each([
    ['2603/SW3TO', { LGB: 12, SAN: 25 }],
    ['2611/SW4TO', { LAS: 18, TUS: 41 }],
    ['2603/SW3ALT', { BUR: 1, LGB: 3, SAN: 4, VNY: 5 }],
    ['2413/SW3RAD', { KNFG: 1, KNZY: 3 }],
    ['2607/SW3LAHSO', { BUR: 1, LGB: 1 }],
  ])('in %s, each airport is found on its first page', async (name, expected) => {
    const pdf = readFileSync(realData('procedures/minimums', `${name}.PDF`));
    const pages = await readPages(pdf, (page) => airportHeadings(pageText(page)));
    for (const [ident, page] of Object.entries(expected)) {
      expect(pages.findIndex((headings) => headings.includes(ident)) + 1).toBe(page);
    }
  });

  test("the Chart Supplement's entries are whole, and hot spots open at the airport", async () => {
    const folder = scratchFolder();
    const [metafile] = writeInputs(folder.path, {
      'metafile.xml': realText('procedures/index/d-tpp_Metafile-2413.xml.gz')
        .replace(/<airport_name (?![^>]*apt_ident="(SAN|ALN)").*?<\/airport_name>/gs, '')
        .replace('12/26/24', '03/19/26')
        .replace('01/23/25', '04/16/26'),
      ...saveTables(nasrCut(/"(SAN|ALN)"/), (rows) => latin1Csv(rows)),
    });
    const out = join(folder.path, 'out');
    const { failures } = await buildPlates({
      metafile,
      nasr: dirname(metafile),
      pdfs: realData('procedures/minimums/2607'),
      supplement: realData('procedures/supplement'),
      out,
    });
    expect(failures).toEqual([]);

    const phone = await openPhone({ packagesDir: out });
    const library = createPlateLibrary(phone);
    const plateOf = async (airport, category) =>
      (await library.platesOf(airport)).plates.find((plate) => plate.category === category);
    // Two pages and a notice; and a page in each of two states' books.
    expect((await plateOf(SAN_DIEGO, 'supplement')).pages).toHaveLength(3);
    expect(await plateOf(ALTON, 'supplement')).toMatchObject({
      missingFiles: 0,
      pages: Array(2).fill({ widthPt: 405, heightPt: 612 }),
    });
    expect(await plateOf(SAN_DIEGO, 'hotSpots')).toMatchObject({ openAt: 1 });
    await phone.remove();
    folder.remove();
  });
});
