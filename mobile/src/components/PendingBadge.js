import { useTranslation } from 'react-i18next';
import { usePendingEntry } from '../hooks/storeHooks.js';
import { StatusBadge } from './StatusBadge.js';

/** Marks a record that has an unsent change. Otherwise renders `children`, such as its usual badge. */
export function PendingBadge({ recordId, children = null }) {
  const { t } = useTranslation();
  const entry = usePendingEntry(recordId);
  return entry ? <StatusBadge label={t('sync.waiting')} tone="info" /> : children;
}
