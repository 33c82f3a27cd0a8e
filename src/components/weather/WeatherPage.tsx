import type { ReactNode } from 'react';
import { Page } from '../common/Page';

export function WeatherPage(): ReactNode {
  return <Page title="Weather">{null}</Page>;
}
