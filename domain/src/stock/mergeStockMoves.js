// The phone and the server give a derived move different ids, so it is matched by its source.
function getSourceKey({ id, reason, refId, isOpening }) {
  return isOpening ? 'opening' : `${reason}:${refId ?? id}`;
}

/**
 * Returns one product's moves, newest first: those of `localMoves` (oldest first) that the server
 * lacks, marked `isUnsent`, and then `serverMoves`.
 */
export function mergeStockMoves(localMoves, serverMoves) {
  const serverKeys = new Set(serverMoves.map(getSourceKey));
  const unsentMoves = localMoves
    .filter((move) => !serverKeys.has(getSourceKey(move)))
    .map((move) => ({ ...move, isUnsent: true }));
  return [...unsentMoves.reverse(), ...serverMoves];
}
