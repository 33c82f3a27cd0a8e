import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PANEL } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useClosedRunways } from '@/hooks/useClosedRunways';
import { useAirportNotams, useWeatherNow } from '@/hooks/useWeather';
import type { AirportDetails } from '@/models/airports';
import type { Plate } from '@/models/plates';
import { changeOf, notamsOfPlate } from '@/services/plates/plateNotams';
import { closuresOnPlate, summarizeClosures } from '@/services/runways/closures';
import { formatNotamCount } from '@/services/weather/airportNotams';
import { isCurrent } from '@/services/weather/coverage';
import { Chip } from '../../common/Chip';
import { Glass } from '../../common/Glass';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import type { Tone } from '../../common/tones';
import { Touchable } from '../../common/Touchable';
import { PlateNotamDrawer } from './PlateNotamDrawer';

interface PlateAtField {
  plate: Plate;
  field: AirportDetails;
}

function DrawerChip({
  plate,
  field,
  ...chip
}: PlateAtField & { label: string; tone?: Tone }): ReactNode {
  const [reading, setReading] = useState(false);
  return (
    <>
      <Chip overChart {...chip} onPress={() => setReading(true)} />
      {reading && (
        <PlateNotamDrawer plate={plate} field={field} onClose={() => setReading(false)} />
      )}
    </>
  );
}

/** One chip for the closures that a plate meets. */
export function PlateClosureChip({ plate, field }: PlateAtField): ReactNode {
  const closed = closuresOnPlate(useClosedRunways(field).closed, plate);
  if (closed.length === 0) return null;
  return (
    <DrawerChip
      plate={plate}
      field={field}
      tone={closed.some(({ isCertain }) => isCertain) ? 'danger' : 'caution'}
      label={summarizeClosures(closed)}
    />
  );
}

/** Counts the notices that name the plate or, with none, all of the airport's. */
export function PlateNotamChip({ plate, field }: PlateAtField): ReactNode {
  const { notams, check } = useAirportNotams(field);
  const own = notamsOfPlate(notams, plate);
  const isNamed = own.length > 0;
  return (
    <DrawerChip
      plate={plate}
      field={field}
      tone={isNamed || !isCurrent(check) ? 'caution' : undefined}
      label={
        isNamed
          ? formatNotamCount({ notams: own, check }, 'plate NOTAM')
          : formatNotamCount({ notams, check })
      }
    />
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
      {reading && <PlateNotamDrawer plate={plate} field={field} onClose={putAway} />}
    </Glass>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', width: '100%', maxWidth: PANEL.maxWidth },
  words: { flex: 1, justifyContent: 'center', paddingLeft: 14, paddingVertical: space.xs },
  close: { alignItems: 'center', justifyContent: 'center' },
});
