import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { DEVICE_NAMES } from '@/constants/devices';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { DEVICE_KINDS } from '@/models/devices';
import type { MapAlert } from '@/models/mapAlert';
import { steerableFix } from '@/services/autopilot/autopilotService';
import { useTrafficAlerts } from '../traffic/useTrafficAlerts';
import { pointName } from './deviceWords';

function useLostAlerts(): MapAlert[] {
  const { openPage } = useNavigator();
  const lost = useStore(
    useServices().devices.store,
    useShallow((devices) => DEVICE_KINDS.filter((kind) => devices[kind].state === 'lost')),
  );
  return lost.map((kind) => ({
    kind: 'deviceLost',
    id: `lost:${kind}`,
    tone: 'caution',
    message: `${DEVICE_NAMES[kind]} lost`,
    action: { label: 'Devices', onPress: () => openPage('Devices') },
    dismissible: true,
  }));
}

function useAutopilotAlerts(): MapAlert[] {
  const { autopilot, ownship } = useServices();
  const { steeringTo, proposed } = useStore(autopilot.store);
  const hasFix = useStore(ownship.store, (state) => steerableFix(state) !== null);
  if (steeringTo && !hasFix) {
    const message = 'Autopilot steering is invalid: no real GPS fix';
    return [{ kind: 'autopilot', id: 'autopilot:noFix', tone: 'danger', message }];
  }
  if (!proposed) return [];
  const meanwhile = steeringTo ? ` It is still steering to ${pointName(steeringTo)}.` : '';
  return [
    {
      kind: 'autopilot',
      id: `autopilot:${proposed.lat},${proposed.lon}`,
      tone: 'caution',
      message: `Steer the autopilot to ${pointName(proposed)}?${meanwhile}`,
      action: { label: 'Steer', onPress: autopilot.acceptProposed },
      // While the airplane flies to one point and the map shows another, that has to stay in sight.
      dismissible: !steeringTo,
    },
  ];
}

export function useDeviceAlerts(): MapAlert[] {
  return [...useTrafficAlerts(), ...useAutopilotAlerts(), ...useLostAlerts()];
}
