import type { ReactNode } from 'react';
import { Page } from '../common/Page';

export function AirportInfoPage(): ReactNode {
  return <Page title="Airport Info">{null}</Page>;
}
