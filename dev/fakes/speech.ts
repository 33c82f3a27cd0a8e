import type { Cancel, Clock, Speech } from '@/models/ports';

const WORD_MS = 350;

export interface FakeSpeech extends Speech {
  /** All that it has begun to say, in order. */
  said: string[];
  saying(): string | null;
}

/** Takes as long as a voice would, and keeps the words. A browser's voice, if given, says them too. */
export function createFakeSpeech(clock: Clock, voice?: SpeechSynthesis): FakeSpeech {
  const said: string[] = [];
  let speaking: { words: string; resolve(): void; cancel: Cancel } | null = null;

  function end(): void {
    speaking?.cancel();
    speaking?.resolve();
    speaking = null;
  }

  function stop(): void {
    if (speaking) voice?.cancel();
    end();
  }

  return {
    said,
    saying: () => speaking?.words ?? null,
    stop,
    say: (words) =>
      new Promise((resolve) => {
        stop();
        said.push(words);
        speaking = { words, resolve, cancel: clock.after(words.split(' ').length * WORD_MS, end) };
        voice?.speak(new SpeechSynthesisUtterance(words));
      }),
  };
}
