import {
  getOpenDifferencePaise,
  hasUnsettledCash,
  isLeftOpen,
} from '@pheri/domain/dayBooks/dayBookCash.js';
import { useTranslation } from 'react-i18next';
import { describeCashDifference } from '../locales/describeCashDifference.js';
import { StatusBadge } from './StatusBadge.js';

const STATUS_TONES = { assigned: 'muted', open: 'info', closed: 'success' };

export function DayBookStatusBadge({ dayBook, today }) {
  const { t } = useTranslation();
  const { status, receivedCashPaise } = dayBook;

  if (isLeftOpen(dayBook, today)) {
    return <StatusBadge tone="warning" label={t('dayBooks.presets.leftOpen')} />;
  }
  if (!hasUnsettledCash(dayBook)) {
    return <StatusBadge tone={STATUS_TONES[status]} label={t(`dayBooks.statuses.${status}`)} />;
  }
  if (receivedCashPaise === null) {
    return <StatusBadge tone="warning" label={t('dayBooks.presets.cashDue')} />;
  }
  return (
    <StatusBadge tone="error" label={describeCashDifference(t, getOpenDifferencePaise(dayBook))} />
  );
}
