import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { useControlBox } from './ControlLayer';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: 'neutral' | 'caution' | 'danger';
  message: string;
  actions?: { label: string; spokenLabel?: string; onPress: () => void }[];
  /** As tall as the data strip, so that it leaves no half figures showing when it lies over it. */
  tall?: boolean;
  onPress?: () => void;
  onDismiss?: () => void;
}

/** A banner that the screen reader speaks when it appears. */
export function Banner(props: BannerProps): ReactNode {
  // Its figures may change faster than they can be spoken.
  const [firstMessage] = useState(props.message);
  useAnnouncement(firstMessage);
  return <BannerView {...props} />;
}

export function BannerView(props: BannerProps): ReactNode {
  const { tone, message, actions = [], tall, onPress, onDismiss } = props;
  const { fill, onFill } = TONES[tone];
  const Body = onPress ? Touchable : View;
  return (
    <View
      role="alert"
      style={[styles.banner, tall && styles.tall, { backgroundColor: useTheme().colors[fill] }]}
      {...useControlBox()}
    >
      <Body style={styles.body} onPress={onPress}>
        <Icon
          name={tone === 'neutral' ? 'information-circle' : 'warning'}
          size={18}
          color={onFill}
        />
        <Text variant="detail" weight="semibold" color={onFill} style={styles.message}>
          {message}
        </Text>
      </Body>
      {actions.map(({ label, spokenLabel = label, onPress }) => (
        <Touchable
          key={label}
          aria-label={spokenLabel}
          hitSlop={4}
          style={styles.action}
          onPress={onPress}
        >
          <Text variant="detail" weight="bold" color={onFill} style={styles.link}>
            {label}
          </Text>
        </Touchable>
      ))}
      {onDismiss && (
        <Touchable aria-label="Dismiss" hitSlop={4} style={styles.action} onPress={onDismiss}>
          <Icon name="close" color={onFill} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    paddingRight: space.xs,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  tall: { minHeight: 54 },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
  },
  message: { flex: 1, paddingHorizontal: space.sm, paddingVertical: space.xs },
  action: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  link: { textDecorationLine: 'underline' },
});
