import { useCallback, type ReactNode } from 'react';
import { usePosition } from '@/hooks/usePosition';
import type { Point } from '@/models/geo';
import { TAXI_WINGSPAN_PT } from '@/services/plates/pageFit';
import { isOnPlanView } from '@/utils/platePlacement';
import { ApproachLayer } from '../../approaches/ApproachLayer';
import { useIsLoadedFrom } from '../../approaches/useIsLoadedFrom';
import { OwnshipLayer } from '../../surface/OwnshipLayer';
import { InkLayer } from '../../tools/ink/InkLayer';
import { PressLayer } from '../../tools/press/PressLayer';
import type { ShownPage } from './shownPage';
import type { PageModes } from './usePageModes';

function PageOwnship({ plate, page }: ShownPage): ReactNode {
  const isDiagram = plate.category === 'diagram';
  return (
    <OwnshipLayer
      position={usePosition()}
      within={page.placement}
      trackMinutes={isDiagram ? 0 : 1}
      size={isDiagram ? TAXI_WINGSPAN_PT : undefined}
    />
  );
}

/** What is drawn over the print: the approach, notes, measurements and the airplane. */
export function PageMarks({ shown, modes }: { shown: ShownPage; modes: PageModes }): ReactNode {
  const { placement } = shown.page;
  const isLoaded = useIsLoadedFrom(shown.plate);
  const isToScale = useCallback(
    (point: Point) => placement !== null && isOnPlanView(placement, point),
    [placement],
  );
  return (
    <>
      {isLoaded && placement && <ApproachLayer placement={placement} />}
      <InkLayer onPaper drawing={shown.notes.drawing} inking={modes.inking} />
      <PressLayer session={modes.session} isToScale={isToScale} />
      {modes.airplaneOnPage && <PageOwnship {...shown} />}
    </>
  );
}
