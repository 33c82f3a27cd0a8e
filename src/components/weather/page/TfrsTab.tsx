import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import { TFR_RADIUS_NM } from '@/constants/weather';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useWanted, useWeatherNow } from '@/hooks/useWeather';
import { tfrReception } from '@/services/weather/adsbReception';
import { boxAlong } from '@/services/weather/coarseAreas';
import { isCurrent } from '@/services/weather/coverage';
import { checkTfrs, nearestPartOf, type TfrCheck } from '@/services/weather/selectors';
import { boundsAround } from '@/utils/bounds';
import { formatCount, nmToUnit } from '@/utils/format';
import { distanceNm } from '@/utils/geodesy';
import { nextSpan } from '@/utils/weather/schedule';
import { ringsOf } from '@/utils/weather/tfrAreas';
import { formatAway, formatWhen } from '@/utils/weather/wording';
import { ListGroup } from '../../common/ListGroup';
import { AgeLine } from '../AgeLine';
import { FetchNotice } from '../FetchNotice';
import { TfrRow } from '../notices/TfrRow';
import { NotDrawn } from './NotDrawn';
import { SummaryCard } from './SummaryCard';
import type { Focus } from './useFocus';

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
      `The FAA’s list for the area ${reach} could not be read whole. Ask Flight Service.`,
    ];
  const found = count === 0 ? 'None' : formatCount(count, 'TFR');
  return [`${found} here as of ${formatWhen(confirmedAt, now)}`, `Counts those drawn ${reach}.`];
}

function Summary({ check, reach }: { check: TfrCheck; reach: string }): ReactNode {
  const [title, detail] = summaryOf(check, reach, useWeatherNow());
  const { confirmedAt, count } = check;
  const known = confirmedAt !== null;
  return (
    <SummaryCard
      icon={known && !check.failing ? 'shield-half' : 'help'}
      tone={!isCurrent(check) ? 'caution' : count > 0 ? 'danger' : 'good'}
      title={title}
      detail={detail}
    >
      {known && <AgeLine event="Confirmed" at={confirmedAt} source="internet" />}
    </SummaryCard>
  );
}

function Reception(): ReactNode {
  const lists = useStore(useServices().weather.adsbStore, ({ tfrLists }) => tfrLists);
  const reception = tfrReception(lists, useWeatherNow());
  if (!reception) return null;
  const rest = reception.isWhole
    ? 'They may leave out notices over 30 days old.'
    : 'The rest can take 10 minutes more.';
  return (
    <SummaryCard
      icon="radio"
      tone={reception.isWhole ? 'accent' : 'caution'}
      title={reception.words}
      detail={`Of those that the ADS-B stations in range are sending. ${rest}`}
    />
  );
}

export function TfrsTab({ here, hereName, active, route }: Focus): ReactNode {
  const state = useStore(useServices().weather.tfrStore);
  const now = useWeatherNow();
  const unit = useSetting('distanceUnit');
  const area = boundsAround(here, TFR_RADIUS_NM);
  useWanted('tfrs', [boxAlong(route, TFR_RADIUS_NM)]);

  const placed = useMemo(
    () =>
      state.tfrs
        .filter(({ shape }) => shape)
        .map((tfr) => ({ tfr, edge: nearestPartOf(ringsOf(tfr), here) }))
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
      <Reception />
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
      <NotDrawn key={`${active?.lat} ${hereName}`} tfrs={shapeless} route={route} />
    </>
  );
}
