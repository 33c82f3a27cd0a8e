import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import type { Reading } from '@/services/aircraft/aircraftForm';

export type SavedField = TextInputProps & { problem: string | null };

/** Saves as it is typed. While the text cannot be read, the value is what it was before the edit. */
export function useSavedField<Value>(
  saved: Value,
  save: (value: Value) => void,
  read: (text: string, before: Value) => Reading<Value>,
  write: (value: Value) => string,
): SavedField {
  const [edit, setEdit] = useState<{ before: Value; saved: Value; text: string }>();
  // A value that was set from elsewhere ends the edit.
  const typed = edit?.saved === saved ? edit : undefined;
  if (edit && !typed) setEdit(undefined);
  const reading = typed && read(typed.text, typed.before);
  const problem = reading && 'problem' in reading ? reading.problem : null;
  return {
    value: typed?.text ?? write(saved),
    problem,
    onChangeText(text) {
      const before = typed ? typed.before : saved;
      const next = read(text, before);
      const value = 'value' in next ? next.value : before;
      save(value);
      setEdit({ text, before, saved: value });
    },
    onBlur: () => void (problem || setEdit(undefined)),
  };
}
