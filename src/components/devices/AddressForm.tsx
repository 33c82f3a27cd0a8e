import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { DEFAULT_ENDPOINTS } from '@/constants/devices';
import { radius, space } from '@/constants/theme';
import { typography } from '@/constants/typography';
import { makeStyles } from '@/hooks/makeStyles';
import { useTheme } from '@/hooks/useTheme';
import type { DeviceKind, Endpoint } from '@/models/devices';
import {
  needsHost,
  networkEndpoint,
  type NetworkTransport,
} from '@/services/devices/networkEndpoint';
import { errorMessage } from '@/utils/errorMessage';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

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
  const styles = useStyles();
  const { colors, isNight } = useTheme();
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
      <Text variant="caption" weight="semibold" color="secondary">
        {label}
      </Text>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          value={text}
          placeholder={example}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={isNight ? 'dark' : 'light'}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          style={[styles.input, problem !== null && styles.refused]}
          onChangeText={onChangeText}
          onSubmitEditing={submit}
        />
        <Button label="Connect" style={styles.button} onPress={submit} />
      </View>
      {problem && (
        <Text role="alert" variant="detail" color="danger">
          {problem}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  form: { gap: 6, padding: space.lg, paddingTop: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  input: {
    flexGrow: 20,
    flexBasis: 190,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.row,
    borderWidth: 1.5,
    borderColor: colors.switchOff,
    fontFamily: typography.row.fontFamily,
    fontSize: typography.row.fontSize,
    color: colors.text,
  },
  refused: { borderColor: colors.danger },
  button: { flexGrow: 1 },
}));
