import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useDatabaseEdition } from '@/hooks/useAirport';
import { useNavigator } from '@/hooks/useNavigator';
import { useSetting } from '@/hooks/useSetting';
import { useStationReport } from '@/hooks/useWeather';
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
import { useFieldStation } from '../useFieldStation';
import type { Focus } from './useFocus';

const StationReports = memo(function StationReports({
  stationId,
}: {
  stationId: string | null;
}): ReactNode {
  const metar = useStationReport(stationId, 'metar');
  const taf = useStationReport(stationId, 'taf');
  return (
    <>
      {metar && <MetarEssentials report={metar} />}
      {metar ? <MetarText report={metar} /> : <NoReport stationId={stationId} />}
      {taf && <Hairline inset={0} />}
      {taf && <TafView report={taf} />}
    </>
  );
});

function AirportCard({ airport, away }: { airport: Airport; away: string }): ReactNode {
  const { openPage } = useNavigator();
  const { stationId, isLoading, borrowedFrom } = useFieldStation(airport);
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
      {!isLoading && <StationReports stationId={stationId} />}
    </Card>
  );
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
    <AirportCard key={airport.ident} airport={airport} away={formatAway(here, airport, unit)} />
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
          {card(atActive)}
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
