import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/constants/units';
import type { PermissionState } from '@/models/ports';
import { cycleStart } from '@/utils/cycles';
import { formatUtcDay, formatZulu } from '@/utils/format';
import { Group, Options, Tick } from './fields';
import type { DevPanelProps } from './props';

const BEFORE_CHANGEOVER_MS = 10 * SECOND_MS;

const CLOCK_MOVES: Record<string, (now: number) => number> = {
  'Real time': () => Date.now(),
  '+3 hours': (now) => now + 3 * HOUR_MS,
  '+1 day': (now) => now + DAY_MS,
  'Cycle’s end': (now) => cycleStart(now, 28, 1) - BEFORE_CHANGEOVER_MS,
  '+28 days': (now) => now + 28 * DAY_MS,
  '+56 days': (now) => now + 56 * DAY_MS,
};
const NETWORKS = {
  'Wi-Fi': { online: true, metered: false },
  Cellular: { online: true, metered: true },
  Offline: { online: false, metered: false },
};
const PERMISSIONS: Record<string, PermissionState> = {
  'Not asked': 'undetermined',
  Granted: 'granted',
  Denied: 'denied',
};
const FREE_BYTES = { '24 GB': 24e9, '20 MB': 20e6, '1 MB': 1e6 };

export function PhoneControls({ world: { controls, clock }, services }: DevPanelProps): ReactNode {
  const state = useStore(controls);
  const time = useStore(services.time, ({ now }) => `${formatUtcDay(now)} ${formatZulu(now)}`);
  const set = controls.setState;
  return (
    <>
      <Group title={`Clock: ${time}`}>
        <Options
          options={CLOCK_MOVES}
          onChoose={(move) => set({ clockOffsetMs: move(clock.now()) - Date.now() })}
        />
      </Group>
      <Group title="Network">
        <Options
          options={NETWORKS}
          chosen={NETWORKS[!state.online ? 'Offline' : state.metered ? 'Cellular' : 'Wi-Fi']}
          onChoose={(network) => set(network)}
        />
      </Group>
      <Group title="Location permission">
        <Options
          options={PERMISSIONS}
          chosen={state.locationPermission}
          onChoose={(locationPermission) => set({ locationPermission })}
        />
        <Tick
          label="Allow when asked"
          checked={state.locationAnswer === 'granted'}
          onChange={(allow) => set({ locationAnswer: allow ? 'granted' : 'denied' })}
        />
      </Group>
      <Group title="Free space">
        <Options
          options={FREE_BYTES}
          chosen={state.freeBytes}
          onChoose={(freeBytes) => set({ freeBytes })}
        />
        <Tick
          label="Storage permission"
          checked={state.storageWritable}
          onChange={(storageWritable) => set({ storageWritable })}
        />
      </Group>
    </>
  );
}
