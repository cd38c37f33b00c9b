import { NOTIFICATION_TYPES } from '@pheri/domain/notifications/notificationTypes.js';
import { getRecordRoute } from './getRecordRoute.js';

test('has a route for the refType of every notification', () => {
  const refTypes = Object.values(NOTIFICATION_TYPES).map(({ refType }) => refType);

  expect(refTypes.filter((refType) => !getRecordRoute(refType, 'id'))).toEqual([]);
});

test('passes the id in the parameter of its entity', () => {
  expect(getRecordRoute('sale', 'id')).toEqual({ name: 'InvoiceView', params: { saleId: 'id' } });
});

test('returns null for an entity without a screen', () => {
  expect(getRecordRoute('category', 'id')).toBeNull();
});
