import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/StackScreen.js';
import { useFilterNames } from '../../hooks/useFilterNames.js';
import { describeRange } from '../../locales/describeRange.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { ReportBody } from './ReportBody.js';

/** The money behind a collections figure: each payment of one day, or each day of a longer range. */
export default function MoneyReceivedScreen({ route: { params: filter } }) {
  const { t } = useTranslation();
  const filterNames = useFilterNames(filter);

  return (
    <StackScreen
      title={t('reports.titles.payments')}
      subtitle={joinDetails(filterNames, describeRange(t, filter))}
    >
      <ReportBody type={filter.from === filter.to ? 'payments' : 'collections'} filter={filter} />
    </StackScreen>
  );
}
