import { getStateCode } from '../common/gstin.js';

/** Returns what an invoice or credit note prints about both parties, so later edits leave it be. */
export function copyPartyFields(business, customer) {
  return {
    supplierName: business.name,
    supplierAddress: business.address,
    supplierGstin: business.gstin,
    supplierStateCode: business.stateCode,
    supplierPhone: business.phone,
    supplierFssaiNo: business.fssaiNo,
    customerAddress: customer.address,
    customerGstin: customer.gstin,
    placeOfSupply: getStateCode(customer) ?? business.stateCode,
  };
}
