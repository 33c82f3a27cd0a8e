import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { ListRow } from '../common/ListRow';

/** Leads to the Alerts page, and says what has been switched off there. */
export function AlertsRow(): ReactNode {
  const { alerts, settings } = useServices();
  const { openPage } = useNavigator();
  const chosen = useStore(settings.store);
  const off = alerts.switches.filter(({ setting }) => !chosen[setting]).length;
  const lacks = [!chosen.speaksAlerts && 'Silent', off > 0 && `${off} off`].filter(Boolean);
  return (
    <ListRow
      title="Alerts"
      icon="warning"
      iconTone="caution"
      value={lacks.join(', ') || 'All on'}
      onPress={() => openPage('Alerts')}
    />
  );
}
