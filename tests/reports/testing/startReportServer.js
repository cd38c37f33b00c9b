import assert from 'node:assert/strict';
import { toUtcTime } from '@pheri/domain/common/indiaDate.js';
import { createApiBusiness } from '../../../server/testing/createApiBusiness.js';
import { startTestServer } from '../../../server/testing/startTestServer.js';
import { fetchReport, syncPhone } from './reportReaders.js';

export const TODAY = '2027-01-08';
export const YESTERDAY = '2027-01-07';
export const BOTH_DAYS = { from: YESTERDAY, to: TODAY };

// The UTC date is still YESTERDAY.
const now = toUtcTime(TODAY, '00:30');

/** Starts a server with a stopped clock. `createBusiness` extends `createApiBusiness`. */
export async function startReportServer() {
  const { url, stopTestServer } = await startTestServer({ getNow: () => now });

  /** Returns the server's report, after asserting that the user's phone builds the same. */
  async function readReport(client, type, filter = {}) {
    const wholeFilter = { ...BOTH_DAYS, ...filter };
    const report = await fetchReport(client, type, wholeFilter);
    const phone = await syncPhone({ apiUrl: url, credentials: client.credentials, now });
    assert.deepEqual(phone.buildReport(type, wholeFilter), report);
    return report;
  }

  async function createBusiness() {
    const business = await createApiBusiness(url, () => now);

    /** Assigns a day book to `client`, and returns the fields of an entry in it. */
    async function addDayBook(client, date) {
      const item = business.items.buildDayBook({ date, employeeId: client.user.id });
      const dayBook = await business.admin.applyItem(item);
      return { dayBookId: dayBook.id, createdAt: toUtcTime(date, '00:15') };
    }
    return { ...business, addDayBook };
  }

  return { createBusiness, readReport, stopTestServer };
}
