import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DEVICE_NAMES } from '@/constants/devices';
import { SECOND_MS } from '@/constants/units';
import { useDevice } from '@/hooks/useDevice';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import type { Device, DeviceKind, Endpoint } from '@/models/devices';
import { DASH, formatWhole } from '@/utils/format';
import { Badge } from '../common/Badge';
import { Icon, type IconName } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow, SwitchRow } from '../common/ListRow';
import type { Tone } from '../common/tones';
import { ConnectionEditor } from './ConnectionEditor';
import { deviceHint, endpointName, formatLastHeard } from './deviceWords';
import { Hint } from './Hint';

const STATES: Record<Device['state'], { label: string; tone: Tone }> = {
  off: { label: 'Off', tone: 'neutral' },
  connecting: { label: 'Connecting', tone: 'accent' },
  connected: { label: 'Connected', tone: 'good' },
  lost: { label: 'Lost', tone: 'caution' },
};

interface DeviceCardProps {
  kind: DeviceKind;
  icon: IconName;
  iconTone: Tone;
  detail: string;
  footer: string;
  /** More rows, shown while the device is on. */
  children?: ReactNode;
}

function LastMessageRow({ kind, lastMessageAt }: Device): ReactNode {
  const title = kind === 'autopilot' ? 'Last sent' : 'Last message';
  return <ListRow title={title} value={formatLastHeard(lastMessageAt, useNow(SECOND_MS))} />;
}

function RateRow({ messagesPerSecond, damagedMessages }: Device): ReactNode {
  return (
    <ListRow
      title="Message rate"
      detail={
        damagedMessages > 0 ? `${formatWhole(damagedMessages)} damaged and dropped` : undefined
      }
      value={messagesPerSecond === null ? DASH : `${formatWhole(Math.ceil(messagesPerSecond))}/s`}
    />
  );
}

export function DeviceCard({ kind, footer, children, ...label }: DeviceCardProps): ReactNode {
  const { devices } = useServices();
  const device = useDevice(kind);
  const [editing, setEditing] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);
  const { endpoint, enabled, state, error } = device;
  const hint = refusal ?? deviceHint(device);
  // An autopilot never answers, so "connected" would claim more than is known.
  const isSending = kind === 'autopilot' && state === 'connected';

  function choose(chosen: Endpoint): void {
    const problem = devices.connectTo(kind, chosen);
    setRefusal(problem);
    setEditing(problem !== null);
  }

  function toggleEditor(): void {
    setRefusal(null);
    setEditing(!editing);
  }

  return (
    <View role="group" aria-label={DEVICE_NAMES[kind]}>
      <ListGroup footer={footer}>
        <SwitchRow
          {...label}
          title={DEVICE_NAMES[kind]}
          on={enabled}
          onChange={(on) => (endpoint ? setRefusal(devices.setEnabled(kind, on)) : toggleEditor())}
        />
        <ListRow
          title="Link"
          value={endpoint ? endpointName(endpoint) : 'Choose'}
          accessory={
            <Icon name={editing ? 'chevron-up' : 'chevron-down'} size={17} color="secondary" />
          }
          onPress={toggleEditor}
        />
        {editing && <ConnectionEditor kind={kind} current={endpoint} onChoose={choose} />}
        <ListRow
          title="Status"
          accessory={<Badge {...STATES[state]} {...(isSending && { label: 'Sending' })} />}
        />
        {hint && <Hint text={hint} failure={error?.failure} />}
        {enabled && <LastMessageRow {...device} />}
        {enabled && <RateRow {...device} />}
        {enabled && children}
      </ListGroup>
    </View>
  );
}
