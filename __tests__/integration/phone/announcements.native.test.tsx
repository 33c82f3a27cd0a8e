import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { ToastAnnouncer } from '@/components/common/ToastView';
import { ServicesContext } from '@/hooks/useServices';
import { createToastService } from '@/services/toasts/toastService';
import { systemClock } from '@/utils/systemClock';

const spoken = () => jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('a screen reader speaks an alert once, and not again as its figures change', async () => {
  render(<Banner tone="danger" message="Traffic 2 o'clock, 1.5 nm" />);
  await wait(500);
  screen.rerender(<Banner tone="danger" message="Traffic 2 o'clock, 1.4 nm" />);
  expect(spoken()).toEqual(["Traffic 2 o'clock, 1.5 nm"]);
});

test('a screen reader speaks each toast, even a repeat of an earlier one', async () => {
  const toasts = createToastService({ clock: systemClock });
  render(
    <ServicesContext value={{ toasts }}>
      <ToastAnnouncer />
    </ServicesContext>,
  );
  act(() => toasts.show({ message: 'Drawing cleared' }));
  await wait(10_000);
  act(() => toasts.show({ message: 'Drawing cleared' }));
  expect(spoken()).toEqual(['Drawing cleared', 'Drawing cleared']);
});
