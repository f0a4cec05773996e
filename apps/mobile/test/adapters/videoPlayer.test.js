import { render, screen } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideoPlayer } from 'expo-video';

import { createVideoPlayerAdapter } from '../../src/adapters/videoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

const SOURCE = { uri: 'https://kudojar.test/v1/media/1/content', headers: { 'X-Device-Id': 'a' } };
const { PlayerView } = createVideoPlayerAdapter();

function renderPlayer() {
  const player = new EventEmitter();
  const onError = jest.fn();
  useVideoPlayer.mockReturnValue(player);
  render(<PlayerView source={SOURCE} label="Video of Tidy room" onError={onError} />);
  return { player, onError };
}

test("streams with the device's headers", () => {
  renderPlayer();

  expect(useVideoPlayer).toHaveBeenLastCalledWith(SOURCE);
});

test('labels the native view for screen readers', () => {
  renderPlayer();

  expect(screen.root).toHaveProp('accessibilityLabel', 'Video of Tidy room');
});

test.each([
  ['error', 1],
  ['loading', 0],
  ['readyToPlay', 0],
])('the status %s calls onError %i times', (status, expectedCallCount) => {
  const { player, onError } = renderPlayer();

  player.emit('statusChange', { status });

  expect(onError).toHaveBeenCalledTimes(expectedCallCount);
});
