import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useLoaded, type Loaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import type { AirportMark } from '@/models/plateBookmarks';
import type { AirportPlates } from '@/services/plateLibrary/plateLibrary';

export function useAirportPlates(airport: AirportMark): Loaded<AirportPlates> {
  const { plateLibrary, packages } = useServices();
  const inUse = useStore(packages.inUse);
  return useLoaded(
    useCallback(() => plateLibrary.platesOf(airport), [plateLibrary, airport]),
    inUse,
  );
}
