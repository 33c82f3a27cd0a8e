import type { ReactNode } from 'react';
import { MapPart } from '../common/MapPart';
import { AdvisoryLayer } from './map/AdvisoryLayer';
import { PirepLayer } from './map/PirepLayer';
import { StadiumLayer } from './map/StadiumLayer';
import { StationLayer } from './map/StationLayer';
import { TfrLayer } from './map/TfrLayer';

export function WeatherLayers(): ReactNode {
  return (
    <>
      <TfrLayer />
      <MapPart name="Stadiums">
        <StadiumLayer />
      </MapPart>
      <MapPart name="Advisories">
        <AdvisoryLayer />
      </MapPart>
      <MapPart name="PIREPs">
        <PirepLayer />
      </MapPart>
      <MapPart name="Weather dots">
        <StationLayer />
      </MapPart>
    </>
  );
}
