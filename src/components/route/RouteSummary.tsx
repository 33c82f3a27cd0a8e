import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { Route } from '@/models/flightRoute';
import { routeName } from '@/services/route/routePoints';
import { describeLength } from '@/services/route/routeWords';
import { ActionTiles } from '../common/ActionTiles';
import { Card } from '../common/Card';
import { RoundButton } from '../common/RoundButton';
import { Text } from '../common/Text';
import { useRouteActions } from './useRouteActions';

export function RouteSummary({
  planned,
  canUndo,
}: {
  planned: Route;
  canUndo: boolean;
}): ReactNode {
  const { route, savedRoutes } = useServices();
  const { openPage } = useNavigator();
  const { showWhole } = useRouteActions();
  const unit = useSetting('distanceUnit');
  const { text } = planned;
  const isSaved = useStore(savedRoutes.store, ({ routes }) =>
    routes.some((saved) => saved.text === text),
  );
  return (
    <Card role="group" aria-label="Summary">
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text variant="subheading" weight="bold" role="heading">
            {routeName(planned)}
          </Text>
          <Text variant="detail" color="secondary" numeric>
            {describeLength(planned, unit)}
          </Text>
        </View>
        <RoundButton
          icon="arrow-undo"
          label="Undo the last change"
          disabled={!canUndo}
          onPress={route.undo}
        />
        <RoundButton
          icon="map-outline"
          label="Show on the map"
          onPress={() => showWhole(planned)}
        />
      </View>
      <Text variant="report" numberOfLines={4} selectable>
        {text.toUpperCase()}
      </Text>
      <ActionTiles
        // New tiles for a new route, so that a double tap reverses it once.
        key={text}
        actions={[
          { label: 'Edit', icon: 'create-outline', onPress: () => openPage('Search', { text }) },
          { label: 'Reverse', icon: 'swap-vertical', onPress: route.reverse },
          isSaved
            ? { label: 'Saved', icon: 'bookmark', onPress: () => savedRoutes.forget(planned) }
            : { label: 'Save', icon: 'bookmark-outline', onPress: () => savedRoutes.save(planned) },
          { label: 'Clear', icon: 'close-circle-outline', onPress: route.clear },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
