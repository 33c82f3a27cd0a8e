import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useStore } from 'zustand';
import {
  AMBER_WITHIN_FT,
  clearanceInk,
  hatchInk,
  RED_WITHIN_FT,
  reliefInk,
  TINT_STOPS_FT,
} from '@/constants/terrain';
import { space } from '@/constants/theme';
import { usePackagesInUse } from '@/hooks/usePackagesInUse';
import { usePanelLayout } from '@/hooks/usePanelLayout';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTheme } from '@/hooks/useTheme';
import { formatFeet } from '@/utils/format';
import { Glass } from '../common/Glass';
import { Text, TextScaleLimit } from '../common/Text';
import { useTerrainColors } from './useTerrainColors';

// On the narrowest phone the legend ends left of the airplane, which Track Up sets low.
const STOP_WIDTH = 19;
const RAMP_WIDTH = STOP_WIDTH * TINT_STOPS_FT.length;
const RAMP_HEIGHT = 8;
const SWATCH = 10;

const WHY_OFF = {
  noAltitude: 'Terrain colors need a GPS altitude',
  onGround: 'Terrain colors are off on the ground',
};

const KEYS = [
  { label: formatFeet(RED_WITHIN_FT), fill: clearanceInk.red },
  { label: formatFeet(AMBER_WITHIN_FT), fill: clearanceInk.amber },
  { label: 'No data', fill: null },
];

const Caption = ({ children }: { children: string }): ReactNode => (
  <Text variant="label" color="secondary">
    {children}
  </Text>
);

function ElevationRamp(): ReactNode {
  const { tints } = reliefInk[useTheme().isNight ? 'night' : 'day'];
  return (
    <View style={styles.part}>
      <Caption>Elevation, 1,000 ft</Caption>
      <Svg aria-hidden width={RAMP_WIDTH} height={RAMP_HEIGHT}>
        <Defs>
          <LinearGradient id="elevation">
            {tints.map((tint, index) => (
              <Stop key={tint} offset={(index + 0.5) / tints.length} stopColor={tint} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect
          x={0.5}
          y={0.5}
          width={RAMP_WIDTH - 1}
          height={RAMP_HEIGHT - 1}
          rx={RAMP_HEIGHT / 2}
          fill="url(#elevation)"
          stroke={clearanceInk.hatch}
          strokeWidth={0.5}
        />
      </Svg>
      <View style={styles.stops}>
        {TINT_STOPS_FT.map((feet) => (
          <Text key={feet} variant="label" numeric centered style={styles.stop}>
            {feet / 1000}
          </Text>
        ))}
      </View>
    </View>
  );
}

function ClearanceKey({ hasTerrain }: { hasTerrain: boolean }): ReactNode {
  const whyOff = useStore(useServices().terrain.store, ({ clearance }) =>
    typeof clearance === 'string' ? WHY_OFF[clearance] : null,
  );
  const { isNight } = useTheme();
  if (!hasTerrain) return <Caption>Terrain unknown: see Downloads</Caption>;
  if (whyOff) return <Caption>{whyOff}</Caption>;
  return (
    <>
      <Caption>Clearance under</Caption>
      <View style={styles.keys}>
        {KEYS.map(({ label, fill }) => (
          <View key={label} style={styles.key}>
            <Svg aria-hidden width={SWATCH} height={SWATCH}>
              {fill ? (
                <Rect width={SWATCH} height={SWATCH} rx={3} fill={fill} />
              ) : (
                <Path
                  d="M0 5L5 0M0 10L10 0M5 10L10 5"
                  stroke={hatchInk(isNight)}
                  strokeWidth={1.5}
                />
              )}
            </Svg>
            <Text variant="label">{label}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

export function TerrainLegend(): ReactNode {
  const hasTerrain = usePackagesInUse('terrain').length > 0;
  const relief = useSetting('layer') === 'terrain' && hasTerrain;
  const colored = useTerrainColors();
  const isSideways = usePanelLayout().form === 'sideways';
  if (!relief && !colored) return null;
  return (
    <TextScaleLimit value={1.2}>
      <Glass corner="row" role="group" aria-label="Terrain legend" style={styles.legend}>
        <View style={isSideways ? styles.low : styles.narrow}>
          {relief && <ElevationRamp />}
          {colored && (
            <View style={styles.part}>
              <ClearanceKey hasTerrain={hasTerrain} />
            </View>
          )}
        </View>
      </Glass>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  legend: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    pointerEvents: 'none',
  },
  narrow: { width: RAMP_WIDTH, gap: 6, marginVertical: space.sm },
  low: { flexDirection: 'row', gap: space.md, marginVertical: 3 },
  part: { flexShrink: 1, gap: 2 },
  stops: { flexDirection: 'row' },
  stop: { width: STOP_WIDTH },
  keys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 3 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
