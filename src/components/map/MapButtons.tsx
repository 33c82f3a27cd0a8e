import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { ChartButton } from '../common/RoundButton';
import { Through } from '../common/Through';
import { DrawTools } from '../tools/DrawTools';
import { LayerPicker } from './LayerPicker';
import { MapPart } from '../common/MapPart';
import { MenuDrawer } from './MenuDrawer';

export function MapButtons({ inOneRow }: { inOneRow: boolean }): ReactNode {
  const { map, settings, ownship, toasts, handset } = useServices();
  const [opened, setOpened] = useState<'menu' | 'layers' | null>(null);
  const following = useStore(map.view, (view) => view.following);
  const drawing = useStore(map.store, (state) => state.drawing);
  const trackUp = useSetting('orientation') === 'trackUp';
  const close = (): void => setOpened(null);

  function toggleOrientation(): void {
    handset.haptic('selection');
    settings.change({ orientation: trackUp ? 'northUp' : 'trackUp' });
    if (!trackUp) map.setFollowing(true);
  }

  function center(): void {
    map.setFollowing(true);
    if (!ownship.store.getState().position)
      toasts.show({ message: 'The map will follow once there is a position' });
  }

  return (
    <Through style={inOneRow ? styles.toolsAbove : styles.toolsBeside}>
      <MapPart name="Drawing tools">{drawing && <DrawTools inOneRow={inOneRow} />}</MapPart>
      <Through style={[styles.buttons, inOneRow && styles.oneRow]}>
        <ChartButton label="Menu" icon="menu" onPress={() => setOpened('menu')} />
        <ChartButton label="Layers" icon="layers" onPress={() => setOpened('layers')} />
        <ChartButton
          label="Draw"
          icon="pencil"
          on={drawing}
          onPress={() => map.setDrawing(!drawing)}
        />
        <ChartButton
          label="Track Up"
          letters={trackUp ? 'TU' : 'NU'}
          on={trackUp}
          onPress={toggleOrientation}
        />
        <ChartButton label="Center" icon="locate" on={following} onPress={center} />
      </Through>
      {opened === 'menu' && <MenuDrawer onClose={close} />}
      {opened === 'layers' && <LayerPicker onClose={close} />}
    </Through>
  );
}

const styles = StyleSheet.create({
  toolsBeside: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  toolsAbove: { alignItems: 'flex-end', gap: space.sm },
  buttons: { gap: space.sm },
  oneRow: { flexDirection: 'row' },
});
