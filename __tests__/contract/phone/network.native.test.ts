import { system } from '../../support/phone';
import { createStore } from 'zustand/vanilla';
import { createNetworkStatus } from '@/native/network';
import { createFakeNetwork } from '../../../dev/fakes/phone';
import { fakeNetwork } from '../../support/fakePorts';

jest.useFakeTimers();

/** Android says whether there is internet. On iOS only a request shows it, and a receiver answers with a page. */
function phone(os: string) {
  const send = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'));
  return {
    ...createNetworkStatus('http://127.0.0.1:9'),
    set({ online, metered }) {
      const type = online ? 'application/json' : 'text/html';
      send.mockResolvedValue({ headers: new Map([['content-type', type]]) });
      system.setNetwork({
        isInternetReachable: os === 'android' ? online : undefined,
        details: { isConnectionExpensive: metered },
      });
    },
  };
}

function browser() {
  const controls = createStore(() => ({ online: true, metered: false }));
  return { ...createFakeNetwork({ controls }), set: controls.setState };
}

test.each([
  ['Android', () => phone('android')],
  ['iOS', () => phone('ios')],
  ['the dev build', browser],
  ['the tests’ network', fakeNetwork],
])('%s tells of each change of connection until cancelled', async (_, create) => {
  const [network, listener] = [create(), jest.fn()];
  const stop = network.onChange(listener);
  for (const connection of [
    { online: true, metered: true },
    { online: false, metered: false },
    { online: true, metered: false },
  ]) {
    await jest.advanceTimersByTimeAsync(0);
    network.set(connection);
    await jest.advanceTimersByTimeAsync(0);
    expect([network.current(), listener.mock.lastCall[0]]).toEqual([connection, connection]);
  }
  stop();
  listener.mockClear();
  network.set({ online: true, metered: true });
  expect(listener).not.toHaveBeenCalled();
});
