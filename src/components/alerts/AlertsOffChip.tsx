import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { switchedOffReminder } from '@/services/alerts/switchedOff';
import { Chip } from '../common/Chip';

export function AlertsOffChip(): ReactNode {
  const { alerts, motion, settings } = useServices();
  const { openPage } = useNavigator();
  const phase = useStore(motion.store, (state) => state.phase);
  const label = useStore(settings.store, (chosen) =>
    switchedOffReminder(alerts.switches, chosen, phase),
  );
  if (label === null) return null;
  return (
    <Chip overChart icon="notifications-off" label={label} onPress={() => openPage('Alerts')} />
  );
}
