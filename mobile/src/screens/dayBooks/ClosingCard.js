import { formatShortMoney } from '@pheri/domain/common/money.js';
import { getCashDifferencePaise, hasUnsettledCash } from '@pheri/domain/dayBooks/dayBookCash.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { FieldFrame } from '../../components/form/FieldFrame.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { useCurrentUser, usePendingEntry, useRecord } from '../../hooks/storeHooks.js';
import { describeCashDifference } from '../../locales/describeCashDifference.js';
import { joinDetails } from '../../locales/joinDetails.js';

/** A counted or received amount with its difference from `expectedPaise`, or `emptyText` if null. */
function CashLine({ label, amountPaise, expectedPaise, emptyText }) {
  const { t } = useTranslation();
  if (amountPaise === null) {
    return <SummaryLine label={label} value={emptyText} valueTone="warning" />;
  }

  const differencePaise = getCashDifferencePaise(amountPaise, expectedPaise);
  return (
    <SummaryLine
      label={label}
      value={joinDetails(
        formatShortMoney(amountPaise),
        differencePaise !== 0 && describeCashDifference(t, differencePaise),
      )}
      valueTone={differencePaise === 0 ? 'success' : 'error'}
    />
  );
}

/** What the employee counted and wrote when closing. */
export function ClosingCount({ dayBook, expectedCashPaise }) {
  const { t } = useTranslation();
  return (
    <>
      <CashLine
        label={t('dayBooks.cash.counted')}
        amountPaise={dayBook.countedCashPaise}
        expectedPaise={expectedCashPaise}
        emptyText={t('dayBooks.cash.notCounted')}
      />
      {Boolean(dayBook.notes) && (
        <FieldFrame label={t('dayBooks.close.notes')}>
          <AppText>{dayBook.notes}</AppText>
        </FieldFrame>
      )}
    </>
  );
}

/** The outcome of a closed day book, where a manager records the cash received. */
export function ClosingCard({ dayBook, expectedCashPaise }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const receiver = useRecord('user', dayBook.cashReceivedBy);
  const pendingEntry = usePendingEntry(dayBook.id);
  const isSettled = !hasUnsettledCash({ ...dayBook, expectedCashPaise });

  return (
    <FieldGroupCard
      icon="lock-outline"
      title={t('dayBooks.closedTitle')}
      description={joinDetails(
        t('format.dateAndTime', { value: dayBook.closedAt }),
        receiver && t('dayBooks.cash.receivedBy', { name: receiver.name }),
        pendingEntry && t('sync.waiting'),
      )}
    >
      <ClosingCount dayBook={dayBook} expectedCashPaise={expectedCashPaise} />
      <CashLine
        label={t('dayBooks.cash.received')}
        amountPaise={dayBook.receivedCashPaise}
        expectedPaise={expectedCashPaise}
        emptyText={t('dayBooks.cash.notReceived')}
      />
      {Boolean(dayBook.differenceReason) && (
        <FieldFrame label={t('dayBooks.cash.accepted')}>
          <AppText>{dayBook.differenceReason}</AppText>
        </FieldFrame>
      )}
      {canManage(user) && (
        <AppButton
          mode={isSettled ? 'outlined' : 'filled'}
          icon="cash-check"
          label={isSettled ? t('dayBooks.cash.change') : t('dayBooks.cash.record')}
          onPress={() => navigation.navigate('ReceiveCash', { dayBookId: dayBook.id })}
        />
      )}
    </FieldGroupCard>
  );
}
