import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeStockMoves } from './mergeStockMoves.js';

const serverMove = { id: 'server', reason: 'sale', refId: 'sale-1' };

test('lists unsent moves first, newest first', () => {
  const localMoves = ['older', 'newer'].map((id) => ({ id, reason: 'adjust', refId: null }));

  const moves = mergeStockMoves(localMoves, [serverMove]);

  assert.deepEqual(
    moves.map(({ id }) => id),
    ['newer', 'older', 'server'],
  );
});

test('omits a local move that the server holds under another id', () => {
  assert.deepEqual(mergeStockMoves([{ ...serverMove, id: 'local' }], [serverMove]), [serverMove]);
});
