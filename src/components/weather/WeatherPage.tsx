import { type ComponentType, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useParams } from '@/hooks/useParams';
import type { WeatherTab } from '@/models/routes';
import { Choice } from '../common/Choice';
import { Page } from '../common/Page';
import { AdvisoriesTab } from './page/AdvisoriesTab';
import { AirportsTab } from './page/AirportsTab';
import { PirepsTab } from './page/PirepsTab';
import { RefreshButton } from './page/RefreshButton';
import { TfrsTab } from './page/TfrsTab';
import { type Focus, useFocus } from './page/useFocus';
import { WindsTab } from './page/WindsTab';

const TAB_NAMES: Record<WeatherTab, string> = {
  airports: 'Airports',
  winds: 'Winds',
  pireps: 'PIREPs',
  advisories: 'Advisories',
  tfrs: 'TFRs',
};
const TABS: Record<WeatherTab, ComponentType<Focus>> = {
  airports: AirportsTab,
  winds: WindsTab,
  pireps: PirepsTab,
  advisories: AdvisoriesTab,
  tfrs: TfrsTab,
};

export function WeatherPage(): ReactNode {
  const params = useParams<'Weather'>();
  // Beside the map the page can be opened again while it shows, which overrides the pilot's choice.
  const [choice, setChoice] = useState<{ tab: WeatherTab; over: typeof params } | null>(null);
  const tab = (choice && choice.over === params ? choice.tab : params?.tab) ?? 'airports';
  const focus = useFocus();
  const Tab = TABS[tab];
  const tabs = (
    <View style={styles.tabs}>
      <Choice
        asTabs
        label="Weather"
        options={TAB_NAMES}
        value={tab}
        style={styles.fill}
        onChange={(next) => setChoice({ tab: next, over: params })}
      />
      <RefreshButton />
    </View>
  );
  return (
    <Page title="Weather" pinned={tabs} scrolls={false}>
      <ScrollView key={tab} tabIndex={0} contentContainerStyle={styles.content}>
        <Tab {...focus} />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginRight: -space.xs },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.xl },
});
