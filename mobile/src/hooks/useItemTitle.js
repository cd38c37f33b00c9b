import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { describeItem } from '../locales/describeItem.js';
import { useStoreState } from './storeHooks.js';

/** Returns the title of an outbox item or review item; see `describeItem`. */
export function useItemTitle(item) {
  const { t } = useTranslation();
  const tables = useStoreState((state) => state.tables);
  return useMemo(() => describeItem(t, item, tables), [t, item, tables]);
}
