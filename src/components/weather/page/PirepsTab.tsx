import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { PIREP_RADIUS_NM } from '@/constants/weather';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useSourceCheck, useWeatherNow } from '@/hooks/useWeather';
import type { WeatherReport } from '@/models/weather';
import { isCurrent } from '@/services/weather/coverage';
import { pirepsAlong } from '@/services/weather/selectors';
import { formatFeet } from '@/utils/format';
import { agesFrom } from '@/utils/weather/age';
import { reportKey } from '@/utils/weather/merge';
import { decodePirep } from '@/utils/weather/pirep';
import { formatAway } from '@/utils/weather/wording';
import { Badge } from '../../common/Badge';
import { Button } from '../../common/Button';
import { ListGroup } from '../../common/ListGroup';
import { StateView } from '../../common/StateView';
import { Text } from '../../common/Text';
import { AgeLine } from '../AgeLine';
import { FetchNotice } from '../FetchNotice';
import type { Focus } from './useFocus';

const PAGE = 25;
const FIELD_NAMES = { TB: 'Turbulence', IC: 'Icing', SK: 'Sky', WX: 'Weather' };
const PHASES: Partial<Record<string, string>> = { DURC: 'In the climb', DURD: 'In the descent' };

function altitudeOf(level = ''): string {
  return /^\d{3}$/.test(level)
    ? formatFeet(Number(level) * 100)
    : (PHASES[level] ?? 'Pilot report');
}

function PirepRow({ report, away }: { report: WeatherReport; away: string }): ReactNode {
  const { isUrgent, fields } = decodePirep(report.raw);
  const findings = Object.entries(FIELD_NAMES).flatMap(([code, name]) =>
    fields[code] ? `${name} ${fields[code]}` : [],
  );
  return (
    <View accessible style={styles.row}>
      <View style={styles.header}>
        {isUrgent && <Badge filled tone="danger" label="Urgent" />}
        <Text weight="semibold" style={styles.title}>
          {[altitudeOf(fields.FL), fields.TP].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="detail" color="secondary" numeric>
          {away}
        </Text>
      </View>
      {findings.length > 0 && <Text variant="detail">{findings.join(' · ')}</Text>}
      <Text variant="report" color="secondary">
        {report.raw}
      </Text>
      <AgeLine event="Observed" at={agesFrom(report)} source={report.source} />
    </View>
  );
}

export function PirepsTab({ here, hereName, route }: Focus): ReactNode {
  const [limit, setLimit] = useState(PAGE);
  const reports = useStore(useServices().weather.reportStore);
  const unit = useSetting('distanceUnit');
  const pireps = pirepsAlong(reports, route, PIREP_RADIUS_NM, useWeatherNow());
  const check = useSourceCheck('pireps', route);
  const notice = <FetchNotice of="stations" checks={{ pireps: check }} />;
  if (pireps.length === 0)
    return (
      <>
        {notice}
        <StateView
          icon={isCurrent(check) ? 'chatbubble-ellipses' : 'help-circle'}
          tone={isCurrent(check) ? 'neutral' : 'caution'}
          title={isCurrent(check) ? 'No pilot reports' : 'Pilot reports unknown'}
          message={`${isCurrent(check) ? 'None has come in' : 'No current list is held'} for the area round ${hereName}. That does not mean that the air is smooth or free of ice.`}
        />
      </>
    );
  return (
    <>
      {notice}
      <ListGroup title={`Nearest to ${hereName} first`}>
        {pireps.slice(0, limit).map((report) => (
          <PirepRow
            key={reportKey(report)}
            report={report}
            away={report.place ? formatAway(here, report.place, unit) : 'Not placed'}
          />
        ))}
      </ListGroup>
      {pireps.length > limit && (
        <Button look="tinted" label="Show more" onPress={() => setLimit(limit + PAGE)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  title: { flexGrow: 1 },
});
