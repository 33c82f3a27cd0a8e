import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIND_NAMES } from '@/constants/packageKinds';
import { usePackageEntries } from '@/hooks/usePackageEntries';
import type { PackageKind } from '@/models/packages';
import { findPackage, packageName } from '@/services/packages/overview';
import { LoadingView, StateView } from '../common/StateView';
import { KIND_ICONS } from './kindIcons';
import { PackageOffer } from './PackageOffer';
import { useCatalogStatus } from './useCatalogStatus';

/** Fills a screen that cannot work without a package, and fetches it on the spot. */
export function MissingPackage({
  kind,
  region,
}: {
  kind: PackageKind;
  region?: string;
}): ReactNode {
  const entry = findPackage(usePackageEntries(), kind, region);
  const { checking, trouble, retry } = useCatalogStatus();
  const name = entry?.name ?? (region ? packageName({ kind, region }) : KIND_NAMES[kind]);

  if (entry?.installed.length) return <LoadingView label={`Opening ${name}`} />;
  if (!entry && checking) return <LoadingView label={`Looking for ${name}`} />;
  const advice = entry
    ? 'Download it once, and it works offline.'
    : 'The server does not offer it.';
  return (
    <StateView
      icon={KIND_ICONS[kind]}
      title={name}
      message={`This package is not installed. ${trouble ?? advice}`}
      action={entry ? undefined : retry}
    >
      {entry && (
        <View style={styles.offer}>
          <PackageOffer entry={entry} />
        </View>
      )}
    </StateView>
  );
}

const styles = StyleSheet.create({ offer: { width: '100%', maxWidth: 280 } });
