import { getStateCode } from '../common/gstin.js';

/** Returns the record of a new business, with the default settings. */
export function buildBusiness({ id, name, gstin = null }) {
  return {
    id,
    name,
    gstin,
    currency: 'INR',
    address: null,
    stateCode: getStateCode({ gstin }),
    phone: null,
    fssaiNo: null,
    upiId: null,
    invoicePrefix: 'INV-',
    nextInvoiceNo: 1,
    nextCreditNoteNo: 1,
    officeLat: null,
    officeLng: null,
    attendanceRadiusM: 300,
    staffCanEditPrices: false,
    maxStaffDiscountBp: 1000,
    maxStaffAdjustmentPaise: 50_000,
    roundTotalsToRupee: false,
    lockedThroughDate: null,
    tallyNames: {},
  };
}
