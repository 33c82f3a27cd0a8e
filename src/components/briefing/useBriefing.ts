import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import type { BriefingState } from '@/services/briefing/briefingService';

/** Null until the database has been read. */
export function useBriefing(): BriefingState | null {
  const { briefing } = useServices();
  const [state, setState] = useState<BriefingState | null>(null);
  useEffect(() => briefing.watch(setState), [briefing]);
  return state;
}
