import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { Notice } from '../../components/Notice.js';
import { RecordList } from '../../components/RecordList.js';
import { SectionHeading } from '../../components/SectionHeading.js';
import { useServices } from '../../context/RuntimeContext.js';
import { buildListWorkbook } from '../../services/documents/buildListWorkbook.js';
import { mapWithProgress } from '../../services/documents/mapWithProgress.js';
import { shareWorkbook } from '../../services/documents/shareWorkbook.js';
import { ErrorRow } from './ImportRows.js';
import { ImportSummary } from './ImportSummary.js';
import { describeRowError } from './importTexts.js';
import { UnreadPartsNotice } from './UnreadPartsNotice.js';

/** What an import wrote, and everything that it left out. */
export function ImportResult({ kind, result }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { rowErrors, layout } = result;
  const errorsTitle = t('transfer.result.errors');

  async function shareErrors() {
    const columns = [
      { type: 'name', header: t('transfer.result.row') },
      { type: 'address', header: t('common.reason') },
    ];
    const rows = await mapWithProgress(rowErrors, undefined, (rowError) => {
      const { title, cause } = describeRowError(t, rowError);
      return [title, cause.replaceAll('\n', ' ')];
    });
    const workbook = await buildListWorkbook(errorsTitle, { columns, rows });
    await shareWorkbook(services, workbook, `${errorsTitle}.xlsx`);
  }

  const header = (
    <>
      <Notice tone="success" message={t('transfer.result.finished')} />
      <ImportSummary kind={kind} report={result} />
      <UnreadPartsNotice layout={layout} />
      {rowErrors.length > 0 && <SectionHeading title={errorsTitle} />}
    </>
  );

  return (
    <>
      <RecordList
        header={header}
        records={rowErrors}
        getKey={(_, index) => String(index)}
        renderRow={(rowError) => <ErrorRow rowError={rowError} />}
      />
      <ActionBar>
        {rowErrors.length > 0 && (
          <AppButton
            fills
            icon="share-variant-outline"
            label={t('transfer.result.share')}
            onPress={shareErrors}
          />
        )}
        <AppButton
          fills
          mode="filled"
          label={t('common.done')}
          onPress={() => navigation.goBack()}
        />
      </ActionBar>
    </>
  );
}
