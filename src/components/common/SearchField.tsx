import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { radius, space } from '@/constants/theme';
import { typography } from '@/constants/typography';
import { makeStyles } from '@/hooks/makeStyles';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, isNight } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="search" color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        keyboardAppearance={isNight ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...input}
      />
      {input.value !== '' && (
        <Touchable
          aria-label="Clear text"
          style={styles.clear}
          onPress={() => input.onChangeText('')}
        >
          <Icon name="close-circle" color="secondary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: typography.row.fontFamily,
    fontSize: typography.row.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clear: { alignItems: 'center', justifyContent: 'center' },
}));
