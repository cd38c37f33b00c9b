import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { launchSignedIn } from './launchApp.js';
import { enterText, pressControl } from './userActions.js';

/** The product of `createBusiness`: stock 10 at ₹50, with no tax. */
export const PRODUCT_NAME = 'Tea Gold 250 g';

export function openNewSale(app, ids) {
  return app.openScreen('NewSale', { dayBookId: ids.dayBook, customerId: ids.customer });
}

/** Signs in as the user of `apiClient`, and opens New sale for the customer of `createBusiness`. */
export async function launchNewSale(apiClient, ids) {
  const app = await launchSignedIn(apiClient);
  await openNewSale(app, ids);
  return app;
}

export async function addProduct(qty, productName = PRODUCT_NAME) {
  await pressControl(`Add ${productName}`);
  await enterText(`Quantity of ${productName}`, String(qty));
}

export async function openPaymentFor(qty) {
  await addProduct(qty);
  await pressControl('Payment');
}

export function drawSignature() {
  const points = [10, 20, 30, 40].map((offset) => ({ x: offset, y: offset }));
  return act(async () => fireGestureHandler(getByGestureTestId('signature'), points));
}

export function waitForInvoice() {
  return screen.findByText('Next shop');
}

export async function saveSale() {
  await pressControl('Save sale');
  await waitForInvoice();
}

export async function giveOverrideReason(reason) {
  await enterText('Reason', reason);
  await pressControl('Save anyway');
}

/** Waits for `app` to sync, and returns the server's records by entity. */
export async function getSyncedRecords(app, admin) {
  await app.waitUntilSynced();
  return (await admin.pullAll()).changes;
}
