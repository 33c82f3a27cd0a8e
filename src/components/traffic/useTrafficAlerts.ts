import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { MapAlert } from '@/models/mapAlert';
import { whereToLook } from '@/services/traffic/trafficWords';

const MAX_ALERTS = 3;

export function useTrafficAlerts(): MapAlert[] {
  const unit = useSetting('distanceUnit');
  const threats = useStore(
    useServices().traffic.store,
    useShallow(({ targets }) =>
      targets.slice(0, MAX_ALERTS).filter(({ threat }) => threat !== 'none'),
    ),
  );
  return threats.map((target) => ({
    kind: 'traffic',
    // A caution that was dismissed comes back if it turns red.
    id: `traffic:${target.id}:${target.threat}`,
    tone: target.threat === 'danger' ? 'danger' : 'caution',
    message: `Traffic ${whereToLook(target, unit)}`,
    dismissible: true,
  }));
}
