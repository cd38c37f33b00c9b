import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { processPushedItems } from '@pheri/domain/sync/processPushedItems.js';
import { readOutcomes, writeOutcomes } from '../../repositories/pushOutcomes.js';
import { runBusinessTransaction } from '../../repositories/runBusinessTransaction.js';
import { writeMediaReferences } from '../media/mediaReferences.js';
import { createOrderedId } from './createOrderedId.js';
import { preloadBatch } from './preloadBatch.js';

/** Applies `items` and stores their outcomes in one transaction. Returns a result for each. */
export function pushBatch({ database, getNow }, { id: userId, businessId }, items) {
  const scope = { businessId, today: toIndiaDate(getNow()) };

  return runBusinessTransaction(database, scope, async (repository, transaction) => {
    const storedOutcomes = await readOutcomes(
      transaction,
      businessId,
      items.map((item) => item.clientId),
    );
    const newItems = items.filter((item) => !storedOutcomes.has(item.clientId));
    // An item that failed before is only stored for review, so what failed is not read again.
    await preloadBatch(
      repository,
      newItems.filter((item) => !item.refusal),
    );

    const { results, newOutcomes } = await processPushedItems(repository, items, {
      userId,
      storedOutcomes,
      now: getNow(),
      createId: createOrderedId,
    });

    const version = await repository.saveChanges();
    await writeOutcomes(transaction, businessId, newOutcomes, version);
    await writeMediaReferences(transaction, { userId, businessId }, newItems);
    return results.map((result) => ({ version, ...result }));
  });
}
