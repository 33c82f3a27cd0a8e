import { MINUTE_MS } from '@/constants/units';

// Altitudes come in steps of 25 ft, so a shorter span would read mostly noise.
const SPAN_MS = 8000;

// A step beyond this is the GPS changing its mind, not the airplane moving.
const LEAP = { feet: 100, fpm: 6000 };

/** Gives feet a minute from a series of altitudes. A change of `gauge` starts it afresh. */
export function createClimbMeter(
  overMs = SPAN_MS,
): (gauge: string, feet: number | null, now: number) => number {
  let samples: { gauge: string; feet: number; at: number }[] = [];
  return (gauge, feet, now) => {
    samples = samples.filter((sample) => sample.gauge === gauge && now - sample.at <= overMs);
    if (feet === null) return 0;
    const last = samples[samples.length - 1];
    const mostFt = last && LEAP.feet + (LEAP.fpm * (now - last.at)) / MINUTE_MS;
    if (last && Math.abs(feet - last.feet) > mostFt) samples = [];
    samples.push({ gauge, feet, at: now });
    const spanMs = now - samples[0].at;
    return spanMs < overMs / 2 ? 0 : ((feet - samples[0].feet) * MINUTE_MS) / spanMs;
  };
}
