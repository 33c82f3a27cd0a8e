import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import type { FieldBriefing } from '@/services/briefing/fields';
import { fieldFigures, formatBothTimes } from '@/services/briefing/words';
import { describeClosures } from '@/services/runways/closures';
import { formatNotamCount } from '@/services/weather/airportNotams';
import { isCurrent } from '@/services/weather/coverage';
import { joinKnown } from '@/utils/legs';
import { Figures } from '../common/Figures';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { Text } from '../common/Text';
import { AirportNotams } from '../weather/AirportNotams';
import { NoticeRow } from '../weather/notices/NoticeRow';
import { MetarText, NoReport } from '../weather/reports/MetarView';
import { TafView } from '../weather/reports/TafView';
import { OutlookBadge, OutlookWords } from './outlookParts';

interface FieldCardProps {
  title?: string;
  field: FieldBriefing;
  /** Its distance and direction from the destination. */
  away?: string;
}

/** Its reports and its NOTAMs each unfold in place. */
export function FieldCard({ title, field, away }: FieldCardProps): ReactNode {
  const { airport, at, metar, taf, closed, check } = field;
  const reports = (
    <View style={styles.reports}>
      {metar ? <MetarText report={metar} /> : <NoReport stationId={airport.weatherStationId} />}
      {taf && <TafView report={taf} startsOpen />}
    </View>
  );
  return (
    <ListGroup title={title}>
      <NoticeRow
        title={`${airport.ident} · ${airport.name}`}
        badge={<OutlookBadge passing={field} />}
        onMap={null}
        text={reports}
      >
        <Text variant="detail" numeric>
          {joinKnown(away, formatBothTimes(at))}
        </Text>
        <OutlookWords passing={field} />
        <View style={styles.figures}>
          <Figures figures={fieldFigures(field)} />
        </View>
      </NoticeRow>
      <NoticeRow
        title={formatNotamCount(field)}
        mark={!isCurrent(check) && <Icon name="help-circle" size={18} color="caution" />}
        onMap={null}
        text={
          <View style={styles.notams}>
            <AirportNotams airport={airport} />
          </View>
        }
      >
        {closed.length > 0 && (
          <Text variant="detail" weight="medium" color="caution">
            {describeClosures(closed)}
          </Text>
        )}
      </NoticeRow>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  figures: { marginTop: space.xs },
  reports: { gap: space.lg },
  notams: { marginHorizontal: -space.lg, marginBottom: -space.lg },
});
