import { z } from 'zod';
import {
  addressSchema,
  allowBlank,
  amountSchema,
  buildUpdateSchema,
  dateSchema,
  gstinSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  phoneSchema,
  signedAmountSchema,
  stateCodeSchema,
} from '../common/fieldSchemas.js';

const customerFields = {
  name: nameSchema,
  routeId: idSchema,
  phone: allowBlank(phoneSchema),
  creditLimitPaise: amountSchema.optional(),
  address: allowBlank(addressSchema),
  gstin: allowBlank(gstinSchema),
  stateCode: allowBlank(stateCodeSchema),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  active: z.boolean().optional(),
  openingBalancePaise: signedAmountSchema.optional(),
  openingBalanceDate: dateSchema.optional(),
  priceListId: idSchema.nullish(),
};

export const createCustomerSchema = z.strictObject({ id: idSchema, ...customerFields });
export const updateCustomerSchema = buildUpdateSchema(customerFields);
