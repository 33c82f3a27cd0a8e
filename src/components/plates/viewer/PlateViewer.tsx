import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAirport } from '@/hooks/useAirport';
import { useBackButton } from '@/hooks/useBackButton';
import { usePanelLayout } from '@/hooks/usePanelLayout';
import { useServices } from '@/hooks/useServices';
import type { PlateMark } from '@/models/plateBookmarks';
import { pageProjection } from '@/utils/platePlacement';
import { PlateApproachControls } from '../../approaches/PlateApproachControls';
import { ClosureLayer } from '../../runways/ClosureLayer';
import { createSurface, UNSIZED_PAGE } from '../../surface/createSurface';
import { Surface } from '../../surface/Surface';
import { useControlLayout } from '../../surface/useControlLayout';
import { InkTools } from '../../tools/ink/InkTools';
import { SessionCard } from '../../tools/press/SessionCard';
import { usePageImage } from '../usePageImage';
import { PageCamera } from './PageCamera';
import { PageLayer } from './PageLayer';
import { PageMarks } from './PageMarks';
import { PinRow } from './PinRow';
import { PlateFrame } from './PlateFrame';
import { PlateNotamBanner } from './PlateNotams';
import { PlateStatus } from './PlateStatus';
import { PlateToolbar } from './PlateToolbar';
import { PlateTrouble } from './PlateTrouble';
import { printedBox } from './printedBox';
import { usePageModes } from './usePageModes';

export function PlateViewer({ mark, onShow }: { mark: PlateMark; onShow: boolean }): ReactNode {
  const { views, opened, notes } = useServices().plates;
  const [surface] = useState(() => createSurface(UNSIZED_PAGE));
  const [layout, onMeasure] = useControlLayout(surface);
  const plate = useStore(opened, (held) => held.plate);
  const pageIndex = useStore(views.store, () => (plate ? views.of(plate).pageIndex : 0));
  const page = plate?.pages[pageIndex];
  const ground = useMemo(() => (page?.placement ? pageProjection(page.placement) : null), [page]);
  const image = usePageImage(plate, pageIndex);
  const modes = usePageModes(page, plate?.category === 'diagram');
  const hasCard = useStore(modes.session.store, ({ points }) => points.length > 0);
  const shown = useMemo(
    () => (plate && page ? { plate, page, pageIndex, notes: notes.on(plate, pageIndex) } : null),
    [notes, plate, page, pageIndex],
  );
  const isDrawn = shown !== null && image.status === 'ready';
  const pixels = isDrawn ? image.value : null;
  const print = useMemo(() => page && pixels && printedBox(page, pixels), [page, pixels]);
  const airport = useAirport(mark.airport.ident);
  const field = airport.status === 'ready' ? airport.value : null;
  const sideways = usePanelLayout().form === 'sideways';

  useBackButton(hasCard ? modes.session.clear : modes.inking ? () => modes.setInking(false) : null);

  return (
    <View aria-hidden={!onShow} style={styles.viewer}>
      <Surface surface={surface} label={`Plate ${mark.name}`} ground={ground} visible={onShow}>
        {isDrawn && print && layout && (
          <>
            <PageCamera shown={shown} modes={modes} print={print} layout={layout} />
            <PageLayer page={shown.page} image={image.value} />
            {field && shown.plate.category === 'diagram' && <ClosureLayer field={field} />}
            <PageMarks shown={shown} modes={modes} />
          </>
        )}
      </Surface>
      {onShow && (
        <PlateFrame
          surface={surface}
          mark={mark}
          plate={plate}
          status={<PlateStatus mark={mark} shown={shown} />}
          notam={plate && field && <PlateNotamBanner plate={plate} field={field} />}
          pins={<PinRow mark={mark} shown={shown} />}
          approach={
            plate && <PlateApproachControls plate={plate} airport={mark.airport} field={field} />
          }
          toolbar={
            <PlateToolbar
              inOneRow={!sideways}
              mark={mark}
              shown={isDrawn ? shown : null}
              modes={modes}
            />
          }
          inkTools={shown && modes.inking && <InkTools drawing={shown.notes.drawing} />}
          card={hasCard && <SessionCard session={modes.session} />}
          onMeasure={onMeasure}
        >
          {!isDrawn && (
            <PlateTrouble mark={mark} failure={image.status === 'failed' ? image.message : null} />
          )}
        </PlateFrame>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, overflow: 'hidden', userSelect: 'none' } });
