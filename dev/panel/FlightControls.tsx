import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { trueDeg } from '@/utils/angles';
import { mercator } from '@/utils/mercator';
import { PHASES, type Phase } from '../flight/route';
import { phaseStartMs, SCRIPT_MS } from '../flight/scriptedFlight';
import { Group, Options, Tick } from './fields';
import type { DevPanelProps } from './props';

const FIELDS = [
  { name: 'lat', label: 'Latitude', decimals: 4, min: -90, max: 90, required: true },
  { name: 'lon', label: 'Longitude', decimals: 4, min: -180, max: 180, required: true },
  { name: 'altitudeFt', label: 'Altitude, ft', decimals: 0, min: -1500, max: 60000 },
  { name: 'groundSpeedKt', label: 'Speed, kt', decimals: 0, min: 0, max: 1000 },
  { name: 'trackDeg', label: 'True track', decimals: 0, min: 0, max: 360 },
] as const;

export function FlightControls({ world, services }: DevPanelProps): ReactNode {
  const { controls } = world;
  const { held, gpsSignal } = useStore(controls);
  const phase = useStore(services.time, () =>
    PHASES.filter((each) => phaseStartMs(each) <= world.scriptMs() % SCRIPT_MS).pop(),
  );
  const aircraft = world.aircraft();

  function holdAsTyped(form: FormData): void {
    const [lat, lon, altitudeFt, groundSpeedKt, track] = FIELDS.map(({ name }) =>
      form.get(name) === '' ? null : Number(form.get(name)),
    );
    if (lat === null || lon === null) return;
    world.hold({
      lat,
      lon,
      altitudeFt,
      groundSpeedKt,
      trackDeg: track === null ? null : trueDeg(track),
    });
  }

  function jumpTo(chosen: Phase): void {
    world.flyFrom(phaseStartMs(chosen));
    services.map.setFollowing(true);
  }

  return (
    <>
      <Group title="Flight">
        <Options
          options={Object.fromEntries(PHASES.map((each) => [each, each]))}
          chosen={held ? undefined : phase}
          onChoose={jumpTo}
        />
        <Tick
          label="Paused"
          checked={held !== null}
          onChange={(paused) => (paused ? world.hold({}) : world.flyFrom(world.scriptMs()))}
        />
        <Tick
          label="GPS signal"
          checked={gpsSignal}
          onChange={(on) => controls.setState({ gpsSignal: on })}
        />
      </Group>
      <Group title="Position">
        <form key={JSON.stringify(held)} className="thirds" action={holdAsTyped}>
          {FIELDS.map(({ label, decimals, ...input }) => (
            <label key={input.name}>
              {label}
              <input
                {...input}
                type="number"
                step="any"
                placeholder="Unknown"
                defaultValue={aircraft[input.name]?.toFixed(decimals)}
              />
            </label>
          ))}
          <button>Hold here</button>
        </form>
        <button onClick={() => world.hold(mercator.toGround(services.map.view.getState().camera))}>
          Hold at the middle of the map
        </button>
      </Group>
    </>
  );
}
