import { switchedOffReminder } from '@/services/alerts/switchedOff';

const SWITCHES = [{ setting: 'terrainAlerts' }, { setting: 'classAirspaceAlerts' }];
const ALL_ON = { speaksAlerts: true, terrainAlerts: true, classAirspaceAlerts: true };
const CLASSES = 'Class B, C, D alerts off';

test.each([
  [{}, null, null],
  [{ classAirspaceAlerts: false }, CLASSES, CLASSES],
  [{ terrainAlerts: false }, '1 alert off', null],
  [{ terrainAlerts: false, classAirspaceAlerts: false }, '2 alerts off', CLASSES],
  [{ speaksAlerts: false }, 'Alerts are silent', null],
])('with %j the map says %p on the taxi, %p in flight and nothing when parked', (off, ...said) => {
  const reminders = ['parked', 'taxiing', 'airborne'].map((phase) =>
    switchedOffReminder(SWITCHES, { ...ALL_ON, ...off }, phase),
  );
  expect(reminders).toEqual([null, ...said]);
});
