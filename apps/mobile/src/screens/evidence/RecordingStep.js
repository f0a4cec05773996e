import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { InlineMessage } from '../../components/common/InlineMessage';
import { MediaButton, MediaScreen } from '../../components/MediaScreen';
import { MAX_VIDEO_DURATION_SECONDS } from '../../config/media';
import { useRemainingSeconds } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import { formatMinutesAndSeconds } from '../../utils/durations';
import { RecordButton } from './RecordButton';

const MAX_DURATION_MS = MAX_VIDEO_DURATION_SECONDS * 1000;

/** Calls `onFinish` with the capture, or with null when the user closes the recorder. */
export function RecordingStep({ onFinish }) {
  const styles = useStyles();
  const { clock, platformAdapters } = useServices();
  const { RecorderView, requestMicrophonePermission } = platformAdapters.camera;
  const recorderRef = useRef(null);
  const [facing, setFacing] = useState('back');
  const [cameraStatus, setCameraStatus] = useState('starting');
  const [startedAt, setStartedAt] = useState(null);
  const microphone = useQuery({ queryKey: ['microphone'], queryFn: requestMicrophonePermission });
  const recording = useMutation({
    mutationFn: () => recorderRef.current.startRecording(),
    onSuccess: capture => onFinish(capture),
    onError: () => setStartedAt(null),
  });
  const isRecording = startedAt !== null;
  const isMuted = !microphone.data?.granted;

  function startRecording() {
    setStartedAt(clock.now());
    recording.mutate();
  }

  function switchCamera() {
    setCameraStatus('starting');
    setFacing(facing === 'back' ? 'front' : 'back');
  }

  const header = (
    <>
      <MediaButton
        icon="close"
        label="Close"
        disabled={isRecording}
        onPress={() => onFinish(null)}
      />
      <Countdown startedAt={startedAt} />
      <MediaButton
        icon="camera-reverse"
        label="Switch camera"
        disabled={isRecording}
        onPress={switchCamera}
      />
    </>
  );

  const footer = (
    <View style={styles.footer}>
      {(recording.isError || cameraStatus === 'failed') && (
        <ErrorMessage error={{ code: 'camera_failed' }} />
      )}
      {isMuted && !microphone.isPending && (
        <InlineMessage icon="mic-off" message="Microphone access is off, so there is no sound." />
      )}
      <RecordButton
        isRecording={isRecording}
        disabled={cameraStatus !== 'ready' || microphone.isPending}
        onPress={() => (isRecording ? recorderRef.current.stopRecording() : startRecording())}
      />
    </View>
  );

  return (
    <MediaScreen header={header} footer={footer}>
      <RecorderView
        ref={recorderRef}
        facing={facing}
        isMuted={isMuted}
        onReady={() => setCameraStatus('ready')}
        onError={() => setCameraStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
    </MediaScreen>
  );
}

function Countdown({ startedAt }) {
  const styles = useStyles();
  const seconds = useRemainingSeconds(now => (startedAt ?? now) + MAX_DURATION_MS - now);

  return (
    <View style={styles.countdown}>
      {startedAt !== null && <View style={styles.recordingDot} />}
      <AppText role="timer" weight="bold" color="onMedia">
        {formatMinutesAndSeconds(seconds)} left
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    gap: spacing.base,
    paddingBottom: spacing.base,
  },
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaOverlay,
  },
  recordingDot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.recording,
  },
}));
