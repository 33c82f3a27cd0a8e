import type { ReactNode } from 'react';
import { Page } from '../common/Page';

export function GpsStatusPage(): ReactNode {
  return <Page title="GPS Status">{null}</Page>;
}
