import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { MAP_CONTROL_TEXT_SCALE, PANEL } from '@/constants/layout';
import { space } from '@/constants/theme';
import { PanelCoverContext, useFloatingMargins, usePanelLayout } from '@/hooks/usePanelLayout';
import type { InstalledPackage } from '@/models/packages';
import type { ControlLayout } from '@/utils/clearSpace';
import { AlertSlot } from '../common/AlertSlot';
import { ChartArea, ControlLayer } from '../common/ControlLayer';
import { MapPart } from '../common/MapPart';
import { TextScaleLimit } from '../common/Text';
import { Through } from '../common/Through';
import type { SurfaceHandle } from '../surface/createSurface';
import { DataStrip } from './DataStrip';
import { LayerPicker } from './LayerPicker';
import { LowerControls } from './LowerControls';
import { MenuDrawer } from './MenuDrawer';
import { StatusChips } from './StatusChips';

const ONE_ROW_STRIP_MIN_WIDTH = 720;
const NARROW_WIDTH = 370;

interface MapControlsProps {
  surface: SurfaceHandle;
  unreadable: InstalledPackage[];
  onMeasure: (layout: ControlLayout) => void;
}

/** All that floats over the chart, in one flex layout, so that nothing covers anything else. */
export function MapControls({ surface, unreadable, onMeasure }: MapControlsProps): ReactNode {
  const sideways = usePanelLayout().form === 'sideways';
  const panelCover = useContext(PanelCoverContext);
  const margins = useFloatingMargins(panelCover);
  const windowWidth = useWindowDimensions().width;
  const width = (useStore(surface.viewStore, ({ view }) => view.width) || windowWidth) - panelCover;
  const isWide = width >= ONE_ROW_STRIP_MIN_WIDTH;
  const [opened, setOpened] = useState<'menu' | 'layers' | null>(null);
  const close = (): void => setOpened(null);

  return (
    <TextScaleLimit value={MAP_CONTROL_TEXT_SCALE}>
      <ControlLayer style={[styles.fill, margins]} onMeasure={onMeasure}>
        <ChartArea style={styles.fill}>
          <Through style={!sideways && !isWide && styles.column}>
            <DataStrip
              inOneRow={sideways || isWide}
              small={sideways ? !isWide : width < NARROW_WIDTH}
            />
          </Through>
          <Through style={sideways && styles.alertsInRow}>
            <MapPart name="Alerts">
              <AlertSlot
                withNotices
                style={[styles.alerts, sideways ? styles.besideChips : styles.column]}
              />
            </MapPart>
            <StatusChips surface={surface} unreadable={unreadable} />
          </Through>
          <LowerControls surface={surface} onOpen={setOpened} />
        </ChartArea>
      </ControlLayer>
      {opened === 'menu' && <MenuDrawer onClose={close} />}
      {opened === 'layers' && <LayerPicker onClose={close} />}
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { maxWidth: PANEL.maxWidth },
  alerts: { marginTop: 6 },
  alertsInRow: { flexDirection: 'row', gap: space.sm },
  besideChips: { width: '55%', maxWidth: PANEL.maxWidth, marginBottom: 6 },
});
