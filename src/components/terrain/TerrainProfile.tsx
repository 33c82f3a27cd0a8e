import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useLoaded } from '@/hooks/useLoaded';
import { usePackagesInUse } from '@/hooks/usePackagesInUse';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { LatLon } from '@/models/geo';
import type { InstalledPackage } from '@/models/packages';
import { shelvesAlong, type ShelfStretch } from '@/services/airspace/stack';
import type { GroundProfile } from '@/services/terrain/profile';
import { DASH, formatDistance, formatFeet } from '@/utils/format';
import { pathLengthNm } from '@/utils/legs';
import { Text } from '../common/Text';
import { ProfileGraph, type ProfilePlan } from './ProfileGraph';
import { TerrainFact, whyUnknown } from './TerrainFact';

interface Profile {
  ground: GroundProfile;
  isDamaged: boolean;
  /** Null when unknown. */
  shelves: ShelfStretch[] | null;
}

const unknownGround = (path: LatLon[]): GroundProfile => ({
  lengthNm: pathLengthNm(path),
  columnsFt: [null],
  highest: null,
});

/** A route moves with each fix and each drag, so the last profile stays until the next is read. */
function useProfile(route: LatLon[], installed: InstalledPackage[]): Profile | null {
  const { airspace, terrain } = useServices();
  const places = JSON.stringify(route, ['lat', 'lon']);
  const latest = useLoaded(
    useCallback(async (): Promise<Profile> => {
      const path: LatLon[] = JSON.parse(places);
      const [[ground], crossings] = await Promise.all([
        Promise.allSettled([installed.length > 0 ? terrain.profile(path) : null]),
        airspace.along(path),
      ]);
      const isDamaged = ground.status === 'rejected';
      return {
        ground: (!isDamaged && ground.value) || unknownGround(path),
        isDamaged,
        shelves: crossings && shelvesAlong(crossings),
      };
    }, [airspace, terrain, installed, places]),
    useStore(airspace.store, ({ revision }) => revision),
  );
  const [shown, setShown] = useState(latest);
  if (latest.status !== 'loading' && latest !== shown) setShown(latest);
  return shown.status === 'ready' ? shown.value : null;
}

export function TerrainProfile({
  route,
  plan,
}: {
  route: LatLon[];
  plan?: ProfilePlan;
}): ReactNode {
  const installed = usePackagesInUse('terrain');
  const unit = useSetting('distanceUnit');
  const profile = useProfile(route, installed);
  const highest = profile?.ground.highest;
  const shelves = profile?.shelves ?? [];
  const hasGaps = highest && profile.ground.columnsFt.includes(null);
  return (
    <View style={styles.profile}>
      <TerrainFact
        name={hasGaps ? 'Highest known ground' : 'Highest ground'}
        value={
          highest
            ? `${formatFeet(highest.elevationFt)} at ${formatDistance(highest.alongNm, unit)}`
            : null
        }
        otherwise={profile ? whyUnknown(profile.isDamaged ? 'failed' : 'ready', installed) : DASH}
      />
      {profile && (plan || highest || shelves.length > 0) && (
        <ProfileGraph {...profile.ground} shelves={shelves} plan={plan} />
      )}
      {shelves.length > 0 && (
        <Text variant="caption" color="secondary" numberOfLines={3}>
          Along this line: {[...new Set(shelves.map(({ shelf }) => shelf.title))].join(', ')}
        </Text>
      )}
      {profile?.shelves === null && (
        <Text variant="caption" color="caution">
          The airspace along this line is unknown.
        </Text>
      )}
      {hasGaps && (
        <Text variant="caption" color="caution">
          Hatched parts have no terrain data, and may be higher.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ profile: { gap: space.xs } });
