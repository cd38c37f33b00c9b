import { buildUpiLink } from '@pheri/domain/collections/buildUpiLink.js';
import createQrCode from 'qrcode-generator';

const AUTOMATIC_VERSION = 0;
const ERROR_CORRECTION_LEVEL = 'M';
const QUIET_ZONE_MODULE_COUNT = 4;

/**
 * Returns the QR code that pays `amountPaise` to `business` as `{ path, size }`: an SVG path in a
 * square of `size` units. Returns null if there is no UPI ID or nothing to pay.
 */
export function drawUpiQrCode({ business, amountPaise, note }) {
  if (!business.upiId || !(amountPaise > 0)) return null;
  const code = createQrCode(AUTOMATIC_VERSION, ERROR_CORRECTION_LEVEL);
  code.addData(buildUpiLink({ business, amountPaise, note }));
  code.make();

  const moduleCount = code.getModuleCount();
  let path = '';
  for (let row = 0; row < moduleCount; row += 1) {
    for (let column = 0; column < moduleCount; column += 1) {
      if (!code.isDark(row, column)) continue;
      path += `M${column + QUIET_ZONE_MODULE_COUNT} ${row + QUIET_ZONE_MODULE_COUNT}h1v1h-1z`;
    }
  }
  return { path, size: moduleCount + 2 * QUIET_ZONE_MODULE_COUNT };
}
