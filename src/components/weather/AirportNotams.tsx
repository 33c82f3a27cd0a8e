import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useAirportNotams, useIsFetching, useWeatherNow } from '@/hooks/useWeather';
import type { Airport } from '@/models/airports';
import type { SourceCheck } from '@/services/weather/coverage';
import type { HeldNotam } from '@/services/weather/heldNotam';
import { notamLocation } from '@/services/weather/notamFetcher';
import { formatAge } from '@/utils/age';
import { groupNotams } from '@/utils/weather/notamGroups';
import { formatWhen } from '@/utils/weather/wording';
import { Banner } from '../common/Banner';
import { ListGroup } from '../common/ListGroup';
import { LoadingView, StateView } from '../common/StateView';
import { FetchNotice } from './FetchNotice';
import { NotamRow } from './notices/NotamRow';

function NoNotams({ airport, check }: { airport: Airport; check: SourceCheck }): ReactNode {
  const now = useWeatherNow();
  const location = notamLocation(airport);
  const fetching = useIsFetching('notams');
  const { confirmedAt: checkedAt, stale, failing } = check;
  if (checkedAt !== null && !failing) {
    return (
      <StateView
        icon={stale ? 'time' : 'checkmark-circle'}
        tone={stale ? 'caution' : 'good'}
        title={`None as of ${formatWhen(checkedAt, now)}`}
        message={`The FAA listed no NOTAMs for ${airport.ident} ${formatAge(checkedAt, now)}.${stale ? ' That is stale, so check again before you fly.' : ''}`}
      />
    );
  }
  if (location && fetching && !failing) return <LoadingView label="Getting NOTAMs" />;
  const lack =
    checkedAt === null
      ? `No list has been received for ${airport.ident}.`
      : `${airport.ident} had none ${formatAge(checkedAt, now)}, but may have some now.`;
  const cause = location ? lack : 'Isogon has NOTAMs for US airports only.';
  return (
    <StateView
      icon="help-circle"
      tone="caution"
      title="NOTAMs unknown"
      message={`${cause} Get them from Flight Service before you fly.`}
    />
  );
}

interface AirportNotamsProps {
  airport: Airport;
  /** Those that the caller shows itself. */
  except?: HeldNotam[];
}

export function AirportNotams({ airport, except = [] }: AirportNotamsProps): ReactNode {
  const { notams, check } = useAirportNotams(airport);
  return (
    <View style={styles.groups}>
      <FetchNotice of="notams" checks={{ notams: check }} />
      {notams.length === 0 && <NoNotams airport={airport} check={check} />}
      {notams.length > 0 && check.confirmedAt === null && (
        <Banner
          tone="caution"
          message={`This list may not be whole.${notams.some(({ source }) => source === 'adsb') ? ' ADS-B leaves out NOTAMs over 30 days old.' : ''}`}
        />
      )}
      {groupNotams(notams.filter((notam) => !except.includes(notam))).map(([title, group]) => (
        <ListGroup key={title} title={`${title} · ${group.length}`}>
          {group.map((notam) => (
            <NotamRow key={notam.id} notam={notam} />
          ))}
        </ListGroup>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ groups: { flexGrow: 1, gap: space.md } });
