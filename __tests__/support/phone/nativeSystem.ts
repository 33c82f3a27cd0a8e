import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// The native halves of NetInfo, react-native-udp, the wake lock and the backup mark, written from
// their source. No socket is opened.

export const system = {
  hasWindow: true,
  wakeLocks: new Set<string>(),
  notBackedUp: [] as string[],
  wifiAddress: '192.168.10.23' as string | null,
  network: { type: 'wifi', isConnected: true, isInternetReachable: false, details: {} },
  sockets: new Map<number, { port?: number; mayBroadcast?: boolean }>(),
  sent: [] as { bytes: Buffer; host: string; port: number }[],

  setAppState(state: 'active' | 'inactive' | 'background') {
    AppState.currentState = state;
    DeviceEventEmitter.emit('appState.change', state);
  },
  setNetwork(changes: object) {
    system.network = { ...system.network, ...changes };
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', system.network);
  },
  receive(port: number, bytes: Uint8Array) {
    const data = Buffer.from(bytes).toString('base64');
    for (const [id, socket] of system.sockets)
      if (socket.port === port) DeviceEventEmitter.emit(`udp-${id}-data`, { data });
  },
};

AppState.currentState = 'active';
AppState.addEventListener = (event, listener) =>
  DeviceEventEmitter.addListener(`appState.${event}`, listener);

Object.assign(NativeModules.RNCNetInfo, {
  async getCurrentState(wanted) {
    if (wanted !== 'wifi') return system.network;
    const ipAddress = system.wifiAddress ?? (Platform.OS === 'ios' ? '0.0.0.0' : undefined);
    return { ...system.network, type: 'wifi', details: { ipAddress } };
  },
});

NativeModules.ReactNativeBlobUtil = {
  addListener() {},
  removeListeners() {},
  fetchBlob() {},
  fetchBlobForm() {},
  getConstants: () => ({}),
  excludeFromBackupKey: async (url) => system.notBackedUp.push(url),
};

NativeModules.UdpSockets = {
  createSocket: (id) => system.sockets.set(id, {}),
  bind(id, port, address, _options, done) {
    // Java's sockets may broadcast from the start.
    system.sockets.set(id, { port, mayBroadcast: Platform.OS === 'android' });
    done(null, { port, address });
  },
  addMembership() {},
  setBroadcast(id, flag, done) {
    if (Platform.OS === 'android') throw new Error('Waits for ever on the lock of the reader');
    system.sockets.get(id).mayBroadcast = flag;
    done();
  },
  send(id, data, port, host, done) {
    if (host.endsWith('.255') && !system.sockets.get(id).mayBroadcast)
      return done('Permission denied');
    system.sent.push({ bytes: Buffer.from(data, 'base64'), host, port });
    done();
  },
  close: (id, done) => (system.sockets.delete(id), done()),
};

export const ExpoKeepAwake = {
  activate: async (tag) => void system.wakeLocks.add(tag),
  async deactivate(tag) {
    if (!system.hasWindow) throw new Error('The current activity is no longer available');
    system.wakeLocks.delete(tag);
  },
};
