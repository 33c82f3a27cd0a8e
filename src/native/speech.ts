import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';
import * as Voice from 'expo-speech';
import { Platform } from 'react-native';
import type { Speech } from '@/models/ports';
import CHIME from '../../assets/chime.wav';

// Android makes a locale of this as it stands, and knows none called "en-US".
const LANGUAGE = Platform.OS === 'android' ? 'en' : 'en-US';

/**
 * expo-speech sets no audio mode and asks for no audio focus, so expo-audio does both. Android
 * ducks other apps only while a player plays, which is why the chime has a long silent tail.
 */
export function createPhoneSpeech(): Speech {
  let chime: AudioPlayer | undefined;
  let speaking: { end(error?: unknown): void } | null = null;
  let lastStep: Promise<unknown> = Promise.resolve();

  // One step at a time, so that releasing the audio cannot overtake acquiring it.
  const inTurn = (step: () => Promise<unknown>): void =>
    void (lastStep = lastStep.then(step).catch(console.warn));

  async function takeSpeaker(): Promise<void> {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    await setIsAudioActiveAsync(true);
    chime ??= createAudioPlayer(CHIME, { keepAudioSessionActive: true });
    // Not awaited: a player that has not loaded must never hold the words back.
    chime.seekTo(0).catch(console.warn);
    chime.play();
  }

  async function releaseSpeaker(): Promise<void> {
    if (!speaking) await setIsAudioActiveAsync(false);
  }

  function stop(): void {
    if (!speaking) return;
    inTurn(Voice.stop);
    speaking.end();
  }

  // Android starts its engine at the first call, which takes a second or two.
  Voice.isSpeakingAsync().catch(console.warn);

  return {
    stop,
    say: (words) =>
      new Promise((resolve, reject) => {
        stop();
        const turn = {
          end(error?: unknown): void {
            if (speaking !== turn) return;
            speaking = null;
            inTurn(releaseSpeaker);
            if (error) reject(error);
            else resolve();
          },
        };
        const onDone = (): void => turn.end();
        speaking = turn;
        // If the speaker is refused, as during a call, the words are still worth a try.
        inTurn(takeSpeaker);
        inTurn(async () => {
          if (speaking !== turn) return;
          Voice.speak(words, { language: LANGUAGE, onDone, onStopped: onDone, onError: turn.end });
        });
      }),
  };
}
