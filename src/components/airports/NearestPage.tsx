import { useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useDatabaseEdition } from '@/hooks/useAirport';
import { useLocationRemedy } from '@/hooks/useLocationRemedy';
import { useServices } from '@/hooks/useServices';
import type { AirportFilter } from '@/services/airports/airportService';
import { createNearestWatch } from '@/services/airports/nearestWatch';
import type { LandingOption } from '@/services/glide/landingOption';
import { createLandingWatch } from '@/services/glide/landingWatch';
import { formatFeet } from '@/utils/format';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { ClosuresUnknown } from '../common/ClosureBadge';
import { ListGroup } from '../common/ListGroup';
import { Page } from '../common/Page';
import { LoadingView, StateView } from '../common/StateView';
import { PlacedChip } from '../tools/PlacedChip';
import { DatabaseFailure, ExpiredDatabase } from '../downloads/DatabaseLapse';
import { BestFieldCard } from './BestFieldCard';
import { NearestRow } from './NearestRow';
import { NearLastPosition } from './NearLastPosition';

const FIRST_SCREENFUL = 9;
const RUNWAY_LENGTHS_FT = [2000, 3000, 5000];

type Switch = Exclude<keyof AirportFilter, 'minRunwayFt'>;

function Rows({ options }: { options: LandingOption[] }): ReactNode {
  const count = useDeferredValue(options.length, FIRST_SCREENFUL);
  const areAnyKnown = options.some(({ areNotamsKnown }) => areNotamsKnown);
  return (
    <View style={styles.rows}>
      {!areAnyKnown && (
        <ClosuresUnknown areSomeShown={options.some(({ closureWords }) => closureWords !== '')} />
      )}
      <View role="list" aria-label="Nearest airports">
        <ListGroup>
          {options.slice(0, count).map((option) => (
            <NearestRow
              key={option.airport.ident}
              option={option}
              tellsOfUnknownNotams={areAnyKnown}
            />
          ))}
        </ListGroup>
      </View>
    </View>
  );
}

function NoPosition(): ReactNode {
  const remedy = useLocationRemedy();
  const byHand = 'Without GPS, long-press the map and choose Track from here.';
  return (
    <StateView
      icon="locate"
      tone="caution"
      title="Waiting for position"
      message={
        remedy
          ? `Location is not allowed. Allow precise location to list the nearest airports. ${byHand}`
          : byHand
      }
      action={remedy ?? undefined}
    />
  );
}

function NearestList({ filter }: { filter: AirportFilter }): ReactNode {
  const services = useServices();
  const watch = useMemo(() => createNearestWatch(services, filter), [services, filter]);
  const landing = useMemo(
    () => createLandingWatch(services, watch.store, filter),
    [services, watch, filter],
  );
  const { options, choice, status } = useStore(landing.store);
  const { failure } = useStore(watch.store);
  const hasPosition = useStore(services.ownship.store, ({ position }) => position !== null);
  const release = (): void => watch.setTouched(false);
  useEffect(() => watch.start(), [watch]);
  useEffect(() => landing.start(), [landing]);

  if (!hasPosition)
    return (
      <>
        <NearLastPosition />
        <NoPosition />
      </>
    );
  if (failure) return <DatabaseFailure message={failure} />;
  if (status === 'loading') return <LoadingView label="Finding the nearest airports" />;
  if (options.size === 0)
    return <StateView icon="funnel" title="No airport fits" message="Switch a filter off." />;
  return (
    <View
      style={styles.rows}
      onTouchStart={() => watch.setTouched(true)}
      onTouchEnd={release}
      onTouchCancel={release}
    >
      <BestFieldCard
        choice={choice}
        status={status}
        isFiltered={Object.values(filter).some(Boolean)}
      />
      <Rows options={[...options.values()]} />
    </View>
  );
}

/** Filters start off at each visit, so that none left over can hide a field in an emergency. */
export function NearestPage(): ReactNode {
  const [filter, setFilter] = useState<AirportFilter>({});
  const edition = useDatabaseEdition();
  const switchChip = (name: Switch, label: string): ReactNode => (
    <Chip
      label={label}
      selected={filter[name] ?? false}
      onPress={() => setFilter({ ...filter, [name]: !filter[name] })}
    />
  );
  const chips = (
    <ChipRow>
      {switchChip('publicUse', 'Public')}
      {switchChip('paved', 'Paved')}
      {switchChip('withFuel', 'Fuel')}
      {RUNWAY_LENGTHS_FT.map((feet) => (
        <Chip
          key={feet}
          label={`${formatFeet(feet)}+`}
          selected={filter.minRunwayFt === feet}
          onPress={() =>
            setFilter({ ...filter, minRunwayFt: filter.minRunwayFt === feet ? undefined : feet })
          }
        />
      ))}
      {switchChip('heliports', 'Heliports')}
      {switchChip('seaplaneBases', 'Seaplane bases')}
    </ChipRow>
  );
  return (
    <Page title="Nearest" pinned={chips} offersNearest={false}>
      <PlacedChip />
      <ExpiredDatabase />
      <NearestList key={edition?.localPath} filter={filter} />
    </Page>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm } });
