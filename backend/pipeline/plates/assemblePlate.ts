import { CATEGORY_FACTS } from '@/constants/plateCategories';
import type { Plate, PlatePage } from '@/models/plates';
import { geoRefOf } from '../georef/geoRef';
import type { Procedure } from './procedures';

export interface StoredPage {
  page: PlatePage;
  headings?: string[];
}

/** `files` holds the pages of each of the procedure's PDFs, or undefined for one that is lacking. */
export function assemblePlate(
  { pdfs: _, ...procedure }: Procedure,
  files: (StoredPage[] | undefined)[],
  icaoId: string | null,
): Plate {
  const stored = files.flatMap((file) => file ?? []);
  const isOurs = (ident: string): boolean => ident === procedure.airportIdent || ident === icaoId;
  const entry = stored.findIndex(({ headings }) => headings?.some(isOurs) ?? true);
  const pages = stored.map(({ page }) => ({
    ...page,
    // The amendment is printed in a margin, which the page's own digest leaves out.
    revision: [page.revision, procedure.amendment].filter(Boolean).join('/'),
  }));
  const first = pages.at(Math.max(0, entry));
  return {
    ...procedure,
    procType: CATEGORY_FACTS[procedure.category].procType,
    pages,
    openAt: entry < 0 ? null : entry,
    missingFiles: files.filter((file) => !file).length,
    imagePath: first?.imagePath ?? '',
    geoRef: first?.placement ? geoRefOf(first.placement, first.heightPt) : null,
  };
}
