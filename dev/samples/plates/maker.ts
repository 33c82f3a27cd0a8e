import type { LatLon } from '@/models/geo';
import type { Plate, PlateCategory, PlatePackageKind, PlatePage } from '@/models/plates';
import { editionInEffect } from '@/utils/cycles';
import { assemblePlate, type StoredPage } from '../../../backend/pipeline/plates/assemblePlate';
import { boundsOfAirports } from '../../../backend/pipeline/plates/buildPlates';
import { plateId, type Procedure } from '../../../backend/pipeline/plates/procedures';
import { publishPlateArchive } from '../../../backend/pipeline/plates/writePlateArchive';
import { COAST_CREDIT, sampleLand } from '../land/land';
import type { SampleMaker } from '../sampleMaker';
import { approachesAt } from './approaches';
import { AMENDMENT, drawApproach } from './approachPlate';
import { drawDiagram } from './diagram';
import { sampleField, type Field } from './field';
import { LAYOUTS } from './layouts';
import { createPress, type Drawing } from './page';
import { AIRPORTS_WITH_ROUTES, drawNarrative, drawRoute, ROUTES } from './routes';
import { drawMinimumsPage, drawSupplement, MINIMUMS } from './textPages';

type Print = (draw: Drawing) => PlatePage;

function plate(
  { faaId }: Field,
  category: PlateCategory,
  name: string,
  pages: StoredPage[],
  more?: Partial<Procedure>,
): Plate {
  const blank = { runway: null, amendment: null, amendedOn: null, pdfs: [] };
  return assemblePlate(
    { id: plateId(faaId, category, name), airportIdent: faaId, name, category, ...blank, ...more },
    [pages],
    null,
  );
}

function procedures(fields: Field[], seas: LatLon[][], print: Print): Plate[] {
  const approaches = fields.flatMap(approachesAt).map((approach) => {
    const page = print((pen) => drawApproach(pen, approach, seas));
    return plate(approach.field, 'approach', approach.title.toUpperCase(), [{ page }], {
      runway: approach.end.id,
      amendment: AMENDMENT,
    });
  });
  const routes = fields
    .filter(({ faaId }) => AIRPORTS_WITH_ROUTES.includes(faaId))
    .flatMap((field) =>
      ROUTES.map((route) => {
        const pages = [drawRoute, drawNarrative].map((draw) => ({
          page: print((pen) => draw(pen, route, field)),
        }));
        return plate(field, route.category, route.name, pages, { amendment: route.number });
      }),
    );
  const minimums = MINIMUMS.flatMap((book) => {
    const pages = [fields.slice(0, 2), fields.slice(2)].map((some) => ({
      page: print((pen) => drawMinimumsPage(pen, book, some)),
      headings: some.map(({ faaId }) => faaId),
    }));
    return fields.map((field) => plate(field, book.category, book.name, pages));
  });
  return [...approaches, ...routes, ...minimums];
}

export const platesMaker: SampleMaker = {
  name: 'plates',
  kinds: ['plates', 'diagrams'],
  sources: ['dev/samples/plates', 'dev/samples/land', 'dev/samples/obstacles'],
  async make(folder, now) {
    const { airfields, seas } = await sampleLand();
    const fields = airfields
      .filter(({ faaId }) => faaId in LAYOUTS)
      .map((airfield) => sampleField(airfield, now));
    const publish = (kind: PlatePackageKind, draw: (print: Print) => Plate[]): Promise<unknown> => {
      const edition = editionInEffect(kind, now);
      const facts = {
        kind,
        region: 'Washington',
        ...edition,
        bounds: boundsOfAirports(fields),
        credit: COAST_CREDIT,
      };
      return publishPlateArchive(folder, facts, async (addImage) =>
        draw(createPress(edition, addImage)),
      );
    };
    await publish('plates', (print) => procedures(fields, seas, print));
    await publish('diagrams', (print) =>
      fields.flatMap((field) => [
        plate(field, 'diagram', 'AIRPORT DIAGRAM', [
          { page: print((pen) => drawDiagram(pen, field, now)) },
        ]),
        plate(field, 'supplement', 'CHART SUPPLEMENT', [
          { page: print((pen) => drawSupplement(pen, field)) },
        ]),
      ]),
    );
  },
};
