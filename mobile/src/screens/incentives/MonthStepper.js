import { addMonths, getMonth } from '@pheri/domain/common/indiaDate.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Row } from '../../components/Flex.js';
import { IconAction } from '../../components/IconAction.js';
import { useToday } from '../../hooks/useToday.js';

/** Steps through 'YYYY-MM' months, up to the current one. */
export function MonthStepper({ month, onChange }) {
  const { t } = useTranslation();
  const currentMonth = getMonth(useToday());
  return (
    <Row justify="space-between">
      <IconAction
        icon="chevron-left"
        label={t('incentives.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <AppText variant="title" aria-live="polite">
        {t('format.month', { value: month })}
      </AppText>
      <IconAction
        icon="chevron-right"
        label={t('incentives.nextMonth')}
        disabled={month >= currentMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
