import { useState, type ReactNode } from 'react';
import { useAirportOrDefault, useDatabaseEdition } from '@/hooks/useAirport';
import { useServices } from '@/hooks/useServices';
import type { AirportMark } from '@/models/plateBookmarks';
import type { ListRequest } from '@/services/plates/plateService';
import { Page } from '../../common/Page';
import { LoadingView, StateView } from '../../common/StateView';
import { MissingPackage } from '../../downloads/MissingPackage';
import { AirportChips } from './AirportChips';
import { AirportFinder } from './AirportFinder';
import { AirportProcedures } from './AirportProcedures';

export function PlateList({
  request,
  onClose,
}: {
  request: ListRequest;
  onClose: () => void;
}): ReactNode {
  const { plates } = useServices();
  const [finding, setFinding] = useState(false);
  const hasDatabase = useDatabaseEdition() !== null;
  const [ident, known] =
    typeof request.airport === 'string' ? [request.airport, null] : [null, request.airport];
  const lookup = useAirportOrDefault(ident ?? known?.ident);
  const airport = known ?? (lookup.status === 'ready' ? lookup.value : null);

  function choose(chosen: AirportMark | string): void {
    setFinding(false);
    plates.showList({ airport: chosen });
  }

  function body(): ReactNode {
    if (airport) return <AirportProcedures airport={airport} openDiagram={request.openDiagram} />;
    if (!hasDatabase) return <MissingPackage kind="database" />;
    if (lookup.status === 'loading') return <LoadingView label="Finding the airport" />;
    if (lookup.status === 'failed') {
      return (
        <StateView
          icon="alert-circle"
          tone="danger"
          title="The airport could not be read"
          message={lookup.message}
        />
      );
    }
    return (
      <StateView
        icon="document-text"
        title="Choose an airport"
        message="With a position or an active airport, its plates are listed here."
        action={{ label: 'Find an airport', onPress: () => setFinding(true) }}
      />
    );
  }

  if (finding) return <AirportFinder onChoose={choose} onClose={() => setFinding(false)} />;
  return (
    <Page
      key={airport?.ident}
      title={airport ? `${airport.ident} plates` : 'Plates'}
      subtitle={airport?.name ?? 'Terminal procedures'}
      pinned={<AirportChips listed={airport} onChoose={choose} onFind={() => setFinding(true)} />}
      onClose={onClose}
    >
      {body()}
    </Page>
  );
}
