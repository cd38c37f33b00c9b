import { sortByName } from '@pheri/domain/common/lists.js';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { useRecords } from '../../hooks/storeHooks.js';

export function SaleFilterChips({ hasUsual, value, onChange }) {
  const { t } = useTranslation();
  const categories = sortByName(useRecords('category'));
  const options = [
    hasUsual && { value: 'usual', label: t('sales.usual') },
    { value: 'all', label: t('common.all') },
    { value: 'added', label: t('sales.added') },
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <ChoiceChips options={options.filter(Boolean)} value={value} onChange={onChange} />;
}
