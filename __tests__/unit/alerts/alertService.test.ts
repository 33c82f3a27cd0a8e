import { createStore } from 'zustand/vanilla';
import { createAlertService } from '@/services/alerts/alertService';
import { createAlertVoice } from '@/services/alerts/voice';
import { createOwnshipService } from '@/services/ownship/ownshipService';
import { createSettingsService } from '@/services/settings/settingsService';
import { createFakeSpeech } from '../../../dev/fakes/speech';
import { fakeHandset, manualClock, memoryKeyValues, settle } from '../../support/fakePorts';

const hazard = (id, level, rest = {}) => ({
  id,
  level,
  message: id,
  spoken: `${id} ${level}`,
  ...rest,
});

function start(...otherRules) {
  const clock = manualClock();
  const handset = fakeHandset({ haptic: jest.fn() });
  const ports = { clock, handset, keyValues: memoryKeyValues(), speech: createFakeSpeech(clock) };
  const sky = createStore(() => ({ hazards: [] }));
  const rule = {
    kind: 'test',
    switch: { setting: 'trafficAlerts' },
    watches: [sky],
    check: () => sky.getState().hazards,
  };
  const settings = createSettingsService(ports);
  const alerts = createAlertService({
    ...{ clock, settings, alertRules: [...otherRules, rule] },
    database: { store: createStore(() => ({})) },
    motion: { store: createStore(() => ({ phase: 'airborne' })) },
    ownship: createOwnshipService(ports),
  });
  return {
    ...{ ...ports, alerts, settings },
    voice: createAlertVoice({ ...ports, alerts, settings }),
    meet: (...hazards) => sky.setState({ hazards }),
    shown: () =>
      alerts.store
        .getState()
        .alerts.filter((alert) => !alert.acknowledged)
        .map(({ message }) => message),
    async pass(seconds) {
      for (let second = 0; second < seconds; second++) await settle(clock.advance(1000));
    },
  };
}

test('an alert is spoken and felt once, and again only when it worsens', async () => {
  const { meet, pass, speech, handset } = start();
  for (const level of ['caution', 'caution', 'warning', 'caution', 'warning']) {
    meet(hazard('hill', level));
    await pass(5);
  }
  meet(hazard('hill', 'warning', { severity: 1, spoken: 'worse' }));
  expect(speech.said).toEqual(['hill caution', 'hill warning', 'worse']);
  expect(handset.haptic.mock.calls).toEqual(Array(3).fill(['warning']));
});

test('a warning that has long been only a caution is told again', async () => {
  const { meet, pass, speech, alerts, shown } = start();
  meet(hazard('hill', 'warning'));
  alerts.acknowledge('test:hill');
  meet(hazard('hill', 'caution'));
  await pass(35);
  expect(shown()).toEqual([]);
  meet(hazard('hill', 'warning'));
  expect([shown(), speech.said]).toEqual([['hill'], ['hill warning', 'hill warning']]);
});

test('acknowledging stops the words, and lasts through a flicker until the hazard is left', async () => {
  const { meet, pass, speech, alerts, shown } = start();
  meet(hazard('zone', 'caution'));
  alerts.acknowledge('test:zone');
  expect(speech.saying()).toBeNull();
  for (const [goneS, expected] of [
    [20, []],
    [35, ['zone']],
  ]) {
    await pass(600);
    meet();
    await pass(goneS);
    meet(hazard('zone', 'caution'));
    expect(shown()).toEqual(expected);
  }
  expect(speech.said).toHaveLength(2);
});

test('a caution that was acknowledged comes back as a warning', () => {
  const { meet, speech, alerts, shown } = start();
  meet(hazard('zone', 'caution'));
  alerts.acknowledge('test:zone');
  meet(hazard('zone', 'warning'));
  expect([shown(), speech.saying()]).toEqual([['zone'], 'zone warning']);
});

test('the more urgent interrupts, and the others follow with their latest words', async () => {
  const { meet, pass, speech, shown } = start();
  meet(hazard('mast', 'caution'), hazard('zone', 'caution'), hazard('gone', 'caution'));
  meet(
    hazard('mast', 'caution'),
    hazard('zone', 'caution', { spoken: 'nearer' }),
    hazard('hill', 'warning'),
  );
  expect([shown(), speech.saying()]).toEqual([['hill', 'mast', 'zone'], 'hill warning']);
  await pass(10);
  expect(speech.said).toEqual(['mast caution', 'hill warning', 'mast caution', 'nearer']);
});

test('a sample gives way to an alert, and never cuts one off', () => {
  const { meet, speech, voice } = start();
  voice.saySample('sample');
  meet(hazard('mast', 'caution'));
  voice.saySample('sample');
  expect(speech.said).toEqual(['sample', 'mast caution']);
});

test.each([
  ['fails', () => Promise.reject(new Error('No voice'))],
  ['never ends', () => new Promise(() => {})],
])('speech that %s is reported, and does not hold back the next alert', async (_, say) => {
  const { meet, pass, speech, voice } = start();
  jest.spyOn(speech, 'say').mockImplementationOnce(say);
  meet(hazard('mast', 'caution'));
  await pass(11);
  expect(voice.store.getState().failing).toBe(true);
  meet(hazard('zone', 'caution'));
  await pass(3);
  expect([speech.said, voice.store.getState().failing]).toEqual([['zone caution'], false]);
});

test('a kind that is switched off is neither shown nor spoken', () => {
  const { meet, speech, settings, shown } = start();
  settings.change({ trafficAlerts: false });
  meet(hazard('jet', 'warning'));
  expect([shown(), speech.said]).toEqual([[], []]);
  settings.change({ trafficAlerts: true });
  expect([shown(), speech.said]).toEqual([['jet'], ['jet warning']]);
});

test('a rule that throws says so, and the others go on', () => {
  const { meet, shown } = start({ kind: 'faulty', check: () => JSON.parse('') });
  meet(hazard('jet', 'warning'));
  expect(shown()).toEqual(['jet', 'Alerts have failed: faulty']);
});

test('with the voice switched off, an alert is still shown and felt', () => {
  const { meet, speech, settings, shown, handset } = start();
  settings.change({ speaksAlerts: false });
  meet(hazard('jet', 'warning'));
  expect([shown(), speech.said, handset.haptic.mock.calls.length]).toEqual([['jet'], [], 1]);
});
