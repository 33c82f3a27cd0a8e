import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { TFR_RADIUS_NM } from '@/constants/weather';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useWanted, useWeatherNow } from '@/hooks/useWeather';
import { boxAlong } from '@/services/weather/coarseAreas';
import { isCurrent } from '@/services/weather/coverage';
import { checkTfrs, nearestPartOf, type TfrCheck } from '@/services/weather/selectors';
import { boundsAround } from '@/utils/bounds';
import { formatCount, nmToUnit } from '@/utils/format';
import { distanceNm } from '@/utils/geodesy';
import { nextSpan } from '@/utils/weather/schedule';
import { formatAway, formatWhen } from '@/utils/weather/wording';
import { Card } from '../../common/Card';
import { ListGroup } from '../../common/ListGroup';
import { Emblem } from '../../common/StateView';
import { Text } from '../../common/Text';
import { AgeLine } from '../AgeLine';
import { FetchNotice } from '../FetchNotice';
import { TfrRow } from '../notices/TfrRow';
import type { Focus } from './useFocus';

const NOT_DRAWN_NOTE =
  'These have no outline, so they are not on the map and may be anywhere. Stadium TFRs come as one text, with no shapes or game times.';

function summaryOf(check: TfrCheck, reach: string, now: number): [title: string, detail: string] {
  const { confirmedAt, failing, count } = check;
  if (confirmedAt === null)
    return [
      'TFRs unknown',
      `No whole list covers the area ${reach}. ${failing ? 'Ask' : 'Go online, or ask'} Flight Service.`,
    ];
  if (failing)
    return [
      'TFRs may be missing',
      `${formatCount(count, 'TFR')} drawn ${reach}, but the FAA’s list could not be read whole. Ask Flight Service.`,
    ];
  const found = count === 0 ? 'None' : formatCount(count, 'TFR');
  return [`${found} here as of ${formatWhen(confirmedAt, now)}`, `Counts those drawn ${reach}.`];
}

function Summary({ check, reach }: { check: TfrCheck; reach: string }): ReactNode {
  const [title, detail] = summaryOf(check, reach, useWeatherNow());
  const { confirmedAt, count } = check;
  const known = confirmedAt !== null;
  return (
    <Card style={styles.summary}>
      <Emblem
        size={44}
        icon={known && !check.failing ? 'shield-half' : 'help'}
        tone={!isCurrent(check) ? 'caution' : count > 0 ? 'danger' : 'good'}
      />
      <View style={styles.words}>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        <Text variant="detail" color="secondary">
          {detail}
        </Text>
        {known && <AgeLine event="Confirmed" at={confirmedAt} source="internet" />}
      </View>
    </Card>
  );
}

export function TfrsTab({ here, hereName, route }: Focus): ReactNode {
  const state = useStore(useServices().weather.tfrStore);
  const now = useWeatherNow();
  const unit = useSetting('distanceUnit');
  const area = boundsAround(here, TFR_RADIUS_NM);
  useWanted('tfrs', [boxAlong(route, TFR_RADIUS_NM)]);

  const placed = useMemo(
    () =>
      state.tfrs
        .filter(({ shape }) => shape)
        .map((tfr) => ({ tfr, edge: nearestPartOf(tfr, here) }))
        .sort((a, b) => distanceNm(here, a.edge) - distanceNm(here, b.edge)),
    [state.tfrs, here],
  );
  const drawn = placed.filter(({ tfr }) => nextSpan(tfr, now));
  const shapeless = state.tfrs
    .filter((tfr) => !tfr.shape && nextSpan(tfr, now))
    .sort((a, b) => Date.parse(b.issuedAt) - Date.parse(a.issuedAt));

  const check = checkTfrs(state, [area], now);
  return (
    <>
      <FetchNotice of="tfrs" checks={{ tfrs: check }} />
      <Summary
        check={check}
        reach={`within about ${Math.round(nmToUnit(TFR_RADIUS_NM, unit))} ${unit} of ${hereName}`}
      />
      {drawn.length > 0 && (
        <ListGroup title="On the map, nearest first">
          {drawn.map(({ tfr, edge }) => (
            <TfrRow
              key={tfr.id}
              tfr={tfr}
              away={edge === here ? 'Inside its outline' : formatAway(here, edge, unit)}
            />
          ))}
        </ListGroup>
      )}
      {shapeless.length > 0 && (
        <ListGroup title={`Not drawn · ${shapeless.length}`} footer={NOT_DRAWN_NOTE}>
          {shapeless.map((tfr) => (
            <TfrRow key={tfr.id} tfr={tfr} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: 2 },
});
