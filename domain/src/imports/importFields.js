/** `headers` lists the column headers that select a field, separated by "|", best match first. */
function defineField(type, headers) {
  return { type, headers: headers.split('|').map((header) => header.trim()) };
}

const PRODUCT_FIELDS = {
  name: defineField(
    'name',
    `Product name | Item name | Name of item | Stock item | Stock item name | Name | Product | Item |
    Particulars | Item description | Product description | Description | सामान | नाम`,
  ),
  sku: defineField('code', 'SKU | SKU code | Item code | Product code | Code | Part no | कोड'),
  categoryName: defineField(
    'name',
    `Category | Item category | Product category | Stock group | Item group | Group | Under |
    Company | Brand | कैटेगरी`,
  ),
  unit: defineField(
    'unit',
    'Unit | Units | Base unit (x) | Base unit | UOM | Unit of measure | यूनिट',
  ),
  pricePaise: defineField(
    'amount',
    `Sale price | Sales price | Selling price | Sale rate | Sales rate | Selling rate | S. rate |
    Price | Unit price | Piece price | Price per piece |
    Rate A | Rate | रेट | कीमत`,
  ),
  taxRateBp: defineField(
    'taxRate',
    'GST rate | GST | Tax rate | Tax | IGST | IGST rate | Integrated tax | Rate of tax | GST दर',
  ),
  priceIncludesTax: defineField(
    'taxInclusion',
    'Price includes GST | Price includes tax | Inclusive of tax | Tax inclusive | Tax included',
  ),
  stockQty: defineField(
    'quantity',
    `Stock | Current stock quantity | Current stock | Closing stock | Closing balance quantity |
    Closing qty | Stock quantity | Stock qty | Opening stock quantity | Opening stock | Opening qty |
    Quantity | Qty | स्टॉक`,
  ),
  reorderLevel: defineField(
    'quantity',
    'Reorder level | Minimum stock quantity | Minimum stock | Min stock | Min qty',
  ),
  hsnCode: defineField('hsnCode', 'HSN | HSN code | HSN/SAC | HSN/SAC code | HSN no'),
  mrpPaise: defineField('amount', 'MRP | Default MRP'),
  unitsPerCase: defineField(
    'caseSize',
    `Pieces per case | Units per case | Pcs per case | Pcs per box | Case size |
    Conversion rate (n) (x = ny) | Conversion rate`,
  ),
  casePricePaise: defineField('amount', 'Case price | Price per case | Case rate | Box rate'),
  barcode: defineField('code', 'Barcode | EAN | EAN code | बारकोड'),
  active: defineField('boolean', 'Active'),
  secondaryUnit: defineField('unit', 'Secondary unit (y) | Secondary unit'),
  cgstRateBp: defineField('taxRate', 'CGST | CGST rate | Central tax'),
};

const CUSTOMER_FIELDS = {
  name: defineField(
    'name',
    `Shop name | Party name | Customer name | Outlet name | Retailer name | Ledger name |
    Name of ledger | Name of party | Account name | Firm name | Shop | Party | Customer | Outlet |
    Retailer | Name | Ledger | Particulars | दुकान | दुकान का नाम | नाम`,
  ),
  phone: defineField(
    'phone',
    `Mobile | Mobile no | Mobile number | Mob | Mob no | Phone | Phone no | Phone number | Phone 1 |
    Contact no | Contact number | Contact | मोबाइल | फ़ोन`,
  ),
  routeName: defineField('name', 'Route | Route name | Beat | Beat name | Area | रूट'),
  address: defineField('address', 'Address | Billing address | Address 1 | पता'),
  gstin: defineField('gstin', 'GSTIN | GSTIN/UIN | GSTIN no | GST no | GST number | GST'),
  stateCode: defineField('state', 'State | State name | State code | राज्य'),
  creditLimitPaise: defineField('amount', 'Credit limit | Cr. limit | Limit | उधार सीमा'),
  openingBalancePaise: defineField(
    'balance',
    `Closing balance | Closing balance debit | Current balance | Balance | Outstanding |
    Outstanding amount | Balance due | Due | Due amount | Amount due | Receivable balance |
    Receivable | Opening balance | Op. bal. | Debit | बाकी`,
  ),
  active: defineField('boolean', 'Active'),
  advancePaise: defineField(
    'amount',
    'Closing balance credit | Payable balance | Payable | Credit',
  ),
  balanceSign: defineField('balanceSign', 'Dr/Cr | Cr/Dr | Debit/Credit | Balance type'),
};

/** The fields that a column can hold, by import kind. `type` names one of `CELL_PARSERS`. */
export const IMPORT_FIELDS = { products: PRODUCT_FIELDS, customers: CUSTOMER_FIELDS };

/** A row becomes a record of `entity`, and may name a group: a record of `groupEntity`. */
export const IMPORT_ENTITIES = {
  products: { entity: 'product', groupEntity: 'category' },
  customers: { entity: 'customer', groupEntity: 'route' },
};

export const DEFAULT_ROUTE_NAME = 'Unassigned';
