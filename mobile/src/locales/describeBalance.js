/** Returns '₹4,320 due' or '₹500 advance', or null for a customer with no balance. */
export function describeBalance(t, { balancePaise }) {
  if (balancePaise === 0) return null;
  return balancePaise > 0
    ? t('entries.due', { amountPaise: balancePaise })
    : t('sales.customer.advance', { amountPaise: -balancePaise });
}
