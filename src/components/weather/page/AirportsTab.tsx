import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useDatabaseEdition } from '@/hooks/useAirport';
import { useNavigator } from '@/hooks/useNavigator';
import { useSetting } from '@/hooks/useSetting';
import { useStationReport, useWeatherAt } from '@/hooks/useWeather';
import type { Airport } from '@/models/airports';
import { formatAway } from '@/utils/weather/wording';
import { Card } from '../../common/Card';
import { Chevron } from '../../common/Chevron';
import { Hairline, SectionTitle } from '../../common/ListGroup';
import { LoadingView, StateView } from '../../common/StateView';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { MissingPackage } from '../../downloads/MissingPackage';
import { StationCategory } from '../AirportCategory';
import { MetarEssentials, MetarText, NoReport } from '../reports/MetarView';
import { TafView } from '../reports/TafView';
import { ReportsNotice } from '../ReportsNotice';
import { type FieldStation, ownStation, useFieldStation } from '../useFieldStation';
import type { Focus } from './useFocus';

const StationReports = memo(function StationReports({
  stationId,
  tafStationId,
}: Pick<FieldStation, 'stationId' | 'tafStationId'>): ReactNode {
  const metar = useStationReport(stationId, 'metar');
  const taf = useStationReport(tafStationId, 'taf');
  return (
    <>
      {metar && <MetarEssentials report={metar} />}
      {metar ? <MetarText report={metar} /> : <NoReport stationId={stationId} />}
      {taf && <Hairline inset={0} />}
      {taf && <TafView report={taf} />}
    </>
  );
});

interface AirportAway {
  airport: Airport;
  away: string;
}

function AirportCard({
  airport,
  away,
  station,
}: AirportAway & { station: FieldStation }): ReactNode {
  const { openPage } = useNavigator();
  const { stationId, tafStationId, isLoading, borrowedFrom } = station;
  useWeatherAt([airport]);
  return (
    <Card role="region" aria-label={`Weather at ${airport.ident}`}>
      <Touchable
        style={styles.header}
        onPress={() => openPage('AirportInfo', { airportIdent: airport.ident, tab: 'weather' })}
      >
        <View style={styles.name}>
          <Text variant="heading" weight="bold">
            {airport.ident}
            <Text variant="detail" weight="medium" color="secondary" numeric>{`  ${away}`}</Text>
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {airport.name}
          </Text>
        </View>
        <StationCategory stationId={stationId} />
        <Chevron />
      </Touchable>
      {borrowedFrom && (
        <Text variant="detail" weight="medium" color="caution">{`From ${borrowedFrom}`}</Text>
      )}
      {!isLoading && <StationReports stationId={stationId} tafStationId={tafStationId} />}
    </Card>
  );
}

/** Only the destination borrows, since the stations listed under it would repeat each other. */
function DestinationCard(props: AirportAway): ReactNode {
  return <AirportCard {...props} station={useFieldStation(props.airport)} />;
}

export function AirportsTab({ here, hereName, active, route, airports }: Focus): ReactNode {
  const unit = useSetting('distanceUnit');
  if (!useDatabaseEdition()) return <MissingPackage kind="database" />;
  if (airports.status === 'loading') return <LoadingView label="Finding stations" />;
  if (airports.status === 'failed')
    return (
      <StateView
        icon="alert-circle"
        tone="danger"
        title="No stations to show"
        message={`${airports.message}. Check it in Downloads.`}
      />
    );

  const { atActive, nearest } = airports.value;
  const card = (airport: Airport): ReactNode => (
    <AirportCard
      key={airport.ident}
      airport={airport}
      away={formatAway(here, airport, unit)}
      station={ownStation(airport)}
    />
  );
  return (
    <>
      <ReportsNotice places={route} />
      {atActive && (
        <View style={styles.section}>
          <SectionTitle>
            {active?.waypoint?.kind === 'airport'
              ? 'Active airport'
              : 'Nearest to the active point'}
          </SectionTitle>
          <DestinationCard airport={atActive} away={formatAway(here, atActive, unit)} />
        </View>
      )}
      <View style={styles.section}>
        <SectionTitle>{`Nearest to ${hereName}`}</SectionTitle>
        {nearest.map(card)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: -space.xs },
  name: { flex: 1 },
});
