import type { ReactNode } from 'react';
import { MapPart } from '../common/MapPart';
import { StationLayer } from './map/StationLayer';
import { TfrLayer } from './map/TfrLayer';

export function WeatherLayers(): ReactNode {
  return (
    <>
      <TfrLayer />
      <MapPart name="Weather dots">
        <StationLayer />
      </MapPart>
    </>
  );
}
