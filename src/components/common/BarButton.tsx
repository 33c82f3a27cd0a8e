import type { ReactNode } from 'react';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BarButtonProps {
  label: string;
  spokenLabel?: string;
  icon: IconName;
  onPress: () => void;
  /** It leads to another screen, and is blue. */
  leads?: boolean;
  /** Makes it a switch, which fills while on. */
  on?: boolean;
  /** Shares the bar's length with the others. */
  grows?: boolean;
  disabled?: boolean;
}

/** An icon over a word, in a floating bar. */
export function BarButton({
  label,
  spokenLabel = label,
  icon,
  leads,
  on,
  grows,
  ...press
}: BarButtonProps): ReactNode {
  const styles = useStyles();
  const color = on ? 'onFill' : leads ? 'accent' : 'text';
  return (
    <Touchable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={spokenLabel}
      aria-checked={on}
      hitSlop={3}
      style={[styles.button, grows ? styles.growing : styles.fixed, on && styles.on]}
      {...press}
    >
      <Icon name={icon} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  fixed: { minWidth: 58, paddingHorizontal: space.xs },
  growing: { flexGrow: 1, flexShrink: 1, width: 54 },
  on: { backgroundColor: colors.accentFill },
}));
