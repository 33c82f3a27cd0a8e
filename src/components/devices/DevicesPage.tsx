import type { ReactNode } from 'react';
import { Page } from '../common/Page';

export function DevicesPage(): ReactNode {
  return <Page title="Devices">{null}</Page>;
}
