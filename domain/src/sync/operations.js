import { createAttendanceSchema } from '../attendance/attendanceSchemas.js';
import { createAttendance } from '../attendance/createAttendance.js';
import { updateBusinessSchema } from '../business/businessSchemas.js';
import { updateBusiness } from '../business/updateBusiness.js';
import { createCategory, deleteCategory, updateCategory } from '../categories/categoryHandlers.js';
import { categorySchema } from '../categories/categorySchemas.js';
import {
  createCollectionSchema,
  reverseCollectionSchema,
} from '../collections/collectionSchemas.js';
import { createCollection } from '../collections/createCollection.js';
import { reverseCollection } from '../collections/reverseCollection.js';
import { deleteSchema } from '../common/fieldSchemas.js';
import { createInvoicedReturn, createUninvoicedReturn } from '../creditNotes/createCreditNote.js';
import { invoicedReturnSchema, uninvoicedReturnSchema } from '../creditNotes/creditNoteSchemas.js';
import { createCustomer } from '../customers/createCustomer.js';
import { createCustomerSchema, updateCustomerSchema } from '../customers/customerSchemas.js';
import { deleteCustomer } from '../customers/deleteCustomer.js';
import { updateCustomer } from '../customers/updateCustomer.js';
import { createDayBook, deleteDayBook, reassignDayBook } from '../dayBooks/assignDayBook.js';
import { closeDayBook, receiveDayBookCash, reopenDayBook } from '../dayBooks/closeDayBook.js';
import {
  closeDayBookSchema,
  createDayBookSchema,
  reassignDayBookSchema,
  receiveCashSchema,
  reopenDayBookSchema,
} from '../dayBooks/dayBookSchemas.js';
import { calculateIncentives } from '../incentives/calculateIncentives.js';
import {
  createIncentiveRule,
  deleteIncentiveRule,
  updateIncentiveRule,
} from '../incentives/incentiveRuleHandlers.js';
import {
  calculateIncentivesSchema,
  createIncentiveRuleSchema,
  updateIncentiveRuleSchema,
  updateIncentiveSchema,
} from '../incentives/incentiveSchemas.js';
import { updateIncentive } from '../incentives/updateIncentive.js';
import {
  updateNotification,
  updateNotificationSchema,
} from '../notifications/updateNotification.js';
import { createPriceList, deletePriceList, updatePriceList } from '../pricing/priceListHandlers.js';
import {
  createSchemeSchema,
  priceListSchema,
  updateSchemeSchema,
} from '../pricing/pricingSchemas.js';
import { createScheme, updateScheme } from '../pricing/schemeHandlers.js';
import { createProduct } from '../products/createProduct.js';
import { deleteProduct } from '../products/deleteProduct.js';
import { createProductSchema, updateProductSchema } from '../products/productSchemas.js';
import { updateProduct } from '../products/updateProduct.js';
import { decideReviewItem, decideReviewItemSchema } from '../review/decideReviewItem.js';
import { createRoute, deleteRoute, updateRoute } from '../routes/routeHandlers.js';
import { createRouteSchema, updateRouteSchema } from '../routes/routeSchemas.js';
import { cancelSale } from '../sales/cancelSale.js';
import { createSale } from '../sales/createSale.js';
import { deliverSale } from '../sales/deliverSale.js';
import { cancelSaleSchema, createSaleSchema, deliverSaleSchema } from '../sales/saleSchemas.js';
import { createStockMove } from '../stock/createStockMove.js';
import { createStockReceipt } from '../stock/createStockReceipt.js';
import { createStockMoveSchema, createStockReceiptSchema } from '../stock/stockSchemas.js';
import { ADMIN_ROLES, ALL_ROLES, MANAGER_ROLES } from '../users/roles.js';
import { updateUser } from '../users/updateUser.js';
import { updateUserSchema } from '../users/userSchemas.js';
import { createVisit } from '../visits/createVisit.js';
import { createVisitSchema } from '../visits/visitSchemas.js';

function defineOperation(roles, schema, handler) {
  return { roles, schema, handler, isServerOnly: false };
}

/** Defines an operation that needs records a phone lacks. A phone queues it without applying it. */
function defineServerOperation(roles, schema, handler) {
  return { roles, schema, handler, isServerOnly: true };
}

