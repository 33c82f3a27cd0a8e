import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { Chevron } from '../common/Chevron';
import { Hairline } from '../common/ListGroup';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** The last row of "Ready to fly?", which itself says nothing of the weather. */
export function BriefingLink(): ReactNode {
  const { openPage } = useNavigator();
  const { destination } = useStore(useServices().wayAhead);
  if (!destination) return null;
  return (
    <>
      <Hairline inset={0} />
      <Touchable style={styles.row} onPress={() => openPage('Briefing')}>
        <Text variant="detail" weight="semibold" color="accent" style={styles.fill}>
          Read the briefing
        </Text>
        <Chevron />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -space.xs,
    marginBottom: -space.sm,
  },
  fill: { flex: 1 },
});
