import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CHART_TARGET, TARGET } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TileAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
}

interface ActionTilesProps {
  actions: TileAction[];
  /** Leaves out the icons, where height is short. */
  slim?: boolean;
  /** Shares the width by the length of the labels, and not equally. */
  fitted?: boolean;
}

/** A place's actions in a row of tiles. The first is the main one. */
export function ActionTiles({ actions, slim, fitted }: ActionTilesProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, ...press }, index) => {
        const color = index === 0 ? 'onFill' : 'accent';
        return (
          <Touchable
            key={label}
            aria-label={label}
            hitSlop={4}
            style={[
              styles.tile,
              fitted ? styles.fitted : styles.equal,
              slim && styles.slim,
              index === 0 && styles.main,
            ]}
            {...press}
          >
            {!slim && <Icon name={icon} color={color} />}
            <Text variant="label" color={color} centered>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: space.sm },
  tile: {
    minHeight: CHART_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: radius.card,
    borderCurve: 'continuous',
    borderWidth: 1.5,
    borderColor: colors.accentWash,
    backgroundColor: colors.accentWash,
  },
  equal: { flex: 1 },
  fitted: { flexGrow: 1, flexShrink: 1 },
  slim: { minHeight: TARGET, paddingHorizontal: space.xs },
  main: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
