import type { ReactNode } from 'react';
import { Page } from '../common/Page';

export function HelpTopicPage(): ReactNode {
  return <Page title="Help">{null}</Page>;
}
