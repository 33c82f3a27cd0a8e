import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useStationReport, useWeatherNow } from '@/hooks/useWeather';
import type { Airport } from '@/models/airports';
import { windsNear } from '@/services/weather/selectors';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { StationCategory } from './AirportCategory';
import { MetarEssentials, MetarText, NoReport } from './reports/MetarView';
import { RunwayWinds } from './reports/RunwayWinds';
import { TafView } from './reports/TafView';
import { WindsTable } from './reports/WindsTable';
import { ReportsNotice } from './ReportsNotice';
import { useFieldStation } from './useFieldStation';

export function AirportWeather({ airport }: { airport: Airport }): ReactNode {
  const { stationId, tafStationId, isLoading, borrowedFrom } = useFieldStation(airport);
  const metar = useStationReport(stationId, 'metar');
  const taf = useStationReport(tafStationId, 'taf');
  const winds = windsNear(useStore(useServices().weather.reportStore), airport, useWeatherNow());
  if (isLoading) return null;
  return (
    <View style={styles.cards}>
      <ReportsNotice places={[airport]} />
      <Card
        title={stationId ? `METAR at ${stationId}` : 'METAR'}
        icon="partly-sunny-outline"
        accessory={<StationCategory stationId={stationId} />}
      >
        {borrowedFrom && (
          <Text variant="detail" weight="medium" color="caution">
            {`${airport.ident} has no current report of its own. This is from ${borrowedFrom}.`}
          </Text>
        )}
        {metar && <MetarEssentials report={metar} />}
        {metar ? <MetarText report={metar} /> : <NoReport stationId={stationId} />}
      </Card>
      {metar && <RunwayWinds airport={airport} metar={metar} />}
      {taf && (
        <Card>
          <TafView report={taf} startsOpen />
        </Card>
      )}
      {winds.length > 0 && (
        <Card title={`Winds aloft over ${winds[0].stationId}`} icon="layers-outline">
          <WindsTable forecasts={winds} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.lg } });
