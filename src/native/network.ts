import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import type { Connection, NetworkStatus } from '@/models/ports';

// Until the first probe has answered, a connection gets the benefit of the doubt.
const toConnection = ({ isConnected, isInternetReachable, details }: NetInfoState): Connection => ({
  online: isConnected === true && isInternetReachable !== false,
  metered: details?.isConnectionExpensive ?? false,
});

export function createNetworkStatus(apiUrl: string | undefined): NetworkStatus {
  // Android checks for internet itself. On iOS the library would ask Google, so it asks our backend.
  NetInfo.configure({
    reachabilityShouldRun: () => Boolean(apiUrl),
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async ({ headers }) => headers.get('content-type')?.includes('json') ?? false,
  });

  const store = createStore<Connection>(() => ({ online: false, metered: false }));
  NetInfo.addEventListener((state) => {
    if (!shallow(store.getState(), toConnection(state))) store.setState(toConnection(state));
  });
  return { current: store.getState, onChange: store.subscribe };
}
