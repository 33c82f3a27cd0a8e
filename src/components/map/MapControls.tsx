import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import { CHART_TARGET, MAP_CONTROL_TEXT_SCALE, SIDEWAYS_CARD_WIDTH } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useClearArea } from '@/hooks/useClearArea';
import { PanelCoverContext, useFloatingMargins, usePanelLayout } from '@/hooks/usePanelLayout';
import { useServices } from '@/hooks/useServices';
import type { Box } from '@/models/camera';
import type { InstalledPackage } from '@/models/packages';
import { TextScaleLimit } from '../common/Text';
import { Through } from '../common/Through';
import { ToastView } from '../common/ToastView';
import type { SurfaceHandle } from '../surface/createSurface';
import { TerrainLegend } from '../terrain/TerrainLegend';
import { AlertSlot } from '../alerts/AlertSlot';
import { Compass } from './Compass';
import { DataStrip } from './DataStrip';
import { Dock } from './Dock';
import { MapButtons } from './MapButtons';
import { MapCard } from './MapCard';
import { MapPart } from '../common/MapPart';
import { MissingChart } from './MissingChart';
import { ScaleBar } from './ScaleBar';
import { StatusChips } from './StatusChips';

const BUTTONS_LENGTH = 5 * CHART_TARGET + 4 * space.sm;
const ONE_ROW_STRIP_MIN_WIDTH = 800;
const NARROW_WIDTH = 370;
const NOTICE_MAX_WIDTH = 480;

interface MapControlsProps {
  surface: SurfaceHandle;
  unreadable: InstalledPackage[];
  /** The part of the screen that the strip and the dock leave clear. */
  onClearArea: (area: Box) => void;
}

/** All that floats over the chart, in one flex layout, so that nothing covers anything else. */
export function MapControls({ surface, unreadable, onClearArea }: MapControlsProps): ReactNode {
  const { form, panelWidth } = usePanelLayout();
  const panelCover = useContext(PanelCoverContext);
  const frame = useFloatingMargins(panelCover);
  const card = useStore(useServices().map.store, (state) => state.card);
  const windowWidth = useWindowDimensions().width;
  const width = (useStore(surface.viewStore, ({ view }) => view.width) || windowWidth) - panelCover;
  const [roomForColumn, setRoomForColumn] = useState(true);
  const sideways = form === 'sideways';
  const buttonsInRow = sideways || (form === 'upright' && !roomForColumn);
  const reportClearArea = useClearArea(card !== null, onClearArea);

  function measureClearArea(event: LayoutChangeEvent): void {
    const { layout } = event.nativeEvent;
    if (layout.width > 0) setRoomForColumn(layout.height >= BUTTONS_LENGTH);
    reportClearArea(event);
  }

  const buttons = <MapButtons inOneRow={buttonsInRow} />;
  const foot = (
    <Through
      style={[
        styles.foot,
        form !== 'upright' && { width: sideways ? SIDEWAYS_CARD_WIDTH : panelWidth },
      ]}
    >
      {card ? <MapCard {...card} /> : <Dock />}
    </Through>
  );
  const gauges = !(card && buttonsInRow) && (
    <Through style={styles.gauges}>
      <MapPart name="Terrain legend">{!card && <TerrainLegend />}</MapPart>
      <Through style={sideways ? styles.gaugeRow : styles.gauges}>
        <Compass surface={surface} />
        <ScaleBar surface={surface} />
      </Through>
    </Through>
  );
  const notices = (
    <Through style={styles.notices}>
      <MapPart name="Chart finder">{!card && <MissingChart surface={surface} />}</MapPart>
      <Through style={styles.toast}>
        <ToastView />
      </Through>
    </Through>
  );

  return (
    <TextScaleLimit value={MAP_CONTROL_TEXT_SCALE}>
      <Through style={[styles.fill, frame]}>
        <Through style={[styles.head, form === 'large' && styles.clearOfButtons]}>
          <DataStrip
            inOneRow={sideways || width >= ONE_ROW_STRIP_MIN_WIDTH}
            small={sideways || width < NARROW_WIDTH}
          />
          <Through style={sideways ? styles.alertsInRow : styles.alerts}>
            <MapPart name="Alerts">
              <AlertSlot style={sideways && styles.besideChips} />
            </MapPart>
            <StatusChips surface={surface} unreadable={unreadable} />
          </Through>
        </Through>
        {sideways ? (
          <Through style={styles.middle} onLayout={measureClearArea}>
            <Through style={styles.leftColumn}>
              {gauges}
              {foot}
            </Through>
            <Through style={[styles.fill, styles.rightColumn]}>
              {notices}
              {buttons}
            </Through>
          </Through>
        ) : (
          <>
            <Through style={styles.middle} onLayout={measureClearArea}>
              <Through style={styles.fill}>
                {notices}
                {gauges}
                {buttonsInRow && buttons}
              </Through>
              {form === 'upright' && !buttonsInRow && (
                <Through style={styles.atBottom}>{buttons}</Through>
              )}
            </Through>
            {foot}
          </>
        )}
        {form === 'large' && (
          <Through style={[styles.corner, { top: frame.paddingTop, right: frame.paddingRight }]}>
            {buttons}
          </Through>
        )}
      </Through>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, gap: space.sm },
  head: { gap: space.sm },
  clearOfButtons: { marginRight: 2 * (CHART_TARGET + space.sm) },
  alerts: { gap: space.xs, maxWidth: NOTICE_MAX_WIDTH },
  alertsInRow: { flexDirection: 'row', gap: space.sm },
  besideChips: { width: '48%' },
  middle: { flex: 1, flexDirection: 'row', gap: space.sm, minHeight: CHART_TARGET },
  leftColumn: { flexShrink: 1, justifyContent: 'flex-end', gap: space.sm },
  rightColumn: { minWidth: BUTTONS_LENGTH },
  atBottom: { justifyContent: 'flex-end' },
  corner: { position: 'absolute' },
  notices: { flex: 1, alignItems: 'center' },
  toast: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
  gauges: { alignItems: 'flex-start', gap: space.sm },
  gaugeRow: { flexDirection: 'row', alignItems: 'flex-end' },
  foot: { flexShrink: 1, maxWidth: '100%' },
});
