import { Camera, CameraView } from 'expo-camera';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

// `onScan` is called repeatedly for as long as a code is in view.
function ScannerView({ onScan, style }) {
  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={barcode => onScan(barcode.data)}
    />
  );
}

/** @returns {object} The camera permission and a view that reads QR codes. */
export function createQrScannerAdapter() {
  return {
    async requestPermission() {
      const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
      return { granted, canAskAgain };
    },

    ScannerView,
  };
}
