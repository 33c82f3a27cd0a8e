import type { ReactNode } from 'react';
import { Banner } from './Banner';
import { usePermissionAlerts } from '@/hooks/usePermissionAlerts';

/** The map's permission alerts, for a screen that hides the map. */
export function PermissionBanners(): ReactNode {
  const alerts = usePermissionAlerts();
  return alerts.map(({ id, tone, message, action }) => (
    <Banner key={id} tone={tone} message={message} actions={action && [action]} />
  ));
}
