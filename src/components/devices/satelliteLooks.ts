import type { ColorName } from '@/constants/theme';
import type { Satellite } from '@/models/sky';

type Use = 'In the fix' | 'Heard' | 'Not heard';

export const SATELLITE_LOOKS: Record<Use, Record<'fill' | 'rim' | 'text', ColorName>> = {
  'In the fix': { fill: 'accentFill', rim: 'accentFill', text: 'onFill' },
  Heard: { fill: 'card', rim: 'accent', text: 'accent' },
  'Not heard': { fill: 'page', rim: 'switchOff', text: 'secondary' },
};

export function satelliteUse({ usedInFix, signalDbHz }: Satellite): Use {
  if (usedInFix) return 'In the fix';
  return signalDbHz === null ? 'Not heard' : 'Heard';
}
