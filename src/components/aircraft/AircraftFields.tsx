import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { useStore } from 'zustand';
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

/** Saves as it is typed. While the text cannot be read, the value is what it was before the edit. */
function useSavedField<Name extends keyof Aircraft>(
  name: Name,
  read: (text: string) => Reading<Aircraft[Name]>,
  write: (value: Aircraft[Name]) => string,
): TextInputProps & { problem: string | null } {
  const { aircraft } = useServices();
  const saved = useStore(aircraft.store, (record) => record[name]);
  const [edit, setEdit] = useState<Record<'before' | 'saved', Aircraft[Name]> & { text: string }>();
  // A value that was set from elsewhere ends the edit.
  const typed = edit?.saved === saved ? edit : undefined;
  const reading = typed && read(typed.text);
  const problem = reading && 'problem' in reading ? reading.problem : null;
  return {
    value: typed?.text ?? write(saved),
    problem,
    onChangeText(text) {
      const before = typed ? typed.before : saved;
      const next = read(text);
      const value = 'value' in next ? next.value : before;
      aircraft.change({ [name]: value });
      setEdit({ text, before, saved: value });
    },
    onBlur: () => void (problem || setEdit(undefined)),
  };
}

export function NameField(): ReactNode {
  const field = useSavedField(
    'name',
    (text) => ({ value: text.trim() || null }),
    (name) => name ?? '',
  );
  return <TextField label="Name" autoCapitalize="words" maxLength={MAX_AIRCRAFT_NAME} {...field} />;
}

export function FigureField({ name }: { name: AircraftFigure }): ReactNode {
  const { label, unit } = FIGURE_FIELDS[name];
  const field = useSavedField(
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
  const field = useSavedField('identity', readIdentity, (identity) => identity?.address ?? '');
  return <TextField label="Mode S code (hex)" autoCapitalize="characters" {...field} />;
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: 140 },
  unit: { alignSelf: 'center', minWidth: 36 },
});
