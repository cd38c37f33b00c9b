/** Returns whether `balancePaise` exceeds the customer's credit limit. A limit of 0 means none. */
export function isOverCreditLimit(customer, balancePaise = customer.balancePaise) {
  return customer.creditLimitPaise > 0 && balancePaise > customer.creditLimitPaise;
}
