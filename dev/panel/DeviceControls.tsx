import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { DEVICE_NAMES } from '@/constants/devices';
import { DEVICE_KINDS } from '@/models/devices';
import { playRecording, recordings, stopRecording } from '../fakes/links/recordings';
import { Group, Tick, useAttempt } from './fields';
import type { DevPanelProps } from './props';

export function DeviceControls({ world: { controls }, services }: DevPanelProps): ReactNode {
  const { unpowered } = useStore(controls);
  const { playing } = useStore(recordings);
  const [attempt, failure] = useAttempt();

  function play(input: HTMLInputElement): void {
    const file = input.files?.[0];
    input.value = '';
    if (file) void attempt(() => playRecording(file, services.devices));
  }

  return (
    <>
      <Group title="Device power">
        {DEVICE_KINDS.map((kind) => (
          <Tick
            key={kind}
            label={DEVICE_NAMES[kind]}
            checked={!unpowered.includes(kind)}
            onChange={(on) =>
              controls.setState({
                unpowered: on ? unpowered.filter((other) => other !== kind) : [...unpowered, kind],
              })
            }
          />
        ))}
      </Group>
      <Group title="Play a GDL90, NMEA or simulator recording">
        {playing ? (
          <button onClick={stopRecording}>Stop {playing.name}</button>
        ) : (
          <input type="file" aria-label="Recording" onChange={({ target }) => play(target)} />
        )}
        {failure}
      </Group>
    </>
  );
}
