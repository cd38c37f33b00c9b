import { findPresetName, getPresetRanges } from '@pheri/domain/reports/dateRanges.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { DateRangeSheet } from '../../components/DateRangeSheet.js';
import { useToday } from '../../hooks/useToday.js';

const PRESET_NAMES = ['today', 'week', 'month'];
const CUSTOM = 'custom';

/**
 * Returns the range of `period`, which is `{ from, to }`, `{ presetName }` or empty for the last 7
 * days. A preset follows the date past midnight.
 */
export function usePeriodRange({ from, to, presetName = 'week' }) {
  const today = useToday();
  return from ? { from, to: to ?? today } : getPresetRanges(today)[presetName];
}

/** Chooses a preset or a custom range, and calls `onChange(period)`. */
export function RangeChips({ period, onChange, isOnBrand }) {
  const { t } = useTranslation();
  const today = useToday();
  const range = usePeriodRange(period);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [...PRESET_NAMES, CUSTOM].map((value) => ({
    value,
    label: t(`reports.presets.${value}`),
  }));

  function handleChoice(presetName) {
    if (presetName === CUSTOM) setIsSheetOpen(true);
    else onChange({ presetName });
  }

  function handleConfirm(customRange) {
    setIsSheetOpen(false);
    onChange(customRange);
  }

  return (
    <>
      <ChoiceChips
        isOnBrand={isOnBrand}
        options={options}
        value={period.presetName ?? findPresetName(PRESET_NAMES, range, today) ?? CUSTOM}
        onChange={handleChoice}
      />
      {isSheetOpen && (
        <DateRangeSheet
          range={range}
          onConfirm={handleConfirm}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
