import { EventEmitter } from 'node:events';
import { AppState, Platform } from 'react-native';

// The native halves of expo-speech and expo-audio, written from their source.

const events = new EventEmitter();

export const speaker = {
  hasVoice: true,
  isInCall: false,
  mode: {} as Record<string, unknown>,
  isActive: false,
  isChiming: false,
  queue: [] as { id: string; words: string }[],
  /** What could be heard with the silent switch on. */
  heard: [] as string[],

  /** iOS ducks while the session is active. Android asks for focus only when a player starts. */
  ducksOthers: () =>
    speaker.mode.interruptionMode === 'duckOthers' &&
    (Platform.OS === 'ios' ? speaker.isActive : speaker.isActive && speaker.isChiming),
  finish: () =>
    speaker.queue.splice(0, 1).forEach(({ id }) => events.emit('Exponent.speakingDone', { id })),
};

export const ExpoSpeech = Object.assign(events, {
  isSpeaking: async () => speaker.queue.length > 0,
  async speak(id, words) {
    if (!speaker.hasVoice) return void events.emit('Exponent.speakingError', { id });
    speaker.queue.push({ id, words });
    const mayPlay = AppState.currentState !== 'background' || speaker.isActive;
    if (Platform.OS === 'android' || (speaker.mode.playsInSilentMode && mayPlay))
      speaker.heard.push(words);
  },
  stop: async () =>
    speaker.queue.splice(0).forEach(({ id }) => events.emit('Exponent.speakingStopped', { id })),
});

export const ExpoAudio = {
  setAudioModeAsync: async (mode) => void (speaker.mode = mode),
  async setIsAudioActiveAsync(isActive) {
    if (isActive && speaker.isInCall) throw new Error('Session activation failed');
    speaker.isActive = isActive;
    speaker.isChiming &&= isActive;
  },
  AudioPlayer: class {
    async seekTo() {}
    play() {
      speaker.isChiming = true;
    }
  },
  AudioRecorder: class {},
};
