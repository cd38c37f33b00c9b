// The fields of each record. A field's column has the same name in snake case.
const ENTRY_FIELDS = `
  id clientId dayBookId employeeId customerId customerName routeId date createdBy
  createdAt:time receivedAt:time`;

const DOCUMENT_FIELDS = `${ENTRY_FIELDS}
  supplierName supplierAddress supplierGstin supplierStateCode supplierPhone supplierFssaiNo
  customerAddress customerGstin placeOfSupply
  subtotalPaise discountPaise taxPaise roundOffPaise totalPaise overrides:json`;

const LINE_FIELDS = 'productId productName hsnCode unit qty taxRateBp lineTotalPaise taxPaise';

export function toColumnName(field) {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** `fieldList` holds `field` or `field:type` words, where the type is boolean, time or json. */
function parseColumns(fieldList) {
  return fieldList
    .trim()
    .split(/\s+/)
    .map((word) => {
      const [field, type] = word.split(':');
      return { field, type, name: toColumnName(field) };
    });
}

function defineTable(name, fieldList, children = []) {
  const businessColumn = name === 'businesses' ? 'id' : 'business_id';
  return { name, businessColumn, columns: parseColumns(`${fieldList} version`), children };
}

/** Defines the table that holds the array `record[listField]`, one row an element. */
function defineChild(listField, name, parentColumn, fieldList) {
  return { listField, name, parentColumn, columns: parseColumns(fieldList) };
}

/** The table of each entity. A table comes after those that its foreign keys refer to. */
export const TABLES = {
  business: defineTable(
    'businesses',
    `id name gstin currency address stateCode phone fssaiNo upiId invoicePrefix nextInvoiceNo
     nextCreditNoteNo officeLat officeLng attendanceRadiusM staffCanEditPrices:boolean
     maxStaffDiscountBp maxStaffAdjustmentPaise roundTotalsToRupee:boolean lockedThroughDate
     tallyNames:json`,
  ),
  user: defineTable('users', 'id businessId name email phone role active:boolean'),
  category: defineTable('categories', 'id businessId name'),
  priceList: defineTable('price_lists', 'id businessId name'),
  product: defineTable(
    'products',
    `id businessId name sku categoryId unit hsnCode barcode pricePaise priceIncludesTax:boolean
     taxRateBp mrpPaise unitsPerCase casePricePaise listPrices:json priceHistory:json stockQty
     bookedQty reorderLevel active:boolean updatedAt:time`,
  ),
  scheme: defineTable('schemes', 'id productId startDate endDate minQty freeQty discountBp'),
  stockMove: defineTable(
    'stock_moves',
    'id productId qtyDelta reason isOpening:boolean refId note byUserId at:time',
  ),
  route: defineTable(
    'routes',
    'id businessId name area customerOrder:json defaultEmployeeId visitWeekdays:json customerMoveCount',
  ),
  customer: defineTable(
    'customers',
    `id businessId name routeId phone address gstin stateCode lat lng priceListId
     priceListHistory:json creditLimitPaise openingBalancePaise openingBalanceDate balancePaise
     active:boolean overrides:json`,
  ),
  dayBook: defineTable(
    'day_books',
    `id businessId date routeId routeName deliveryRouteIds:json employeeId status openedAt:time
     closedAt:time closedBy notes expectedCashPaise countedCashPaise receivedCashPaise
     cashReceivedBy acceptedDifferencePaise differenceReason staffWriteOffPaise`,
  ),
  sale: defineTable(
    'sales',
    `${DOCUMENT_FIELDS} invoiceNo type status paymentMode paymentReference paidPaise creditedPaise
     balancePaise note signatureKey orderSignatureKey receiptPhotoKey deliveredAt:time deliveredBy
     cancelledAt:time cancelledDate cancelledBy cancelReason refundedPaise refundDayBookId
     refundEmployeeId advancePaise`,
    [
      defineChild(
        'lines',
        'sale_lines',
        'sale_id',
        `id saleId ${LINE_FIELDS} isCase:boolean unitsPerCase freeQty returnedQty unitPricePaise
         priceIncludesTax:boolean mrpPaise discountBp`,
      ),
    ],
  ),
  collection: defineTable(
    'collections',
    `${ENTRY_FIELDS} status mode amountPaise unallocatedPaise reference photoKey overrides:json
     reversedAt:time reversedDate reversedBy reversalReason reversalDayBookId`,
    [defineChild('allocations', 'collection_allocations', 'collection_id', 'saleId amountPaise')],
  ),
  creditNote: defineTable(
    'credit_notes',
    `${DOCUMENT_FIELDS} creditNoteNo saleId invoiceNo invoiceDate reason unallocatedPaise`,
    [
      defineChild(
        'lines',
        'credit_note_lines',
        'credit_note_id',
        `${LINE_FIELDS} lineIndex isSaleable:boolean`,
      ),
      defineChild('allocations', 'credit_note_allocations', 'credit_note_id', 'saleId amountPaise'),
    ],
  ),
  visit: defineTable('visits', `${ENTRY_FIELDS} reason note`),
  attendance: defineTable(
    'attendance',
    `id userId date kind at:time receivedAt:time lat lng accuracyM isMocked:boolean distanceM
     radiusM referenceLat referenceLng referenceCustomerName verified:boolean`,
  ),
  incentiveRule: defineTable('incentive_rules', 'id businessId basis percentBp minTargetPaise'),
  incentive: defineTable(
    'incentives',
    `id userId month ruleId status basis percentBp minTargetPaise basisPaise creditNotePaise
     undeliveredPaise amountPaise calculatedAt:time approvedBy paidAt:time`,
  ),
  notification: defineTable(
    'notifications',
    'id userId kind type title body params:json refType refId read:boolean at:time',
  ),
  reviewItem: defineTable(
    'review_items',
    `id status entity op payload:json code reason details:json recordId dayBookId
     wasDayBookOpen:boolean customerId customerName amountPaise receivedPaise paymentMode createdBy
     receivedAt:time date decidedBy decidedAt:time decisionReason`,
  ),
};
