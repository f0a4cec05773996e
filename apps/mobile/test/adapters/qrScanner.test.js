import { fireEvent, render, screen } from '@testing-library/react-native';
import nativeCamera from 'expo-camera/build/ExpoCameraManager';

import { createQrScannerAdapter } from '../../src/adapters/qrScanner';

const { requestPermission, ScannerView } = createQrScannerAdapter();

test.each([
  { status: 'granted', granted: true, canAskAgain: true },
  { status: 'denied', granted: false, canAskAgain: true },
  { status: 'denied', granted: false, canAskAgain: false },
])(
  'reports a $status permission with canAskAgain $canAskAgain',
  async ({ status, ...expected }) => {
    nativeCamera.requestCameraPermissionsAsync.mockResolvedValueOnce({
      status,
      expires: 'never',
      ...expected,
    });

    expect(await requestPermission()).toEqual(expected);
  }
);

test('scans only QR codes, with the back camera', () => {
  render(<ScannerView onScan={() => {}} />);

  expect(screen.root.props).toMatchObject({
    facing: 'back',
    barcodeScannerEnabled: true,
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

test('reports the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<ScannerView onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', {
    nativeEvent: { type: 'qr', data: 'kudojar://join/abc' },
  });

  expect(onScan).toHaveBeenCalledWith('kudojar://join/abc');
});
