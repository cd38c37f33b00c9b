import { z } from 'zod';
import { isValidGstin } from './gstin.js';
import {
  MAX_ADDRESS_LENGTH,
  MAX_AMOUNT_PAISE,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QTY,
} from './limits.js';
import { BASIS_POINTS_IN_WHOLE } from './money.js';
import { STATE_NAMES } from './states.js';

/** Returns `refine` options. Forms translate `rule`; the API reports `message`. */
export function describeRule(rule, message, path) {
  return { message, path, params: { rule } };
}

/** Makes a text schema optional, with blank text and null both meaning "no value". */
export function allowBlank(schema) {
  const toNullIfBlank = (value) => (typeof value === 'string' && !value.trim() ? null : value);
  return z.preprocess(toNullIfBlank, schema.nullable()).optional();
}

/** Returns the schema of an update: `id` and any of `fields`. */
export function buildUpdateSchema(fields) {
  return z.strictObject(fields).partial().extend({ id: idSchema });
}

function removePhoneFormatting(text) {
  return text.replace(/[\s().-]/g, '').replace(/^(\+91|0091|91|0)(?=\d{10}$)/, '');
}

const isThisCentury = (text) => text.startsWith('20');
const CENTURY_RULE = describeRule('date', 'Expected a year from 2000 to 2099');

export const idSchema = z.guid().toLowerCase();
export const deleteSchema = z.strictObject({ id: idSchema });

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const addressSchema = z.string().trim().max(MAX_ADDRESS_LENGTH);
export const noteSchema = z.string().trim().min(1).max(MAX_NOTE_LENGTH);

export const amountSchema = z.int().min(0).max(MAX_AMOUNT_PAISE);
export const signedAmountSchema = z.int().min(-MAX_AMOUNT_PAISE).max(MAX_AMOUNT_PAISE);
export const qtySchema = z.int().min(1).max(MAX_QTY);
export const countSchema = z.int().min(0).max(MAX_QTY);
export const signedQtySchema = z.int().min(-MAX_QTY).max(MAX_QTY);
export const basisPointsSchema = z.int().min(0).max(BASIS_POINTS_IN_WHOLE);

export const dateSchema = z.iso.date().refine(isThisCentury, CENTURY_RULE);
export const monthSchema = z.string().regex(/^20\d{2}-(0[1-9]|1[0-2])$/);

/** Any ISO 8601 time, normalised to UTC with milliseconds so that times compare as strings. */
export const timeSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const phoneSchema = z
  .string()
  .overwrite(removePhoneFormatting)
  .refine((digits) => /^\d{10}$/.test(digits), describeRule('phone', 'Expected 10 digits'));

export const gstinSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isValidGstin, describeRule('gstin', 'Expected a GSTIN with a valid check character'));

export const stateCodeSchema = z.enum(Object.keys(STATE_NAMES));
