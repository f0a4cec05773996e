import { View } from 'react-native';

import { radii } from '../../../styles';
import { MediaLabel } from '../../components/MediaLabel';
import { MAX_VIDEO_DURATION_SECONDS } from '../../config/media';
import { useRemainingSeconds } from '../../hooks/useClock';
import { createStylesHook } from '../../hooks/useTheme';
import { formatMinutesAndSeconds } from '../../utils/durations';

const MAX_DURATION_MS = MAX_VIDEO_DURATION_SECONDS * 1000;

/** Shows the whole duration while `startedAt` is null. */
export function RecordingCountdown({ startedAt }) {
  const styles = useStyles();
  const seconds = useRemainingSeconds(now => (startedAt ?? now) + MAX_DURATION_MS - now);

  return (
    <MediaLabel role="timer" leading={startedAt !== null && <View style={styles.recordingDot} />}>
      {formatMinutesAndSeconds(seconds)} left
    </MediaLabel>
  );
}

const useStyles = createStylesHook(colors => ({
  recordingDot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.recording,
  },
}));
