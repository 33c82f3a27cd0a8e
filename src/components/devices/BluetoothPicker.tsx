import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TRANSPORT_NAMES } from '@/constants/devices';
import { space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Endpoint } from '@/models/devices';
import type { ScanProgress } from '@/services/devices/deviceScan';
import { Button } from '../common/Button';
import { OptionRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { endpointName } from './deviceWords';
import { Hint } from './Hint';

const SEARCHING: ScanProgress = { found: [], error: null };

interface BluetoothPickerProps {
  current: Endpoint | null;
  onChoose: (endpoint: Endpoint) => void;
}

/** Searches for as long as it is on the screen. */
export function BluetoothPicker({ current, onChoose }: BluetoothPickerProps): ReactNode {
  const { devices, links } = useServices();
  const { colors } = useTheme();
  const [{ found, error }, setProgress] = useState(SEARCHING);
  const hasFailed = error !== null;
  useEffect(() => (hasFailed ? undefined : devices.scan(setProgress)), [devices, hasFailed]);

  if (error) {
    return (
      <>
        <Hint text={error.message} failure={error.failure} />
        <Button
          look="tinted"
          label="Search again"
          style={styles.again}
          onPress={() => setProgress(SEARCHING)}
        />
      </>
    );
  }
  const advice = links.some(({ transport }) => transport === 'bluetoothSerial')
    ? 'A Garmin GLO, Dual or Bad Elf is listed once it is paired in the phone’s settings.'
    : 'A Garmin GLO, Dual or Bad Elf needs only pairing in the phone’s settings. It then feeds the internal GPS.';
  return (
    <>
      <View role="radiogroup" aria-label="Bluetooth devices">
        {found.map((device) => (
          <OptionRow
            key={device.transport + device.address}
            icon="bluetooth"
            title={endpointName(device)}
            detail={TRANSPORT_NAMES[device.transport]}
            chosen={device.address === current?.address && device.transport === current.transport}
            onPress={() => onChoose(device)}
          />
        ))}
      </View>
      <View style={styles.searching}>
        <ActivityIndicator aria-label="Searching" color={colors.secondary} style={styles.spinner} />
        <Text variant="caption" color="secondary" style={styles.advice}>
          Searching. {advice}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  again: { margin: space.lg, marginTop: 0 },
  searching: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    paddingTop: space.sm,
  },
  spinner: { width: 28 },
  advice: { flex: 1 },
});
