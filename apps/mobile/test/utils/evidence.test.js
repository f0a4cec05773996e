import { getEvidenceStatus, scaleToLongEdge } from '../../src/utils/evidence';

test.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [4000, 1846, 1600, 738],
  [800, 600, 800, 600],
])('scales %i × %i to %i × %i', (width, height, expectedWidth, expectedHeight) => {
  const size = scaleToLongEdge({ width, height }, 1600);

  expect(size).toEqual({ width: expectedWidth, height: expectedHeight });
});

test.each([
  ['queued', { errorCode: null, progress: null }, null],
  ['queued', { errorCode: null, progress: null }, { uploadState: 'failed' }],
  ['uploading', { errorCode: null, progress: 0 }, { uploadState: 'pending' }],
  ['failed', { errorCode: 'upload_failed', progress: null }, { uploadState: 'failed' }],
  ['ready', { errorCode: null, progress: 1 }, { uploadState: 'uploaded' }],
  ['ready', undefined, { uploadState: 'uploaded' }],
  ['waiting', undefined, null],
  ['waiting', undefined, { uploadState: 'pending' }],
  ['unavailable', undefined, { uploadState: 'failed' }],
])('evidence is %s with upload %j and media %j', (expectedStatus, upload, media) => {
  expect(getEvidenceStatus(upload, media)).toBe(expectedStatus);
});
