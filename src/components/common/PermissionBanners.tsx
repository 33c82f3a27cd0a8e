import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { Banner } from './Banner';

/** The map's permission alerts, for a screen that hides the map. */
export function PermissionBanners(): ReactNode {
  return useStore(useServices().alerts.store)
    .alerts.filter(({ kind }) => kind === 'permission')
    .map(({ key, message, action }) => (
      <Banner key={key} tone="caution" message={message} actions={action && [action]} />
    ));
}
