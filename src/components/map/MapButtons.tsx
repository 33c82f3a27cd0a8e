import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { TARGET } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { ChartButton } from '../common/RoundButton';
import { Through } from '../common/Through';

/** On the narrowest phones the five buttons move closer together, down to this length. */
export const BUTTONS_MIN_LENGTH = 5 * TARGET + 4 * 3;
const BUTTONS_LENGTH = 5 * TARGET + 4 * space.sm;

interface MapButtonsProps {
  inOneRow: boolean;
  onOpen: (overlay: 'menu' | 'layers') => void;
}

export function MapButtons({ inOneRow, onOpen }: MapButtonsProps): ReactNode {
  const { map, settings, ownship, toasts, handset } = useServices();
  const following = useStore(map.view, (view) => view.following);
  const drawing = useStore(map.store, (state) => state.drawing);
  const trackUp = useSetting('orientation') === 'trackUp';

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
    <Through style={inOneRow ? styles.row : styles.column}>
      <ChartButton label="Menu" icon="menu" onPress={() => onOpen('menu')} />
      <ChartButton label="Layers" icon="layers" onPress={() => onOpen('layers')} />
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
  );
}

const styles = StyleSheet.create({
  column: { gap: space.sm },
  row: {
    flexDirection: 'row',
    flexGrow: 1,
    justifyContent: 'space-between',
    minWidth: BUTTONS_MIN_LENGTH,
    maxWidth: BUTTONS_LENGTH,
  },
});
