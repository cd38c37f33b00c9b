import { IMPORT_FIELDS } from '@pheri/domain/imports/importFields.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { BottomSheet } from '../../components/BottomSheet.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { joinDetails } from '../../locales/joinDetails.js';

/** Chooses the field that `column` fills, and calls `onChange` with the whole new mapping. */
export function ColumnSheet({ kind, column, columnMapping, onChange, onClose }) {
  const { t } = useTranslation();
  const fields = Object.keys(IMPORT_FIELDS[kind]);
  const options = [
    ...fields.map((value) => ({ value, label: t(`transfer.fields.${value}`) })),
    { value: null, label: t('transfer.columns.unused') },
  ];

  function selectField(selectedField) {
    function getColumnIndex(field) {
      if (field === selectedField) return column.index;
      return field === column.field ? null : (columnMapping[field] ?? null);
    }
    onClose();
    onChange(Object.fromEntries(fields.map((field) => [field, getColumnIndex(field)])));
  }

  return (
    <BottomSheet
      title={t('transfer.columns.question', { header: column.header })}
      onClose={onClose}
    >
      <ScrollBody>
        <AppText tone="muted">
          {joinDetails(...column.samples) || t('transfer.columns.empty')}
        </AppText>
        <ChoiceChips wraps options={options} value={column.field ?? null} onChange={selectField} />
      </ScrollBody>
    </BottomSheet>
  );
}
