import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { CHART_TARGET, TARGET } from '@/constants/layout';
import { useIsAirborne } from '@/hooks/useIsAirborne';
import { useServices } from '@/hooks/useServices';
import { approachStage } from '@/services/approaches/approachStage';
import { Button } from '../common/Button';
import { Glass } from '../common/Glass';

/** True from the final approach fix until the airplane lands or the pilot goes around. */
export function useCanMiss(): boolean {
  const { route } = useServices();
  const isAirborne = useIsAirborne();
  return useStore(route.store, approachStage) === 'final' && isAirborne;
}

export function MissedButton(): ReactNode {
  const { route } = useServices();
  return (
    <Glass corner="round" style={styles.rim}>
      <Button large tone="caution" label="Go missed" onPress={() => route.missApproach()} />
    </Glass>
  );
}

// It takes no more height than the button that it replaces, so a plate does not shift on final.
const styles = StyleSheet.create({
  rim: { flexShrink: 1, marginVertical: (TARGET - CHART_TARGET) / 2 },
});
