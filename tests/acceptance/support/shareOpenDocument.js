import { waitFor } from '@testing-library/react-native';
import { pressControl } from './userActions.js';

/** Presses "Share PDF", and returns the argument that `share.sharePdf` received. */
export async function shareOpenDocument(app) {
  const { sharePdf } = app.phone.device.share;
  sharePdf.mockClear();
  await pressControl('Share PDF');
  await waitFor(() => expect(sharePdf).toHaveBeenCalled());
  return sharePdf.mock.lastCall[0];
}
