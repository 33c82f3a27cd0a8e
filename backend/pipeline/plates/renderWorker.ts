import type { PlateCategory, PlatePage } from '@/models/plates';
import type { SurveyedAirport } from '../database/nasr/survey';
import { placePage } from '../georef/placePage';
import { airportHeadings } from './airportHeadings';
import { encodePage } from './pageImage';
import { readLinework } from './pdf/linework';
import { pageText, readPages, renderPage } from './pdf/pdfium';

export interface RenderTask {
  pdf: Uint8Array;
  category: PlateCategory;
  /** Needed to place a diagram. */
  airport?: SurveyedAirport;
}

export interface RenderedPage extends Omit<PlatePage, 'imagePath'> {
  png: Uint8Array;
  /** Why an approach or a diagram has no placement. */
  reason?: string;
  /** In a file of many airports, those that have an entry on this page. */
  headings?: string[];
}

const TO_SCALE: PlateCategory[] = ['approach', 'diagram'];

const OF_MANY_AIRPORTS: PlateCategory[] = [
  'takeoffMinimums',
  'alternateMinimums',
  'radarMinimums',
  'hotSpots',
  'landAndHoldShort',
];

export default async function renderPdf(task: RenderTask): Promise<RenderedPage[]> {
  const { category, airport } = task;
  const pdf = Buffer.from(task.pdf);
  const pages = await readPages(pdf, (page, index) => ({
    widthPt: page.widthPt,
    heightPt: page.heightPt,
    ...renderPage(page, encodePage),
    headings: OF_MANY_AIRPORTS.includes(category) ? airportHeadings(pageText(page)) : undefined,
    linework:
      index === 0 && TO_SCALE.includes(category)
        ? readLinework(page, category === 'diagram')
        : null,
  }));
  return Promise.all(
    pages.map(async ({ linework, ...page }) => ({
      ...page,
      ...(linework
        ? await placePage(pdf, linework, category === 'diagram' ? { airport } : null)
        : { placement: null }),
    })),
  );
}
