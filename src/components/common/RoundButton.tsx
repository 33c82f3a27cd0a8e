import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CHART_TARGET, TARGET } from '@/constants/layout';
import { radius } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { Glass } from './Glass';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
}

interface ChartButtonProps extends RoundButtonProps {
  letters?: string;
  /** Makes it a switch, which fills its circle while on. */
  on?: boolean;
}

/** A glass circle over the chart. */
export function ChartButton({ label, icon, letters, on, ...press }: ChartButtonProps): ReactNode {
  const styles = useStyles();
  const color = on ? 'onFill' : 'text';
  return (
    <Touchable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={on}
      hitSlop={(CHART_TARGET - TARGET) / 2}
      {...press}
    >
      <Glass
        corner="round"
        fill={on ? 'accentFill' : 'glass'}
        style={[styles.centered, styles.overChart]}
      >
        {icon && <Icon name={icon} size={21} color={color} />}
        {letters && (
          <Text weight="bold" color={color} allowFontScaling={false}>
            {letters}
          </Text>
        )}
      </Glass>
    </Touchable>
  );
}

/** A small gray circle on a page or a card, such as Close. */
export function RoundButton({ label, icon = 'close', ...press }: RoundButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} hitSlop={4} style={styles.centered} {...press}>
      <View style={[styles.centered, styles.onPage]}>
        <Icon name={icon} color="secondary" />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  overChart: { width: TARGET, height: TARGET },
  onPage: {
    width: 36,
    height: 36,
    borderRadius: radius.round,
    backgroundColor: colors.neutralWash,
  },
}));
