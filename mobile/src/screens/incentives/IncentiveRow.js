import { formatShortMoney } from '@pheri/domain/common/money.js';
import { getIncentiveStage } from '@pheri/domain/incentives/incentiveStages.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { PendingBadge } from '../../components/PendingBadge.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { describeTarget } from './incentiveTexts.js';

const STAGE_TONES = {
  notEarned: 'muted',
  calculated: 'warning',
  approved: 'info',
  paid: 'success',
};

export function IncentiveBadge({ incentive }) {
  const { t } = useTranslation();
  const stage = getIncentiveStage(incentive);
  return (
    <PendingBadge recordId={incentive.id}>
      <StatusBadge tone={STAGE_TONES[stage]} label={t(`incentives.stages.${stage}`)} />
    </PendingBadge>
  );
}

export function IncentiveRow({ incentive, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, basis, basisPaise, percentBp, minTargetPaise, amountPaise } = incentive;
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        `${t(`incentives.bases.${basis}`)} ${formatShortMoney(basisPaise)}`,
        basisPaise < minTargetPaise
          ? describeTarget(t, incentive)
          : t('format.percent', { value: percentBp }),
      )}
      value={formatShortMoney(amountPaise)}
      trailing={<IncentiveBadge incentive={incentive} />}
      onPress={() => navigation.navigate('IncentiveView', { incentiveId: id })}
    />
  );
}
