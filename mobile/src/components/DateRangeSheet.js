import { MAX_REPORT_DAY_COUNT } from '@pheri/domain/common/limits.js';
import {
  countRangeDays,
  findPresetName,
  getPresetRanges,
  isValidRange,
} from '@pheri/domain/reports/dateRanges.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../hooks/useToday.js';
import { ActionBar } from './ActionBar.js';
import { AppButton } from './AppButton.js';
import { BottomSheet } from './BottomSheet.js';
import { ChoiceChips } from './ChoiceChips.js';
import { DateField } from './form/DateField.js';
import { ScrollBody } from './ScrollBody.js';

const PRESET_NAMES = ['yesterday', 'lastMonth', 'financialYear'];

/**
 * Edits `range`, `{ from, to }`, up to today and within the report limit. Calls `onConfirm(range)`;
 * the caller closes it.
 */
export function DateRangeSheet({ range, confirmLabel, onConfirm, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const [draft, setDraft] = useState({ from: range.from, to: range.to });
  const isValid = isValidRange(draft);

  // A date that passes the other end of the range moves that end too.
  const changeFrom = (from) => setDraft({ from, to: from > draft.to ? from : draft.to });
  const changeTo = (to) => setDraft({ from: to < draft.from ? to : draft.from, to });

  return (
    <BottomSheet title={t('reports.range.choose')} onClose={onClose}>
      <ScrollBody>
        <ChoiceChips
          wraps
          options={PRESET_NAMES.map((value) => ({ value, label: t(`reports.presets.${value}`) }))}
          value={findPresetName(PRESET_NAMES, draft, today)}
          onChange={(name) => setDraft(getPresetRanges(today)[name])}
        />
        <DateField
          label={t('reports.range.from')}
          value={draft.from}
          maximumDate={today}
          onChange={changeFrom}
        />
        <DateField
          label={t('reports.range.to')}
          value={draft.to}
          maximumDate={today}
          hint={t('reports.range.dayCount', { count: countRangeDays(draft) })}
          errorMessage={
            isValid ? undefined : t('reports.range.tooLong', { limit: MAX_REPORT_DAY_COUNT })
          }
          onChange={changeTo}
        />
      </ScrollBody>
      <ActionBar>
        <AppButton
          fills
          mode="filled"
          label={confirmLabel ?? t('reports.range.apply')}
          disabled={!isValid}
          onPress={() => onConfirm(draft)}
        />
      </ActionBar>
    </BottomSheet>
  );
}
