import { mapWithProgress } from './mapWithProgress.js';

const ITEMS = Array.from({ length: 600 }, (_, index) => index);

test('maps every item, in order', async () => {
  expect(await mapWithProgress(ITEMS, jest.fn(), String)).toEqual(ITEMS.map(String));
});

test('reports progress from 0 to the item count', async () => {
  const onProgress = jest.fn();

  await mapWithProgress(ITEMS, onProgress, String);

  expect(onProgress.mock.calls.flat()).toEqual([0, 250, 500, 600]);
});
