import * as Location from 'expo-location';
import { location } from './location.js';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.useFakeTimers();

const COORDS = { latitude: 18.52, longitude: 73.85, accuracy: 12 };

function getErrorCode() {
  return location.getPosition().catch((error) => error.code);
}

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: COORDS });
});

test('returns the position and its accuracy', async () => {
  expect(await location.getPosition()).toEqual({
    lat: 18.52,
    lng: 73.85,
    accuracyM: 12,
    isMocked: false,
  });
});

test('flags a position from a mock provider', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: COORDS, mocked: true });

  expect((await location.getPosition()).isMocked).toBe(true);
});

test('throws LOCATION_PERMISSION_DENIED when the user refuses', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await getErrorCode()).toBe('LOCATION_PERMISSION_DENIED');
});

test('throws LOCATION_DISABLED when location is switched off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await getErrorCode()).toBe('LOCATION_DISABLED');
});

test('throws LOCATION_TIMEOUT when the provider fails', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  expect(await getErrorCode()).toBe('LOCATION_TIMEOUT');
});

test('throws LOCATION_TIMEOUT after 30 seconds without a fix', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const errorCode = getErrorCode();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await errorCode).toBe('LOCATION_TIMEOUT');
});
