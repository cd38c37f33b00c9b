import { buildListTable } from '@pheri/domain/imports/buildListTable.js';
import { IMPORT_ENTITIES } from '@pheri/domain/imports/importFields.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext.js';
import { useRecords } from '../../hooks/storeHooks.js';
import { useToday } from '../../hooks/useToday.js';
import { buildListWorkbook } from '../../services/documents/buildListWorkbook.js';
import { shareWorkbook } from '../../services/documents/shareWorkbook.js';

/** Returns `shareList()`, the list's `recordCount`, and `doneCount`, which is null when idle. */
export function useListExport(kind) {
  const { t } = useTranslation();
  const services = useServices();
  const today = useToday();
  const records = useRecords(IMPORT_ENTITIES[kind].entity);
  const groups = useRecords(IMPORT_ENTITIES[kind].groupEntity);
  const [doneCount, setDoneCount] = useState(null);

  async function shareList() {
    const title = t(`transfer.${kind}.listTitle`);
    try {
      const table = buildListTable(kind, records, groups);
      const workbook = await buildListWorkbook(title, table, setDoneCount);
      await shareWorkbook(services, workbook, `${title} ${today}.xlsx`);
    } finally {
      setDoneCount(null);
    }
  }

  return { shareList, recordCount: records.length, doneCount };
}
