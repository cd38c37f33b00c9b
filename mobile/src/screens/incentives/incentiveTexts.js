/** Returns '2% of sales', for a rule or an incentive. */
export function describeRate(t, { basis, percentBp }) {
  return t(`incentives.rates.${basis}`, { percentBp });
}

export function describeTarget(t, { minTargetPaise }) {
  return minTargetPaise > 0
    ? t('incentives.targetOf', { minTargetPaise })
    : t('incentives.noTarget');
}
