import { selectSendableUploads } from '../../src/services/media/selectSendableUploads';
import { createInitialState } from '../../src/store/createAppStore';

const UPLOAD = { id: 'media-id', entryId: 'entry-id', errorCode: null, progress: null };

const buildState = ({ upload = UPLOAD, ...fields }) => ({
  ...createInitialState(),
  uploads: { [upload.id]: upload },
  ...fields,
});

test('selects an upload while ops about other rows are pending', () => {
  const state = buildState({ pendingOps: [{ payload: { id: 'other-id' } }] });

  expect(selectSendableUploads(state)).toEqual([UPLOAD]);
});

test.each([
  ['the device is offline', { isOffline: true }],
  ['an op about its entry is pending', { pendingOps: [{ payload: { id: UPLOAD.entryId } }] }],
  ['an op about its media is pending', { pendingOps: [{ payload: { id: UPLOAD.id } }] }],
  ['it has failed', { upload: { ...UPLOAD, errorCode: 'upload_failed' } }],
])('omits an upload when %s', (description, fields) => {
  expect(selectSendableUploads(buildState(fields))).toEqual([]);
});

test('does not read the pending ops again for a change of progress', () => {
  const getPayload = jest.fn(() => ({ id: 'other-id' }));
  const pendingOps = [Object.defineProperty({}, 'payload', { get: getPayload })];
  selectSendableUploads(buildState({ pendingOps }));
  getPayload.mockClear();

  selectSendableUploads(buildState({ pendingOps, upload: { ...UPLOAD, progress: 0.5 } }));

  expect(getPayload).not.toHaveBeenCalled();
});
