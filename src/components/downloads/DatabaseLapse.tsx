import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigator } from '@/hooks/useNavigator';
import { usePackageEntries } from '@/hooks/usePackageEntries';
import { usePackagesInUse } from '@/hooks/usePackagesInUse';
import { findPackage } from '@/services/packages/overview';
import { ExpiredChip } from '../common/ExpiredChip';
import { StateView } from '../common/StateView';
import { MissingPackage } from './MissingPackage';
import { PackageOffer } from './PackageOffer';

export function ExpiredDatabase(): ReactNode {
  return <ExpiredChip subject="Database" editions={usePackagesInUse('database')} />;
}

/** Stands in for what the database could not give. */
export function DatabaseFailure({ message }: { message: string }): ReactNode {
  const { openPage } = useNavigator();
  const entry = findPackage(usePackageEntries(), 'database');
  if (!entry?.installed.length) return <MissingPackage kind="database" />;
  const isDamaged = entry.damaged.length > 0;
  const canRepair = isDamaged && entry.wanted.length > 0;
  return (
    <StateView
      icon="alert-circle"
      tone="danger"
      title="The database cannot be read"
      message={isDamaged ? 'Its file is damaged, and has to be downloaded again.' : `${message}.`}
      action={
        canRepair ? undefined : { label: 'Open Downloads', onPress: () => openPage('Downloads') }
      }
    >
      {canRepair && (
        <View style={styles.offer}>
          <PackageOffer entry={entry} />
        </View>
      )}
    </StateView>
  );
}

const styles = StyleSheet.create({ offer: { width: '100%', maxWidth: 280 } });
