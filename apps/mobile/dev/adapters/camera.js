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

/** Opens the browser's file chooser in place of the system camera. */
export function createCameraAdapter() {
  return {
    requestPermission: () => requestPermission('camera'),
    requestMicrophonePermission: () => requestPermission('microphone'),
    launchCamera,
    getPendingCapture: async () => null,
    RecorderView: null,
  };
}
