import { fireEventAsync, screen } from '@testing-library/react-native';
import { pressControl } from './userActions.js';

/** Opens the scanner and returns its camera element. */
export async function openScanner() {
  await pressControl('Scan barcode');
  return screen.findByTestId('camera');
}

export async function scanBarcode(data) {
  await fireEventAsync(await openScanner(), 'barcodeScanned', { data });
}
