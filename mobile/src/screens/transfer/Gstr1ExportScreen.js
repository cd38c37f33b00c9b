import { addMonths, getMonth } from '@pheri/domain/common/indiaDate.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components/form/PickerField.js';
import { Notice } from '../../components/Notice.js';
import { RemoteStatus } from '../../components/RemoteStatus.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { SectionHeading } from '../../components/SectionHeading.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useRemoteData } from '../../hooks/remoteHooks.js';
import { useToday } from '../../hooks/useToday.js';
import { XLSX_MIME_TYPE } from '../../services/documents/shareWorkbook.js';
import { DownloadBar } from './DownloadBar.js';
import { Gstr1IssueCard } from './Gstr1IssueCard.js';
import { MonthLockCard } from './MonthLockCard.js';

const MONTH_OPTION_COUNT = 24;

function Gstr1Issues({ month }) {
  const { t } = useTranslation();
  const query = useRemoteData('/exports/gstr1/issues', { month });
  if (!query.data) return <RemoteStatus query={query} />;

  const { issues } = query.data;
  if (issues.length === 0) return <Notice tone="success" message={t('transfer.gstr1.complete')} />;
  return (
    <>
      <SectionHeading title={t('transfer.gstr1.incomplete')} />
      {issues.map((issue) => (
        <Gstr1IssueCard key={issue.code} issue={issue} />
      ))}
    </>
  );
}

export default function Gstr1ExportScreen() {
  const { t } = useTranslation();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(addMonths(currentMonth, -1));
  const monthOptions = Array.from({ length: MONTH_OPTION_COUNT }, (_, index) => {
    const value = addMonths(currentMonth, -index);
    return { value, label: t('format.month', { value }) };
  });

  return (
    <StackScreen title={t('transfer.gstr1.title')}>
      <ScrollBody>
        <PickerField
          label={t('transfer.gstr1.month')}
          options={monthOptions}
          value={month}
          onChange={setMonth}
        />
        <Gstr1Issues month={month} />
        <MonthLockCard month={month} />
      </ScrollBody>
      <DownloadBar
        label={t('transfer.gstr1.share')}
        path="/exports/gstr1"
        params={{ month }}
        fileName={`GSTR-1 ${month}.xlsx`}
        mimeType={XLSX_MIME_TYPE}
      />
    </StackScreen>
  );
}
