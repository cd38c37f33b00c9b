import * as Notifications from 'expo-notifications';
import { createPushGateway } from './createPushGateway.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TEXT = { title: 'Day book assigned', body: 'Market Road' };
const REFERENCE = { refType: 'dayBook', refId: 'day-book-1' };
const NOTIFICATION = { id: 'notification-1', ...TEXT, ...REFERENCE };
const REQUEST = { identifier: 'notification-1', content: { ...TEXT, data: REFERENCE } };
const RESPONSE = { notification: { request: REQUEST } };

const gateway = createPushGateway();
const callback = jest.fn();

function setLastResponse(response) {
  Notifications.getLastNotificationResponse.mockReturnValue(response);
}

function emitEvent(addListener, event) {
  const [listener] = addListener.mock.lastCall;
  listener(event);
}

beforeEach(() => {
  jest.clearAllMocks();
  setLastResponse(null);
  Notifications.clearLastNotificationResponse.mockImplementation(() => setLastResponse(null));
});

test('register asks for permission', async () => {
  await gateway.register();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('register returns no push token', async () => {
  expect(await gateway.register()).toBeNull();
});

test('present raises a local notification that names its record', async () => {
  await gateway.presentNotification(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject(REQUEST);
});

test('present does nothing without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await gateway.presentNotification(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

describe.each([
  ['onReceive', Notifications.addNotificationReceivedListener, RESPONSE.notification],
  ['onOpen', Notifications.addNotificationResponseReceivedListener, RESPONSE],
])('%s', (methodName, addListener, event) => {
  test('delivers the notification of a native event', () => {
    gateway[methodName](callback);

    emitEvent(addListener, event);

    expect(callback.mock.calls).toEqual([[NOTIFICATION]]);
  });

  test('returns a function that removes the native listener', () => {
    const remove = jest.fn();
    addListener.mockReturnValueOnce({ remove });
    const unsubscribe = gateway[methodName](callback);

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

test('onOpen delivers the tap of a cold start to the first subscriber only', () => {
  setLastResponse(RESPONSE);

  gateway.onOpen(callback);
  gateway.onOpen(callback);

  expect(callback.mock.calls).toEqual([[NOTIFICATION]]);
});

test('onOpen ignores an event that repeats the tap of a cold start', () => {
  setLastResponse(RESPONSE);
  gateway.onOpen(callback);

  emitEvent(Notifications.addNotificationResponseReceivedListener, RESPONSE);

  expect(callback).toHaveBeenCalledTimes(1);
});
