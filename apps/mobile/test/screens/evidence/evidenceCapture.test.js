import { act, fireEvent, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { BackHandler } from 'react-native';

import { RecorderView } from '../../../src/adapters/camera';
import { selectUnsettledEntries } from '../../../src/store/selectors/entries';
import { pressButton, pressByRole } from '../../support/actions';
import { buildCapture } from '../../support/createMemoryMediaAdapters';
import { createFamilyWithCard, openDraft } from '../../support/evidence';
import { queryCardTile } from '../../support/home';
import { PERMISSION_DENIED } from '../../support/permissions';
import { findButton } from '../../support/queries';
import { renderApp } from '../../support/renderApp';

let family;
let device;
let camera;

beforeEach(async () => {
  family = await createFamilyWithCard();
  device = family.device;
  camera = device.platformAdapters.camera;
});

const getLoggedEntries = () => selectUnsettledEntries(device.getState());
const waitForHome = () => screen.findByText("Today's Log");

async function openCapture() {
  await renderApp(device);
  fireEvent(queryCardTile('Tidy room'), 'longPress');
  await screen.findByText('Add evidence');
}

test('logs the entry with the photo that is used', async () => {
  await openCapture();

  await pressButton('Take photo');
  await pressButton('Use photo');

  expect(await screen.findByLabelText('Photo thumbnail')).toBeOnTheScreen();
});

test('logs the entry with the video that is used', async () => {
  await openCapture();

  await pressByRole('radio', 'Video');
  await pressButton('Record video');
  await pressButton('Use video');

  expect(await screen.findByLabelText('Video thumbnail')).toBeOnTheScreen();
});

test('previews the new photo after a retake', async () => {
  await openCapture();
  await pressButton('Take photo');
  const firstSource = (await screen.findByLabelText('Photo preview')).props.source;

  await pressButton('Retake');

  expect((await screen.findByLabelText('Photo preview')).props.source).not.toEqual(firstSource);
});

test('logs without evidence when the photo is skipped', async () => {
  await openCapture();
  await pressButton('Take photo');

  await pressButton(/^Skip/);

  await waitForHome();
  expect(getLoggedEntries()).toMatchObject([{ mediaId: null }]);
});

test('logs nothing when the screen is closed', async () => {
  await openCapture();
  await pressButton('Take photo');

  await pressButton('Back');
  await waitForHome();

  expect(getLoggedEntries()).toEqual([]);
});

test('keeps no file when the screen is closed', async () => {
  await openCapture();
  await pressButton('Take photo');

  await pressButton('Back');
  await waitForHome();

  expect(device.storedMediaFiles.size).toBe(0);
});

test('says so when the camera fails', async () => {
  camera.launchCamera.mockRejectedValueOnce(new Error('No activity handles the intent'));
  await openCapture();

  await pressButton('Take photo');

  expect(await screen.findByRole('alert')).toHaveTextContent(/The camera didn't work/);
});

test('names the limit when a video is too long', async () => {
  camera.launchCamera.mockResolvedValueOnce(buildCapture('video', { durationSec: 45 }));
  await openCapture();

  await pressByRole('radio', 'Video');
  await pressButton('Record video');

  expect(await screen.findByRole('alert')).toHaveTextContent(/30 seconds/);
});

describe('with the camera denied', () => {
  beforeEach(() => camera.requestPermission.mockResolvedValue(PERMISSION_DENIED));

  test('says that the entry has no evidence', async () => {
    await openCapture();

    expect(await screen.findByText(/was logged without evidence/)).toBeOnTheScreen();
  });

  test('logs the entry without evidence', async () => {
    await openCapture();
    await screen.findByText(/was logged without evidence/);

    expect(getLoggedEntries()).toMatchObject([{ mediaId: null }]);
  });

  test('links to the system settings', async () => {
    await openCapture();

    await pressButton('Open device settings');

    expect(device.platformAdapters.device.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('after the app is killed with the camera open', () => {
  beforeEach(async () => {
    await openDraft(family);
    await device.restart();
  });

  test('logs one entry with the recovered photo', async () => {
    device.platformAdapters.camera.getPendingCapture.mockResolvedValueOnce(buildCapture());
    await renderApp(device);

    await pressButton('Use photo');

    await screen.findByLabelText('Photo thumbnail');
    expect(getLoggedEntries()).toMatchObject([{ mediaId: expect.any(String) }]);
  });

  test('logs one entry when the lost photo is skipped', async () => {
    await renderApp(device);

    await pressButton(/^Skip/);

    await waitForHome();
    expect(getLoggedEntries()).toMatchObject([{ mediaId: null }]);
  });
});

describe("with Android's recorder", () => {
  const recordAsync = jest.spyOn(CameraView.prototype, 'recordAsync');
  const stopRecording = jest.spyOn(CameraView.prototype, 'stopRecording');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const getCameraProps = () => screen.UNSAFE_getByType(CameraView).props;

  async function openRecorder() {
    camera.RecorderView = RecorderView;
    await openCapture();
    await pressByRole('radio', 'Video');
    await pressButton('Record video');
    await screen.findByText('0:30 left');
    act(() => getCameraProps().onCameraReady());
    await screen.findByRole('button', { name: 'Start recording', disabled: false });
  }

  async function startRecording() {
    recordAsync.mockReturnValueOnce(
      new Promise(resolve => stopRecording.mockImplementationOnce(() => resolve({ uri: 'clip' })))
    );
    await openRecorder();
    await pressButton('Start recording');
  }

  async function failRecording() {
    recordAsync.mockRejectedValueOnce(new Error('No valid data'));
    await openRecorder();
    await pressButton('Start recording');
    return screen.findByRole('alert');
  }

  /** Like Android, calls the listeners newest first until one handles the press. */
  function pressHardwareBack() {
    const listeners = addBackListener.mock.calls.map(([, listener]) => listener);
    return act(async () => listeners.findLast(listener => listener()));
  }

  test('previews a recording that the user stops', async () => {
    await startRecording();

    await pressButton('Stop recording');

    expect(await findButton('Use video')).toBeOnTheScreen();
  });

  test('previews a recording that hardware back stops', async () => {
    await startRecording();

    await pressHardwareBack();

    expect(await findButton('Use video')).toBeOnTheScreen();
  });

  test('returns to the choice of mode on hardware back', async () => {
    await openRecorder();

    await pressHardwareBack();

    expect(await findButton('Record video')).toBeOnTheScreen();
  });

  test('says so when a recording fails', async () => {
    const errorMessage = await failRecording();

    expect(errorMessage).toHaveTextContent(/The camera didn't work/);
  });

  test('allows another try after a recording fails', async () => {
    await failRecording();

    expect(await findButton('Start recording')).toBeEnabled();
  });

  describe('and the microphone denied', () => {
    beforeEach(async () => {
      camera.requestMicrophonePermission.mockResolvedValue(PERMISSION_DENIED);
      await openRecorder();
    });

    test('records without sound', () => {
      expect(getCameraProps().mute).toBe(true);
    });

    test('says that there is no sound', () => {
      expect(screen.getByText(/there is no sound/)).toBeOnTheScreen();
    });
  });
});
