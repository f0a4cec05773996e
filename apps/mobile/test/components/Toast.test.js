import { act, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ToastProvider } from '../../src/components/common/ToastProvider';
import { useToast } from '../../src/hooks/useToast';
import { advanceTime } from '../support/time';

const DURATION_MS = 4000;

let showToast;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  const { result } = renderHook(useToast, { wrapper: ToastProvider });
  showToast = message => act(() => result.current.showToast({ message, durationMs: DURATION_MS }));
});

test('is announced to screen readers', () => {
  showToast('Link copied');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Link copied');
});

test('hides after its duration', async () => {
  showToast('Link copied');

  await advanceTime(DURATION_MS);

  expect(screen.queryByText('Link copied')).not.toBeOnTheScreen();
});

test('stays for its full duration when it replaces another toast', async () => {
  showToast('Link copied');
  await advanceTime(DURATION_MS / 2);

  showToast('Card saved');
  await advanceTime(DURATION_MS - 1);

  expect(screen.getByText('Card saved')).toBeOnTheScreen();
});
