import { searchWords } from '@/utils/searchWords';
import { HELP_TOPICS } from './contents';
import type { HelpEntry, HelpTopic } from './topic';

export interface HelpMatch {
  topic: HelpTopic;
  entry: HelpEntry;
}

const FILLER = new Set(
  searchWords('a an are can do does how i in is it mean my of on the to what where why'),
);

/** Enough of a word to find its other forms: "measuring" finds "measure". */
const stemOf = (word: string): string => word.replace(/^(.{3,}?)(ING|ED|IES|ES|S|E|Y)$/, '$1');

/** The entries that hold the most of the query's words. A word counts for more in a title. */
export function searchHelp(query: string): HelpMatch[] {
  const typed = searchWords(query);
  const telling = typed.filter((word) => !FILLER.has(word));
  const stems = (telling.length > 0 ? telling : typed).map(stemOf);

  function countIn(...texts: (string | undefined)[]): number {
    const words = searchWords(texts.join(' '));
    return stems.filter((stem) => words.some((word) => word.startsWith(stem))).length;
  }

  const scored = HELP_TOPICS.flatMap((topic) =>
    topic.entries.map((entry) => ({
      topic,
      entry,
      found: countIn(topic.title, entry.title, entry.keywords, entry.text),
      weight:
        3 * countIn(entry.title) + countIn(entry.keywords) + countIn(topic.title, topic.summary),
    })),
  );
  const most = Math.max(1, ...scored.map(({ found }) => found));
  return scored.filter(({ found }) => found === most).sort((a, b) => b.weight - a.weight);
}
