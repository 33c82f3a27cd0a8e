import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import type { LinkFailure } from '@/models/devices';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** A row that says what is wrong and what to do about it. */
export function Hint({ text, failure }: { text: string; failure?: LinkFailure }): ReactNode {
  const { handset } = useServices();
  return (
    <View role="status" style={styles.hint}>
      <Icon name="alert-circle" color="caution" />
      <View style={styles.words}>
        <Text variant="detail">{text}</Text>
        {failure === 'denied' && (
          <Button look="tinted" label="Open Settings" onPress={handset.openSystemSettings} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: space.sm },
});
