import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { Chip } from '../common/Chip';

/** Without it, the silence of the airspace alerts would pass for a clear sky. */
export function AirspaceChip(): ReactNode {
  const { airspace, airspaceWatch, motion } = useServices();
  const { openPage } = useNavigator();
  const { status, missing } = useStore(airspace.store);
  const isAirborne = useStore(motion.store, ({ phase }) => phase === 'airborne');
  const isAbroad = useStore(airspaceWatch.store, (state) => state.isAbroad);
  const isUnknown =
    status === 'absent' || status === 'unreadable' || (status === 'noDatabase' && isAirborne);
  if (isUnknown || missing.length > 0) {
    const label = isUnknown ? 'Airspace unknown' : 'Airspace incomplete';
    return <Chip overChart tone="caution" label={label} onPress={() => openPage('Downloads')} />;
  }
  return isAirborne && isAbroad && <Chip overChart tone="caution" label="US airspace only" />;
}
