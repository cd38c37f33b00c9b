import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { AndroidDateDialog } from './AndroidDateDialog.js';
import { IosDateDialog } from './IosDateDialog.js';

function parseOptionalDate(dateText) {
  return dateText ? parseISO(dateText) : undefined;
}

/**
 * The system date picker; render it only while it is open. Dates are 'YYYY-MM-DD', parsed and
 * formatted in the phone's time zone, so the day shown is the day returned.
 */
export function DatePicker({ value, minimumDate, maximumDate, onConfirm, ...dialogProps }) {
  const Dialog = Platform.OS === 'android' ? AndroidDateDialog : IosDateDialog;
  return (
    <Dialog
      {...dialogProps}
      initialDate={parseOptionalDate(value) ?? new Date()}
      minimumDate={parseOptionalDate(minimumDate)}
      maximumDate={parseOptionalDate(maximumDate)}
      onConfirm={(date) => onConfirm(formatISO(date, { representation: 'date' }))}
    />
  );
}
