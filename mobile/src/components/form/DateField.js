import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext.js';
import { useToday } from '../../hooks/useToday.js';
import { PressableField } from './PressableField.js';

/** Edits a 'YYYY-MM-DD' date with the platform's picker. */
export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  isClearable,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PressableField
        {...fieldProps}
        icon="calendar-outline"
        text={value && t('format.date', { value })}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <DatePicker
          value={value ?? today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.close')}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
