import { useTranslation } from 'react-i18next';
import { ToggleChips } from '../../components/ChoiceChips.js';
import { FieldFrame } from '../../components/form/FieldFrame.js';
import { describeWeekday, WEEKDAYS } from '../../locales/weekdays.js';

export function WeekdaysField({ label, hint, value, onChange }) {
  const { t } = useTranslation();
  const options = WEEKDAYS.map((weekday) => ({
    value: weekday,
    label: describeWeekday(t, weekday),
  }));
  return (
    <FieldFrame label={label} hint={hint}>
      <ToggleChips options={options} values={value} onChange={onChange} />
    </FieldFrame>
  );
}
