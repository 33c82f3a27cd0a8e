import type { ReactNode } from 'react';
import { Page } from '../common/Page';

export function CoveragePage(): ReactNode {
  return <Page title="Coverage">{null}</Page>;
}
