import { formatShortMoney, parseHundredths, parseRupees } from '@pheri/domain/common/money.js';
import { useState } from 'react';
import { TextField } from './TextField.js';
import { useNumberInputProps } from './useNumberInputProps.js';

// In all of these, `value` is null while the field is empty and NaN while its text is not a number.

function NumberField({
  parseText,
  formatValue,
  value = null,
  emptyValue = null,
  onChange,
  ...fieldProps
}) {
  const numberInputProps = useNumberInputProps();
  const [typed, setTyped] = useState(null);

  function getText() {
    // Keeps text such as '12.' as typed, until the value is changed from outside.
    if (typed && Object.is(typed.value, value)) return typed.text;
    return value === null || value === emptyValue || Number.isNaN(value) ? '' : formatValue(value);
  }

  function handleChange(text) {
    const newValue = text.trim() === '' ? emptyValue : parseText(text);
    setTyped({ text, value: newValue });
    onChange(newValue);
  }

  return (
    <TextField
      keyboardType="decimal-pad"
      value={getText()}
      onChange={handleChange}
      {...numberInputProps}
      {...fieldProps}
    />
  );
}

const formatAmount = (amountPaise) =>
  formatShortMoney(amountPaise).replace('₹', '').replace('−', '-');
const formatPercent = (basisPoints) => String(basisPoints / 100);
const parsePercent = (text) => parseHundredths(text.replace('%', ''));

function parseInteger(text) {
  const number = parseHundredths(text) / 100;
  return Number.isInteger(number) ? number : NaN;
}

/** Edits paise as rupees. `emptyValue={0}` makes an empty field mean 0. */
export function AmountField(fieldProps) {
  return (
    <NumberField prefix="₹" parseText={parseRupees} formatValue={formatAmount} {...fieldProps} />
  );
}

/** Edits basis points as a percentage. */
export function PercentField(fieldProps) {
  return (
    <NumberField suffix="%" parseText={parsePercent} formatValue={formatPercent} {...fieldProps} />
  );
}

export function IntegerField(fieldProps) {
  return (
    <NumberField
      keyboardType="number-pad"
      parseText={parseInteger}
      formatValue={String}
      {...fieldProps}
    />
  );
}
