import { formatShortMoney } from '@pheri/domain/common/money.js';
import { canOverride } from '@pheri/domain/review/overrides.js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { useCurrentUser } from '../../hooks/storeHooks.js';

export function BalanceAfterSale({ payment, customer: { creditLimitPaise } }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { balancePaise, collectedPaise, exceedsCreditLimit } = payment;
  const limitDetails = { creditLimitPaise, excessPaise: balancePaise - creditLimitPaise };
  const limitWarning = canOverride(user.role, 'CREDIT_LIMIT_EXCEEDED')
    ? t('sales.payment.overLimitNeedsReason', limitDetails)
    : t('sales.payment.overLimitNeedsApproval', limitDetails);

  return (
    <>
      {collectedPaise > 0 && <Notice message={t('sales.payment.collected', { collectedPaise })} />}
      <SummaryLine
        label={balancePaise < 0 ? t('sales.payment.advanceLeft') : t('sales.payment.willOwe')}
        value={formatShortMoney(Math.abs(balancePaise))}
        valueTone={exceedsCreditLimit ? 'error' : 'text'}
      />
      {exceedsCreditLimit && <Notice tone="warning" message={limitWarning} />}
    </>
  );
}
