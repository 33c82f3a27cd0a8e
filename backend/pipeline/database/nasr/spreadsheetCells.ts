type Row = Partial<Record<string, string>>;
type Restore = (text: string, row: Row, column: string) => string;

const MONTHS = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');
const DAY_AND_MONTH = new RegExp(`^(\\d\\d)[-. ]+(${MONTHS.join('|')})$`, 'i');

/** A spreadsheet takes runway 01/19 for the 19th of January. */
function runwayIds(text: string): string {
  const [, day, month] = DAY_AND_MONTH.exec(text) ?? [];
  const ids = day
    ? `${MONTHS.indexOf(month.toUpperCase()) + 1}/${day}`
    : text.replace(/^(\d\d?\/\d\d)\/\d+$/, '$1');
  return ids.replace(/^\d(\/\d\d)?$/, '0$&');
}

const runwayEnd: Restore = (text, { RWY_ID = '' }) =>
  runwayIds(RWY_ID)
    .split('/')
    .find((id) => Number(id) === Number(text)) ?? text.toUpperCase();

/** No identifier is all digits. A spreadsheet saves both 0E0 and 0E8 as 0, so it cannot be restored. */
const identifier: Restore = (text, _, column) => {
  if (/^[\d.,]+(E\+\d+)?$/i.test(text)) {
    throw new Error(
      `${column} is "${text}": a spreadsheet took an identifier like 2E8 for a number. Import that column as text`,
    );
  }
  return text.toUpperCase();
};

/** The first match wins. */
const RESTORERS: [column: RegExp, restore: Restore][] = [
  [/^(ARPT_ID|SERVICED_FACILITY)$/, identifier],
  [/^RWY_ID$/, (text) => runwayIds(text).toUpperCase()],
  [/^ELEMENT$/, runwayIds],
  [/^RWY_END_ID$/, runwayEnd],
  [/^FREQ$/, (text) => text.replace(',', '.').toUpperCase()],
  // Codes are compared with capitals, where "o" for "O" would close an open field.
  [/_(CODE|ID|STATUS|FLAG|TYPES?|USE|AIRSPACE|HEMIS)$/, (text) => text.toUpperCase()],
];

/** Gives a function that puts a row's cells back as the FAA spells them. */
export function cellRestorer<Column extends string>(
  columns: readonly Column[],
): (row: Record<Column, string>) => void {
  const restorers = columns.flatMap((column) => {
    const restore = RESTORERS.find(([name]) => name.test(column))?.[1];
    return restore ? [{ column, restore }] : [];
  });
  return (row) => {
    for (const { column, restore } of restorers) row[column] = restore(row[column], row, column);
  };
}
