import { Linking } from 'react-native';

import { createLinksAdapter } from '../../src/adapters/links';
import { captureEventListeners } from '../support/captureEventListeners';

const INVITE_URL = 'kudojar://join/abc';

const emitUrlEvent = captureEventListeners(Linking);

test('returns the URL that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(INVITE_URL);

  expect(await createLinksAdapter().getInitialUrl()).toBe(INVITE_URL);
});

test('returns null after a launch from the home screen', async () => {
  expect(await createLinksAdapter().getInitialUrl()).toBeNull();
});

test('reports a URL that is opened while the app runs', () => {
  const listener = jest.fn();
  createLinksAdapter().subscribe(listener);

  emitUrlEvent({ url: INVITE_URL });

  expect(listener).toHaveBeenCalledWith(INVITE_URL);
});

test('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createLinksAdapter().subscribe(listener);

  unsubscribe();
  emitUrlEvent({ url: INVITE_URL });

  expect(listener).not.toHaveBeenCalled();
});
