import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ECHOES, RADAR_INKS } from '@/constants/radar';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { groupBy } from '@/utils/groupBy';
import { Text, TextScaleLimit } from '../common/Text';

const BAR_PT = 10;
const STRENGTHS = [...groupBy([...ECHOES], ({ strength }) => strength)];
const STRIPES = Array.from({ length: 24 }, (_, at) => `M${6 * at - 8} 0l${BAR_PT} ${BAR_PT}`);

function Step({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.step}>
      <View style={styles.bar}>{children}</View>
      <Text variant="label" color="secondary" centered>
        {name}
      </Text>
    </View>
  );
}

export function RadarKey(): ReactNode {
  const { colors, isNight } = useTheme();
  const opacity = isNight ? RADAR_INKS.night.edgeBrightness : 1;
  return (
    <View
      accessible
      role="img"
      aria-label="Green is light, yellow moderate, orange and red heavy, magenta and purple extreme. Hatching is unknown."
      style={styles.key}
    >
      <TextScaleLimit value={1.2}>
        {STRENGTHS.map(([strength, echoes]) => (
          <Step key={strength} name={strength}>
            {echoes.map(({ color }) => (
              <View key={color} style={[styles.swatch, { backgroundColor: color, opacity }]} />
            ))}
          </Step>
        ))}
        <Step name="Unknown">
          <Svg style={StyleSheet.absoluteFill} width="100%" height={BAR_PT}>
            <Path d={STRIPES.join('')} stroke={colors.secondary} />
          </Svg>
        </Step>
      </TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', gap: space.xs, paddingBottom: 2 },
  step: { flexGrow: 1, gap: 2 },
  bar: { flexDirection: 'row', height: BAR_PT, borderRadius: 3, overflow: 'hidden' },
  swatch: { flex: 1 },
});
