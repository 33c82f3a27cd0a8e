import type { ReactNode } from 'react';
import { Icon } from './Icon';

/** Ends a row that leads to another screen. */
export function Chevron(): ReactNode {
  return <Icon name="chevron-forward" size={17} color="secondary" />;
}
