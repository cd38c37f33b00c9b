import { calculateGstinCheckCharacter } from '@pheri/domain/common/gstin.js';

// No Indian mobile number starts with 5, so a call or reminder from the demo reaches nobody.
const FIRST_PHONE_NUMBER = 5_550_100_000;

export function buildPhoneNumber(serialNumber) {
  return String(FIRST_PHONE_NUMBER + serialNumber);
}

/** Returns a GSTIN with a valid check character and an invented PAN. */
export function buildGstin(stateCode, serialNumber) {
  const body = `${stateCode}ZZZFS${String(serialNumber).padStart(4, '0')}K1Z`;
  return body + calculateGstinCheckCharacter(body);
}

export const BUSINESS_SETTINGS = {
  name: 'Sunrise Agencies',
  gstin: buildGstin('27', 4821),
  address: 'Gala 14, Market Yard, Panchavati, Nashik 422003',
  phone: buildPhoneNumber(0),
  fssaiNo: '11599999000142',
  upiId: 'sunriseagencies@demobank',
  roundTotalsToRupee: true,
  officeLat: 20.0167,
  officeLng: 73.7968,
};

export const INCENTIVE_RULES = [
  { basis: 'sales', percentBp: 50, minTargetPaise: 70_000_000 },
  { basis: 'collections', percentBp: 25, minTargetPaise: 60_000_000 },
];
