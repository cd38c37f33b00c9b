import { MAX_NOTE_LENGTH } from '@pheri/domain/common/limits.js';
import { buildCashCountSchema } from '@pheri/domain/dayBooks/buildCashCountSchema.js';
import {
  NOTE_DENOMINATIONS_PAISE,
  sumCountedCashPaise,
} from '@pheri/domain/dayBooks/closingAmounts.js';
import { getCashDifferencePaise } from '@pheri/domain/dayBooks/dayBookCash.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BoundField } from '../../components/form/BoundField.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { Notice } from '../../components/Notice.js';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useDialogs } from '../../context/DialogContext.js';
import { useServices } from '../../context/RuntimeContext.js';
import { useCurrentUser } from '../../hooks/storeHooks.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { describeCashDifference } from '../../locales/describeCashDifference.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { CashCountCard } from './CashCountCard.js';
import { DayBookLoader } from './DayBookLoader.js';
import { DayBookTotals } from './DayBookTotals.js';
import { useDayBookDetails } from './useDayBookDetails.js';

function CountResult({ expectedCashPaise }) {
  const { t } = useTranslation();
  const { errors } = useFormState();
  const { trigger } = useFormContext();
  const amountPaise = sumCountedCashPaise(useWatch());
  const areNotesMissing = Boolean(errors.notes);

  // A recount that matches makes the notes optional again.
  useEffect(() => {
    if (areNotesMissing) trigger('notes');
  }, [amountPaise, areNotesMissing, trigger]);

  if (Number.isNaN(amountPaise) || (amountPaise === 0 && !areNotesMissing)) {
    return <Notice message={t('dayBooks.close.pending', { amountPaise: expectedCashPaise })} />;
  }
  const differencePaise = getCashDifferencePaise(amountPaise, expectedCashPaise);
  if (differencePaise === 0) {
    return <Notice tone="success" message={t('dayBooks.close.matches', { amountPaise })} />;
  }
  const difference = describeCashDifference(t, differencePaise);
  return (
    <Notice tone="warning" message={t('dayBooks.close.differs', { amountPaise, difference })} />
  );
}

function ClosingForm({ dayBook }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useClient();
  const { getNow } = useServices();
  const { askConfirmation } = useDialogs();
  const isOwn = useCurrentUser().id === dayBook.employeeId;
  const details = useDayBookDetails(dayBook);
  const { expectedCashPaise } = details;
  const form = useSchemaForm(buildCashCountSchema({ expectedCashPaise, isCountOptional: !isOwn }), {
    noteCounts: NOTE_DENOMINATIONS_PAISE.map(() => 0),
    coinsPaise: 0,
    notes: dayBook.notes ?? '',
  });

  async function closeDayBook(count) {
    const isConfirmed = await askConfirmation({
      title: t('dayBooks.close.confirmTitle'),
      message: isOwn ? t('dayBooks.close.confirmMessage') : t('dayBooks.unsentWarning'),
      confirmLabel: t('dayBooks.close.confirm'),
    });
    if (!isConfirmed) return;
    const payload = { id: dayBook.id, status: 'closed', occurredAt: getNow(), ...count };
    await store.saveItem({ entity: 'dayBook', op: 'update', payload });
    showToast(t('dayBooks.close.done'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('dayBooks.close.title')}
      subtitle={joinDetails(dayBook.routeName, t('format.dayDate', { value: dayBook.date }))}
      form={form}
      submitIcon="lock-outline"
      submitLabel={t('dayBooks.close.title')}
      onSubmit={closeDayBook}
    >
      <DayBookTotals details={details} />
      <CashCountCard
        title={
          isOwn
            ? t('dayBooks.close.countOwn')
            : t('common.optional', { label: t('dayBooks.close.count') })
        }
      />
      <CountResult expectedCashPaise={expectedCashPaise} />
      <BoundField
        name="notes"
        multiline
        label={t('dayBooks.close.notes')}
        maxLength={MAX_NOTE_LENGTH}
      />
    </FormScreen>
  );
}

export default function CloseDayBookScreen({ route: { params } }) {
  return <DayBookLoader dayBookId={params.dayBookId} as={ClosingForm} />;
}
