import { clamp } from '@/utils/clamp';

export default function square(value: number): number {
  if (clamp(value, 0, 100) !== value) throw new Error(`${value} is out of range`);
  return value * value;
}
