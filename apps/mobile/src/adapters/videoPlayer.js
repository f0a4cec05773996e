import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';

function PlayerView({ source, label, onError, style }) {
  const player = useVideoPlayer(source);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError?.();
  });

  return (
    <VideoView
      // Only React Native's own components translate `aria-label` for the native view.
      accessibilityLabel={label}
      player={player}
      nativeControls
      contentFit="contain"
      // Android's default SurfaceView ignores its parent's rounded corners.
      surfaceType="textureView"
      style={style}
    />
  );
}

/** @returns {object} A view that streams a `{uri, headers}` source, with the system's controls. */
export function createVideoPlayerAdapter() {
  return { PlayerView };
}
