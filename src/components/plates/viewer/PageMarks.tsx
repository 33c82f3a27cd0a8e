import { useCallback, type ReactNode } from 'react';
import { usePosition } from '@/hooks/usePosition';
import type { Point } from '@/models/geo';
import { isOnPlanView } from '@/utils/platePlacement';
import { OwnshipLayer } from '../../surface/OwnshipLayer';
import { useSurfaceTouch } from '../../surface/surfaceHooks';
import { InkLayer } from '../../tools/ink/InkLayer';
import { PressLayer } from '../../tools/press/PressLayer';
import type { ShownPage } from './shownPage';
import type { PageModes } from './usePageModes';

function PageOwnship({ plate, page }: ShownPage): ReactNode {
  return (
    <OwnshipLayer
      position={usePosition()}
      within={page.placement}
      trackMinutes={plate.category === 'diagram' ? 0 : 1}
    />
  );
}

/** What is drawn over the print: notes, measurements and the airplane. */
export function PageMarks({ shown, modes }: { shown: ShownPage; modes: PageModes }): ReactNode {
  const { placement } = shown.page;
  const isToScale = useCallback(
    (point: Point) => placement !== null && isOnPlanView(placement, point),
    [placement],
  );
  useSurfaceTouch('plate', { onPan: () => modes.setFollowing(false) });
  return (
    <>
      <InkLayer drawing={shown.notes.drawing} inking={modes.inking} />
      <PressLayer session={modes.session} isToScale={isToScale} />
      {modes.airplaneOnPage && <PageOwnship {...shown} />}
    </>
  );
}
