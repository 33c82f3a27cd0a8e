import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useDatabaseEdition } from '@/hooks/useAirport';
import { useLoaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import type { Route } from '@/models/flightRoute';
import { routeName } from '@/services/route/routePoints';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { RoundButton } from '../common/RoundButton';
import { Emblem } from '../common/StateView';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useRouteActions } from './useRouteActions';

interface SavedRouteListProps {
  onEdit: (text: string) => void;
}

function SavedRow({ saved, onEdit }: SavedRouteListProps & { saved: Route }): ReactNode {
  const { savedRoutes } = useServices();
  const { fly } = useRouteActions();
  const rereading = useLoaded(
    useCallback(() => savedRoutes.reread(saved), [savedRoutes, saved]),
    useDatabaseEdition(),
  );
  const today = rereading.status === 'ready' ? rereading.value : null;

  function open(): void {
    if (!today) return;
    if (!today.route) return onEdit(saved.text);
    savedRoutes.save(today.route);
    fly(today.route, today.change ? `This route has changed. ${today.change}` : undefined);
  }

  return (
    <View style={[styles.row, styles.whole]}>
      <Touchable style={[styles.row, styles.main]} onPress={open}>
        <Emblem size={32} icon="git-commit" tone={today?.change ? 'caution' : 'accent'} />
        <View style={styles.words}>
          <Text weight="medium">{routeName(saved)}</Text>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {saved.text.toUpperCase()}
          </Text>
          {today?.change && (
            <Text variant="caption" weight="semibold" color="caution">
              {today.route ? 'Changed' : 'Cannot be read'}. {today.change}
            </Text>
          )}
        </View>
      </Touchable>
      <RoundButton
        icon="trash-outline"
        label={`Delete ${routeName(saved)}`}
        onPress={() => savedRoutes.forget(saved)}
      />
    </View>
  );
}

export function UnfinishedRoute({ onEdit }: SavedRouteListProps): ReactNode {
  const { route, savedRoutes } = useServices();
  const { text } = useStore(savedRoutes.unfinished);
  const flownText = useStore(route.store, (state) => state.route?.text);
  if (text === null || text === flownText) return null;
  return (
    <ListGroup>
      <ListRow
        icon="create-outline"
        title="Unfinished route"
        detail={text.toUpperCase().slice(0, 120)}
        onPress={() => onEdit(text)}
      />
    </ListGroup>
  );
}

/** A tap flies one, as the database in use reads it. */
export function SavedRouteList({ onEdit }: SavedRouteListProps): ReactNode {
  const routes = useStore(useServices().savedRoutes.store, (state) => state.routes);
  if (routes.length === 0) return null;
  return (
    <ListGroup title="Saved routes">
      {routes.map((saved) => (
        <SavedRow key={saved.text} saved={saved} onEdit={onEdit} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  whole: { paddingRight: space.sm },
  main: { flex: 1, gap: space.md, paddingLeft: space.md, paddingVertical: 10 },
  words: { flex: 1, gap: 1 },
});
