import { sumBy } from '@pheri/domain/common/lists.js';

/** Returns a key of `weightsByName`, with a probability proportional to its integer weight. */
export function pickWeighted(random, weightsByName) {
  let remainingWeight = random.getInteger(1, sumBy(Object.values(weightsByName), Number));
  for (const [name, weight] of Object.entries(weightsByName)) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) return name;
  }
}
