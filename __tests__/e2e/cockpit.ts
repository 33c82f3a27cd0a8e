import { test as base, expect, type JSHandle, type Page } from '@playwright/test';
import sharp from 'sharp';
import type { SurfaceHandle } from '@/components/surface/createSurface';
import { DAY_MS } from '@/constants/units';
import type { LatLon, Point } from '@/models/geo';
import type { PackageKind } from '@/models/packages';
import type { Settings } from '@/models/settings';
import { planeToScreen, viewShift } from '@/utils/camera';
import { mercator } from '@/utils/mercator';
import type { DevControls } from '../../dev/world';

export { expect };
export { fixAt } from '../support/fakePorts';

export const SIZES = {
  small: { width: 320, height: 568 },
  upright: { width: 390, height: 844 },
  sideways: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
};

export interface Launch {
  /** Starts at the first-run screens, not past them. */
  firstRun?: boolean;
  install?: PackageKind[];
  controls?: Partial<DevControls>;
  settings?: Partial<Settings>;
  /** The app's wall time at launch. The default is 1800Z half-way through the samples' cycle. */
  at?: string;
  /** Opens the map here, not following. The world is 2 ** zoom times 512 pt across. */
  view?: LatLon & { zoom: number };
  /** A real backend to use in place of the samples. */
  api?: string;
  /** For a long test that reads no pixels: all is drawn, but the map and plates stay blank. */
  unpainted?: boolean;
}

/**
 * A script clicks sooner than a pilot could read the screen, which the app takes for a double tap.
 * So each click is dated a second after the last, and the second of a `dblclick` 150 ms after it.
 */
function paceClicks() {
  let value = 0;
  const date = (click: MouseEvent) =>
    Object.defineProperty(click, 'timeStamp', {
      value: (value += click.detail > 1 ? 150 : 1000),
      configurable: true,
    });
  addEventListener('click', date, { capture: true });
}

/** With no GPU, filling WebGL's triangles is most of what a moving map costs. */
function skipPainting() {
  const gl = WebGL2RenderingContext.prototype;
  for (const name of Object.keys(gl)) {
    if (/^draw(Arrays|Elements|RangeElements)/.test(name)) gl[name] = () => {};
  }
}

/** Drives the app as a pilot does, and its surroundings as the dev panel does. */
export class Cockpit {
  private unpainted = false;

  constructor(readonly page: Page) {}

  async launch(options: Launch = {}) {
    const { firstRun, install = [], controls, settings, at, view, api, unpainted } = options;
    const now = at ? Date.parse(at) : await this.middleOfSamplesCycle();
    const state = {
      locationPermission: firstRun ? 'undetermined' : 'granted',
      clockOffsetMs: now - Date.now(),
      ...controls,
    };
    const saved = Object.entries({
      noticeAcceptedAt: firstRun ? null : new Date(now).toISOString(),
      ...settings,
    }).map(([name, value]): [string, unknown] => [`settings.${name}`, value]);
    if (view) {
      const camera = { ...mercator.toPlane(view), scale: 512 * 2 ** view.zoom, bearingDeg: 0 };
      saved.push(['map.view', { camera, following: false }]);
    }
    await this.page.addInitScript(
      (seed) => {
        if (location.protocol !== 'http:' || localStorage.getItem('isogon-dev')) return;
        localStorage.setItem('isogon-dev', JSON.stringify({ state: seed.state, version: 0 }));
        for (const [key, value] of seed.saved) {
          localStorage.setItem(`isogon\\${key}`, JSON.stringify({ version: 1, value }));
        }
      },
      { state, saved },
    );
    await this.page.addInitScript(paceClicks);
    this.unpainted = Boolean(unpainted);
    if (unpainted) await this.page.addInitScript(skipPainting);
    await this.page.goto(api ? `/?api=${encodeURIComponent(api)}` : '/');
    await this.started();
    if (install.length > 0) await this.page.evaluate((kinds) => isogon.install(kinds), install);
  }

  private async middleOfSamplesCycle() {
    const { packages } = await (await this.page.request.get('/samples/manifest.json')).json();
    const { effectiveAt } = packages.find(({ kind }) => kind === 'database');
    return new Date(effectiveAt).setUTCHours(18, 0) + 14 * DAY_MS;
  }

  private async started() {
    const bundled = await this.page.evaluate(() => '__r' in globalThis);
    if (!bundled) throw new Error('The app failed to bundle. The dev server’s log says why.');
    await Promise.race([
      this.page
        .locator('#root [role="button"]')
        .first()
        .waitFor({ state: 'attached', timeout: 90_000 }),
      new Promise((_, reject) => this.page.once('pageerror', reject)),
    ]);
  }

