import {
  listUnverifiedCauses,
  MAX_VERIFIED_ACCURACY_M,
} from '@pheri/domain/attendance/listUnverifiedCauses.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Notice } from '../../components/Notice.js';
import { Panel } from '../../components/Panel.js';
import { RemoteStatus } from '../../components/RemoteStatus.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { StackScreen } from '../../components/StackScreen.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { useRecordOrFetch } from '../../hooks/remoteHooks.js';
import { usePendingEntry, useRecord } from '../../hooks/storeHooks.js';
import { useDayChecks } from '../../hooks/useDayAttendance.js';
import { describeCheck, describeDistance } from '../../locales/attendanceTexts.js';
import { CheckMap } from './CheckMap.js';

// About one metre.
const COORDINATE_DIGIT_COUNT = 5;

function CheckDetails({ initialCheck }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(initialCheck.kind);
  const { records: dayChecks } = useDayChecks(initialCheck.date);
  const otherCheck = dayChecks?.find(
    ({ id, userId }) => userId === initialCheck.userId && id !== initialCheck.id,
  );
  const check = otherCheck?.kind === kind ? otherCheck : initialCheck;
  const isUnsent = Boolean(usePendingEntry(check.id));

  return (
    <>
      {otherCheck && (
        <SegmentedControl
          options={['in', 'out'].map((value) => ({ value, label: t(`attendance.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      )}
      <Notice tone={check.verified ? 'success' : 'warning'} message={describeCheck(t, check)} />
      <CheckMap check={check} />
      <Panel>
        {listUnverifiedCauses(check).map((cause) => (
          <AppText key={cause} tone="warning">
            {t(`attendance.explanations.${cause}`, {
              radius: describeDistance(t, check.radiusM),
              accuracyLimit: describeDistance(t, MAX_VERIFIED_ACCURACY_M),
            })}
          </AppText>
        ))}
        <SummaryLine
          label={t(`attendance.kinds.${check.kind}`)}
          value={t('format.dateAndTime', { value: check.at })}
        />
        <SummaryLine
          label={t('attendance.synced')}
          value={
            isUnsent ? t('sync.waiting') : t('format.dateAndTime', { value: check.receivedAt })
          }
        />
        <SummaryLine
          label={t('attendance.coordinates')}
          value={[check.lat, check.lng]
            .map((value) => value.toFixed(COORDINATE_DIGIT_COUNT))
            .join(', ')}
        />
      </Panel>
    </>
  );
}

export default function AttendanceCheckScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { record: check, query } = useRecordOrFetch('attendance', params.attendanceId);
  const employee = useRecord('user', check?.userId);

  return (
    <StackScreen
      title={employee?.name ?? t('attendance.title')}
      subtitle={check && t('attendance.day', { date: check.date })}
    >
      <ScrollBody>
        {check ? (
          <CheckDetails key={check.id} initialCheck={check} />
        ) : (
          <RemoteStatus query={query} />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
