import { useCallback, type ReactNode } from 'react';
import { useBackButton } from '@/hooks/useBackButton';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { InkTools } from './ink/InkTools';

export function DrawTools(): ReactNode {
  const { drawings, map } = useServices();
  useBackButton(useCallback(() => map.setDrawing(false), [map]));
  return <InkTools drawing={drawings.onChart(useSetting('layer'))} />;
}
