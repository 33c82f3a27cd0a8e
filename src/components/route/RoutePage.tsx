import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNavigator } from '@/hooks/useNavigator';
import { usePackageEntries } from '@/hooks/usePackageEntries';
import { useServices } from '@/hooks/useServices';
import { Button } from '../common/Button';
import { Page } from '../common/Page';
import { StateView } from '../common/StateView';
import { ExpiredDatabase } from '../downloads/DatabaseLapse';
import { ReadyCard } from '../downloads/ReadyCard';
import { NavLogCard } from '../navLog/NavLogCard';
import { PointList } from './PointList';
import { PreferredRoutes } from './PreferredRoutes';
import { RouteFiles } from './RouteFiles';
import { RouteNotices } from './RouteNotices';
import { RouteSummary } from './RouteSummary';
import { SavedRouteList } from './SavedRouteList';

function Readiness(): ReactNode {
  return <ReadyCard entries={usePackageEntries()} startsOpen={false} offersAll />;
}

export function RoutePage(): ReactNode {
  const { route } = useServices();
  const { openPage } = useNavigator();
  const planned = useStore(route.store, (state) => state.route);
  const canUndo = useStore(route.history, ({ steps }) => steps.length > 0);
  const edit = (text: string): void => openPage('Search', { text });

  return (
    <Page title="Route">
      <ExpiredDatabase />
      {planned ? (
        <>
          <RouteNotices text={planned.text} />
          <RouteSummary planned={planned} canUndo={canUndo} />
          <NavLogCard />
          <PointList planned={planned} />
          <Readiness />
          <PreferredRoutes route={planned} isFolded onChoose={edit} />
        </>
      ) : (
        <StateView
          atTop
          icon="git-commit"
          title="No route"
          message="Type one such as KBFI SEA V23 PAE KPAE, or long-press its points on the map and tap Fly this."
          action={{ label: 'Type a route', onPress: () => edit('') }}
        >
          {canUndo && (
            <Button
              look="plain"
              icon="arrow-undo"
              label="Bring back the last route"
              onPress={route.undo}
            />
          )}
        </StateView>
      )}
      <SavedRouteList onEdit={edit} />
      <RouteFiles planned={planned} />
    </Page>
  );
}
