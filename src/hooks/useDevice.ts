import { useStore } from 'zustand';
import type { Device, DeviceKind } from '@/models/devices';
import { useServices } from './useServices';

/** While the device is on, the caller renders again each second. */
export function useDevice(kind: DeviceKind): Device {
  return useStore(useServices().devices.store, (devices) => devices[kind]);
}
