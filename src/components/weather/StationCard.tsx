import type { ReactNode } from 'react';
import { useAirport } from '@/hooks/useAirport';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { useStationReport } from '@/hooks/useWeather';
import type { Airport } from '@/models/airports';
import type { AirportTab } from '@/models/routes';
import { Banner } from '../common/Banner';
import { Hairline } from '../common/ListGroup';
import { Text } from '../common/Text';
import { CardFrame } from '../common/CardFrame';
import { StationCategory } from './AirportCategory';
import { MetarEssentials, MetarText, NoReport } from './reports/MetarView';
import { TafView } from './reports/TafView';
import { useFieldStation } from './useFieldStation';

function FieldCard({ airport }: { airport: Airport }): ReactNode {
  const { map } = useServices();
  const { openPage } = useNavigator();
  const { stationId, tafStationId, isLoading, borrowedFrom } = useFieldStation(airport);
  const metar = useStationReport(stationId, 'metar');
  const taf = useStationReport(tafStationId, 'taf');
  const open = (tab: AirportTab) => () =>
    openPage('AirportInfo', { airportIdent: airport.ident, tab });

  return (
    <CardFrame
      label="Airport weather"
      title={airport.ident}
      subtitle={airport.name}
      badge={<StationCategory stationId={stationId} />}
      actions={[
        { label: 'All weather', icon: 'partly-sunny', onPress: open('weather') },
        { label: 'NOTAMs', icon: 'document-text', onPress: open('notams') },
        { label: 'Info', icon: 'information-circle', onPress: open('info') },
      ]}
      more={
        <>
          {metar && <MetarEssentials report={metar} />}
          {taf && <Hairline inset={0} />}
          {taf ? (
            <TafView report={taf} />
          ) : (
            <Text variant="detail" color="secondary">
              No TAF has been received.
            </Text>
          )}
        </>
      }
      onClose={map.closeCard}
    >
      {borrowedFrom && (
        <Text variant="detail" weight="medium" color="caution">{`From ${borrowedFrom}`}</Text>
      )}
      {metar ? <MetarText report={metar} /> : !isLoading && <NoReport stationId={stationId} />}
    </CardFrame>
  );
}

/** `id` is an airport's. */
export function StationCard({ id }: { id: string }): ReactNode {
  const { map } = useServices();
  const airport = useAirport(id);
  if (airport.status === 'loading') return null;
  if (airport.status === 'ready' && airport.value) return <FieldCard airport={airport.value} />;
  return (
    <Banner
      tone="caution"
      message={`${id} could not be read from the database`}
      onDismiss={map.closeCard}
    />
  );
}
