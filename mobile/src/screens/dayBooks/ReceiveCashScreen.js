import { formatShortMoney } from '@pheri/domain/common/money.js';
import { calculateExpectedCashPaise } from '@pheri/domain/dayBooks/closingAmounts.js';
import { getCashDifferencePaise } from '@pheri/domain/dayBooks/dayBookCash.js';
import { receiveCashSchema } from '@pheri/domain/dayBooks/dayBookSchemas.js';
import { isAdmin } from '@pheri/domain/users/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BoundField } from '../../components/form/BoundField.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { AmountField } from '../../components/form/NumberFields.js';
import { Notice } from '../../components/Notice.js';
import { Panel } from '../../components/Panel.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useCurrentUser, useRecord } from '../../hooks/storeHooks.js';
import { useReviewEntries } from '../../hooks/useReviewEntries.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { describeCashDifference } from '../../locales/describeCashDifference.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { ClosingCount } from './ClosingCard.js';
import { DayBookLoader } from './DayBookLoader.js';

function ReceiveCashForm({ dayBook }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useClient();
  const user = useCurrentUser();
  const employee = useRecord('user', dayBook.employeeId);
  const expectedCashPaise = calculateExpectedCashPaise(dayBook, useReviewEntries());
  const form = useSchemaForm(receiveCashSchema, {
    id: dayBook.id,
    receivedCashPaise: dayBook.receivedCashPaise ?? dayBook.countedCashPaise,
    differenceReason: null,
  });
  const receivedCashPaise = useWatch({ control: form.control, name: 'receivedCashPaise' });
  const differencePaise = Number.isInteger(receivedCashPaise)
    ? getCashDifferencePaise(receivedCashPaise, expectedCashPaise)
    : 0;

  async function saveReceipt(payload) {
    await store.saveItem({ entity: 'dayBook', op: 'update', payload });
    showToast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('dayBooks.cash.record')}
      subtitle={joinDetails(
        employee?.name,
        dayBook.routeName,
        t('format.dayDate', { value: dayBook.date }),
      )}
      form={form}
      onSubmit={saveReceipt}
    >
      <Panel isTinted>
        <SummaryLine
          isTotal
          label={t('dayBooks.cash.expected')}
          value={formatShortMoney(expectedCashPaise)}
        />
        <ClosingCount dayBook={dayBook} expectedCashPaise={expectedCashPaise} />
      </Panel>
      <BoundField
        name="receivedCashPaise"
        as={AmountField}
        label={t('dayBooks.cash.total')}
        hint={t('dayBooks.cash.totalHint')}
      />
      {differencePaise !== 0 && (
        <Notice
          tone="warning"
          message={t('dayBooks.cash.differs', {
            difference: describeCashDifference(t, differencePaise),
          })}
        />
      )}
      {differencePaise !== 0 && isAdmin(user) && (
        <BoundField
          name="differenceReason"
          label={t('dayBooks.cash.acceptReason')}
          hint={t('dayBooks.cash.acceptHint')}
        />
      )}
    </FormScreen>
  );
}

export default function ReceiveCashScreen({ route: { params } }) {
  return <DayBookLoader dayBookId={params.dayBookId} as={ReceiveCashForm} />;
}
