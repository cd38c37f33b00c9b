import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { Column, Row } from '../../components/Flex.js';
import { ProgressTrack } from '../../components/ProgressTrack.js';
import { showErrorToast } from '../../components/ToastHost.js';
import { SPACING } from '../../constants/theme.js';
import { useClient } from '../../context/ClientContext.js';
import { useServices } from '../../context/RuntimeContext.js';
import { useBusiness } from '../../hooks/storeHooks.js';
import { useToday } from '../../hooks/useToday.js';
import {
  buildReportDocument,
  MAX_PDF_ROW_COUNT,
} from '../../services/documents/buildReportDocument.js';
import { buildReportTable } from '../../services/documents/buildReportTable.js';
import { buildReportWorkbook } from '../../services/documents/buildReportWorkbook.js';
import { shareDocument } from '../../services/documents/shareDocument.js';
import { shareWorkbook } from '../../services/documents/shareWorkbook.js';

function ExportProgress({ doneCount, rowCount }) {
  const { t } = useTranslation();
  const label = t('reports.exportProgress', { doneCount, rowCount });
  return (
    <Column gap={SPACING.tiny}>
      <ProgressTrack value={doneCount} total={rowCount} label={label} />
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </Column>
  );
}

/** Shares the `report` that is on the screen as a workbook or a PDF. */
export function ExportButtons({ type, filter, report }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const services = useServices();
  const business = useBusiness();
  const today = useToday();
  const [doneCount, setDoneCount] = useState(null);
  const isExporting = doneCount !== null;

  async function runExport(shareTable) {
    const getName = (entity, id) => store.getState().tables[entity].getRecord(id)?.name;
    try {
      await shareTable(buildReportTable(t, { type, filter, report, business, today, getName }));
    } finally {
      setDoneCount(null);
    }
  }

  async function shareAsWorkbook(table) {
    const workbook = await buildReportWorkbook(t, table, setDoneCount);
    await shareWorkbook(services, workbook, `${table.fileTitle}.xlsx`);
  }

  async function shareAsPdf(table) {
    if (table.rows.length > MAX_PDF_ROW_COUNT) {
      showErrorToast(t('reports.pdfTooLong', { limit: MAX_PDF_ROW_COUNT }));
      return;
    }
    await shareDocument(services.share, await buildReportDocument(t, table, setDoneCount));
  }

  return (
    <>
      <Row align="stretch">
        <AppButton
          fills
          icon="file-excel-outline"
          label={t('reports.exportExcel')}
          disabled={isExporting}
          onPress={() => runExport(shareAsWorkbook)}
        />
        <AppButton
          fills
          icon="file-pdf-box"
          label={t('reports.exportPdf')}
          disabled={isExporting}
          onPress={() => runExport(shareAsPdf)}
        />
      </Row>
      {isExporting && <ExportProgress doneCount={doneCount} rowCount={report.rows.length} />}
    </>
  );
}
