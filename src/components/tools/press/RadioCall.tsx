import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '@/constants/theme';
import { typography } from '@/constants/typography';
import { makeStyles } from '@/hooks/makeStyles';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { Fact } from '@/services/press/arrivalFacts';
import { Text } from '../../common/Text';

interface RadioCallProps {
  words: string;
  /** Where the figures come from. It is shown, not spoken. */
  tag: string | null;
  /** What to dial: a frequency or a radial. */
  dial: Fact | null;
}

export function RadioCall({ words, tag, dial }: RadioCallProps): ReactNode {
  const styles = useStyles();
  const variant = useIsShortScreen() ? 'detail' : 'body';
  return (
    <View style={styles.row}>
      <Text variant={variant} weight="medium" style={styles.words}>
        “{words}”
        {tag && (
          <Text variant={variant} weight="bold" color="secondary" style={styles.tag}>
            {`\u00A0${tag}`}
          </Text>
        )}
      </Text>
      {dial && (
        <View style={styles.dial}>
          <Text variant="label" weight="bold" color="secondary" style={styles.dialName}>
            {dial.label}
          </Text>
          <Text variant="subheading" weight="bold" color="accent" numeric>
            {dial.value}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
  tag: { fontSize: typography.label.fontSize, letterSpacing: typography.label.letterSpacing },
  dial: {
    alignItems: 'flex-end',
    paddingLeft: space.sm,
    borderLeftWidth: 1,
    borderColor: colors.hairline,
  },
  dialName: { textTransform: 'uppercase' },
}));
