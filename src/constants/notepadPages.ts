import type { NotepadPage } from '@/models/drawings';

/** In a page's own units, which its ink is stored in. A wider screen shows more paper at the right. */
export const PAGE_SIZE = { height: 560, leastWidth: 290 };

export const PAGE_NAMES: Record<NotepadPage, string> = {
  blank: 'Blank',
  clearance: 'Clearance',
  atis: 'ATIS',
};

/** In the order in which each is read out. Stored ink lies on these rows, so they cannot move. */
export const PAGE_ROWS: Record<NotepadPage, [heading: string, height: number][]> = {
  blank: [],
  clearance: [
    ['Cleared to', 85],
    ['Route', 190],
    ['Altitude', 105],
    ['Frequency', 90],
    ['Transponder', 90],
  ],
  atis: [
    ['Information, time', 65],
    ['Wind', 65],
    ['Visibility', 60],
    ['Sky', 75],
    ['Temperature, dew point', 65],
    ['Altimeter', 65],
    ['Approach, runway', 75],
    ['Remarks', 90],
  ],
};
