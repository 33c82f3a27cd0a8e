import type { ReactNode } from 'react';
import { Page } from '../common/Page';

export function SearchPage(): ReactNode {
  return <Page title="Search">{null}</Page>;
}
