import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, type ColorName } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  share: number;
  color?: ColorName;
}

export function ProgressBar({ label, share, color = 'accent' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={Math.round(share * 100)}
      style={styles.bar}
    >
      <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.neutralWash,
    overflow: 'hidden',
  },
}));
