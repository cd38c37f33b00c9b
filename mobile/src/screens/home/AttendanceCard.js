import { listUnverifiedCauses } from '@pheri/domain/attendance/listUnverifiedCauses.js';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { BottomSheet } from '../../components/BottomSheet.js';
import { Column, Row } from '../../components/Flex.js';
import { IconCircle } from '../../components/IconCircle.js';
import { Notice } from '../../components/Notice.js';
import { Panel } from '../../components/Panel.js';
import { PendingBadge } from '../../components/PendingBadge.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { useDialogs } from '../../context/DialogContext.js';
import { useServices } from '../../context/RuntimeContext.js';
import { useCurrentUser, useRecordsBy } from '../../hooks/storeHooks.js';
import { useEntryDayBook } from '../../hooks/useEntryDayBook.js';
import { useToday } from '../../hooks/useToday.js';
import { describeCheck, describeDistance } from '../../locales/attendanceTexts.js';
import { describeError } from '../../locales/describeError.js';
import { useAttendanceCheck } from './useAttendanceCheck.js';

function UnverifiedCheckSheet({ check, onRetry, onSave, onClose }) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('home.attendance.unverifiedTitle')} onClose={onClose}>
      <ScrollBody>
        <Notice tone="warning" icon="map-marker-alert-outline" message={describeCheck(t, check)} />
        {listUnverifiedCauses(check).map((cause) => (
          <AppText key={cause}>
            {t(`home.attendance.causes.${cause}`, {
              distance: describeDistance(
                t,
                cause === 'inaccurate' ? check.accuracyM : check.radiusM,
              ),
            })}
          </AppText>
        ))}
        <AppText tone="muted">{t('home.attendance.unverifiedHint')}</AppText>
      </ScrollBody>
      <ActionBar>
        <AppButton fills label={t('approval.override')} onPress={onSave} />
        <AppButton fills mode="filled" label={t('common.tryAgain')} onPress={onRetry} />
      </ActionBar>
    </BottomSheet>
  );
}

function getCheckMarker(check) {
  if (!check) return { icon: 'map-marker-outline' };
  if (check.verified) return { icon: 'map-marker-check', tone: 'success' };
  return { icon: 'map-marker-alert', tone: 'warning' };
}

function CheckStatus({ check, isLocating }) {
  const { t } = useTranslation();
  const detail = check ? describeCheck(t, check) : t('home.attendance.hint');
  return (
    <Column fills gap={2} align="flex-start">
      <AppText variant="strong">
        {check
          ? t(`home.attendance.checked.${check.kind}`, { time: check.at })
          : t('home.attendance.notCheckedIn')}
      </AppText>
      <AppText variant="caption" tone="muted" aria-live="polite">
        {isLocating ? t('home.attendance.locating') : detail}
      </AppText>
      <PendingBadge recordId={check?.id} />
    </Column>
  );
}

/** The user's attendance today, with Check in or Check out. `isOptional` plays the button down. */
export function AttendanceCard({ isOptional }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { askConfirmation } = useDialogs();
  const user = useCurrentUser();
  const dayBook = useEntryDayBook();
  const checks = useRecordsBy('attendance', 'date', useToday());
  const findCheck = (kind) =>
    checks.find((check) => check.userId === user.id && check.kind === kind);
  const latestCheck = findCheck('out') ?? findCheck('in');
  const { isLocating, error, unverified, attemptCheck, saveUnverified, cancelCheck } =
    useAttendanceCheck(latestCheck ? 'out' : 'in');

  async function confirmCheckOut() {
    const isDayBookOpen = dayBook && dayBook.status !== 'closed';
    const isConfirmed = await askConfirmation({
      title: t('home.attendance.checkOutTitle'),
      message: isDayBookOpen
        ? t('home.attendance.dayBookOpen')
        : t('home.attendance.checkOutMessage'),
      confirmLabel: t('home.attendance.checkOut'),
    });
    if (isConfirmed) await attemptCheck();
  }

  return (
    <Panel>
      <Row gap={10}>
        <IconCircle size={32} {...getCheckMarker(latestCheck)} />
        <CheckStatus check={latestCheck} isLocating={isLocating} />
        {!latestCheck && (
          <AppButton
            mode={isOptional ? 'outlined' : 'filled'}
            label={t('home.attendance.checkIn')}
            disabled={isLocating}
            onPress={attemptCheck}
          />
        )}
        {latestCheck?.kind === 'in' && (
          <AppButton
            label={t('home.attendance.checkOut')}
            disabled={isLocating}
            onPress={confirmCheckOut}
          />
        )}
      </Row>
      {error && <Notice tone="error" message={describeError(t, error)} />}
      {error?.code === 'LOCATION_PERMISSION_DENIED' && (
        <AppButton
          icon="cog-outline"
          label={t('home.attendance.openSettings')}
          onPress={links.openSettings}
        />
      )}
      {unverified && (
        <UnverifiedCheckSheet
          check={unverified.check}
          onRetry={attemptCheck}
          onSave={saveUnverified}
          onClose={cancelCheck}
        />
      )}
    </Panel>
  );
}
