/**
 * A refusal by a business rule. `code` is one of the protocol's rejection codes. `details` holds
 * the values from which the phone builds a sentence; `details.cause` separates refusals that share
 * a code.
 */
export class RuleError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
    this.details = details;
  }
}
