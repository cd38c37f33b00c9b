/**
 * Returns the sentence for a RuleError, ApiError, DeviceError or rejection. The most specific key
 * wins: `errors.<code>.<cause or entity>`, then `errors.<code>.default`.
 */
export function describeError(t, { code, details = {} }) {
  const keys = [details.cause, details.entity, 'default']
    .filter(Boolean)
    .map((name) => `errors.${code}.${name}`);
  return t([...keys, 'errors.INTERNAL_ERROR.default'], { replace: details });
}
