import { createContext, useContext, useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { TARGET } from '@/constants/layout';
import type { Cancel } from '@/models/ports';
import type { Tone } from './tones';

const GRAVEST_FIRST: Tone[] = ['danger', 'caution', 'accent', 'good', 'neutral'];

type ChipWatch = (chip: RefObject<View | null>, tone: Tone) => Cancel;

interface ChipOverflow {
  /** The gravest tone among the chips that have wrapped past the first line. Null if all fit. */
  hidden: Tone | null;
  watch: ChipWatch;
  /** Props for the view in which the chips wrap. */
  row: { ref: RefObject<View | null>; onLayout: () => void };
}

export const ChipWatchContext = createContext<ChipWatch | null>(null);

export function useChipOverflow(): ChipOverflow {
  const ref = useRef<View>(null);
  const [hidden, setHidden] = useState<Tone | null>(null);
  const [{ watch, onLayout }] = useState(() => {
    const chips = new Map<RefObject<View | null>, Tone>();
    let isLaidOut = false;

    function onLayout(): void {
      isLaidOut = true;
      const topOf = ({ current }: RefObject<View | null>): number =>
        current?.getBoundingClientRect().y ?? NaN;
      const wrapped = [...chips].filter(([chip]) => topOf(chip) - topOf(ref) >= TARGET);
      setHidden(GRAVEST_FIRST.find((tone) => wrapped.some(([, own]) => own === tone)) ?? null);
    }

    const review = (): void => void (isLaidOut && requestAnimationFrame(onLayout));
    const watch: ChipWatch = (chip, tone) => {
      chips.set(chip, tone);
      review();
      return () => {
        chips.delete(chip);
        review();
      };
    };
    return { watch, onLayout };
  });
  return { hidden, watch, row: { ref, onLayout } };
}

/** The ref by which a chip's row finds it. A new label may change what fits. */
export function useWatchedChip(label: string, tone: Tone = 'neutral'): RefObject<View | null> {
  const ref = useRef<View>(null);
  const watch = useContext(ChipWatchContext);
  useEffect(() => watch?.(ref, tone), [watch, tone, label]);
  return ref;
}
