import { AppState } from 'react-native';

import { createLifecycleAdapter } from '../../src/adapters/lifecycle';
import { captureEventListeners } from '../support/captureEventListeners';

const emitAppState = captureEventListeners(AppState);

beforeEach(() => {
  AppState.currentState = 'active';
});

test.each([
  { appState: 'active', expected: true },
  { appState: 'inactive', expected: true },
  { appState: 'background', expected: false },
])('isForeground is $expected in state $appState', ({ appState, expected }) => {
  AppState.currentState = appState;

  expect(createLifecycleAdapter().isForeground()).toBe(expected);
});

test('reports leaving and resuming once each', () => {
  const listener = jest.fn();
  createLifecycleAdapter().subscribe(listener);

  ['inactive', 'background', 'inactive', 'active'].forEach(emitAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('reports nothing for a system dialog over the app', () => {
  const listener = jest.fn();
  createLifecycleAdapter().subscribe(listener);

  ['inactive', 'active'].forEach(emitAppState);

  expect(listener).not.toHaveBeenCalled();
});

test('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createLifecycleAdapter().subscribe(listener);

  unsubscribe();
  emitAppState('background');

  expect(listener).not.toHaveBeenCalled();
});
