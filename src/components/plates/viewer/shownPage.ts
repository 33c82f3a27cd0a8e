import type { PlatePage } from '@/models/plates';
import type { LibraryPlate } from '@/services/plateLibrary/plateLibrary';
import type { PageNotes } from '@/services/plates/plateNotes';

export interface ShownPage {
  plate: LibraryPlate;
  page: PlatePage;
  pageIndex: number;
  notes: PageNotes;
}
