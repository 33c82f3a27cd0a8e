import { useStore } from 'zustand';
import { MINUTE_MS } from '@/constants/units';
import { useServices } from '@/hooks/useServices';
import type { MapAlert } from '@/models/mapAlert';
import type { OwnshipState } from '@/services/ownship/ownshipService';

const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;

function clockDisagrees({ fix, lastKnown }: OwnshipState): boolean {
  if (!fix || !lastKnown || fix.source === 'simulator') return false;
  return Math.abs(fix.at - lastKnown.receivedAt) > CLOCK_TOLERANCE_MS;
}

export function usePositionAlerts(): MapAlert[] {
  const { ownship, internalGps } = useServices();
  const { permission, unavailable } = useStore(internalGps.store);
  const hasPosition = useStore(ownship.store, ({ position }) => position !== null);
  const hadPosition = useStore(ownship.store, ({ lastKnown }) => lastKnown !== null);
  const clockIsWrong = useStore(ownship.store, clockDisagrees);
  const alerts: MapAlert[] = [];

  // Without the permission, its own alert says why there is no position.
  if (!hasPosition && permission === 'granted') {
    const silence = hadPosition ? 'GPS position lost' : 'Waiting for GPS';
    const message = unavailable ? 'No position: the phone’s location is switched off' : silence;
    alerts.push({ kind: 'noPosition', id: 'noPosition', tone: 'caution', message });
  }
  if (clockIsWrong) {
    const message = 'The phone’s clock disagrees with GPS time, so ages and expiry may be wrong';
    alerts.push({ kind: 'clock', id: 'clock', tone: 'caution', message, dismissible: true });
  }
  return alerts;
}
