import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NOTICE_TEXT, NOTICE_TITLE } from '@/constants/notice';
import { space } from '@/constants/theme';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { Emblem } from '../common/StateView';
import { Text } from '../common/Text';

const REASONS: { icon: IconName; title: string; reason: string }[] = [
  {
    icon: 'navigate',
    title: 'Location',
    reason: 'Puts your aircraft on the chart and finds the nearest airports.',
  },
  {
    icon: 'folder',
    title: 'Storage',
    reason: 'Keeps charts and plates on this device, so you fly with no internet.',
  },
];

export function PermissionStep({
  asking,
  onContinue,
}: {
  asking: boolean;
  onContinue: () => void;
}): ReactNode {
  return (
    <>
      <Text variant="heading" weight="bold" role="heading" centered>
        Two things to allow
      </Text>
      {REASONS.map(({ icon, title, reason }) => (
        <View key={title} style={styles.row}>
          <Emblem icon={icon} size={48} />
          <View style={styles.fill}>
            <Text weight="semibold">{title}</Text>
            <Text variant="detail" color="secondary">
              {reason}
            </Text>
          </View>
        </View>
      ))}
      <Button large label="Continue" disabled={asking} style={styles.button} onPress={onContinue} />
    </>
  );
}

export function NoticeStep({ onAccept }: { onAccept: () => void }): ReactNode {
  return (
    <>
      <View style={styles.row}>
        <Emblem icon="warning" tone="caution" size={48} />
        <Text variant="heading" weight="bold" role="heading" style={styles.fill}>
          {NOTICE_TITLE}
        </Text>
      </View>
      <Text color="secondary">{NOTICE_TEXT}</Text>
      <Button large label="I accept" style={styles.button} onPress={onAccept} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  fill: { flex: 1 },
  button: { marginTop: space.xs },
});
