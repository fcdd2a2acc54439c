import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, getDefaultCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { requestCameraPermission } from './camera-permission';

// useBarcodeScannerOutput recreates its output when this array's identity changes.
const BARCODE_FORMATS = ['qr-code'];

// useCameraDevice returns undefined both while it loads and when there is no camera; this lookup tells them apart.
async function requestBackCamera() {
  const permission = await requestCameraPermission();
  if (permission !== 'granted') {
    return { unavailableReason: permission };
  }
  const cameraDevice = await getDefaultCameraDevice('back');
  return cameraDevice ? { cameraDevice } : { unavailableReason: 'no_camera' };
}

/** @param {import('../interfaces').QrScannerProps} props */
export function QrScanner({ onScan, onUnavailable }) {
  const [{ cameraDevice, unavailableReason }, setCameraResult] = useState({});
  const reportUnavailable = useEffectEvent(onUnavailable);
  const handleCameraError = () => setCameraResult({ unavailableReason: 'no_camera' });

  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const text = barcodes[0]?.rawValue;
      if (text) {
        onScan(text);
      }
    },
    onError: handleCameraError,
  });

  useEffect(() => {
    requestBackCamera().then(setCameraResult, handleCameraError);
  }, []);

  useEffect(() => {
    if (unavailableReason) {
      reportUnavailable(unavailableReason);
    }
  }, [unavailableReason]);

  if (!cameraDevice) {
    return null;
  }
  return (
    <Camera
      isActive
      device={cameraDevice}
      outputs={[scannerOutput]}
      style={StyleSheet.absoluteFill}
      onError={handleCameraError}
    />
  );
}
