import { createStore } from 'zustand/vanilla';
import type { Cancel, Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import type { SettingsService } from '../settings/settingsService';
import type { AlertService } from './alertService';
import { URGENCY } from './rule';

// A phone call can take the speaker away with no word that the speech has ended.
const LONGEST_SPEECH_MS = 10_000;

export interface AlertVoice {
  /** Whether the phone failed to say the last thing that it was asked to. */
  store: Readable<{ failing: boolean }>;
  /** Stops an alert's words, and leaves it on the screen. */
  silence(key: string): void;
  /** Gives way to any real alert. */
  saySample(words: string): void;
}

interface Needs extends Pick<Ports, 'clock' | 'handset' | 'speech'> {
  alerts: Pick<AlertService, 'store' | 'onNews'>;
  settings: Pick<SettingsService, 'store'>;
}

/** Speaks and vibrates for each new or worsened alert, one at a time and the most urgent first. */
export function createAlertVoice({ alerts, clock, handset, settings, speech }: Needs): AlertVoice {
  const store = createStore(() => ({ failing: false }));
  const waiting = new Set<string>();
  let speaking: { key: string | null; urgency: number; cancelLimit: Cancel } | null = null;

  function say(words: string, key: string | null, urgency: number): void {
    speaking?.cancelLimit();
    const turn = { key, urgency, cancelLimit: clock.after(LONGEST_SPEECH_MS, () => end(true)) };
    function end(failing: boolean): void {
      if (speaking !== turn) return;
      store.setState({ failing });
      hush();
      sayNext();
    }
    speaking = turn;
    speech.say(words).then(
      () => end(false),
      () => end(true),
    );
  }

  function hush(): void {
    speaking?.cancelLimit();
    speaking = null;
    speech.stop();
  }

  /** The words are taken when their turn comes, so that no old figure is ever spoken. */
  function sayNext(): void {
    const unheeded = alerts.store.getState().alerts.filter(({ acknowledged }) => !acknowledged);
    const next = unheeded.find(({ key, spoken }) => spoken && waiting.has(key));
    if (!next?.spoken || (speaking && URGENCY[next.level] <= speaking.urgency)) return;
    // What is cut off is said again afterwards.
    if (speaking?.key) waiting.add(speaking.key);
    // Two areas of one TFR would otherwise be called out in the same words twice.
    for (const { key, spoken } of unheeded) if (spoken === next.spoken) waiting.delete(key);
    say(next.spoken, next.key, URGENCY[next.level]);
  }

  alerts.onNews((news) => {
    const audible = news.filter(({ spoken }) => spoken);
    if (audible.length > 0) handset.haptic('warning');
    if (!settings.store.getState().speaksAlerts) return;
    audible.forEach(({ key }) => waiting.add(key));
    sayNext();
  });
  alerts.store.subscribe((state) => {
    if (state.alerts.some(({ key, acknowledged }) => acknowledged && key === speaking?.key)) hush();
    // An alert that ended before its turn to be spoken is spoken if it comes back.
    if (waiting.size > 0) sayNext();
  });

  return {
    store,
    silence(key) {
      waiting.delete(key);
      if (speaking?.key === key) hush();
      sayNext();
    },
    saySample: (words) => void (speaking?.key || say(words, null, 0)),
  };
}
