import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface EmblemProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

interface StateViewProps extends Omit<EmblemProps, 'size'> {
  title: string;
  /** What happened, and what to do next. */
  message: string;
  /** Keeps it above an open keyboard. */
  atTop?: boolean;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** An icon in a tinted circle. */
export function Emblem({ icon, tone = 'accent', size = 72 }: EmblemProps): ReactNode {
  const backgroundColor = useTheme().colors[TONES[tone].wash];
  return (
    <View style={[styles.emblem, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={TONES[tone].ink} />
    </View>
  );
}

/** What a screen shows when it is empty or has failed. */
export function StateView({
  title,
  message,
  action,
  atTop,
  children,
  ...emblem
}: StateViewProps): ReactNode {
  return (
    <View style={[styles.state, atTop && styles.atTop]}>
      <Emblem {...emblem} />
      <Text variant="subheading" role="heading" centered>
        {title}
      </Text>
      <Text color="secondary" centered style={styles.message}>
        {message}
      </Text>
      {action && <Button large {...action} />}
      {children}
    </View>
  );
}

export function LoadingView({ label }: { label: string }): ReactNode {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={useTheme().colors.accent} />
      <Text color="secondary" centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  atTop: { flexGrow: 0, paddingTop: space.sm },
  message: { maxWidth: 360, marginBottom: space.xs },
});
