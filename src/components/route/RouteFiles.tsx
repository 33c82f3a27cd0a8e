import type { ReactNode } from 'react';
import { useFileAction } from '@/hooks/useFileAction';
import { useServices } from '@/hooks/useServices';
import type { Route } from '@/models/flightRoute';
import { routeName } from '@/services/route/routePoints';
import type { RouteFormat } from '@/services/routeFiles/routeFileService';
import { formatFeet } from '@/utils/format';
import { joinKnown } from '@/utils/legs';
import { Banner } from '../common/Banner';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { useRouteActions } from './useRouteActions';

const FORMATS: [RouteFormat, string][] = [
  ['fpl', 'Share as Garmin .fpl'],
  ['gpx', 'Share as GPX'],
  ['text', 'Share as text'],
];

export function RouteFiles({ planned }: { planned: Route | null }): ReactNode {
  const { navLog, routeFiles } = useServices();
  const { fly } = useRouteActions();
  const { problem, run } = useFileAction();

  async function open(): Promise<void> {
    const opened = await routeFiles.pick();
    if (!opened) return;
    const { route, altitudeFt = null, note } = opened;
    if (altitudeFt) navLog.choose({ altitudeFt });
    fly(route, joinKnown(`Route: ${routeName(route)}`, formatFeet(altitudeFt), note));
  }

  return (
    <>
      {problem && <Banner tone="caution" message={problem} />}
      <ListGroup title="Files">
        <ListRow
          icon="folder-open"
          title="Open a file"
          detail="Garmin .fpl or GPX"
          onPress={() => run('Nothing was changed.', open)}
        />
        {planned &&
          FORMATS.map(([format, title]) => (
            <ListRow
              key={format}
              icon="share-outline"
              iconTone="neutral"
              title={title}
              onPress={() =>
                run('The route was not shared.', () => routeFiles.share(planned, format))
              }
            />
          ))}
      </ListGroup>
    </>
  );
}
