import type { SkPicture } from '@shopify/react-native-skia';
import { scheduleOnUI } from 'react-native-worklets';
import { growBox } from '@/utils/boxes';
import { recordPicture } from '../recording';
import { drawSprite, makeSprite } from '../sprite';
import type { Art } from './art';

/** How far a drawing's edge may lie outside its box. */
const BLEED_PT = 4;
const MOST_UNUSED = 256;

export interface ArtCache {
  text(art: Art): SkPicture;
  /** Holds an image, since many share it and a moving path is rasterized again for each frame. */
  symbol(art: Art): SkPicture;
  /** Call after each placing. Frees the unused drawings, once there are many or none was used. */
  sweep(): void;
}

const recordText = ({ box, draw }: Art): SkPicture => recordPicture(growBox(box, BLEED_PT), draw);

function recordSymbol({ box, draw }: Art): SkPicture {
  const sprite = makeSprite(growBox(box, BLEED_PT), draw);
  const picture = recordPicture(sprite.box, (canvas) => drawSprite(canvas, sprite));
  sprite.image.dispose();
  return picture;
}

function dispose(pictures: SkPicture[]): void {
  'worklet';
  for (const picture of pictures) picture.dispose();
}

export function createArtCache(): ArtCache {
  const pictures = new Map<string, SkPicture>();
  const used = new Set<string>();

  function pictureOf(art: Art, record: (art: Art) => SkPicture): SkPicture {
    const picture = pictures.get(art.key) ?? record(art);
    pictures.set(art.key, picture);
    used.add(art.key);
    return picture;
  }

  return {
    text: (art) => pictureOf(art, recordText),
    symbol: (art) => pictureOf(art, recordSymbol),
    sweep() {
      if (pictures.size > (used.size && used.size + MOST_UNUSED)) {
        const unused = [...pictures].filter(([key]) => !used.has(key));
        for (const [key] of unused) pictures.delete(key);
        // On the UI thread, so that it follows the removal of the painters that drew them.
        scheduleOnUI(
          dispose,
          unused.map(([, picture]) => picture),
        );
      }
      used.clear();
    },
  };
}
