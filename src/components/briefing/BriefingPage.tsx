import type { ReactNode } from 'react';
import { useNavigator } from '@/hooks/useNavigator';
import type { BriefingState } from '@/services/briefing/briefingService';
import { Page } from '../common/Page';
import { LoadingView, StateView } from '../common/StateView';
import { ExpiredDatabase } from '../downloads/DatabaseLapse';
import { BriefingSections } from './BriefingSections';
import { FoldedChoices } from './FoldedChoices';
import { useBriefing } from './useBriefing';

const LACKS = {
  noWay: {
    title: 'Where to?',
    message: 'Choose an airport or type a route, and its weather, TFRs and NOTAMs gather here.',
  },
  noPosition: {
    title: 'Where from?',
    message: 'There is no position yet. Type a route with both ends, such as KBFI KOLM.',
  },
};

function Content({ state }: { state: BriefingState | null }): ReactNode {
  const { openPage } = useNavigator();
  if (state === null) return <LoadingView label="Reading the way" />;
  if (typeof state === 'string') {
    const action = { label: 'Choose where to go', onPress: () => openPage('Search') };
    return <StateView icon="reader" action={action} {...LACKS[state]} />;
  }
  return (
    <>
      <ExpiredDatabase />
      <FoldedChoices trip={state.trip} />
      <BriefingSections briefing={state} />
    </>
  );
}

export function BriefingPage(): ReactNode {
  const state = useBriefing();
  return (
    <Page title="Briefing" subtitle={typeof state === 'string' ? '' : (state?.subject ?? '')}>
      <Content state={state} />
    </Page>
  );
}
