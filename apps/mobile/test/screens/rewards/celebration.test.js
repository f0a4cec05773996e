import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { REPEAT_TAP_WINDOW_MS } from '../../../src/config/gestures';
import { Celebration } from '../../../src/screens/rewards/Celebration';
import { queryButton } from '../../support/queries';
import { advanceTime } from '../../support/time';

jest.mock('expo-haptics');
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));
jest.useFakeTimers();

const LABEL = 'You earned it, Maya! Ice cream';

const getModal = () => screen.UNSAFE_getByType(Modal);

function getConfettiTransforms() {
  const particles = screen.getAllByTestId('confetti-particle', { includeHiddenElements: true });
  return particles.map(particle => getAnimatedStyle(particle).transform);
}

function renderCelebration({ isMotionReduced = false, onHidden = jest.fn() } = {}) {
  useReducedMotion.mockReturnValue(isMotionReduced);
  const reward = { title: 'Ice cream', icon: '🍦' };
  render(<Celebration child={{ name: 'Maya' }} reward={reward} onHidden={onHidden} />, {
    wrapper: NavigationContainer,
  });
  fireEvent(getModal(), 'show');
  return screen.getByRole('button', { name: LABEL });
}

beforeEach(() => jest.clearAllMocks());

test('plays one success haptic', () => {
  renderCelebration();

  expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
});

test('announces the child and the reward', () => {
  renderCelebration();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(LABEL);
});

test('closes on a tap', async () => {
  const celebration = renderCelebration();
  await advanceTime(REPEAT_TAP_WINDOW_MS);

  await userEvent.press(celebration);

  expect(queryButton(LABEL)).not.toBeOnTheScreen();
});

test('ignores the second half of the double tap that opened it', async () => {
  const celebration = renderCelebration();

  await userEvent.press(celebration);

  expect(queryButton(LABEL)).toBeOnTheScreen();
});

test.each([
  ['hardware back', 'requestClose'],
  ["VoiceOver's escape gesture", 'accessibilityEscape'],
])('closes on %s', (description, eventName) => {
  const celebration = renderCelebration();

  fireEvent(celebration, eventName);

  expect(queryButton(LABEL)).not.toBeOnTheScreen();
});

test('closes by itself after 3 seconds', async () => {
  renderCelebration();

  await advanceTime(3000);

  expect(queryButton(LABEL)).not.toBeOnTheScreen();
});

test('waits for the dismiss event before calling onHidden only on iOS', () => {
  const onHidden = jest.fn();
  const celebration = renderCelebration({ onHidden });

  fireEvent(celebration, 'requestClose');

  expect(onHidden).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

test('has called onHidden once after the dismiss event', () => {
  const onHidden = jest.fn();
  fireEvent(renderCelebration({ onHidden }), 'requestClose');

  fireEvent(getModal(), 'dismiss');

  expect(onHidden).toHaveBeenCalledTimes(1);
});

test('fades in', () => {
  renderCelebration();

  expect(getModal().props.animationType).toBe('fade');
});

test('moves its confetti', async () => {
  renderCelebration();
  const initialTransforms = getConfettiTransforms();

  await advanceTime(1000);

  expect(getConfettiTransforms()).not.toEqual(initialTransforms);
});

describe('under Reduce Motion', () => {
  beforeEach(() => {
    renderCelebration({ isMotionReduced: true });
  });

  test('opens without a transition', () => {
    expect(getModal().props.animationType).toBe('none');
  });

  test('keeps its confetti still', async () => {
    const initialTransforms = getConfettiTransforms();

    await advanceTime(1000);

    expect(getConfettiTransforms()).toEqual(initialTransforms);
  });
});
