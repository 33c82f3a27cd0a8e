import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { MINUTE_MS } from '@/constants/units';
import { useIsAirborne } from '@/hooks/useIsAirborne';
import { useNow } from '@/hooks/useNow';
import { useSavedField } from '@/hooks/useSavedField';
import { useServices } from '@/hooks/useServices';
import {
  daysAheadOf,
  departureOnDay,
  readAltitude,
  readDeparture,
  stepAltitude,
  stepDeparture,
  type Step,
} from '@/services/navLog/tripForm';
import { formatWhole, formatZulu } from '@/utils/format';
import { Card } from '../common/Card';
import { Choice } from '../common/Choice';
import { RoundButton } from '../common/RoundButton';
import { TextField } from '../common/TextField';

function Stepper({
  less,
  more,
  onStep,
}: {
  less: string;
  more: string;
  onStep: (step: Step) => void;
}): ReactNode {
  return (
    <View style={styles.stepper}>
      <RoundButton icon="remove" label={less} onPress={() => onStep(-1)} />
      <RoundButton icon="add" label={more} onPress={() => onStep(1)} />
    </View>
  );
}

/** The cruise altitude and, on the ground, the departure time. */
export function TripChoices(): ReactNode {
  const { navLog } = useServices();
  const isAirborne = useIsAirborne();
  const now = useNow(MINUTE_MS);
  const { altitudeFt, departAt: chosenAt } = useStore(navLog.choices);
  const departAt = chosenAt !== null && chosenAt >= now ? chosenAt : null;
  const setAltitude = (value: number | null): void => navLog.choose({ altitudeFt: value });
  const setDeparture = (value: number | null): void => navLog.choose({ departAt: value });
  const altitude = useSavedField(altitudeFt, setAltitude, readAltitude, (feet) =>
    feet === null ? '' : formatWhole(feet),
  );
  const departure = useSavedField(
    departAt,
    setDeparture,
    (text, before) => readDeparture(text, before, now),
    (at) => (at === null ? '' : formatZulu(at)),
  );
  const daysAhead = daysAheadOf(departAt, now);
  const furthest = Math.max(2, daysAhead);
  const local = departAt === null ? '' : ` · ${lightFormat(departAt, 'HH:mm')} local`;

  return (
    <Card style={styles.card}>
      <View style={styles.field}>
        <TextField
          label="Altitude (ft MSL)"
          placeholder="Not chosen"
          inputMode="numeric"
          selectTextOnFocus
          {...altitude}
        >
          <Stepper
            less="Lower"
            more="Higher"
            onStep={(step) => setAltitude(stepAltitude(altitudeFt, step))}
          />
        </TextField>
      </View>
      {!isAirborne && (
        <>
          <View style={styles.field}>
            <TextField
              label={`Departure (Zulu)${local}`}
              aria-label="Departure (Zulu)"
              placeholder="Now"
              inputMode="numeric"
              selectTextOnFocus
              {...departure}
            >
              <Stepper
                less="Earlier"
                more="Later"
                onStep={(step) => setDeparture(stepDeparture(departAt, step, now))}
              />
            </TextField>
          </View>
          <Choice<string>
            label="Day of departure"
            options={{ 0: 'Today', 1: 'Tomorrow', [furthest]: `In ${furthest} days` }}
            value={String(daysAhead)}
            style={styles.days}
            onChange={(days) => setDeparture(departureOnDay(departAt, Number(days), now))}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  field: { flexGrow: 1, flexBasis: 220 },
  days: { width: '100%', padding: 0 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
});
