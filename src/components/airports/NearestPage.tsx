import type { ReactNode } from 'react';
import { Page } from '../common/Page';

export function NearestPage(): ReactNode {
  return <Page title="Nearest">{null}</Page>;
}
