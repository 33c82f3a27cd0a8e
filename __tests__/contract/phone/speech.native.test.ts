import { speaker, system } from '../../support/phone';
import { Platform } from 'react-native';
import { createPhoneSpeech } from '@/native/speech';
import { createFakeSpeech } from '../../../dev/fakes/speech';
import { manualClock, settle } from '../../support/fakePorts';

function onPhone(os: 'ios' | 'android') {
  Platform.OS = os;
  const idle = { mode: {}, isActive: false, isChiming: false, queue: [], heard: [] };
  Object.assign(speaker, idle, { hasVoice: true, isInCall: false });
  return {
    speech: createPhoneSpeech(),
    saying: () => speaker.queue.map(({ words }) => words),
    finish: speaker.finish,
  };
}

function standIn() {
  const clock = manualClock();
  const speech = createFakeSpeech(clock);
  return {
    speech,
    saying: () => [speech.saying() ?? []].flat(),
    finish: () => clock.advance(5000),
  };
}

describe.each([
  ['an iPhone', () => onPhone('ios')],
  ['Android', () => onPhone('android')],
  ['the stand-in', standIn],
])('speech on %s', (_, open) => {
  test('resolves when the words have been said, and not before', async () => {
    const { speech, saying, finish } = open();
    const done = jest.fn();
    speech.say('Terrain ahead').then(done);
    await settle();
    expect([saying(), done.mock.calls.length]).toEqual([['Terrain ahead'], 0]);
    finish();
    await settle();
    expect([saying(), done.mock.calls.length]).toEqual([[], 1]);
  });

  test.each([
    ['begun', settle],
    ['not yet begun', () => {}],
  ])('new words cut off those that have %s', async (_when, pause) => {
    const { speech, saying } = open();
    const first = speech.say('Obstacle');
    await pause();
    speech.say('Terrain, terrain');
    await Promise.all([first, settle()]);
    expect(saying()).toEqual(['Terrain, terrain']);
  });

  test('stop ends the words, and is harmless in silence', async () => {
    const { speech, saying } = open();
    speech.stop();
    const said = speech.say('Traffic');
    await settle();
    speech.stop();
    await Promise.all([said, settle()]);
    expect(saying()).toEqual([]);
  });
});

describe.each(['ios', 'android'] as const)('the speaker on %s', (os) => {
  afterEach(() => system.setAppState('active'));

  test('sounds when silenced and locked, and ducks other audio only meanwhile', async () => {
    const { speech, finish } = onPhone(os);
    system.setAppState('background');
    for (const words of ['Obstacle', 'Terrain']) {
      speech.say(words);
      await settle();
      expect(speaker.ducksOthers()).toBe(true);
    }
    finish();
    await settle();
    expect([speaker.heard, speaker.ducksOthers()]).toEqual([['Obstacle', 'Terrain'], false]);
  });

  test('rejects with no voice installed, and lets other audio back up', async () => {
    const { speech } = onPhone(os);
    speaker.hasVoice = false;
    await expect(speech.say('Traffic')).rejects.toThrow();
    await settle();
    expect(speaker.ducksOthers()).toBe(false);
  });

  test('still tries the words when a call holds the speaker', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { speech, saying } = onPhone(os);
    speaker.isInCall = true;
    speech.say('Traffic');
    await settle();
    expect(saying()).toEqual(['Traffic']);
  });
});
