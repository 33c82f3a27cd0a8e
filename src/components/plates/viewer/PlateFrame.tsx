import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { MAP_CONTROL_TEXT_SCALE, PANEL, SIDEWAYS_CARD_WIDTH } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useClearArea } from '@/hooks/useClearArea';
import { useFlightView } from '@/hooks/useFlightView';
import { useFloatingMargins, usePanelLayout } from '@/hooks/usePanelLayout';
import type { Box } from '@/models/camera';
import type { MapAlert } from '@/models/mapAlert';
import type { PlateMark } from '@/models/plateBookmarks';
import type { LibraryPlate } from '@/services/plateLibrary/plateLibrary';
import { TextScaleLimit } from '../../common/Text';
import { Through } from '../../common/Through';
import { ToastView } from '../../common/ToastView';
import { AlertSlot } from '../../alerts/AlertSlot';
import type { SurfaceHandle } from '../../surface/createSurface';
import { PlateHeader } from './PlateHeader';

const ONE_ROW_HEADER_MIN_WIDTH = 700;
const SIDE_COLUMN_WIDTH = 248;

// These are worth covering print for. The chips say when there is no position.
const URGENT: MapAlert['kind'][] = ['traffic', 'obstacle', 'autopilot', 'deviceLost'];

interface PlateFrameProps {
  surface: SurfaceHandle;
  mark: PlateMark;
  plate: LibraryPlate | null;
  atSides: boolean;
  status: ReactNode;
  pins: ReactNode;
  toolbar: ReactNode;
  inkTools: ReactNode;
  /** Takes the place of the pins, and upright of the toolbar too. */
  card: ReactNode;
  onClearArea: (area: Box) => void;
  /** Shown where the page would be. */
  children: ReactNode;
}

/** The bars round a plate: above and below it, or on a wide screen left and right of it. */
export function PlateFrame(props: PlateFrameProps): ReactNode {
  const { surface, mark, plate, atSides, status, pins, toolbar, inkTools, card } = props;
  const isLarge = usePanelLayout().form === 'large';
  const margins = useFloatingMargins();
  const { sideBySide } = useFlightView();
  const isWide = useStore(surface.viewStore, ({ view }) => view.width >= ONE_ROW_HEADER_MIN_WIDTH);

  // Print is small, so upright the page also takes the side margins.
  const bleed = atSides ? 0 : space.md;
  const measure = useClearArea(Boolean(card), (area) =>
    props.onClearArea({ ...area, x: area.x - bleed, width: area.width + 2 * bleed }),
  );

  const header = (
    <PlateHeader
      mark={mark}
      plate={plate}
      shape={atSides ? 'narrow' : isWide ? 'oneRow' : 'twoRows'}
    />
  );
  const pageArea = (
    <Through style={styles.fill} onLayout={measure}>
      {props.children}
      <Through style={styles.alerts}>{!sideBySide && <AlertSlot kinds={URGENT} />}</Through>
      <Through style={styles.notices}>
        {!sideBySide && <ToastView />}
        {inkTools}
      </Through>
    </Through>
  );

  return (
    <TextScaleLimit value={MAP_CONTROL_TEXT_SCALE}>
      {atSides ? (
        <Through key="atSides" style={[styles.fill, styles.row, margins]}>
          <Through
            style={[
              styles.side,
              { width: card || isLarge ? SIDEWAYS_CARD_WIDTH : SIDE_COLUMN_WIDTH },
            ]}
          >
            <Through style={styles.head}>
              {header}
              {status}
            </Through>
            {card || pins}
          </Through>
          {pageArea}
          <Through style={styles.atBottom}>{toolbar}</Through>
        </Through>
      ) : (
        <Through style={[styles.fill, styles.head, margins]}>
          {header}
          {status}
          {pageArea}
          <Through style={[styles.foot, isWide && styles.row]}>
            {!card && <Through style={isWide && styles.fill}>{pins}</Through>}
            <Through style={[styles.foot, isWide && styles.wideFoot]}>{card || toolbar}</Through>
          </Through>
        </Through>
      )}
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: space.sm },
  head: { gap: space.xs },
  side: { maxWidth: '45%', justifyContent: 'space-between', gap: space.xs },
  atBottom: { justifyContent: 'flex-end' },
  alerts: { position: 'absolute', top: 0, width: '100%', maxWidth: PANEL.maxWidth, gap: space.xs },
  notices: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    gap: space.sm,
  },
  foot: { flexShrink: 1 },
  wideFoot: { width: PANEL.maxWidth },
});
