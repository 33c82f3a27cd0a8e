import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import type { Fact } from '@/services/press/arrivalFacts';
import { Hairline } from '../../common/ListGroup';
import { Text } from '../../common/Text';

export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <View>
      {facts.map(({ label, value }, index) => (
        <Fragment key={index}>
          {index > 0 && <Hairline inset={0} />}
          <View role="group" aria-label={label} style={styles.row}>
            <Text variant="detail" color="secondary">
              {label}
            </Text>
            <Text weight="semibold" style={styles.value}>
              {value}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: space.md, paddingVertical: 7 },
  value: { flex: 1, textAlign: 'right' },
});
