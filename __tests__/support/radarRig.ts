import { createStreamDecoder } from '@/services/devices/streamDecoder';
import { createRadarService } from '@/services/radar/radarService';
import { RASTER_SIDE, rasterize } from '@/services/radar/raster';
import { radarStanding } from '@/services/radar/words';
import { createTimeStore } from '@/stores/timeStore';
import { mercator, scaleAtZoom } from '@/utils/mercator';
import { fakeHandset, fakeNetwork, manualClock, memoryKeyValues } from './fakePorts';

export const viewOver = (place, zoom: number, size = { width: 390, height: 844 }) => ({
  ...mercator.toPlane(place),
  ...size,
  scale: scaleAtZoom(zoom),
  bearingDeg: 0,
  sin: 0,
  cos: 1,
  wraps: true,
});

/** Gives the level that the map paints at any place in a picture. */
export function painted({ patches, box }) {
  const texels = rasterize(patches, box);
  return (place) => {
    const { x, y } = mercator.toPlane(place);
    const [column, row] = [x - box.x, y - box.y].map((offset) =>
      Math.floor(((((offset % 1) + 1) % 1) / box.width) * RASTER_SIDE),
    );
    return texels[row * RASTER_SIDE + column];
  };
}

/** The radar service by itself, with a receiver's decoder in front of it. */
export function radarRig({ clock = manualClock(), keyValues = memoryKeyValues(), api = {} } = {}) {
  const network = fakeNetwork();
  const ports = { api, clock, keyValues, network, handset: fakeHandset() };
  const radar = createRadarService({ ...ports, time: createTimeStore(clock) });
  const decoder = createStreamDecoder({ now: clock.now, onRadar: radar.receiveBlock });
  const picture = () => radar.store.getState().picture;

  /** Lets the list of frames come, and then their pieces. */
  async function settle() {
    for (let round = 0; round < 3; round++) {
      clock.advance(30);
      do await new Promise((resolve) => setImmediate(resolve));
      while (radar.mosaicStore.getState().isFetching);
    }
  }

  return {
    ...ports,
    radar,
    picture,
    settle,
    hear: (...frames: Uint8Array[]) => frames.forEach(decoder.push),
    levelAt: (place) => painted(picture())(place),
    standing: () => radarStanding(picture(), radar.mosaicStore.getState(), clock.now()),
    async look(place, zoom = 8) {
      radar.show(viewOver(place, zoom), true);
      await settle();
    },
    async wait(minutes: number) {
      for (let half = 0; half < 2 * minutes; half++) {
        clock.advance(30_000 - 90);
        await settle();
      }
    },
  };
}
