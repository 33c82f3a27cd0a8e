import { useEffect, type ReactNode } from 'react';
import { useAirport } from '@/hooks/useAirport';
import { useClosedRunways } from '@/hooks/useClosedRunways';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import type { AirportMark } from '@/models/plateBookmarks';
import { groupPlates } from '@/services/plates/plateGroups';
import { markOf } from '@/services/plates/plateMarks';
import { notamsOfPlate } from '@/services/plates/plateNotams';
import { closuresOnPlate } from '@/services/runways/closures';
import { Banner } from '../../common/Banner';
import { ExpiredChip } from '../../common/ExpiredChip';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { LoadingView, StateView } from '../../common/StateView';
import { MissingPackage } from '../../downloads/MissingPackage';
import { useAirportPlates } from '../useAirportPlates';
import { PlateRow } from './PlateRow';

interface AirportProceduresProps {
  airport: AirportMark;
  openDiagram?: boolean;
}

export function AirportProcedures({ airport, openDiagram }: AirportProceduresProps): ReactNode {
  const { plates: service } = useServices();
  const { openPage } = useNavigator();
  const found = useAirportPlates(airport);
  const plates = found.status === 'ready' ? found.value.plates : [];
  const diagram = plates.find(({ category }) => category === 'diagram');
  const field = useAirport(airport.ident);
  const { closed, notams } = useClosedRunways(field.status === 'ready' ? field.value : null);

  useEffect(() => {
    if (openDiagram && diagram) service.open(markOf(airport, diagram));
  }, [service, airport, openDiagram, diagram]);

  if (found.status === 'loading') return <LoadingView label="Finding the procedures" />;
  if (found.status === 'failed') return <Banner tone="danger" message={found.message} />;

  const { missing, unreadable, leftOut } = found.value;
  const showRunways = (): void =>
    openPage('AirportInfo', { airportIdent: airport.ident, tab: 'runways' });
  const isComplete = missing.length + unreadable.length + leftOut.length === 0;
  if (isComplete && plates.length === 0) {
    return (
      <StateView
        icon="document-text"
        tone="neutral"
        title={`No plates for ${airport.ident}`}
        message="The FAA publishes no procedure or diagram for this field."
        action={{ label: 'See its runways', onPress: showRunways }}
      />
    );
  }

  return (
    <>
      <ExpiredChip subject="Plates" editions={plates.map(({ edition }) => edition)} />
      {unreadable.map(({ edition, message }) => (
        <Banner
          key={edition.id}
          tone="danger"
          message={message}
          actions={[{ label: 'Downloads', onPress: () => openPage('Downloads') }]}
        />
      ))}
      {isComplete && !diagram && (
        <ListGroup title="Airport diagram">
          <ListRow
            title="Runway sketch"
            detail="The FAA publishes no diagram for this field"
            onPress={showRunways}
          />
        </ListGroup>
      )}
      {groupPlates(plates).map((group) => (
        <ListGroup key={group.heading} title={group.heading}>
          {group.plates.map((plate) => (
            <PlateRow
              key={plate.id}
              plate={plate}
              mark={markOf(airport, plate)}
              notamCount={notamsOfPlate(notams, plate).length}
              closed={closuresOnPlate(closed, plate)}
              onOpen={service.open}
            />
          ))}
        </ListGroup>
      ))}
      {leftOut.length > 0 && (
        <ListGroup
          title="Not in this package"
          footer="The FAA lists these, but their files could not be read. Get them from another source."
        >
          {leftOut.map((name, index) => (
            <ListRow key={index} title={name} icon="warning" iconTone="caution" />
          ))}
        </ListGroup>
      )}
      {missing.map((needed) => (
        <MissingPackage key={needed.kind} {...needed} />
      ))}
    </>
  );
}
