import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import type { Fact } from '@/services/press/arrivalFacts';
import { Hairline } from '../../common/ListGroup';
import { Text } from '../../common/Text';

export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <View>
      {facts.map(({ label, value, remarks }, index) => (
        <Fragment key={index}>
          {index > 0 && <Hairline inset={0} />}
          <View role="group" aria-label={label} style={styles.fact}>
            <View style={styles.row}>
              <Text variant="detail" color="secondary">
                {label}
              </Text>
              <Text weight="semibold" style={styles.value}>
                {value}
              </Text>
            </View>
            {remarks && (
              <Text variant="caption" color="secondary">
                {remarks.join(' ')}
              </Text>
            )}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: 7 },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  value: { flex: 1, textAlign: 'right' },
});
