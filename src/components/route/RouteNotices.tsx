import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { pointName } from '@/services/activePoint/pointName';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Text } from '../common/Text';

function useIsPaused(): boolean {
  return useStore(
    useServices().route.store,
    ({ route, isFollowed }) => route !== null && !isFollowed,
  );
}

export function RouteChangedChip(): ReactNode {
  const { openPage } = useNavigator();
  const { rereading } = useStore(useServices().savedRoutes.outdated);
  return (
    rereading && (
      <Chip
        overChart
        tone="caution"
        icon="warning"
        label="Route changed"
        onPress={() => openPage('Route')}
      />
    )
  );
}

export function ResumeRouteChip(): ReactNode {
  const { route } = useServices();
  return (
    useIsPaused() && (
      <Chip overChart tone="accent" icon="git-commit" label="Resume route" onPress={route.resume} />
    )
  );
}

/** What the two chips say, in full, for the Route page. */
export function RouteNotices({ text }: { text: string }): ReactNode {
  const { activePoint, route, savedRoutes } = useServices();
  const { openPage } = useNavigator();
  const { rereading } = useStore(savedRoutes.outdated);
  const elsewhere = useStore(activePoint.store, ({ point }) => point);
  const today = rereading?.route;
  return (
    <>
      {rereading && (
        <Card
          icon="warning"
          title={
            today
              ? 'The new database changes this route'
              : 'The new database cannot read this route'
          }
        >
          <Text color="caution">{rereading.change}</Text>
          {today ? (
            <Button label="Use the new route" onPress={() => route.fly(today, 'Route updated')} />
          ) : (
            <Button label="Edit the route" onPress={() => openPage('Search', { text })} />
          )}
        </Card>
      )}
      {useIsPaused() && (
        <Card
          icon="pause-circle"
          title={elsewhere ? `Paused while you go direct to ${pointName(elsewhere)}` : 'Paused'}
          accessory={<Button label="Resume" onPress={route.resume} />}
        />
      )}
    </>
  );
}
