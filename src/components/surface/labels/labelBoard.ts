import type { SkPicture } from '@shopify/react-native-skia';
import { CHART_TARGET } from '@/constants/layout';
import type { Viewport } from '@/models/camera';
import type { Point } from '@/models/geo';
import type { PlacedArt } from '@/models/labels';
import { growBox } from '@/utils/boxes';
import { placeUnder, pointGap } from '@/utils/camera';
import { errorMessage } from '@/utils/errorMessage';
import {
  labelPointOnScreen,
  placeLabels,
  type LabelScene,
  type Placement,
} from '@/utils/placeLabels';
import type { SurfaceHandle } from '../createSurface';
import { PAINT_ORDER, type PaintLevel } from '../painter';
import { createPainterSlot } from '../painterSlot';
import type { SurfaceTouch } from '../touch';
import { VIEW_STEP_PT } from '../useFrameLoop';
import type { Art, Label } from './art';
import { createArtCache } from './artCache';
import { uprightMarks, type UprightMark } from './uprightMarks';

/** Labels are placed again when the airplane has flown this far, so they keep this far from edges. */
const FLIGHT_STEP_PT = 4;

/** A layer that has labels, identified by the function that reports its failures. */
type Owner = (failure: string) => void;

/** Places and draws the labels of all a surface's layers together. */
export interface LabelBoard {
  /** Replaces all of one owner's labels. */
  show(owner: Owner, labels: Label[]): void;
}

const isSameMark = (a: UprightMark, b: UprightMark): boolean =>
  a.picture === b.picture && a.x === b.x && a.y === b.y && a.at.x === b.at.x && a.at.y === b.at.y;

function sceneOf({ viewStore, obstructions }: SurfaceHandle): Omit<LabelScene, 'lastSpots'> {
  const { view, atRest, followedAt } = viewStore.getState();
  const { airplane, controls } = obstructions.getState();
  const screen = { x: 0, y: 0, width: view.width, height: view.height };
  return {
    // The reported view trails the airplane that it follows.
    view: airplane && followedAt ? placeUnder(view, airplane, followedAt) : view,
    airplane,
    // Under a finger, labels slide past the edges and the controls rather than hop round them.
    sight: growBox(screen, atRest ? -FLIGHT_STEP_PT : 2 * VIEW_STEP_PT),
    controls: atRest ? controls.map((control) => growBox(control, FLIGHT_STEP_PT)) : [],
  };
}

export function createLabelBoard(surface: SurfaceHandle): LabelBoard {
  const offers = new Map<Owner, Label[]>();
  const cache = createArtCache();
  let scene = sceneOf(surface);
  let placement: Placement<Art> = { symbols: [], texts: [], spots: new Map() };
  let isDue = false;
  let stopWatching: (() => void) | null = null;

  function createLevel(level: PaintLevel, pictureOf: (art: Art) => SkPicture) {
    const show = createPainterSlot(surface, level, (failure) =>
      offers.forEach((_, owner) => owner(failure)),
    );
    let shown = { view: scene.view, marks: [] as UprightMark[] };

    function markOf({ label, art, at, x, y }: PlacedArt<Art>): UprightMark | [] {
      try {
        return { at, x, y, ridesAlong: label.ridesAlong, picture: pictureOf(art) };
      } catch (error) {
        offers.forEach((labels, owner) => labels.includes(label) && owner(errorMessage(error)));
        return [];
      }
    }

    return (view: Viewport, placed: PlacedArt<Art>[]): void => {
      const marks = placed.flatMap(markOf).reverse();
      const isAsTurned =
        view.bearingDeg === shown.view.bearingDeg && view.scale === shown.view.scale;
      const isSame =
        marks.length === shown.marks.length &&
        marks.every((mark, index) => isAsTurned && isSameMark(mark, shown.marks[index]));
      if (isSame) return;
      shown = { view, marks };
      show((own) => uprightMarks(own, view, marks));
    };
  }
  const drawSymbols = createLevel('symbols', cache.symbol);
  const drawTexts = createLevel('labels', cache.text);

  /** However many layers change in one turn, their labels are placed once. */
  function placeSoon(): void {
    if (isDue) return;
    isDue = true;
    queueMicrotask(() => {
      isDue = false;
      scene = sceneOf(surface);
      if (scene.view.width === 0) return;
      placement = placeLabels([...offers.values()].flat(), {
        ...scene,
        lastSpots: placement.spots,
      });
      drawSymbols(scene.view, placement.symbols);
      drawTexts(scene.view, placement.texts);
      cache.sweep();
    });
  }

  function onTap({ screen, view }: SurfaceTouch): boolean {
    function gapTo({ label, at, x, y }: PlacedArt<Art>): number {
      const point = labelPointOnScreen(view, scene.airplane, at, label.ridesAlong);
      return point ? pointGap({ x: point.x + x, y: point.y + y }, screen) : Infinity;
    }
    const [nearest] = [...placement.texts, ...placement.symbols]
      .filter((placed) => placed.label.onTap && gapTo(placed) <= CHART_TARGET / 2)
      .sort((a, b) => gapTo(a) - gapTo(b));
    nearest?.label.onTap?.();
    return nearest !== undefined;
  }

  const hasFlown = (airplane: Point | null): boolean =>
    airplane && scene.airplane
      ? pointGap(airplane, scene.airplane) * scene.view.scale >= FLIGHT_STEP_PT
      : airplane !== scene.airplane;

  function watch(): () => void {
    const handler = { order: PAINT_ORDER.indexOf('labels'), current: { onTap } };
    surface.touchHandlers.add(handler);
    const stops = [
      () => surface.touchHandlers.delete(handler),
      surface.viewStore.subscribe(placeSoon),
      surface.obstructions.subscribe(({ airplane, controls }, before) => {
        if (controls !== before.controls || hasFlown(airplane)) placeSoon();
      }),
    ];
    return () => {
      stops.forEach((stop) => stop());
      stopWatching = null;
    };
  }

  return {
    show(owner, labels) {
      if (labels.length > 0) offers.set(owner, labels);
      else if (!offers.delete(owner)) return;
      if (offers.size > 0) stopWatching ??= watch();
      else stopWatching?.();
      placeSoon();
    },
  };
}
