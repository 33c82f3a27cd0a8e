type Row = Partial<Record<string, string>>;

const LANDING_SITE = /PORT$|^SEAPLANE BASE$|^ULTRALIGHT$/;

/** A spreadsheet saves the site number "02187." as 2187. */
const asNumber = (siteNo: string): number => Number(siteNo.replace(',', '.'));

/**
 * Gives a check that a row's facility is in APT_BASE, and a runway end's runway in APT_RWY, which
 * must be read in that order. It respells SITE_NO as APT_BASE has it, so that readers join on text.
 */
export function joinChecker(): (table: string, row: Row) => boolean {
  const spellings = new Map<string, string>();
  const idents = new Set<string | undefined>();
  const runways = new Set<string>();

  return (table, row) => {
    const { SITE_NO: siteNo, SITE_TYPE_CODE: type } = row;
    if (table === 'FRQ') {
      return idents.has(row.SERVICED_FACILITY) || !LANDING_SITE.test(row.SERVICED_SITE_TYPE ?? '');
    }
    // A radar room or a weather station may be at no field.
    if (!siteNo) return !table.startsWith('APT_') || siteNo === undefined;

    const [exact, numeric] = [`${type} "${siteNo}"`, `${type} ${asNumber(siteNo) || siteNo}`];
    if (table === 'APT_BASE') {
      spellings.set(exact, siteNo).set(numeric, siteNo);
      idents.add(row.ARPT_ID);
    }
    row.SITE_NO = spellings.get(exact) ?? spellings.get(numeric);
    const runway = `${type} ${row.SITE_NO} ${row.RWY_ID}`;
    if (table === 'APT_RWY') runways.add(runway);
    return row.SITE_NO !== undefined && (table !== 'APT_RWY_END' || runways.has(runway));
  };
}
