import { useEffect, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/common/AppText';
import { requestPermission } from './permissions';

const ACCEPTED_TYPES = { photo: 'image/*', video: 'video/mp4,video/quicktime' };

function launchCamera(type) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = ACCEPTED_TYPES[type];
    input.onchange = () => resolve({ type, uri: URL.createObjectURL(input.files[0]) });
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function RecorderView({ ref, facing, onReady, style }) {
  useEffect(() => onReady(), [facing, onReady]);

  useImperativeHandle(ref, () => {
    const { promise, resolve } = Promise.withResolvers();
    return { startRecording: () => promise, stopRecording: () => resolve(launchCamera('video')) };
  }, []);

  return (
    <View style={[styles.viewfinder, style]}>
      <AppText color="onMedia" align="center">
        Start and stop, then choose a video file
      </AppText>
    </View>
  );
}

/** Follows Android's flow, with the browser's file chooser in place of the camera. */
export function createCameraAdapter() {
  return {
    requestPermission: () => requestPermission('camera'),
    requestMicrophonePermission: () => requestPermission('microphone'),
    launchCamera,
    getPendingCapture: async () => null,
    RecorderView,
  };
}

const styles = StyleSheet.create({ viewfinder: { justifyContent: 'center', padding: 32 } });
