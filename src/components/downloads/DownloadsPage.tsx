import type { ReactNode } from 'react';
import { Page } from '../common/Page';

export function DownloadsPage(): ReactNode {
  return <Page title="Downloads">{null}</Page>;
}
