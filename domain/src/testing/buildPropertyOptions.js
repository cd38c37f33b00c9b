const DEFAULT_SEED = 20270108;

/**
 * Returns the fast-check options of a property test. For a longer search, set the environment
 * variables PROPERTY_SEED and PROPERTY_RUN_FACTOR, which multiplies `runCount`.
 */
export function buildPropertyOptions(runCount) {
  return {
    seed: Number(process.env.PROPERTY_SEED ?? DEFAULT_SEED),
    numRuns: runCount * Number(process.env.PROPERTY_RUN_FACTOR ?? 1),
    endOnFailure: true,
  };
}
