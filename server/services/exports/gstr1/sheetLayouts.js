import { formatDate } from '@pheri/domain/common/indiaDate.js';
import { PAISE_PER_RUPEE } from '@pheri/domain/common/money.js';
import { STATE_NAMES } from '@pheri/domain/common/states.js';
import { toXmlText } from '../toXmlText.js';

const BASIS_POINTS_PER_PERCENT = 100;
const MAX_HSN_DESCRIPTION_LENGTH = 30;
const WIDE = { width: 44 };
const TWO_DECIMALS = { style: { numFmt: '0.00' } };

const defineColumn = (header, getValue, format) => ({ header, getValue, format });
const defineField = (header, field, format) => defineColumn(header, (row) => row[field], format);
const defineConstant = (header, value) => defineColumn(header, () => value);
const defineAmount = (header, field) =>
  defineColumn(header, (row) => row[field] / PAISE_PER_RUPEE, TWO_DECIMALS);
const defineDate = (header) => defineColumn(header, (row) => formatDate(row.date, 'dd-MMM-yy'));

const PLACE_OF_SUPPLY = defineColumn(
  'Place Of Supply',
  ({ placeOfSupply }) => placeOfSupply && `${placeOfSupply}-${STATE_NAMES[placeOfSupply]}`,
);
const REVERSE_CHARGE = defineConstant('Reverse Charge', 'N');
const APPLICABLE_PERCENT = defineConstant('Applicable % of Tax Rate', null);
const E_COMMERCE_GSTIN = defineConstant('E-Commerce GSTIN', null);
const RATE = defineColumn('Rate', (row) => row.taxRateBp / BASIS_POINTS_PER_PERCENT);
const TAXABLE_VALUE = defineAmount('Taxable Value', 'taxablePaise');
const CESS = defineConstant('Cess Amount', 0);
const NOTE_VALUE = defineAmount('Note Value', 'totalPaise');

const RATE_COLUMNS = [RATE, TAXABLE_VALUE, CESS];
const RECIPIENT_COLUMNS = [
  defineField('GSTIN/UIN of Recipient', 'customerGstin'),
  defineColumn('Receiver Name', (row) => toXmlText(row.customerName), WIDE),
];
const INVOICE_COLUMNS = [
  defineField('Invoice Number', 'number'),
  defineDate('Invoice date'),
  defineAmount('Invoice Value', 'totalPaise'),
  PLACE_OF_SUPPLY,
];
const NOTE_COLUMNS = [
  defineField('Note Number', 'number'),
  defineDate('Note Date'),
  defineConstant('Note Type', 'C'),
  PLACE_OF_SUPPLY,
];
const HSN_COLUMNS = [
  defineField('HSN', 'hsnCode'),
  defineColumn(
    'Description',
    (row) => toXmlText(row.productName.slice(0, MAX_HSN_DESCRIPTION_LENGTH)),
    WIDE,
  ),
  defineField('UQC', 'uqc'),
  defineField('Total Quantity', 'qty'),
  defineAmount('Total Value', 'valuePaise'),
  RATE,
  TAXABLE_VALUE,
  defineAmount('Integrated Tax Amount', 'igstPaise'),
  defineAmount('Central Tax Amount', 'cgstPaise'),
  defineAmount('State/UT Tax Amount', 'sgstPaise'),
  CESS,
];

export const B2B_SHEET = 'b2b,sez,de';

/** The columns of each sheet, in order: `{ header, getValue(row), format }`. */
export const SHEET_LAYOUTS = {
  [B2B_SHEET]: [
    ...RECIPIENT_COLUMNS,
    ...INVOICE_COLUMNS,
    REVERSE_CHARGE,
    APPLICABLE_PERCENT,
    defineConstant('Invoice Type', 'Regular B2B'),
    E_COMMERCE_GSTIN,
    ...RATE_COLUMNS,
  ],
  b2cl: [...INVOICE_COLUMNS, APPLICABLE_PERCENT, ...RATE_COLUMNS, E_COMMERCE_GSTIN],
  b2cs: [
    defineConstant('Type', 'OE'),
    PLACE_OF_SUPPLY,
    APPLICABLE_PERCENT,
    ...RATE_COLUMNS,
    E_COMMERCE_GSTIN,
  ],
  cdnr: [
    ...RECIPIENT_COLUMNS,
    ...NOTE_COLUMNS,
    REVERSE_CHARGE,
    defineConstant('Note Supply Type', 'Regular B2B'),
    NOTE_VALUE,
    APPLICABLE_PERCENT,
    ...RATE_COLUMNS,
  ],
  cdnur: [
    defineConstant('UR Type', 'B2CL'),
    ...NOTE_COLUMNS,
    NOTE_VALUE,
    APPLICABLE_PERCENT,
    ...RATE_COLUMNS,
  ],
  exemp: [
    defineField('Description', 'description', WIDE),
    defineAmount('Nil Rated Supplies', 'taxablePaise'),
    defineConstant('Exempted(other than nil rated/non GST supply)', 0),
    defineConstant('Non-GST Supplies', 0),
  ],
  'hsn(b2b)': HSN_COLUMNS,
  'hsn(b2c)': HSN_COLUMNS,
  docs: [
    defineField('Nature of Document', 'nature', WIDE),
    defineField('Sr. No. From', 'firstNumber'),
    defineField('Sr. No. To', 'lastNumber'),
    defineField('Total Number', 'documentCount'),
    defineField('Cancelled', 'cancelledCount'),
  ],
};
