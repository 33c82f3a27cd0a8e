import type { Placement } from '@/models/plates';
import { errorMessage } from '@/utils/errorMessage';
import type { SurveyedAirport } from '../database/nasr/survey';
import type { Linework } from '../plates/pdf/linework';
import { readEmbedded } from './embedded';
import { findFrame } from './grid';
import { findDiagramArea, findPlanView } from './mapArea';
import { placeDiagram } from './placeDiagram';

export interface Placed {
  placement: Placement | null;
  /** Why there is no placement. */
  reason?: string;
}

/** Null for a page known to be an approach. */
type AsDiagram = { airport: SurveyedAirport | undefined } | null;

async function place(pdf: Buffer, linework: Linework, diagram: AsDiagram): Promise<Placement> {
  const embedded = await readEmbedded(pdf);
  const planView = embedded && findPlanView(linework.strokes);
  if (planView) return { ...embedded, ...planView };
  if (!diagram) {
    throw new Error(
      embedded
        ? 'its plan view cannot be told from its profile'
        : 'the FAA has not georeferenced it',
    );
  }

  const frame = findFrame(linework.strokes);
  if (!frame) throw new Error('it has no frame round a map');
  const transform = embedded ?? (diagram.airport && placeDiagram(linework, frame, diagram.airport));
  if (!transform) throw new Error('its airport is not in the NASR tables');
  return { ...transform, ...findDiagramArea(linework, frame, transform) };
}

/** Whatever goes wrong, the page stays usable: it only shows no position. */
export function placePage(pdf: Buffer, linework: Linework, diagram: AsDiagram): Promise<Placed> {
  return place(pdf, linework, diagram).then(
    (placement) => ({ placement }),
    (error: unknown) => ({ placement: null, reason: errorMessage(error) }),
  );
}
