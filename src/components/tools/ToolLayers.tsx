import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { MapPart } from '../common/MapPart';
import { RouteLayer } from '../route/RouteLayer';
import { BendLayer } from './BendLayer';
import { CourseLayer } from './CourseLayer';
import { InkLayer } from './ink/InkLayer';
import { PressLayer } from './press/PressLayer';
import { RangeRingLayer } from './RangeRingLayer';

function ChartInk(): ReactNode {
  const { drawings, map } = useServices();
  const inking = useStore(map.store, (state) => state.drawing);
  return <InkLayer drawing={drawings.onChart(useSetting('layer'))} inking={inking} />;
}

export function ToolLayers(): ReactNode {
  const { press } = useServices();
  const showRings = useSetting('showRangeRings');
  return (
    <>
      {showRings && <RangeRingLayer />}
      <MapPart name="Drawing">
        <ChartInk />
      </MapPart>
      <MapPart name="Route line">
        <RouteLayer />
        <BendLayer />
      </MapPart>
      <CourseLayer />
      <PressLayer session={press.onMap} />
    </>
  );
}
