import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { backdropInk } from '@/constants/chartInks';
import { makeStyles } from '@/hooks/makeStyles';
import { useFlightView } from '@/hooks/useFlightView';
import { useServices } from '@/hooks/useServices';
import type { InstalledPackage } from '@/models/packages';
import { Through } from '../common/Through';
import { createSurface } from '../surface/createSurface';
import { MAP_LIMITS } from '../surface/mapLimits';
import { useControlLayout } from '../surface/useControlLayout';
import { MapControls } from './MapControls';
import { MapView } from './MapView';
import { useMapCamera } from './useMapCamera';

export function MovingMap(): ReactNode {
  const styles = useStyles();
  const { map } = useServices();
  const [surface] = useState(() =>
    createSurface({ camera: map.view.getState().camera, limits: MAP_LIMITS, wraps: true }),
  );
  const [layout, onMeasure] = useControlLayout(surface);
  const [unreadable, setUnreadable] = useState<InstalledPackage[]>([]);
  const { onShow } = useFlightView();
  useMapCamera(surface, onShow ? layout : null);

  return (
    <View aria-hidden={!onShow} style={styles.map}>
      <MapView surface={surface} onShow={onShow} onUnreadable={setUnreadable} />
      <Through style={onShow ? styles.controls : styles.hidden}>
        <MapControls surface={surface} unreadable={unreadable} onMeasure={onMeasure} />
      </Through>
    </View>
  );
}

const useStyles = makeStyles(({ isNight }) => ({
  map: {
    flex: 1,
    overflow: 'hidden',
    userSelect: 'none',
    backgroundColor: backdropInk[isNight ? 'night' : 'day'].land,
  },
  controls: { flex: 1 },
  hidden: { display: 'none' },
}));
