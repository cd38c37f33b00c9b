import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { useRecordOptions } from '../../hooks/storeHooks.js';

export function SaleFilterChips({ hasUsual, value, onChange }) {
  const { t } = useTranslation();
  const categoryOptions = useRecordOptions('category');
  const options = [
    hasUsual && { value: 'usual', label: t('sales.usual') },
    { value: 'all', label: t('common.all') },
    { value: 'added', label: t('sales.added') },
    ...categoryOptions,
  ];
  return <ChoiceChips options={options.filter(Boolean)} value={value} onChange={onChange} />;
}
