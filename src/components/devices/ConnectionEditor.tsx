import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DEFAULT_ENDPOINTS } from '@/constants/devices';
import { space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import type { DeviceKind, Endpoint } from '@/models/devices';
import { Choice } from '../common/Choice';
import { AddressForm } from './AddressForm';
import { BluetoothPicker } from './BluetoothPicker';

const WAYS = { bluetooth: 'Bluetooth', udp: 'Wi-Fi UDP', tcp: 'Wi-Fi TCP' };
type Way = keyof typeof WAYS;

interface ConnectionEditorProps {
  kind: DeviceKind;
  current: Endpoint | null;
  onChoose: (endpoint: Endpoint) => void;
}

export function ConnectionEditor({ kind, current, onChoose }: ConnectionEditorProps): ReactNode {
  const styles = useStyles();
  const transport = current?.transport;
  const [way, setWay] = useState<Way>(
    transport === 'udp' || transport === 'tcp' ? transport : 'bluetooth',
  );
  const [drafts, setDrafts] = useState({
    udp: transport === 'udp' ? current?.address : DEFAULT_ENDPOINTS[kind]?.address,
    tcp: transport === 'tcp' ? current?.address : undefined,
  });
  const { bluetooth, ...overWifi } = WAYS;
  return (
    <View>
      <Choice
        label="Connect by"
        options={(kind === 'sim' ? overWifi : WAYS) as typeof WAYS}
        value={way}
        style={styles.ways}
        onChange={setWay}
      />
      {way === 'bluetooth' ? (
        <BluetoothPicker current={current} onChoose={onChoose} />
      ) : (
        <AddressForm
          key={way}
          kind={kind}
          transport={way}
          text={drafts[way] ?? ''}
          onChangeText={(text) => setDrafts({ ...drafts, [way]: text })}
          onChoose={onChoose}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ways: {
    marginHorizontal: space.lg,
    marginVertical: space.md,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
}));
