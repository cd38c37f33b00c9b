import { z } from 'zod';
import {
  basisPointsSchema,
  dateSchema,
  describeRule,
  idSchema,
  nameSchema,
  qtySchema,
} from '../common/fieldSchemas.js';

export const priceListSchema = z.strictObject({ id: idSchema, name: nameSchema });

export const createSchemeSchema = z
  .strictObject({
    id: idSchema,
    productId: idSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    minQty: qtySchema,
    freeQty: qtySchema.nullish(),
    discountBp: basisPointsSchema.min(1).nullish(),
  })
  .refine(
    (scheme) => scheme.startDate <= scheme.endDate,
    describeRule('dateOrder', 'Expected a date on or after startDate', ['endDate']),
  )
  .refine(
    (scheme) => Boolean(scheme.freeQty) !== Boolean(scheme.discountBp),
    describeRule('required', 'Expected exactly one of freeQty and discountBp', ['freeQty']),
  );

export const updateSchemeSchema = z.strictObject({ id: idSchema, endDate: dateSchema });
