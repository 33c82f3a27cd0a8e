import type { ColorName } from '@/constants/theme';

export type Tone = 'accent' | 'danger' | 'caution' | 'good' | 'neutral';

/** Pairs that keep 4.5:1: `ink` on `wash`, and `onFill` on `fill`. */
export const TONES: Record<Tone, Record<'ink' | 'wash' | 'fill' | 'onFill', ColorName>> = {
  accent: { ink: 'accent', wash: 'accentWash', fill: 'accentFill', onFill: 'onFill' },
  danger: { ink: 'danger', wash: 'dangerWash', fill: 'dangerFill', onFill: 'onFill' },
  caution: { ink: 'caution', wash: 'cautionWash', fill: 'cautionFill', onFill: 'onCaution' },
  good: { ink: 'good', wash: 'goodWash', fill: 'goodFill', onFill: 'onFill' },
  neutral: { ink: 'secondary', wash: 'neutralWash', fill: 'neutralFill', onFill: 'onFill' },
};
