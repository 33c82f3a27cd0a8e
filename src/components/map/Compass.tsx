import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { Glass } from '../common/Glass';
import { Touchable } from '../common/Touchable';
import type { SurfaceHandle } from '../surface/createSurface';

const SIZE = 36;

/** Points to true north while the chart is turned. A tap returns to North Up. */
export function Compass({ surface }: { surface: SurfaceHandle }): ReactNode {
  const { settings } = useServices();
  const { colors } = useTheme();
  const { motion } = surface.shared;
  const turned = useStore(surface.viewStore, ({ view }) => view.bearingDeg !== 0);
  const wholeDegrees = useDerivedValue(() => Math.round(motion.get().view.bearingDeg));
  const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${-wholeDegrees.get()}deg` }] }));
  if (!turned) return null;
  return (
    <Touchable
      aria-label="Compass: return to North Up"
      style={styles.target}
      onPress={() => settings.change({ orientation: 'northUp' })}
    >
      <Glass corner="round">
        <Animated.View style={turn}>
          <Svg width={SIZE} height={SIZE} viewBox="-20 -20 40 40">
            <Path d="M0-17L5-8H-5Z" fill={colors.danger} />
            <Path
              d="M-4 7V-3L4 7V-3"
              fill="none"
              stroke={colors.text}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Path
              d="M13 0H16M-13 0H-16M0 13V16"
              stroke={colors.secondary}
              strokeWidth={1.5}
              strokeLinecap="round"
            />
          </Svg>
        </Animated.View>
      </Glass>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'flex-start', justifyContent: 'flex-end' },
});
