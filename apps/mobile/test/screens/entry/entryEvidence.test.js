import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../../support/actions';
import { buildCapture } from '../../support/createMemoryMediaAdapters';
import {
  captureEvidence,
  createFamilyWithCard,
  logWithEvidence,
  logWithFailedUpload,
  waitForEmptyUploadQueue,
} from '../../support/evidence';
import { renderApp } from '../../support/renderApp';

let family;
let device;

beforeEach(async () => {
  family = await createFamilyWithCard();
  device = family.device;
});

const findPhoto = () => screen.findByLabelText('Photo of Tidy room');
const failPhotoLoad = async () => fireEvent(await findPhoto(), 'error', { nativeEvent: {} });

async function openEntry(viewingDevice = device) {
  await renderApp(viewingDevice);
  await pressButton(/with evidence$/);
}

async function uploadEvidence(capture) {
  const { mediaId } = await logWithEvidence(family, capture);
  await waitForEmptyUploadQueue(device);
  return mediaId;
}

test("opens the full photo from the server with the device's credentials", async () => {
  const mediaId = await uploadEvidence();
  await openEntry();

  await pressButton('Open the full photo');

  const { source } = (await screen.findByLabelText('Full photo of Tidy room')).props;
  expect(source).toMatchObject([device.services.api.getMediaSource(mediaId, 'content')]);
});

test('plays a video from this device while it waits to upload', async () => {
  device.setOffline(true);
  const { mediaId } = await logWithEvidence(family, buildCapture('video'));

  await openEntry();

  await screen.findByText(/It uploads when you're back online/);
  const [{ source }] = device.platformAdapters.videoPlayer.PlayerView.mock.lastCall;
  expect(source).toEqual({ uri: `documents://${mediaId}` });
});

test('shows the progress of an upload', async () => {
  const { mediaId } = await logWithFailedUpload(family);
  device.network.intercept(`PUT /media/${mediaId}/content`, () => new Promise(() => {}));
  await device.services.media.retryUpload(mediaId);

  await openEntry();

  expect(await screen.findByRole('progressbar', { name: 'Upload' })).toHaveAccessibilityValue({
    now: 50,
  });
});

test('tells another device that the evidence is on its way', async () => {
  await family.logCard(device, await captureEvidence(family));
  await device.syncNow();

  await openEntry(await family.joinDevice());

  expect(await screen.findByText('Waiting for Test phone to send it.')).toBeOnTheScreen();
});

test('tells another device where a failed upload can be retried', async () => {
  await logWithFailedUpload(family);

  await openEntry(await family.joinDevice());

  expect(await screen.findByText(/Retry it on Test phone/)).toBeOnTheScreen();
});

test('names the cause of a failed upload', async () => {
  await logWithFailedUpload(family);

  await openEntry();

  expect(await screen.findByRole('alert')).toHaveTextContent(/no room left/);
});

test('retries a failed upload from its thumbnail', async () => {
  await logWithFailedUpload(family);
  await renderApp(device);

  await userEvent.press(await screen.findByLabelText('Photo not uploaded, tap to retry'));

  expect(await screen.findByLabelText('Photo thumbnail')).toBeOnTheScreen();
});

test('retries a failed upload from Entry detail', async () => {
  const { mediaId } = await logWithFailedUpload(family);
  await openEntry();

  await pressButton('Retry upload');
  await act(() => waitForEmptyUploadQueue(device));

  expect(family.server.getFamilyData().media[mediaId].uploadState).toBe('uploaded');
});

test('loads a photo again on request after a failure', async () => {
  await uploadEvidence();
  await openEntry();
  await failPhotoLoad();

  await pressButton('Try again');

  expect(await findPhoto()).toBeOnTheScreen();
});

test('says that the full photo needs a connection when it fails to load offline', async () => {
  await uploadEvidence();
  device.setOffline(true);
  await openEntry();
  await pressButton('Open the full photo');

  fireEvent(await screen.findByLabelText('Full photo of Tidy room'), 'error', { nativeEvent: {} });

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

test('loads a photo again by itself when the connection returns', async () => {
  await uploadEvidence();
  device.setOffline(true);
  await openEntry();
  await failPhotoLoad();
  await screen.findByText('Needs connection');

  device.setOffline(false);

  expect(await findPhoto()).toBeOnTheScreen();
});
