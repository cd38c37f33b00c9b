/**
 * Every notification, with its English text. `{{name}}` takes a value from the notification's
 * `params`, and `{{name, money}}` formats paise. `userName` is always the user who acted. The phone
 * translates from `type` and `params`.
 */
export const NOTIFICATION_TYPES = {
  dayBookAssigned: {
    kind: 'daybook_assigned',
    refType: 'dayBook',
    title: 'Day book assigned',
    body: '{{routeName}} on {{date, date}}',
  },
  orderBooked: {
    kind: 'order_update',
    refType: 'sale',
    title: 'Order booked',
    body: '{{userName}} booked {{totalPaise, money}} for {{customerName}}.',
  },
  saleDelivered: {
    kind: 'order_update',
    refType: 'sale',
    title: 'Order delivered',
    body: '{{userName}} delivered {{invoiceNo}} to {{customerName}}.',
  },
  saleCancelled: {
    kind: 'order_update',
    refType: 'sale',
    title: 'Bill cancelled',
    body: '{{invoiceNo}} for {{customerName}}: {{reason}}',
  },
  reviewAccepted: {
    kind: 'order_update',
    refType: 'reviewItem',
    title: 'Entry approved',
    body: '{{userName}} approved your entry. It is now in the books.',
  },
  reviewDiscarded: {
    kind: 'order_update',
    refType: 'reviewItem',
    title: 'Entry discarded',
    body: '{{userName}} discarded your entry: {{reason}}',
  },
  reviewOpened: {
    kind: 'alert',
    refType: 'reviewItem',
    title: 'An entry needs review',
    body: 'An entry by {{userName}} is not in the books yet.',
  },
  moneyInReview: {
    kind: 'alert',
    refType: 'reviewItem',
    title: 'An entry needs review',
    body: '{{customerName}}, {{amountPaise, money}}, by {{userName}}: not in the books yet.',
  },
  moneyDiscarded: {
    kind: 'alert',
    refType: 'reviewItem',
    title: 'Entry with money discarded',
    body: '{{userName}} discarded an entry of {{amountPaise, money}}: {{reason}}',
  },
  lowStock: {
    kind: 'alert',
    refType: 'product',
    notifiesActor: true,
    title: 'Low stock',
    body: '{{productName}}: {{stockQty}} left.',
  },
  unverifiedCheck: {
    kind: 'alert',
    refType: 'attendance',
    title: 'Attendance not verified',
    body: 'The location of {{userName}} on {{date, date}} could not be verified.',
  },
  creditAdjusted: {
    kind: 'alert',
    refType: 'collection',
    title: 'Credit adjustment',
    body: '{{userName}} wrote off {{amountPaise, money}} for {{customerName}}: {{reason}}',
  },
  goodsReturned: {
    kind: 'alert',
    refType: 'creditNote',
    title: 'Goods returned',
    body: '{{userName}} credited {{totalPaise, money}} to {{customerName}}.',
  },
  customerAdded: {
    kind: 'alert',
    refType: 'customer',
    title: 'New shop',
    body: '{{userName}} added {{customerName}}.',
  },
  cashDifference: {
    kind: 'alert',
    refType: 'dayBook',
    title: 'Cash does not match',
    body: '{{routeName}}, {{date, date}}: {{actualCashPaise, money}} against {{expectedCashPaise, money}} expected.',
  },
};
