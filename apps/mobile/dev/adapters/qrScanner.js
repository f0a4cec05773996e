import jsQR from 'jsqr';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { requestPermission } from './permissions';

async function decodeQrCode(imageFile) {
  const bitmap = await createImageBitmap(imageFile);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(bitmap, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data ?? null;
}

function ScannerView({ onScan, style }) {
  const [hasFailed, setHasFailed] = useState(false);

  const scanFiles = useCallback(
    async ([imageFile]) => {
      if (!imageFile) return;
      const text = await decodeQrCode(imageFile).catch(() => null);
      setHasFailed(text === null);
      if (text !== null) onScan(text);
    },
    [onScan]
  );

  useEffect(() => {
    const handlePaste = event => scanFiles(event.clipboardData.files);
    window.addEventListener('paste', handlePaste);
    return () => window.removeEventListener('paste', handlePaste);
  }, [scanFiles]);

  return (
    <View style={[styles.viewfinder, style]}>
      <Text style={styles.hint}>
        {hasFailed ? 'No QR code in that picture' : 'Choose or paste a picture of a QR code'}
      </Text>
      <input
        type="file"
        accept="image/*"
        aria-label="QR code picture"
        style={FILE_INPUT_STYLE}
        onChange={event => scanFiles(event.target.files)}
      />
    </View>
  );
}

/** Decodes a chosen or pasted picture in place of the camera's frames. */
export function createQrScannerAdapter() {
  return { requestPermission: () => requestPermission('camera'), ScannerView };
}

const FILE_INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  cursor: 'pointer',
};

const styles = StyleSheet.create({
  viewfinder: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#1A130E' },
  hint: { maxWidth: 150, textAlign: 'center', color: '#C9B8A8' },
});
