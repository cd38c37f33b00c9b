import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { Notice } from '../../components/Notice.js';
import { RecordList } from '../../components/RecordList.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { ColumnSheet } from './ColumnSheet.js';
import { RowOptions, SheetOptions } from './ImportOptions.js';
import { ColumnRow, ErrorRow, PreviewRow } from './ImportRows.js';
import { ImportSummary } from './ImportSummary.js';
import { describeImportError } from './importTexts.js';
import { UnreadPartsNotice } from './UnreadPartsNotice.js';

function listColumns({ columns, columnMapping }) {
  const findField = (index) =>
    Object.keys(columnMapping).find((field) => columnMapping[field] === index);
  return columns
    .map((column) => ({ ...column, field: findField(column.index) }))
    .filter(({ field, samples }) => field || samples.length > 0);
}

/** What a file would import, in three lists: its rows, its columns and what is left out. */
export function ImportPreview({ kind, draft, isRunning, onChangeOptions }) {
  const { t } = useTranslation();
  const { layout, preview, refusal } = draft;
  const [selectedTab, setSelectedTab] = useState(preview ? 'rows' : 'columns');
  const [editedColumn, setEditedColumn] = useState(null);
  const tab = preview ? selectedTab : 'columns';

  const listPropsByTab = {
    rows: {
      records: preview?.rows,
      renderRow: (row) => <PreviewRow kind={kind} row={row} />,
      empty: (
        <EmptyState
          icon="table-off"
          title={t('transfer.preview.noRows')}
          message={t('transfer.preview.noRowsHint')}
        />
      ),
    },
    columns: {
      records: listColumns(layout),
      renderRow: (column) => (
        <ColumnRow
          column={column}
          onPress={isRunning ? undefined : () => setEditedColumn(column)}
        />
      ),
    },
    errors: {
      records: preview?.rowErrors,
      renderRow: (rowError) => <ErrorRow rowError={rowError} />,
      empty: <EmptyState icon="check" title={t('transfer.preview.noErrors')} />,
    },
  };
  const tabOptions = Object.keys(listPropsByTab).map((value) => ({
    value,
    label: t(`transfer.tabs.${value}`, { errorCount: preview?.rowErrors.length }),
  }));

  const header = (
    <>
      {refusal && <Notice tone="warning" message={describeImportError(t, refusal)} />}
      {preview && <SegmentedControl options={tabOptions} value={tab} onChange={setSelectedTab} />}
      {tab === 'rows' && <ImportSummary kind={kind} report={preview} />}
      {tab !== 'columns' && <UnreadPartsNotice layout={layout} />}
      {tab === 'rows' && <RowOptions draft={draft} onChange={onChangeOptions} />}
      {tab === 'columns' && <SheetOptions draft={draft} onChange={onChangeOptions} />}
    </>
  );

  return (
    <>
      <RecordList
        key={tab}
        header={header}
        getKey={(_, index) => String(index)}
        {...listPropsByTab[tab]}
      />
      {editedColumn && (
        <ColumnSheet
          kind={kind}
          column={editedColumn}
          columnMapping={layout.columnMapping}
          onChange={(columnMapping) => onChangeOptions({ columnMapping })}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </>
  );
}
