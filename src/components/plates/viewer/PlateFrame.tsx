import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { MAP_CONTROL_TEXT_SCALE, PANEL, SIDEWAYS_CARD_WIDTH, TARGET } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useFlightView } from '@/hooks/useFlightView';
import { useFloatingMargins, usePanelLayout } from '@/hooks/usePanelLayout';
import type { PlateMark } from '@/models/plateBookmarks';
import type { LibraryPlate } from '@/services/plateLibrary/plateLibrary';
import type { ControlLayout } from '@/utils/clearSpace';
import { AlertSlot } from '../../common/AlertSlot';
import { ChartArea, ControlLayer } from '../../common/ControlLayer';
import { TextScaleLimit } from '../../common/Text';
import { Through } from '../../common/Through';
import { ToastView } from '../../common/ToastView';
import type { SurfaceHandle } from '../../surface/createSurface';
import { PlateHeader } from './PlateHeader';

const ONE_ROW_MIN_WIDTH = 700;

interface PlateFrameProps {
  surface: SurfaceHandle;
  mark: PlateMark;
  plate: LibraryPlate | null;
  status: ReactNode;
  notam: ReactNode;
  pins: ReactNode;
  approach: ReactNode;
  toolbar: ReactNode;
  inkTools: ReactNode;
  card: ReactNode;
  onMeasure: (layout: ControlLayout) => void;
  /** Shown where the page would be. */
  children: ReactNode;
}

/** The bars round a plate. What comes and goes floats over the page, and so never refits it. */
export function PlateFrame(props: PlateFrameProps): ReactNode {
  const { surface, mark, plate, status, pins, toolbar, inkTools, card } = props;
  const { form, margin } = usePanelLayout();
  const margins = useFloatingMargins();
  const { sideBySide } = useFlightView();
  const isWide = useStore(surface.viewStore, ({ view }) => view.width >= ONE_ROW_MIN_WIDTH);
  const sideways = form === 'sideways';
  const inOneRow = sideways || isWide;
  const sharesRow = isWide && !sideways;
  // Print is small, so the page also takes the side margins.
  const bleed = { marginLeft: -margin, marginRight: sideways ? 0 : -margin };
  const cardWidth = sideways ? SIDEWAYS_CARD_WIDTH : PANEL.maxWidth;

  return (
    <TextScaleLimit value={MAP_CONTROL_TEXT_SCALE}>
      <ControlLayer style={[styles.fill, styles.row, margins]} onMeasure={props.onMeasure}>
        <Through style={styles.fill}>
          <PlateHeader mark={mark} plate={plate} inOneRow={inOneRow} />
          <Through style={[styles.status, styles.shared]}>
            <Through style={styles.fill}>{status}</Through>
            {inOneRow && props.approach}
          </Through>
          <Through style={styles.fill}>
            <ChartArea style={[styles.fill, bleed]}>{props.children}</ChartArea>
            <Through style={styles.floating}>
              {!sideBySide && <AlertSlot style={styles.alerts} />}
              {props.notam}
              <Through style={styles.fill} />
              {!sideBySide && <ToastView />}
              {inkTools}
              {card && <Through style={[styles.card, { maxWidth: cardWidth }]}>{card}</Through>}
            </Through>
          </Through>
          <Through style={sharesRow && styles.row}>
            <Through style={[styles.shared, sharesRow && styles.fill]}>
              <Through style={styles.fill}>{pins}</Through>
              {!inOneRow && props.approach}
            </Through>
            {!sideways && <Through style={sharesRow && styles.wideToolbar}>{toolbar}</Through>}
          </Through>
        </Through>
        {sideways && <Through style={styles.atBottom}>{toolbar}</Through>}
      </ControlLayer>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: 6 },
  status: { minHeight: TARGET },
  shared: { flexDirection: 'row', alignItems: 'flex-start' },
  floating: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-start',
    gap: space.xs,
    paddingBottom: space.xs,
  },
  alerts: { width: '100%', maxWidth: PANEL.maxWidth },
  card: { flexShrink: 1, width: '100%' },
  atBottom: { justifyContent: 'flex-end' },
  wideToolbar: { width: 400 },
});
