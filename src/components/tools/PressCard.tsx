import type { ReactNode } from 'react';
import { useServices } from '@/hooks/useServices';
import { SessionCard } from './press/SessionCard';

export function PressCard(): ReactNode {
  return <SessionCard session={useServices().press.onMap} />;
}
