import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSavedField, type SavedField } from '@/hooks/useSavedField';
import { useServices } from '@/hooks/useServices';
import { MAX_AIRCRAFT_NAME, type Aircraft, type AircraftFigure } from '@/models/aircraft';
import {
  FIGURE_FIELDS,
  readFigure,
  readIdentity,
  type Reading,
} from '@/services/aircraft/aircraftForm';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

function useAircraftField<Name extends keyof Aircraft>(
  name: Name,
  read: (text: string) => Reading<Aircraft[Name]>,
  write: (value: Aircraft[Name]) => string,
): SavedField {
  const { aircraft } = useServices();
  const saved = useStore(aircraft.store, (record) => record[name]);
  return useSavedField(saved, (value) => aircraft.change({ [name]: value }), read, write);
}

export function NameField(): ReactNode {
  const field = useAircraftField(
    'name',
    (text) => ({ value: text.trim() || null }),
    (name) => name ?? '',
  );
  return <TextField label="Name" autoCapitalize="words" maxLength={MAX_AIRCRAFT_NAME} {...field} />;
}

export function FigureField({ name }: { name: AircraftFigure }): ReactNode {
  const { label, unit } = FIGURE_FIELDS[name];
  const field = useAircraftField(
    name,
    (text) => readFigure(name, text),
    (value) => String(value ?? ''),
  );
  return (
    <View style={styles.half}>
      <TextField label={label} inputMode="decimal" selectTextOnFocus {...field}>
        <Text variant="detail" color="secondary" style={styles.unit}>
          {unit}
        </Text>
      </TextField>
    </View>
  );
}

export function IdentityField(): ReactNode {
  const field = useAircraftField('identity', readIdentity, (identity) => identity?.address ?? '');
  return <TextField label="Mode S code (hex)" autoCapitalize="characters" {...field} />;
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: 140 },
  unit: { alignSelf: 'center', minWidth: 36 },
});
