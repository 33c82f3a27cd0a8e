import { useState, type ComponentType, type ReactNode } from 'react';
import { useAirportOrDefault, useDatabaseEdition } from '@/hooks/useAirport';
import { useNavigator } from '@/hooks/useNavigator';
import { useParams } from '@/hooks/useParams';
import type { AirportDetails } from '@/models/airports';
import type { AirportTab, Pages } from '@/models/routes';
import { describePlace } from '@/services/airports/airportWords';
import { dotted } from '@/utils/format';
import { Choice } from '../common/Choice';
import { Page } from '../common/Page';
import { LoadingView, StateView } from '../common/StateView';
import { MissingPackage } from '../downloads/MissingPackage';
import { AirportNotams } from '../weather/AirportNotams';
import { AirportWeather } from '../weather/AirportWeather';
import { DatabaseFailure, ExpiredDatabase } from '../downloads/DatabaseLapse';
import { AirportHeader } from './info/AirportHeader';
import { DirectoryTab } from './info/DirectoryTab';
import { FrequenciesTab } from './info/FrequenciesTab';
import { RunwaysTab } from './info/RunwaysTab';

const TAB_NAMES: Record<AirportTab, string> = {
  info: 'Info',
  runways: 'Runways',
  frequencies: 'Frequencies',
  weather: 'Weather',
  notams: 'NOTAMs',
};

const TABS: Record<AirportTab, ComponentType<{ airport: AirportDetails }>> = {
  info: DirectoryTab,
  runways: RunwaysTab,
  frequencies: FrequenciesTab,
  weather: AirportWeather,
  notams: AirportNotams,
};

function NoAirport({ ident }: { ident?: string }): ReactNode {
  const { openPage } = useNavigator();
  if (!useDatabaseEdition()) return <MissingPackage kind="database" />;
  return (
    <StateView
      icon="airplane"
      title={ident ? `${ident} is not in this database` : 'Choose an airport'}
      message={
        ident
          ? 'Its identifier may have changed.'
          : 'With a position or an active airport, this page opens on it.'
      }
      action={{ label: 'Search', onPress: () => openPage('Search') }}
    />
  );
}

export function AirportInfoPage(): ReactNode {
  const params = useParams<'AirportInfo'>();
  const lookup = useAirportOrDefault(params?.airportIdent);
  const [chosen, setChosen] = useState<{ since: Pages['AirportInfo']; tab: AirportTab } | null>(
    null,
  );
  const tab = chosen && chosen.since === params ? chosen.tab : (params?.tab ?? 'info');
  const Tab = TABS[tab];

  if (lookup.status !== 'ready' || !lookup.value) {
    return (
      <Page title="Airport Info" subtitle={params?.airportIdent ?? ''}>
        {lookup.status === 'loading' && <LoadingView label="Opening the directory" />}
        {lookup.status === 'failed' && <DatabaseFailure message={lookup.message} />}
        {lookup.status === 'ready' && <NoAirport ident={params?.airportIdent} />}
      </Page>
    );
  }
  const airport = lookup.value;
  return (
    <Page title={airport.name} subtitle={dotted(airport.ident, describePlace(airport))}>
      <ExpiredDatabase />
      <AirportHeader airport={airport} />
      <Choice
        asTabs
        label="Sections"
        options={TAB_NAMES}
        value={tab}
        onChange={(next) => setChosen({ since: params, tab: next })}
      />
      <Tab airport={airport} />
    </Page>
  );
}
