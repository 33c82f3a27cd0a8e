import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useIsFetching } from '@/hooks/useWeather';
import type { WeatherReport } from '@/models/weather';
import { DASH } from '@/utils/format';
import { agesFrom } from '@/utils/weather/age';
import { decodeMetar } from '@/utils/weather/metar';
import {
  describeWeather,
  formatCeiling,
  formatCelsius,
  formatVisibility,
  formatWind,
} from '@/utils/weather/wording';
import { Text } from '../../common/Text';
import { AgeLine } from '../AgeLine';

interface ReportProps {
  report: WeatherReport;
}

export function MetarEssentials({ report }: ReportProps): ReactNode {
  const metar = decodeMetar(report.raw);
  const readings = {
    'Wind, true': formatWind(metar.wind),
    Visibility: formatVisibility(metar.visibility),
    Ceiling: formatCeiling(metar),
    Altimeter: metar.altimeterInHg ? `${metar.altimeterInHg.toFixed(2)} inHg` : DASH,
    Temp: formatCelsius(metar.temperatureC),
    'Dew point': formatCelsius(metar.dewpointC),
  };
  return (
    <View style={styles.grid}>
      {Object.entries(readings).map(([name, value], index) => (
        <View key={name} accessible style={index % 3 === 0 ? styles.wide : styles.narrow}>
          <Text variant="caption" color="secondary">
            {name}
          </Text>
          <Text weight="semibold">{value}</Text>
        </View>
      ))}
      {metar.weather?.[0] && <Text weight="semibold">{describeWeather(metar.weather)}</Text>}
    </View>
  );
}

export function MetarText({ report }: ReportProps): ReactNode {
  return (
    <View style={styles.text}>
      <Text variant="report">{report.raw.replace(/\s+/g, ' ')}</Text>
      <AgeLine event="Observed" at={agesFrom(report)} source={report.source} />
    </View>
  );
}

export function NoReport({ stationId }: { stationId: string | null }): ReactNode {
  const fetching = useIsFetching('stations') && stationId !== null;
  return (
    <View>
      <Text weight="semibold">{fetching ? 'Getting the report…' : 'No report'}</Text>
      <Text variant="detail" color="secondary">
        {stationId
          ? `No METAR has been received from ${stationId}.`
          : 'No weather station is near this field.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  wide: { minWidth: '42%', paddingRight: space.sm },
  narrow: { minWidth: '27%', paddingRight: space.sm },
  text: { gap: 6 },
});