  /** Kills the app and opens it again. */
  async restart() {
    await this.page.reload();
    await this.started();
  }

  set(controls: Partial<DevControls>) {
    return this.page.evaluate((changes) => void isogon.world.controls.setState(changes), controls);
  }

  setTime(time: string) {
    return this.set({ clockOffsetMs: Date.parse(time) - Date.now() });
  }

  /** Moves the app's wall time on, in one step with any other changes. */
  async skipTime(ms: number, controls?: Partial<DevControls>) {
    const { clockOffsetMs } = await this.page.evaluate(() => isogon.world.controls.getState());
    await this.set({ ...controls, clockOffsetMs: clockOffsetMs + ms });
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  toggle(name: string | RegExp) {
    return this.page.getByRole('switch', { name, exact: true });
  }

  /** Text that is on show, not on a screen beneath. */
  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async openFromMenu(name: string) {
    await this.button('Menu').click();
    const inMenu = this.page.locator('[role=dialog] button:not([role=alert] *)');
    await this.button(name).and(inMenu).click();
  }

  /** The handle behind the map or the plate on show, found by its label. */
  surface(name: string | RegExp): Promise<JSHandle<SurfaceHandle>> {
    return this.page.getByRole('img', { name }).evaluateHandle((element) => {
      const key = Object.keys(element).find((field) => field.startsWith('__reactFiber'))!;
      let fiber = Reflect.get(element, key);
      while (!fiber.memoizedProps?.surface) fiber = fiber.return;
      return fiber.memoizedProps.surface;
    });
  }

  async view(name: string | RegExp = 'Moving map') {
    return (await this.surface(name)).evaluate(({ shared }) => shared.motion.get().view);
  }

  /** A surface's view, once it has stopped moving. */
  async restingView(name?: string | RegExp) {
    for (;;) {
      const before = await this.view(name);
      await this.frames(6);
      const view = await this.view(name);
      if (before.width > 0 && viewShift(before, view) < 0.05) return view;
    }
  }

  async screenPointOf(place: LatLon) {
    return planeToScreen(await this.restingView(), mercator.toPlane(place));
  }

  async frames(count: number) {
    await this.page.evaluate(async (left) => {
      while (left-- > 0) await new Promise(requestAnimationFrame);
    }, count);
  }

  async longPress({ x, y }: Point, wobblePt = 0) {
    const { mouse } = this.page;
    await mouse.move(x, y);
    await mouse.down();
    for (const [dx, dy] of wobblePt
      ? [
          [1, 0],
          [0, 1],
          [-1, 0],
        ]
      : []) {
      await mouse.move(x + dx * wobblePt, y + dy * wobblePt);
    }
    // On the page's own timer, so that a busy machine cannot cut the press short.
    await this.page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 650)));
    await mouse.up();
  }

  /** Drags through the points and stops dead, so that nothing is flung. */
  async drag(from: Point, ...through: Point[]) {
    const { mouse } = this.page;
    await mouse.move(from.x, from.y);
    // Sent together, so that a busy machine cannot turn the start into a long-press.
    const [first] = through;
    await Promise.all([mouse.down(), mouse.move((from.x + first.x) / 2, (from.y + first.y) / 2)]);
    for (const { x, y } of through) await mouse.move(x, y, { steps: 4 });
    await this.page.waitForTimeout(200);
    await mouse.up();
  }

  /** What is on the screen, as red, green and blue at each point. */
  async pixels() {
    if (this.unpainted) throw new Error('To read pixels, launch without `unpainted`');
    const { data, info } = await sharp(await this.page.screenshot({ scale: 'css' }))
      .removeAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { width, height } = info;
    const at = (x: number, y: number) => {
      const start = 3 * (Math.floor(y) * width + Math.floor(x));
      return [data[start], data[start + 1], data[start + 2]];
    };
    const where = (matches: (rgb: number[]) => boolean) => {
      const found: Point[] = [];
      for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++)
          if (matches(at(x, y))) found.push({ x: x + 0.5, y: y + 0.5 });
      }
      return found;
    };
    return { width, height, at, where };
  }
}

/** The airplane's own blue, which no control and no chart uses. */
export const isOwnshipBlue = ([red, green, blue]: number[]) =>
  red < 25 && Math.abs(green - 123) < 9 && blue > 245;

export const test = base.extend<{ app: Cockpit }>({
  app: async ({ page }, use) => {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await use(new Cockpit(page));
    expect(crashes).toEqual([]);
  },
});
