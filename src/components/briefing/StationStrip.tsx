import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useFollowLead } from '@/hooks/useFollowLead';
import { airportLead } from '@/services/briefing/findings/fieldFindings';
import type { Passing } from '@/services/briefing/strip';
import { formatLocal } from '@/services/briefing/words';
import { formatZulu } from '@/utils/format';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { OutlookBadge, OutlookWords } from './outlookParts';

/** The stations as beads on a line, each with its time and its weather for then. */
export function StationStrip({ stations }: { stations: Passing[] }): ReactNode {
  const styles = useStyles();
  const follow = useFollowLead();
  return (
    <View role="group" aria-label="Stations along the way" style={styles.strip}>
      {stations.map((passing, index) => (
        <Touchable
          key={index}
          style={styles.row}
          onPress={() => follow(airportLead(passing, 'weather'))}
        >
          <View style={styles.times}>
            <Text variant="detail" weight="semibold" numeric>
              {formatZulu(passing.at)}
            </Text>
            <Text variant="caption" color="secondary" numeric>
              {formatLocal(passing.at)}
            </Text>
          </View>
          <View style={styles.bead}>
            <OutlookBadge passing={passing} />
            {index < stations.length - 1 && <View style={styles.line} />}
          </View>
          <View style={styles.words}>
            <Text variant="detail" numberOfLines={1}>
              <Text variant="detail" weight="bold">
                {passing.airport.ident}
              </Text>
              {` ${passing.airport.name}`}
            </Text>
            <OutlookWords passing={passing} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { paddingTop: space.lg, paddingHorizontal: space.md },
  row: { flexDirection: 'row', gap: 6 },
  times: { minWidth: 48, paddingTop: 2 },
  bead: { minWidth: 68, alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.hairline },
  words: { flex: 1, paddingTop: 2, paddingBottom: space.lg },
}));
