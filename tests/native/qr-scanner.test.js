import { render, waitFor } from '@testing-library/react-native';
import { request } from 'react-native-permissions';
import { Camera, getDefaultCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { QrScanner } from '@/services/native/qr-scanner';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-vision-camera', () => ({ Camera: jest.fn(() => null), getDefaultCameraDevice: jest.fn() }));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({ useBarcodeScannerOutput: jest.fn() }));

async function renderScanner({ permissionStatus = 'granted', hasCamera = true } = {}) {
  request.mockResolvedValue(permissionStatus);
  getDefaultCameraDevice.mockResolvedValue(hasCamera ? { id: 'back' } : undefined);
  const handlers = { onScan: jest.fn(), onUnavailable: jest.fn() };
  await render(<QrScanner {...handlers} />);
  return handlers;
}

function emitBarcodes(barcodes) {
  const [{ onBarcodeScanned }] = useBarcodeScannerOutput.mock.lastCall;
  onBarcodeScanned(barcodes);
}

beforeEach(() => jest.clearAllMocks());

test('the back camera starts once the permission is granted', async () => {
  await renderScanner();

  await waitFor(() => expect(Camera.mock.lastCall[0]).toMatchObject({ device: { id: 'back' }, isActive: true }));
});

test('a scanned code is reported as text', async () => {
  const { onScan } = await renderScanner();

  emitBarcodes([{ rawValue: 'midweek://invite/K7M2QX' }]);

  expect(onScan).toHaveBeenCalledWith('midweek://invite/K7M2QX');
});

test('a frame without a code is ignored', async () => {
  const { onScan } = await renderScanner();

  emitBarcodes([]);

  expect(onScan).not.toHaveBeenCalled();
});

test('a refused permission is reported as permission_denied', async () => {
  const { onUnavailable } = await renderScanner({ permissionStatus: 'blocked' });

  await waitFor(() => expect(onUnavailable).toHaveBeenCalledWith('permission_denied'));
});

test('a missing back camera is reported as no_camera', async () => {
  const { onUnavailable } = await renderScanner({ hasCamera: false });

  await waitFor(() => expect(onUnavailable).toHaveBeenCalledWith('no_camera'));
});
