import { z } from 'zod';
import {
  addressSchema,
  allowBlank,
  amountSchema,
  basisPointsSchema,
  buildUpdateSchema,
  dateSchema,
  describeRule,
  gstinSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  phoneSchema,
  stateCodeSchema,
} from '../common/fieldSchemas.js';
import { DEFAULT_TALLY_NAMES } from './tallyNames.js';

const MAX_DOCUMENT_SEQUENCE = 999_999_999;
const MAX_ATTENDANCE_RADIUS_M = 100_000;

const documentSequenceSchema = z.int().min(1).max(MAX_DOCUMENT_SEQUENCE);

function buildPatternSchema(pattern, rule, message) {
  return z
    .string()
    .trim()
    .refine((text) => pattern.test(text), describeRule(rule, message));
}

export const createBusinessSchema = z.strictObject({
  name: nameSchema,
  gstin: allowBlank(gstinSchema),
});

export const updateBusinessSchema = buildUpdateSchema({
  ...createBusinessSchema.shape,
  address: allowBlank(addressSchema),
  stateCode: allowBlank(stateCodeSchema),
  phone: allowBlank(phoneSchema),
  fssaiNo: allowBlank(buildPatternSchema(/^\d{14}$/, 'fssaiNo', 'Expected 14 digits')),
  upiId: allowBlank(
    buildPatternSchema(/^[\w.-]{1,100}@[a-z][a-z0-9.]{1,63}$/i, 'upiId', 'Expected name@bank'),
  ),
  invoicePrefix: buildPatternSchema(
    /^[A-Za-z0-9/-]{0,11}$/,
    'invoicePrefix',
    'Expected at most 11 characters from letters, digits, "-" and "/"',
  ),
  nextInvoiceNo: documentSequenceSchema,
  nextCreditNoteNo: documentSequenceSchema,
  officeLat: latitudeSchema.nullable(),
  officeLng: longitudeSchema.nullable(),
  attendanceRadiusM: z.int().min(1).max(MAX_ATTENDANCE_RADIUS_M),
  staffCanEditPrices: z.boolean(),
  maxStaffDiscountBp: basisPointsSchema,
  maxStaffAdjustmentPaise: amountSchema,
  roundTotalsToRupee: z.boolean(),
  lockedThroughDate: dateSchema.nullable(),
  tallyNames: z.partialRecord(z.enum(Object.keys(DEFAULT_TALLY_NAMES)), nameSchema),
});
