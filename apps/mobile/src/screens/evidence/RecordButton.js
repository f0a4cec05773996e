import { View } from 'react-native';

import { opacities, radii, spacing } from '../../../styles';
import { PressableScale } from '../../components/common/PressableScale';
import { createStylesHook } from '../../hooks/useTheme';

export function RecordButton({ isRecording, disabled, onPress }) {
  const styles = useStyles();

  return (
    <PressableScale
      aria-label={isRecording ? 'Stop recording' : 'Start recording'}
      disabled={disabled}
      pressedScale={0.9}
      onPress={onPress}
      style={[styles.ring, disabled && styles.disabled]}
    >
      <View style={[styles.mark, isRecording && styles.stopMark]} />
    </PressableScale>
  );
}

const useStyles = createStylesHook(colors => ({
  ring: {
    width: 76,
    height: 76,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.onMedia,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaOverlay,
  },
  disabled: { opacity: opacities.disabled },
  mark: { width: 58, height: 58, borderRadius: radii.pill, backgroundColor: colors.recording },
  stopMark: { width: 30, height: 30, borderRadius: spacing.sm },
}));
