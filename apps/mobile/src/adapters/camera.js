import { Camera, CameraView } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

import { MAX_MEDIA_BYTES, MAX_VIDEO_DURATION_SECONDS } from '../config/media';

// About 15 MB for a clip of the maximum duration.
const VIDEO_BITS_PER_SECOND = 4_000_000;
const RECORDING_LIMITS = {
  maxDuration: MAX_VIDEO_DURATION_SECONDS,
  maxFileSize: MAX_MEDIA_BYTES.video,
};
const ANDROID_10_API_LEVEL = 29;

/** Before Android 10, expo-image-picker opens the camera only with the storage permission too. */
async function requestPermission() {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  const needsStorage = Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL;
  if (!permission.granted || !needsStorage) return permission;

  const isWriteOnly = true;
  return ImagePicker.requestMediaLibraryPermissionsAsync(isWriteOnly);
}

function toCapture(pickerResult) {
  const asset = pickerResult?.assets?.[0];
  return asset ? { type: asset.type === 'video' ? 'video' : 'photo', uri: asset.uri } : null;
}

async function launchCamera(type) {
  const pickerResult = await ImagePicker.launchCameraAsync({
    // Android opens only the photo mode when it is asked for both.
    mediaTypes: type === 'video' ? 'videos' : 'images',
    // The photo is compressed once, after it has been scaled.
    quality: 1,
    videoMaxDuration: MAX_VIDEO_DURATION_SECONDS,
    // The picker takes no bitrate, and its higher presets can exceed the size limit in 30 s.
    videoQuality: ImagePicker.UIImagePickerControllerQualityType.VGA640x480,
  });
  return toCapture(pickerResult);
}

/** `ref.startRecording()` resolves with the capture after `ref.stopRecording()`, or at a limit. */
export function RecorderView({ ref, facing, isMuted, onReady, onError, style }) {
  const cameraRef = useRef(null);
  const { width, height } = useWindowDimensions();
  const windowOrientation = width > height ? 'landscape' : 'portrait';
  const [recordingOrientation, setRecordingOrientation] = useState(null);

  useImperativeHandle(ref, () => ({
    async startRecording() {
      setRecordingOrientation(windowOrientation);
      const { uri } = await cameraRef.current
        .recordAsync(RECORDING_LIMITS)
        .finally(() => setRecordingOrientation(null));
      return { type: 'video', uri };
    },
    stopRecording: () => cameraRef.current.stopRecording(),
  }));

  return (
    <CameraView
      // Android sets a video's rotation when the camera starts, so a rotation restarts the camera.
      key={recordingOrientation ?? windowOrientation}
      ref={cameraRef}
      mode="video"
      facing={facing}
      mute={isMuted}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

/**
 * A capture is `{type: 'photo' | 'video', uri}`, with `uri` in the cache directory.
 *
 * @returns {object} The system camera and, where that cannot limit a video, a recorder view.
 */
export function createCameraAdapter() {
  return {
    requestPermission,
    requestMicrophonePermission: () => Camera.requestMicrophonePermissionsAsync(),

    /** Resolves with the capture, or null when the user cancels. */
    launchCamera,

    /** Resolves, once, with a capture that finished after Android had destroyed the activity. */
    getPendingCapture: async () => toCapture(await ImagePicker.getPendingResultAsync()),

    // Android's camera apps may ignore the picker's duration limit, and it has no size limit.
    RecorderView: Platform.OS === 'android' ? RecorderView : null,
  };
}
