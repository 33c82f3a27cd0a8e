import type { Pages } from '@/models/routes';
import type { IconName } from '../../common/Icon';
import type { Tone } from '../../common/tones';
import type { LegendName } from '../pictures/Legend';
import type { PictureName } from '../pictures/TopicPicture';

/** One answer, which must make sense by itself, since a search shows it alone. */
export interface HelpEntry {
  title: string;
  text: string;
  /** Other words that a pilot might search for. */
  keywords?: string;
  legend?: LegendName;
}

export interface HelpTopic {
  id: string;
  title: string;
  summary: string;
  icon: IconName;
  tone: Tone;
  picture?: PictureName;
  entries: HelpEntry[];
  leadsTo?: { page: keyof Pages; label: string };
}
