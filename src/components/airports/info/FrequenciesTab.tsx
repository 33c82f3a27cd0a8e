import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import type { AirportDetails, Frequency } from '@/models/airports';
import { groupFrequencies, type FrequencyGroup } from '@/services/airports/frequencyGroups';
import { radioRemarks } from '@/services/airports/radioRemarks';
import { formatMhz } from '@/utils/format';
import { Icon } from '../../common/Icon';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { StateView } from '../../common/StateView';
import { Text } from '../../common/Text';
import { NotesCard } from './NotesCard';

/** All of one type, which is named once. */
function TypeRows({ frequencies }: { frequencies: Frequency[] }): ReactNode {
  return (
    <View role="group" aria-label={frequencies[0].type} style={styles.type}>
      {frequencies.map(({ type, description, mhz }, index) => (
        <View key={mhz} style={styles.line}>
          <Text variant="caption" color="secondary" style={styles.words}>
            {index === 0 && <Text weight="semibold">{`${type}  `}</Text>}
            {description}
          </Text>
          <Text variant="subheading" weight="bold" numeric>
            {formatMhz(mhz)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Group({ heading, frequencies, folded }: FrequencyGroup): ReactNode {
  const [open, setOpen] = useState(!folded);
  const types = open ? [...new Set(frequencies.map(({ type }) => type))] : [];
  return (
    <ListGroup title={folded ? undefined : heading}>
      {folded && (
        <ListRow
          title={heading}
          value={String(frequencies.length)}
          accessory={
            <Icon name={open ? 'chevron-up' : 'chevron-down'} size={17} color="secondary" />
          }
          onPress={() => setOpen(!open)}
        />
      )}
      {types.map((type) => (
        <TypeRows
          key={type}
          frequencies={frequencies.filter((frequency) => frequency.type === type)}
        />
      ))}
    </ListGroup>
  );
}

export function FrequenciesTab({ airport }: { airport: AirportDetails }): ReactNode {
  const remarks = radioRemarks(airport.notes);
  if (airport.frequencies.length + remarks.length === 0) {
    return (
      <StateView
        icon="radio"
        tone="neutral"
        title="No frequency is listed"
        message="Look on the chart, or ask the field’s owner."
      />
    );
  }
  return (
    <>
      {groupFrequencies(airport.frequencies).map((group) => (
        <Group key={group.heading} {...group} />
      ))}
      <NotesCard title="Remarks" icon="chatbox-ellipses" notes={remarks} />
    </>
  );
}

const styles = StyleSheet.create({
  type: { gap: 2, paddingHorizontal: space.lg, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, lineHeight: 22 },
});
