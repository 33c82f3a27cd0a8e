import type { SkFont } from '@shopify/react-native-skia';
import { ink } from '@/constants/chartInks';
import { trafficInk, trafficTagInk } from '@/constants/traffic';
import type { Target } from '@/models/traffic';
import { heightTag } from '@/services/traffic/trafficWords';
import {
  letteringArt,
  makeInks,
  pillArt,
  spotsBeside,
  squareBox,
  type Label,
  type Side,
} from '../surface/labels/art';
import type { TargetMark } from './trafficPainter';

/** The most urgent of those on the screen are offered a tag. A threat always has one. */
const MOST_TAGS = 16;
const CALLSIGN_SIZE = 0.8;
const ROOM = squareBox(12);
const THREAT_ROOM = squareBox(16);
/** Zoomed out, a threat is under the airplane, and its tag must stand clear of both. */
const PAST_AIRPLANE = squareBox(36);

const THREAT_INKS = {
  caution: makeInks(ink.dark, ink.caution),
  danger: makeInks(ink.light, trafficInk.dangerTag),
};
const quietInks = ({ letters, late, behind }: Record<keyof typeof trafficTagInk.day, string>) => ({
  fresh: makeInks(letters, behind),
  late: makeInks(late, behind),
});
const BY_DAY = quietInks(trafficTagInk.day);
const BY_NIGHT = quietInks(trafficTagInk.night);

interface TagSetting {
  font: SkFont;
  isNight: boolean;
  onTap: (target: Target) => void;
}

const roomFor = ({ target, plane }: TargetMark): Label => ({
  id: target.id,
  priority: 'traffic',
  at: plane,
  room: ROOM,
});

/** As on TCAS, the height is above a higher target and below a lower one, where there is room. */
function tagsFor({ target, plane: at, fade }: TargetMark, setting: TagSetting): Label[] {
  const { id, threat, height, report } = target;
  const isVital = threat !== 'none';
  const room = isVital ? THREAT_ROOM : ROOM;
  const quiet = (setting.isNight ? BY_NIGHT : BY_DAY)[fade > 0 ? 'late' : 'fresh'];
  const [side, otherSide]: Side[] =
    (height?.aboveFt ?? 0) < 0 ? ['below', 'above'] : ['above', 'below'];
  const text = pillArt(setting.font, [heightTag(target)], isVital ? THREAT_INKS[threat] : quiet);
  const sides: Side[] = [side, 'right', 'left', otherSide];
  const further = isVital ? spotsBeside(PAST_AIRPLANE, text, sides) : [];
  const tag: Label = {
    id: `traffic ${id} ${side}`,
    priority: isVital ? 'threat' : 'traffic',
    at,
    isVital,
    room,
    text,
    spots: [
      ...spotsBeside(room, text, sides),
      ...further.map((spot) => ({ ...spot, isLastResort: true })),
    ],
    onTap: () => setting.onTap(target),
  };
  if (!report.callsign) return [tag];
  const name = letteringArt(setting.font, [report.callsign], quiet, CALLSIGN_SIZE);
  const spots = spotsBeside(room, name, [otherSide]);
  return [tag, { id: `callsign ${id}`, priority: 'callsign', at, text: name, spots }];
}

/** `marks` are those on the screen, the most urgent first. */
export function trafficLabels(marks: TargetMark[], setting: TagSetting): Label[] {
  return marks.flatMap((mark, index) =>
    index < MOST_TAGS || mark.target.threat !== 'none' ? tagsFor(mark, setting) : roomFor(mark),
  );
}
