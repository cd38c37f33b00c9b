export const MAX_VERIFIED_ACCURACY_M = 100;

/** Returns every reason why a check is unverified. */
export function listUnverifiedCauses({ distanceM, radiusM, accuracyM, isMocked }) {
  return [
    isMocked && 'mocked',
    distanceM === null && 'noReference',
    distanceM > radiusM && 'tooFar',
    accuracyM > MAX_VERIFIED_ACCURACY_M && 'inaccurate',
  ].filter(Boolean);
}
