import type { ReactNode } from 'react';
import { useNavigator } from '@/hooks/useNavigator';
import { usePackagesInUse } from '@/hooks/usePackagesInUse';
import { ExpiredChip } from '../common/ExpiredChip';
import { StateView } from '../common/StateView';
import { MissingPackage } from './MissingPackage';

export function ExpiredDatabase(): ReactNode {
  return <ExpiredChip subject="Database" editions={usePackagesInUse('database')} />;
}

/** Stands in for what the database could not give. */
export function DatabaseFailure({ message }: { message: string }): ReactNode {
  const { openPage } = useNavigator();
  if (usePackagesInUse('database').length === 0) return <MissingPackage kind="database" />;
  return (
    <StateView
      icon="alert-circle"
      tone="danger"
      title="The database cannot be read"
      message={`${message}. Download it again in Downloads.`}
      action={{ label: 'Open Downloads', onPress: () => openPage('Downloads') }}
    />
  );
}
