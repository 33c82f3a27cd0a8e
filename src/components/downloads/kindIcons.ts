import type { PackageKind } from '@/models/packages';
import type { IconName } from '../common/Icon';

export const KIND_ICONS: Record<PackageKind, IconName> = {
  database: 'server',
  sectional: 'map',
  ifrLow: 'git-network',
  ifrHigh: 'airplane',
  wac: 'globe',
  tac: 'business',
  terrain: 'triangle',
  canadaTopo: 'leaf',
  plates: 'document-text',
  diagrams: 'git-merge',
};
