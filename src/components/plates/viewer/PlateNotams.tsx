import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PANEL } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useClosedRunways } from '@/hooks/useClosedRunways';
import { useNavigator } from '@/hooks/useNavigator';
import { useAirportNotams, useWeatherNow } from '@/hooks/useWeather';
import type { AirportDetails } from '@/models/airports';
import type { Plate } from '@/models/plates';
import { changeOf, notamsOfPlate } from '@/services/plates/plateNotams';
import { closuresOnPlate, describeClosures } from '@/services/runways/closures';
import { formatCount } from '@/utils/format';
import { Chip } from '../../common/Chip';
import { Glass } from '../../common/Glass';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { PlateNotamDrawer } from './PlateNotamDrawer';

interface PlateAtField {
  plate: Plate;
  field: AirportDetails;
}

/** The closures that a plate meets, and the count of the notices that name it. */
export function PlateNotamChips({ plate, field }: PlateAtField): ReactNode {
  const { openPage } = useNavigator();
  const [reading, setReading] = useState(false);
  const { closed, notams } = useClosedRunways(field);
  const own = notamsOfPlate(notams, plate);
  return (
    <>
      {closuresOnPlate(closed, plate).map((closure) => (
        <Chip
          key={closure.name}
          overChart
          tone={closure.isCertain ? 'danger' : 'caution'}
          label={describeClosures([closure])}
          onPress={() => openPage('AirportInfo', { airportIdent: field.ident, tab: 'notams' })}
        />
      ))}
      {own.length > 0 && (
        <Chip
          overChart
          tone="caution"
          label={formatCount(own.length, 'plate NOTAM')}
          onPress={() => setReading(true)}
        />
      )}
      {reading && <PlateNotamDrawer field={field} own={own} onClose={() => setReading(false)} />}
    </>
  );
}

/** What a notice changes, over the plate until it is put away. A new notice brings it back. */
export function PlateNotamBanner({ plate, field }: PlateAtField): ReactNode {
  const [reading, setReading] = useState(false);
  const [seenIds, setSeenIds] = useState<string[]>([]);
  const now = useWeatherNow();
  const own = notamsOfPlate(useAirportNotams(field).notams, plate);
  const idOnPlate = ({ id }: { id: string }): string => `${plate.id} ${id}`;
  const unseen = own.filter((notam) => !seenIds.includes(idOnPlate(notam)));
  if (unseen.length === 0) return null;

  function putAway(): void {
    setReading(false);
    setSeenIds([...seenIds, ...unseen.map(idOnPlate)]);
  }

  const [first] = unseen;
  const kind = Date.parse(first.startAt) > now ? 'Upcoming NOTAM' : 'NOTAM';
  return (
    <Glass
      fill="cautionFill"
      corner="card"
      role="group"
      aria-label="Plate NOTAM"
      style={styles.banner}
    >
      <Touchable style={styles.words} onPress={() => setReading(true)}>
        <Text variant="caption" weight="medium" color="onCaution" numberOfLines={2}>
          <Text variant="caption" weight="bold" color="onCaution">
            {unseen.length > 1 ? `${kind} 1 of ${unseen.length}: ` : `${kind}: `}
          </Text>
          {changeOf(first)}
        </Text>
      </Touchable>
      <Touchable aria-label="Put the NOTAM away" style={styles.close} onPress={putAway}>
        <Icon name="close" color="onCaution" />
      </Touchable>
      {reading && <PlateNotamDrawer field={field} own={own} onClose={putAway} />}
    </Glass>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', width: '100%', maxWidth: PANEL.maxWidth },
  words: { flex: 1, justifyContent: 'center', paddingLeft: 14, paddingVertical: space.xs },
  close: { alignItems: 'center', justifyContent: 'center' },
});
