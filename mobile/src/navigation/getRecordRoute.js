const RECORD_SCREEN_NAMES = new Map([
  ['attendance', 'AttendanceCheck'],
  ['collection', 'CollectionView'],
  ['creditNote', 'CreditNoteView'],
  ['customer', 'CustomerLedger'],
  ['dayBook', 'DayBook'],
  ['product', 'ProductView'],
  ['reviewItem', 'ReviewEntry'],
  ['sale', 'InvoiceView'],
]);

/** Returns the `{ name, params }` of the screen that shows a record, or null if there is none. */
export function getRecordRoute(entity, id) {
  const name = RECORD_SCREEN_NAMES.get(entity);
  return name && id ? { name, params: { [`${entity}Id`]: id } } : null;
}
