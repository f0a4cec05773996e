import { useEffect, useEffectEvent } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../styles';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { InlineMessage } from '../../components/common/InlineMessage';
import { MediaButton } from '../../components/MediaButton';
import { MediaScreen } from '../../components/MediaScreen';
import { useServices } from '../../hooks/useServices';
import { RecordButton } from './RecordButton';
import { RecordingCountdown } from './RecordingCountdown';
import { useRecorder } from './useRecorder';

/** Calls `onFinish` with the capture, or with null when the user closes the recorder. */
export function RecordingStep({ onFinish }) {
  const { RecorderView } = useServices().platformAdapters.camera;
  const recorder = useRecorder(onFinish);
  const { isRecording } = recorder;
  const closeRecorder = () => onFinish(null);

  // The default would close the whole screen, and with it discard the recording or an earlier take.
  useHardwareBack(isRecording ? recorder.stopRecording : closeRecorder);

  const header = (
    <>
      <MediaButton icon="close" label="Close" disabled={isRecording} onPress={closeRecorder} />
      <RecordingCountdown startedAt={recorder.startedAt} />
      <MediaButton
        icon="camera-reverse"
        label="Switch camera"
        disabled={isRecording}
        onPress={recorder.switchCamera}
      />
    </>
  );

  const footer = (
    <View style={styles.footer}>
      {recorder.hasFailed && <ErrorMessage error={{ code: 'camera_failed' }} />}
      {recorder.isMicrophoneDenied && (
        <InlineMessage icon="mic-off" message="Microphone access is off, so there is no sound." />
      )}
      <RecordButton
        isRecording={isRecording}
        disabled={!recorder.isReady}
        onPress={isRecording ? recorder.stopRecording : recorder.startRecording}
      />
    </View>
  );

  return (
    <MediaScreen header={header} footer={footer}>
      <RecorderView {...recorder.viewProps} style={StyleSheet.absoluteFill} />
    </MediaScreen>
  );
}

function useHardwareBack(onPress) {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    gap: spacing.base,
    paddingBottom: spacing.base,
  },
});
