import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With less than this for each cell, the names are set smaller. */
const ROOMY_CELL = 70;

// Percent. A cell may outgrow its share and wrap the row, so that large text breaks no word.
const NEARLY_EQUAL = 96;

interface ChoiceProps<Value extends string> {
  label: string;
  /** Each value with its name, in order. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
  asTabs?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A row of cells, one of which is chosen. */
export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
  asTabs,
  style,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const [isTight, setIsTight] = useState(false);
  const values = Object.keys(options) as Value[];
  return (
    <View
      onLayout={({ nativeEvent }) =>
        setIsTight(nativeEvent.layout.width < values.length * ROOMY_CELL)
      }
      role={asTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.row, style]}
    >
      {values.map((option) => {
        const chosen = option === value;
        return (
          <Touchable
            key={option}
            role={asTabs ? 'tab' : 'radio'}
            aria-selected={asTabs ? chosen : undefined}
            aria-checked={asTabs ? undefined : chosen}
            style={[
              styles.cell,
              !asTabs && { minWidth: `${NEARLY_EQUAL / values.length}%` },
              chosen && styles.chosen,
            ]}
            onPress={() => onChange(option)}
          >
            <Text
              variant={isTight ? 'caption' : 'detail'}
              weight={chosen ? 'semibold' : 'medium'}
              color={chosen ? 'accent' : 'text'}
              centered
            >
              {options[option]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
  cell: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 1, borderRadius: radius.badge },
  chosen: { backgroundColor: colors.accentWash },
}));
