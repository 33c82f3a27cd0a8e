import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { CHART_TARGET } from '@/constants/layout';
import { useServices } from '@/hooks/useServices';
import type { PlateMark } from '@/models/plateBookmarks';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function PinButton({ mark, onStrip }: { mark: PlateMark; onStrip?: boolean }): ReactNode {
  const { plates } = useServices();
  const pinned = useStore(plates.arrangement, ({ pins }) =>
    pins.some(({ plateId }) => plateId === mark.plateId),
  );
  const onCard = pinned ? 'accent' : 'secondary';
  return (
    <Touchable
      role="switch"
      aria-label={`Pin ${mark.name}`}
      aria-checked={pinned}
      style={styles.target}
      onPress={() => plates.togglePin(mark)}
    >
      <Icon
        name={pinned ? 'bookmark' : 'bookmark-outline'}
        color={onStrip ? 'stripText' : onCard}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: CHART_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
