import { act, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { UIImagePickerControllerQualityType } from 'expo-image-picker';
import nativePicker from 'expo-image-picker/src/ExponentImagePicker';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { createCameraAdapter, RecorderView } from '../../src/adapters/camera';
import { MAX_MEDIA_BYTES, MAX_VIDEO_DURATION_SECONDS } from '../../src/config/media';
import { PERMISSION_DENIED, PERMISSION_GRANTED } from '../support/permissions';
import { LANDSCAPE_PHONE_WINDOW, PHONE_WINDOW, setWindow } from '../support/window';

jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  getPendingResultAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const URI = 'file:///cache/ImagePicker/capture';
const camera = createCameraAdapter();

const buildPickerResult = type => ({ canceled: false, assets: [{ type, uri: URI }] });

describe('the permission', () => {
  const getSystemVersion = jest.spyOn(Platform, 'Version', 'get');

  beforeEach(() => {
    nativePicker.requestCameraPermissionsAsync.mockResolvedValue(PERMISSION_GRANTED);
    nativePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(PERMISSION_GRANTED);
  });

  test('is denied without access to the camera', async () => {
    getSystemVersion.mockReturnValue(28);
    nativePicker.requestCameraPermissionsAsync.mockResolvedValue(PERMISSION_DENIED);

    expect(await camera.requestPermission()).toEqual(PERMISSION_DENIED);
  });

  test.each(
    Platform.select({
      ios: [{ version: '26', expected: PERMISSION_GRANTED }],
      android: [
        { version: 28, expected: PERMISSION_DENIED },
        { version: 29, expected: PERMISSION_GRANTED },
      ],
    })
  )('without access to storage on version $version is $expected', async ({ version, expected }) => {
    getSystemVersion.mockReturnValue(version);
    nativePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(PERMISSION_DENIED);

    expect(await camera.requestPermission()).toEqual(expected);
  });
});

describe('the system camera', () => {
  test.each([
    ['photo', ['images']],
    ['video', ['videos']],
  ])('opens in %s mode only', async (type, expectedMediaTypes) => {
    await camera.launchCamera(type);

    expect(nativePicker.launchCameraAsync.mock.lastCall[0].mediaTypes).toEqual(expectedMediaTypes);
  });

  test('limits a video to 30 seconds at a quality that fits the size limit', async () => {
    await camera.launchCamera('video');

    expect(nativePicker.launchCameraAsync.mock.lastCall[0]).toMatchObject({
      videoMaxDuration: 30,
      videoQuality: UIImagePickerControllerQualityType.VGA640x480,
    });
  });

  test.each([
    ['image', 'photo'],
    ['video', 'video'],
  ])('returns an asset of type %s as a %s', async (assetType, type) => {
    nativePicker.launchCameraAsync.mockResolvedValueOnce(buildPickerResult(assetType));

    expect(await camera.launchCamera(type)).toEqual({ type, uri: URI });
  });

  test('returns null when the user cancels', async () => {
    expect(await camera.launchCamera('photo')).toBeNull();
  });

  test.each([
    ['a finished photo', buildPickerResult('image'), { type: 'photo', uri: URI }],
    ['no result', null, null],
    ['an error result', { code: 'ERR_FAILED', message: 'Failed' }, null],
  ])('reads %s after the activity was destroyed', async (description, result, expected) => {
    nativePicker.getPendingResultAsync.mockResolvedValueOnce(result);

    expect(await camera.getPendingCapture()).toEqual(expected);
  });
});

describe('the recorder', () => {
  const getCameraInstance = () => screen.UNSAFE_getByType(CameraView).instance;
  const rotateWindow = () => act(() => setWindow(LANDSCAPE_PHONE_WINDOW));

  beforeEach(() => setWindow(PHONE_WINDOW));

  function renderRecorder() {
    const recordAsync = jest.spyOn(CameraView.prototype, 'recordAsync');
    recordAsync.mockResolvedValue({ uri: URI });
    const recorderRef = createRef();
    render(<RecorderView ref={recorderRef} />);
    return { recorder: recorderRef.current, recordAsync };
  }

  test('is used on Android only', () => {
    expect(camera.RecorderView).toBe(Platform.select({ android: RecorderView, ios: null }));
  });

  test('stops by itself at 30 seconds or 50 MiB', async () => {
    const { recorder, recordAsync } = renderRecorder();

    await act(() => recorder.startRecording());

    expect(recordAsync).toHaveBeenLastCalledWith({ maxDuration: 30, maxFileSize: 52_428_800 });
  });

  test('resolves with a video capture', async () => {
    const { recorder } = renderRecorder();

    expect(await act(() => recorder.startRecording())).toEqual({ type: 'video', uri: URI });
  });

  test('restarts the camera when the window rotates', () => {
    renderRecorder();
    const portraitCamera = getCameraInstance();

    rotateWindow();

    expect(getCameraInstance()).not.toBe(portraitCamera);
  });

  test('keeps the camera when the window rotates during a recording', () => {
    const { recorder, recordAsync } = renderRecorder();
    const portraitCamera = getCameraInstance();
    recordAsync.mockReturnValueOnce(new Promise(() => {}));
    act(() => {
      recorder.startRecording();
    });

    rotateWindow();

    expect(getCameraInstance()).toBe(portraitCamera);
  });

  test('uses a bitrate at which a full clip fills less than half of the size limit', () => {
    renderRecorder();

    const { videoBitrate } = screen.UNSAFE_getByType(CameraView).props;

    expect((videoBitrate / 8) * MAX_VIDEO_DURATION_SECONDS).toBeLessThan(MAX_MEDIA_BYTES.video / 2);
  });
});
