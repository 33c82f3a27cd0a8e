import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { SIDEWAYS_CARD_WIDTH } from '@/constants/layout';
import { space } from '@/constants/theme';
import { usePanelLayout } from '@/hooks/usePanelLayout';
import { useServices } from '@/hooks/useServices';
import { MapApproachControls } from '../approaches/MapApproachControls';
import { MapPart } from '../common/MapPart';
import { Through } from '../common/Through';
import { ToastView } from '../common/ToastView';
import type { SurfaceHandle } from '../surface/createSurface';
import { TerrainLegend } from '../terrain/TerrainLegend';
import { DrawTools } from '../tools/DrawTools';
import { Compass } from './Compass';
import { Dock } from './Dock';
import { BUTTONS_MIN_LENGTH, MapButtons } from './MapButtons';
import { MapCard } from './MapCard';
import { MissingChart } from './MissingChart';
import { ScaleBar } from './ScaleBar';

interface LowerControlsProps {
  surface: SurfaceHandle;
  onOpen: (overlay: 'menu' | 'layers') => void;
}

/** Two stacks that grow up from the bottom corners: the dock or a card, and the buttons. */
export function LowerControls({ surface, onOpen }: LowerControlsProps): ReactNode {
  const { map } = useServices();
  const { form, panelWidth } = usePanelLayout();
  const card = useStore(map.store, (state) => state.card);
  const drawing = useStore(map.store, (state) => state.drawing);
  const sideways = form === 'sideways';
  const cardTakesDock = card !== null && form !== 'large';
  const cardTakesWidth = card !== null && form === 'upright';

  const missingChart = (
    <MapPart name="Chart finder">
      <MissingChart surface={surface} hidden={card !== null || drawing} />
    </MapPart>
  );
  const tools = (
    <>
      <MapPart name="Approach buttons">
        <MapApproachControls />
      </MapPart>
      <MapPart name="Drawing tools">{drawing && <DrawTools />}</MapPart>
    </>
  );
  const buttonRow = (
    <Through style={[styles.buttonRow, sideways && styles.atRight]}>
      {cardTakesDock && <Dock nearestOnly />}
      <MapButtons inOneRow onOpen={onOpen} />
    </Through>
  );
  const leftWidth = sideways ? SIDEWAYS_CARD_WIDTH : panelWidth;

  return (
    <Through style={[styles.corners, cardTakesWidth && styles.belowAirplane]}>
      <Through style={[styles.stack, form === 'upright' ? styles.fill : { width: leftWidth }]}>
        {!sideways && <ToastView />}
        {!sideways && missingChart}
        {!cardTakesDock && (
          <>
            <MapPart name="Terrain legend">{!card && <TerrainLegend />}</MapPart>
            <Through style={styles.gauges}>
              <Compass surface={surface} />
              <ScaleBar surface={surface} />
            </Through>
          </>
        )}
        {!sideways && tools}
        {cardTakesWidth && buttonRow}
        {card && (
          <Through style={styles.card}>
            <MapCard {...card} />
          </Through>
        )}
        {!cardTakesDock && <Dock />}
      </Through>
      {sideways ? (
        <Through style={[styles.stack, styles.fill, styles.right]}>
          <ToastView />
          {missingChart}
          {tools}
          {buttonRow}
        </Through>
      ) : (
        !cardTakesWidth && (
          <Through style={styles.atBottom}>
            <MapButtons inOneRow={false} onOpen={onOpen} />
          </Through>
        )
      )}
    </Through>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  corners: { flex: 1, flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  // Even a card that is drawn right up leaves this much chart.
  belowAirplane: { marginTop: 64 },
  stack: { flexShrink: 1, alignItems: 'flex-start', justifyContent: 'flex-end', gap: space.sm },
  right: { alignItems: 'flex-end', minWidth: BUTTONS_MIN_LENGTH },
  atBottom: { justifyContent: 'flex-end' },
  buttonRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    columnGap: space.xs,
    rowGap: space.sm,
  },
  atRight: { justifyContent: 'flex-end' },
  gauges: { flexDirection: 'row', alignItems: 'flex-end' },
  card: { flexShrink: 1, alignSelf: 'stretch' },
});
