import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useGroundFt } from '@/hooks/useGroundFt';
import { useServices } from '@/hooks/useServices';
import type { LatLon } from '@/models/geo';
import { needsGround, partStack, stackOf } from '@/services/airspace/stack';
import { cautionsFor, NOT_IN_THE_DATA, unknownWords } from '@/services/airspace/words';
import { Text } from '../common/Text';
import { ShelfRow } from './ShelfRow';
import { StackPicture } from './StackPicture';
import { useAirspaceAt } from './useAirspaceAt';

interface AirspaceStackProps {
  place: LatLon;
  /** Given for an airport, so that no terrain is needed. */
  elevationFt?: number | null;
  isOnMap: boolean;
}

/** The airspace over a place, lowest first. On the map, touching a shelf outlines it. */
export function AirspaceStack({ place, elevationFt, isOnMap }: AirspaceStackProps): ReactNode {
  const { airspace, ownship } = useServices();
  const state = useStore(airspace.store);
  const chosenId = useStore(airspace.outlined, ({ volume }) => volume?.id);
  const altitudeFt = useStore(ownship.store, ({ position }) => position?.altitudeFtMsl ?? null);
  const here = useAirspaceAt(place);
  const ground = useGroundFt(place);
  const groundFt = elevationFt ?? (ground.status === 'ready' ? ground.value : null);
  const stack = useMemo(() => stackOf(here?.volumes ?? [], groundFt), [here, groundFt]);
  useEffect(() => (isOnMap ? () => airspace.outline(null) : undefined), [airspace, isOnMap, here]);

  if (!here) return null;
  if (!here.volumes) {
    return (
      <Text variant="detail" weight="semibold" color="caution">
        {unknownWords(state)}
      </Text>
    );
  }

  const { main, background } = partStack(stack);
  const cautions = cautionsFor(stack, here.isAbroad, state.missing);
  // With AGL limits over unknown ground, the airplane could be drawn on the wrong side of one.
  const isComparable = groundFt !== null || !main.some(needsGround);
  return (
    <View role="group" aria-label="Airspace" style={styles.stack}>
      {main.length > 0 && (
        <StackPicture
          stack={main}
          groundFt={groundFt}
          altitudeFt={isComparable ? altitudeFt : null}
          chosenId={chosenId}
        />
      )}
      {main.length + cautions.length === 0 && (
        <Text variant="detail">No Class B, C, D or special-use airspace here</Text>
      )}
      <View>
        {[...main, ...background].map((shelf) => (
          <ShelfRow
            key={shelf.id}
            shelf={shelf}
            place={place}
            isChosen={shelf.id === chosenId}
            onPress={
              isOnMap ? () => airspace.outline(shelf.id === chosenId ? null : shelf) : undefined
            }
          />
        ))}
      </View>
      {cautions.map((caution) => (
        <Text key={caution} variant="caption" weight="semibold" color="caution">
          {caution}
        </Text>
      ))}
      <Text variant="caption" color="secondary">
        {NOT_IN_THE_DATA}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.xs } });
