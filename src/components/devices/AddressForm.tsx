import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_ENDPOINTS } from '@/constants/devices';
import { space } from '@/constants/theme';
import type { DeviceKind, Endpoint } from '@/models/devices';
import {
  needsHost,
  networkEndpoint,
  type NetworkTransport,
} from '@/services/devices/networkEndpoint';
import { errorMessage } from '@/utils/errorMessage';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

interface AddressFormProps {
  kind: DeviceKind;
  transport: NetworkTransport;
  text: string;
  onChangeText: (text: string) => void;
  onChoose: (endpoint: Endpoint) => void;
}

export function AddressForm({
  kind,
  transport,
  text,
  onChangeText,
  onChoose,
}: AddressFormProps): ReactNode {
  const [refused, setRefused] = useState<{ text: string; reason: string } | null>(null);
  const problem = refused?.text === text ? refused.reason : null;
  const [label, example] = needsHost(kind, transport)
    ? ['Address and port', '192.168.10.1:2000']
    : ['Ports to listen on', DEFAULT_ENDPOINTS[kind]?.address ?? '10110'];

  function submit(): void {
    try {
      onChoose(networkEndpoint(kind, transport, text));
    } catch (error) {
      setRefused({ text, reason: errorMessage(error) });
    }
  }

  return (
    <View style={styles.form}>
      <TextField
        label={label}
        problem={problem}
        value={text}
        placeholder={example}
        keyboardType="numbers-and-punctuation"
        style={styles.input}
        onChangeText={onChangeText}
        onSubmitEditing={submit}
      >
        <Button label="Connect" style={styles.button} onPress={submit} />
      </TextField>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { padding: space.lg, paddingTop: space.xs },
  input: { flexBasis: 190 },
  button: { flexGrow: 1 },
});
