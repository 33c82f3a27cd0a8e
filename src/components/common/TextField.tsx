import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { radius, space } from '@/constants/theme';
import { typography } from '@/constants/typography';
import { makeStyles } from '@/hooks/makeStyles';
import { useTheme } from '@/hooks/useTheme';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  problem?: string | null;
  /** Beside the box, such as a unit or a button. */
  children?: ReactNode;
}

export function TextField({
  label,
  problem,
  children,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, isNight } = useTheme();
  return (
    <View style={styles.field}>
      <Text variant="caption" weight="semibold" color="secondary">
        {label}
      </Text>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={isNight ? 'dark' : 'light'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          style={[styles.input, Boolean(problem) && styles.refused, style]}
          {...input}
        />
        {children}
      </View>
      {Boolean(problem) && (
        <Text role="alert" variant="detail" color="danger">
          {problem}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  input: {
    flexGrow: 20,
    flexBasis: 60,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.row,
    borderWidth: 1.5,
    borderColor: colors.switchOff,
    fontFamily: typography.row.fontFamily,
    fontSize: typography.row.fontSize,
    color: colors.text,
  },
  refused: { borderColor: colors.danger },
}));
