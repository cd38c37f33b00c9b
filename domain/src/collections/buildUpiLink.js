import { PAISE_PER_RUPEE } from '../common/money.js';

const MAX_UPI_NOTE_LENGTH = 50;

/** Returns the link that makes a UPI app pay `amountPaise` to `business.upiId`. */
export function buildUpiLink({ business, amountPaise, note = '' }) {
  const parameters = {
    // Some UPI apps do not decode the '@' of a UPI ID.
    pa: encodeURIComponent(business.upiId).replace('%40', '@'),
    pn: encodeURIComponent(business.name),
    am: (amountPaise / PAISE_PER_RUPEE).toFixed(2),
    cu: 'INR',
    tn: encodeURIComponent([...note].slice(0, MAX_UPI_NOTE_LENGTH).join('')),
  };
  const pairs = Object.entries(parameters).map(([name, value]) => `${name}=${value}`);
  return `upi://pay?${pairs.join('&')}`;
}
