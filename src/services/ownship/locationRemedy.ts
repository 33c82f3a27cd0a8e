import type { Ports } from '@/models/ports';
import type { InternalGps } from './internalGps';

export interface Remedy {
  label: string;
  onPress: () => void;
}

type Needs = Pick<Ports, 'handset'> & { internalGps: InternalGps };

/** The button that gets location allowed again. Null while it is allowed. */
export function locationRemedy({ internalGps, handset }: Needs): Remedy | null {
  const { permission } = internalGps.store.getState();
  if (permission === 'denied') return { label: 'Settings', onPress: handset.openSystemSettings };
  if (permission !== 'undetermined') return null;
  // After "Allow once" the system asks again, and its settings have nothing to switch on.
  return { label: 'Allow', onPress: () => void internalGps.requestPermission() };
}