/** Every write, by `entity.op`, or by `entity.op.variant` where one op has several payloads. */
export const OPERATIONS = {
  'business.update': defineOperation(ADMIN_ROLES, updateBusinessSchema, updateBusiness),
  'user.update': defineOperation(MANAGER_ROLES, updateUserSchema, updateUser),

  'category.create': defineOperation(MANAGER_ROLES, categorySchema, createCategory),
  'category.update': defineOperation(MANAGER_ROLES, categorySchema, updateCategory),
  'category.delete': defineOperation(MANAGER_ROLES, deleteSchema, deleteCategory),
  'product.create': defineOperation(MANAGER_ROLES, createProductSchema, createProduct),
  'product.update': defineOperation(MANAGER_ROLES, updateProductSchema, updateProduct),
  'product.delete': defineServerOperation(ADMIN_ROLES, deleteSchema, deleteProduct),
  'stockMove.create': defineOperation(MANAGER_ROLES, createStockMoveSchema, createStockMove),
  'stockReceipt.create': defineOperation(
    MANAGER_ROLES,
    createStockReceiptSchema,
    createStockReceipt,
  ),
  'priceList.create': defineOperation(MANAGER_ROLES, priceListSchema, createPriceList),
  'priceList.update': defineOperation(MANAGER_ROLES, priceListSchema, updatePriceList),
  'priceList.delete': defineOperation(MANAGER_ROLES, deleteSchema, deletePriceList),
  'scheme.create': defineOperation(MANAGER_ROLES, createSchemeSchema, createScheme),
  'scheme.update': defineOperation(MANAGER_ROLES, updateSchemeSchema, updateScheme),

  'route.create': defineOperation(MANAGER_ROLES, createRouteSchema, createRoute),
  'route.update': defineOperation(MANAGER_ROLES, updateRouteSchema, updateRoute),
  'route.delete': defineServerOperation(MANAGER_ROLES, deleteSchema, deleteRoute),
  'customer.create': defineOperation(ALL_ROLES, createCustomerSchema, createCustomer),
  'customer.update': defineOperation(ALL_ROLES, updateCustomerSchema, updateCustomer),
  'customer.delete': defineServerOperation(ADMIN_ROLES, deleteSchema, deleteCustomer),

  'dayBook.create': defineOperation(MANAGER_ROLES, createDayBookSchema, createDayBook),
  'dayBook.update.reassign': defineOperation(MANAGER_ROLES, reassignDayBookSchema, reassignDayBook),
  'dayBook.update.close': defineOperation(ALL_ROLES, closeDayBookSchema, closeDayBook),
  'dayBook.update.reopen': defineOperation(ADMIN_ROLES, reopenDayBookSchema, reopenDayBook),
  'dayBook.update.cash': defineOperation(MANAGER_ROLES, receiveCashSchema, receiveDayBookCash),
  'dayBook.delete': defineServerOperation(MANAGER_ROLES, deleteSchema, deleteDayBook),

  'sale.create': defineOperation(ALL_ROLES, createSaleSchema, createSale),
  'sale.update.deliver': defineOperation(ALL_ROLES, deliverSaleSchema, deliverSale),
  'sale.update.cancel': defineOperation(ALL_ROLES, cancelSaleSchema, cancelSale),
  'collection.create': defineOperation(ALL_ROLES, createCollectionSchema, createCollection),
  'collection.update': defineOperation(MANAGER_ROLES, reverseCollectionSchema, reverseCollection),
  'creditNote.create.invoiced': defineOperation(
    ALL_ROLES,
    invoicedReturnSchema,
    createInvoicedReturn,
  ),
  'creditNote.create.uninvoiced': defineOperation(
    MANAGER_ROLES,
    uninvoicedReturnSchema,
    createUninvoicedReturn,
  ),
  'visit.create': defineOperation(ALL_ROLES, createVisitSchema, createVisit),
  'attendance.create': defineOperation(ALL_ROLES, createAttendanceSchema, createAttendance),

  'incentiveRule.create': defineOperation(
    ADMIN_ROLES,
    createIncentiveRuleSchema,
    createIncentiveRule,
  ),
  'incentiveRule.update': defineOperation(
    ADMIN_ROLES,
    updateIncentiveRuleSchema,
    updateIncentiveRule,
  ),
  'incentiveRule.delete': defineOperation(ADMIN_ROLES, deleteSchema, deleteIncentiveRule),
  'incentive.create': defineServerOperation(
    MANAGER_ROLES,
    calculateIncentivesSchema,
    calculateIncentives,
  ),
  'incentive.update': defineOperation(MANAGER_ROLES, updateIncentiveSchema, updateIncentive),

  'notification.update': defineOperation(ALL_ROLES, updateNotificationSchema, updateNotification),
  'reviewItem.update': defineServerOperation(ALL_ROLES, decideReviewItemSchema, decideReviewItem),
};

function getDayBookVariant(payload) {
  if (payload.status === 'open') return 'reopen';
  if (payload.status !== undefined) return 'close';
  return payload.receivedCashPaise === undefined ? 'reassign' : 'cash';
}

const VARIANT_SELECTORS = {
  'dayBook.update': getDayBookVariant,
  'sale.update': (payload) => (payload.status === 'cancelled' ? 'cancel' : 'deliver'),
  'creditNote.create': (payload) => (payload.customerId === undefined ? 'invoiced' : 'uninvoiced'),
};

/** Returns the key under which `OPERATIONS` would hold the operation of `item`. */
export function getOperationName({ entity, op, payload }) {
  const name = `${entity}.${op}`;
  const variant = VARIANT_SELECTORS[name]?.(payload ?? {});
  return variant ? `${name}.${variant}` : name;
}
