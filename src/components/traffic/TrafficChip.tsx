import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { Chip } from '../common/Chip';

/** While a receiver is switched on, says why the map shows no traffic. */
export function TrafficChip(): ReactNode {
  const { devices, traffic, settings } = useServices();
  const { openPage } = useNavigator();
  const state = useStore(devices.store, ({ adsb }) => adsb.state);
  const hasTargets = useStore(traffic.store, ({ targets }) => targets.length > 0);
  const isShown = useSetting('showTraffic');
  const chip = { overChart: true, icon: 'radio', onPress: () => openPage('Devices') } as const;

  if (state === 'off') return null;
  if (state !== 'connected') return <Chip {...chip} tone="caution" label="Traffic: no receiver" />;
  if (!hasTargets) return <Chip {...chip} label="Traffic: no targets" />;
  return (
    !isShown && (
      <Chip
        {...chip}
        label="Traffic hidden"
        onPress={() => settings.change({ showTraffic: true })}
      />
    )
  );
}
