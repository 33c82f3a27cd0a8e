import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useIsAirborne } from '@/hooks/useIsAirborne';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { Chip } from '../common/Chip';

/** Says when airspace is not being checked, since the pilot would take silence for a clear way. */
export function AirspaceChip(): ReactNode {
  const { airspace, airspaceWatch } = useServices();
  const { openPage } = useNavigator();
  const { status, missing } = useStore(airspace.store);
  const isAirborne = useIsAirborne();
  const isAbroad = useStore(airspaceWatch.store, (state) => state.isAbroad);
  const isUnknown =
    status === 'absent' || status === 'unreadable' || (status === 'noDatabase' && isAirborne);
  if (isUnknown || missing.length > 0) {
    const label = isUnknown ? 'Airspace unknown' : 'Airspace incomplete';
    return <Chip overChart tone="caution" label={label} onPress={() => openPage('Downloads')} />;
  }
  return isAirborne && isAbroad && <Chip overChart tone="caution" label="US airspace only" />;
}
