import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { Route } from '@/models/flightRoute';
import { pointName } from '@/services/activePoint/pointName';
import { enRoutePoints } from '@/services/route/routePoints';
import { describeLegTo } from '@/services/route/routeWords';
import { formatCount } from '@/utils/format';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { RoundButton } from '../common/RoundButton';
import { Text } from '../common/Text';
import { PointRow } from './PointRow';

const ROWS_AT_FIRST = 40;

/** The route's points: to pick a leg or go direct, or while arranging, to reorder and remove. */
export function PointList({ planned }: { planned: Route }): ReactNode {
  const { clock, route } = useServices();
  const { progress, isFollowed } = useStore(route.store);
  const unit = useSetting('distanceUnit');
  const [isArranging, setIsArranging] = useState(false);
  // Chosen once, so that no row moves under a finger as legs advance.
  const [from, setFrom] = useState(progress.next > 2 ? progress.next - 1 : 0);
  const [to, setTo] = useState(from + ROWS_AT_FIRST);
  const points = isArranging ? enRoutePoints(planned) : planned.points;
  const last = points.length - 1;
  const first = Math.max(0, Math.min(from, progress.next - 1, last));

  function buttonsOf(index: number, name: string): ReactNode {
    if (!isArranging) {
      return (
        <Button
          // A new button once it has acted, so that a double tap leaves one step to undo.
          key={String(progress.isDirect && progress.next === index)}
          look="plain"
          label="Direct"
          spokenLabel={`Direct to ${name}`}
          onPress={() => route.goDirect(index)}
        />
      );
    }
    return (
      <>
        <RoundButton
          icon="arrow-up"
          label={`Move ${name} up`}
          disabled={index === 0}
          onPress={() => route.move(index, index - 1)}
        />
        <RoundButton
          icon="arrow-down"
          label={`Move ${name} down`}
          disabled={index === last}
          onPress={() => route.move(index, index + 1)}
        />
        <RoundButton
          icon="trash-outline"
          label={`Remove ${name}`}
          onPress={() => route.remove(index)}
        />
      </>
    );
  }

  const rows = points.slice(first, to).map((point, offset) => {
    const index = first + offset;
    const isNext = isFollowed && index === progress.next;
    const isFlown = isNext && !progress.isDirect;
    const name = pointName(point);
    return (
      <PointRow
        key={index}
        name={name}
        detail={
          isNext && progress.isDirect
            ? 'Direct from the airplane'
            : describeLegTo(points, index, unit, clock.now())
        }
        stage={isNext ? 'next' : index < progress.next ? 'passed' : 'ahead'}
        isFirst={index === 0}
        isLast={index === last}
        onPickLeg={isArranging || index === 0 ? undefined : () => isFlown || route.flyLeg(index)}
      >
        {buttonsOf(index, name)}
      </PointRow>
    );
  });

  return (
    <Card role="group" aria-label="Points" style={styles.card}>
      <View style={styles.header}>
        <Text variant="caption" color="secondary" style={styles.hint}>
          {isArranging
            ? 'To add a point, hold a leg on the map and drag it.'
            : 'Tap a leg to fly it.'}
        </Text>
        <Button
          look={isArranging ? 'filled' : 'tinted'}
          label={isArranging ? 'Done' : 'Arrange'}
          onPress={() => setIsArranging(!isArranging)}
        />
      </View>
      {first > 0 && (
        <Button
          look="plain"
          label={`Show ${formatCount(first, 'earlier point')}`}
          onPress={() => setFrom(0)}
        />
      )}
      {rows}
      {to <= last && (
        <Button
          look="plain"
          label={`Show ${formatCount(last + 1 - to, 'more point')}`}
          onPress={() => setTo(Infinity)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: space.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingBottom: space.sm,
  },
  hint: { flex: 1 },
});
