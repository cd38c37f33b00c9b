import { formatShortMoney } from '@pheri/domain/common/money.js';
import { isSchemeWithdrawn } from '@pheri/domain/pricing/schemeStatus.js';

export function describePrice(t, pricePaise) {
  return pricePaise === null ? t('products.noPrice') : formatShortMoney(pricePaise);
}

export function describeTax(t, { taxRateBp, priceIncludesTax }) {
  if (taxRateBp === 0) return t('pricing.noTax');
  return priceIncludesTax
    ? t('pricing.taxIncluded', { taxRateBp })
    : t('pricing.taxExtra', { taxRateBp });
}

export function describeScheme(t, { minQty, freeQty, discountBp }) {
  return freeQty
    ? t('pricing.schemes.free', { minQty, freeQty })
    : t('pricing.schemes.discount', { minQty, discountBp });
}

export function describeSchemePeriod(t, scheme) {
  return isSchemeWithdrawn(scheme)
    ? t('pricing.schemes.withdrawn')
    : t('pricing.schemes.period', { replace: scheme });
}
