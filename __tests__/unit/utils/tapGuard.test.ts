import { createTapGuard } from '@/utils/tapGuard';

const first = { x: 200, y: 700, at: 5000, meaning: 'Update all' };

function afterFirstTap() {
  const guard = createTapGuard(() => 90_000);
  expect(guard.admit(first)).toBe(true);
  return guard;
}

test.each([
  ['another control that came under the finger', { x: 208, at: 5200, meaning: 'Pause all' }],
  ['a backdrop', { at: 5080, meaning: null }],
])('the second half of a double tap is lost on %s', (_, second) => {
  expect(afterFirstTap().admit({ ...first, ...second })).toBe(false);
});

test.each([
  ['on the next button along', { x: 244, at: 5100, meaning: 'Delete' }],
  ['on the new control, once there was time to read it', { at: 5500, meaning: 'Pause all' }],
])('a deliberate tap counts %s', (_, second) => {
  expect(afterFirstTap().admit({ ...first, ...second })).toBe(true);
});

test('every quick tap on an unchanged stepper counts, and one more on what replaces it does not', () => {
  const guard = afterFirstTap();
  const steps = [5150, 5300, 5450, 5600].map((at) => guard.admit({ ...first, at }));
  expect(steps).toEqual([true, true, true, true]);
  expect(guard.admit({ ...first, at: 5750, meaning: 'Clear' })).toBe(false);
});

test('two rows with no label are never taken for one', () => {
  const guard = createTapGuard(() => 0);
  guard.admit({ ...first, meaning: null });
  expect(guard.admit({ ...first, at: 5200, meaning: null })).toBe(false);
});

test('the chart ignores a tap only where, and just after, a control took one', () => {
  const guard = afterFirstTap();
  expect(guard.followsControl({ x: 205, y: 695 }, 90_200)).toBe(true);
  expect(guard.followsControl({ x: 205, y: 400 }, 90_200)).toBe(false);
  expect(guard.followsControl({ x: 205, y: 695 }, 90_600)).toBe(false);
});
