import { sumBy } from '@pheri/domain/common/lists.js';
import { listImportWarnings } from '@pheri/domain/imports/listImportWarnings.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MetricTile, MetricTiles } from '../../components/MetricTile.js';
import { Notice } from '../../components/Notice.js';
import { describeBalance } from '../../locales/describeBalance.js';

const sumBalances = (rows) => sumBy(rows, (row) => row.openingBalancePaise);

/** The counts of a preview or a result, and what to check among its new records. */
export function ImportSummary({ kind, report }) {
  const { t } = useTranslation();
  const { rows, createdRowCount, updatedRowCount, unchangedRowCount } = report;
  const warnings = useMemo(() => listImportWarnings(rows), [rows]);
  const balancePaise = useMemo(
    () =>
      kind === 'customers' ? sumBalances(rows.filter(({ action }) => action === 'create')) : 0,
    [kind, rows],
  );

  return (
    <>
      <MetricTiles>
        <MetricTile
          edge="success"
          label={t(`transfer.${kind}.new`)}
          value={t('format.integer', { value: createdRowCount })}
          caption={describeBalance(t, { balancePaise })}
        />
        <MetricTile
          edge="info"
          label={t('transfer.preview.changed')}
          value={t('format.integer', { value: updatedRowCount - unchangedRowCount })}
          caption={unchangedRowCount > 0 && t('transfer.preview.unchanged', { unchangedRowCount })}
        />
      </MetricTiles>
      {warnings.length > 0 && (
        <Notice
          tone="warning"
          message={warnings
            .map(({ name, rowCount }) => t(`transfer.warnings.${name}`, { rowCount }))
            .join('\n')}
        />
      )}
    </>
  );
}
