import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { backdropInk } from '@/constants/chartInks';
import { reliefInk } from '@/constants/terrain';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useTheme } from '@/hooks/useTheme';
import { TextScaleLimit } from '../../common/Text';

const WIDTH = 640;
const HEIGHT = 200;

const SEA = 'M-320-2H-118C-96 26-132 44-112 76S-60 104-74 140S-128 172-104 202H-320Z';
const RIVER = 'M-84 104C-50 92-40 128-6 122S30 160 70 156S110 190 150 202';
export const FOOTHILLS = 'M26-2C14 30 44 44 48 72S92 118 138 116S200 160 322 146V-2Z';
export const RIDGE = 'M72-2C66 22 88 34 94 54S130 80 160 76S230 112 322 96V-2Z';

interface SceneProps {
  /** What the picture shows, for a screen reader. */
  label: string;
  /** SVG at the map's own size, with x = 0 in the middle. The narrowest phone shows ±140. */
  drawing: ReactNode;
  /** Parts of the real interface, which float along the bottom. */
  children?: ReactNode;
}

/** A scrap of imaginary chart. */
export function Scene({ label, drawing, children }: SceneProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme().isNight ? 'night' : 'day';
  const { sea, coast } = backdropInk[theme];
  const { tints } = reliefInk[theme];
  return (
    <View accessible role="img" aria-label={label} style={styles.scene}>
      <Svg width={WIDTH} height={HEIGHT} style={styles.drawing}>
        <G transform={`translate(${WIDTH / 2} 0)`}>
          <Path d={FOOTHILLS} fill={tints[1]} opacity={0.55} />
          <Path d={RIDGE} fill={tints[2]} />
          <Path d={RIVER} fill="none" stroke={coast} strokeWidth={1.5} />
          <Path d={SEA} fill={sea} stroke={coast} />
          {drawing}
        </G>
      </Svg>
      <TextScaleLimit value={1}>
        <View aria-hidden style={styles.parts}>
          {children}
        </View>
      </TextScaleLimit>
    </View>
  );
}

const useStyles = makeStyles(({ colors, isNight }) => ({
  scene: {
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.panel,
    borderCurve: 'continuous',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: backdropInk[isNight ? 'night' : 'day'].land,
    overflow: 'hidden',
  },
  drawing: { position: 'absolute', top: 0, left: '50%', marginLeft: -WIDTH / 2 },
  parts: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
  },
}));
