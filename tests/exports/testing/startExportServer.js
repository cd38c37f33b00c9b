import { buildItem } from '@pheri/domain/testing/items.js';
import { createApiBusiness } from '../../../server/testing/createApiBusiness.js';
import { startTestServer } from '../../../server/testing/startTestServer.js';

export const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
export const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };
export const MAHARASHTRA_GSTIN = '27AAPFU0939F1ZV';

const JANUARY_TIME = '2027-01-08T06:00:00.000Z';
const FEBRUARY_TIME = '2027-02-03T06:00:00.000Z';

/** Starts a test server with a clock that `createBusiness` sets to 8 January 2027. */
export async function startExportServer(options) {
  let now = JANUARY_TIME;
  const getNow = () => now;
  const server = await startTestServer({ ...options, getNow });

  /** Returns an API business in Maharashtra, unless `settings` says otherwise. */
  async function createBusiness(settings) {
    now = JANUARY_TIME;
    const business = await createApiBusiness(server.url, getNow);
    const updateRecord = (entity, fields) =>
      business.admin.applyItem(
        buildItem(entity, 'update', { id: business.ids[entity], ...fields }),
      );
    await updateRecord('business', { gstin: MAHARASHTRA_GSTIN, ...settings });
    await business.admin.applyItem(business.items.buildStockMove({ qtyDelta: 1000 }));
    return { ...business, updateRecord };
  }

  function advanceToFebruary() {
    now = FEBRUARY_TIME;
  }

  return { ...server, createBusiness, advanceToFebruary };
}
