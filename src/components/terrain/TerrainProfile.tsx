import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useLoaded, type Loaded } from '@/hooks/useLoaded';
import { usePackagesInUse } from '@/hooks/usePackagesInUse';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { LatLon } from '@/models/geo';
import type { InstalledPackage } from '@/models/packages';
import type { GroundProfile } from '@/services/terrain/profile';
import { DASH, formatDistance, formatFeet } from '@/utils/format';
import { Text } from '../common/Text';
import { ProfileGraph } from './ProfileGraph';
import { TerrainFact, whyUnknown } from './TerrainFact';

/** A route moves with each fix and each drag, so the last profile stays until the next is read. */
function useProfile(route: LatLon[], installed: InstalledPackage[]): Loaded<GroundProfile | null> {
  const { terrain } = useServices();
  const places = JSON.stringify(route, ['lat', 'lon']);
  const latest = useLoaded(
    useCallback(
      async () => (installed.length > 0 ? terrain.profile(JSON.parse(places)) : null),
      [terrain, installed, places],
    ),
  );
  const [shown, setShown] = useState(latest);
  if (latest.status !== 'loading' && latest !== shown) setShown(latest);
  return shown;
}

export function TerrainProfile({ route }: { route: LatLon[] }): ReactNode {
  const installed = usePackagesInUse('terrain');
  const unit = useSetting('distanceUnit');
  const loaded = useProfile(route, installed);
  const profile = loaded.status === 'ready' ? loaded.value : null;
  const highest = profile?.highest;
  const hasGaps = highest && profile.columnsFt.includes(null);
  return (
    <View style={styles.profile}>
      <TerrainFact
        name={hasGaps ? 'Highest known ground' : 'Highest ground'}
        value={
          highest
            ? `${formatFeet(highest.elevationFt)} at ${formatDistance(highest.alongNm, unit)}`
            : null
        }
        otherwise={loaded.status === 'loading' ? DASH : whyUnknown(loaded.status, installed)}
      />
      {highest && <ProfileGraph {...profile} highest={highest} />}
      {hasGaps && (
        <Text variant="caption" color="caution">
          Hatched parts have no terrain data, and may be higher.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ profile: { gap: space.xs } });
