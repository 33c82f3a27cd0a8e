import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../common/Card';
import type { IconName } from '../../common/Icon';
import { Emblem } from '../../common/StateView';
import { Text } from '../../common/Text';
import type { Tone } from '../../common/tones';

interface SummaryCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  /** At the right. */
  accessory?: ReactNode;
  children?: ReactNode;
}

/** What a list comes to, above it. */
export function SummaryCard({
  icon,
  tone,
  title,
  detail,
  accessory,
  children,
}: SummaryCardProps): ReactNode {
  return (
    <Card style={styles.summary}>
      <Emblem size={44} icon={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        <Text variant="detail" color="secondary">
          {detail}
        </Text>
        {children}
      </View>
      {accessory}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: 2 },
});
