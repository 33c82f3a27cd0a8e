import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useFlightView } from '@/hooks/useFlightView';
import { useIsAirborne } from '@/hooks/useIsAirborne';
import { useServices } from '@/hooks/useServices';
import { Through } from '../common/Through';
import { MissedButton, useCanMiss } from './MissedButton';
import { Timer } from './Timer';

/** Only while an approach is flown or the timer runs. A plate beside the map has its own. */
export function MapApproachControls(): ReactNode {
  const { activePoint, timer } = useServices();
  const { sideBySide } = useFlightView();
  const isAirborne = useIsAirborne();
  const isOnApproach = useStore(activePoint.store, ({ leg }) => leg?.isApproach);
  const isTiming = useStore(timer.store, ({ seconds }) => seconds !== null);
  const canMiss = useCanMiss();
  if (sideBySide || !(isTiming || (isAirborne && isOnApproach))) return null;
  return (
    <Through style={styles.column}>
      <Timer />
      {canMiss && <MissedButton />}
    </Through>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-start', gap: space.md, paddingBottom: space.xs },
});
