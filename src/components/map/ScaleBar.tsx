import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { radius, shadow, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useSetting } from '@/hooks/useSetting';
import { nmToUnit } from '@/utils/format';
import { pointsPerNm } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import { roundFigureBelow } from '@/utils/roundFigure';
import { useControlBox } from '../common/ControlLayer';
import { Text } from '../common/Text';
import type { SurfaceHandle } from '../surface/createSurface';
import { useRestingView } from '../surface/surfaceHooks';

const LONGEST_BAR_PT = 80;

export function ScaleBar({ surface }: { surface: SurfaceHandle }): ReactNode {
  const styles = useStyles();
  const unit = useSetting('distanceUnit');
  const resting = useRestingView(surface);
  const zooming = useStore(surface.viewStore, ({ view }) => view.scale !== resting.scale);
  const ptPerUnit = pointsPerNm(resting, mercator) / nmToUnit(1, unit);
  const length = roundFigureBelow(LONGEST_BAR_PT / ptPerUnit);
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale: ${length} ${unit}`}
      style={[styles.plate, zooming && styles.untrue]}
      {...useControlBox()}
    >
      <View style={[styles.bar, { width: length * ptPerUnit }]} />
      <Text variant="label" weight="bold" numeric>
        {length} {unit}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
    backgroundColor: colors.glass,
    boxShadow: shadow.low,
    pointerEvents: 'none',
  },
  untrue: { opacity: 0 },
  bar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text },
}));
