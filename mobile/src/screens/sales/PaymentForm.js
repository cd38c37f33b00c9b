import { getValidSignatureKey } from '@pheri/domain/saleDrafts/buildSaleIntents.js';
import { calculatePayment, listPaymentIssues } from '@pheri/domain/saleDrafts/calculatePayment.js';
import { priceDraft } from '@pheri/domain/saleDrafts/priceDraft.js';
import { assertValidTotals } from '@pheri/domain/sales/saleChecks.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { Notice } from '../../components/Notice.js';
import { PhotoField } from '../../components/PhotoField.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { SignaturePad } from '../../components/SignaturePad.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { describeError } from '../../locales/describeError.js';
import { BalanceAfterSale } from './BalanceAfterSale.js';
import { BillTermsAction } from './BillTermsAction.js';
import { BillTotals } from './BillTotals.js';
import { useDraftActions } from './draftHooks.js';
import { PaymentFields } from './PaymentFields.js';
import { useHasJustOpened } from './useHasJustOpened.js';
import { useSaleTerms } from './useSaleTerms.js';
import { useSaveSale } from './useSaveSale.js';

export function PaymentForm({ draft, customer, dayBookId }) {
  const { t } = useTranslation();
  const { changeDraft } = useDraftActions();
  const signatureRef = useRef(null);
  const saveSale = useSaveSale(signatureRef);
  const referenceRef = useRef(null);
  const hasJustOpened = useHasJustOpened();
  const [isSigned, setIsSigned] = useState(false);
  const runUnguarded = useDiscardGuard(isSigned);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [saveError, setSaveError] = useState(null);

  // The customer sees and signs for this total, so a later pull must not change it.
  const currentTerms = useSaleTerms(customer).getTerms(draft);
  const [shownTerms] = useState(currentTerms);
  const bill = priceDraft(draft, shownTerms);
  const currentTotalPaise = priceDraft(draft, currentTerms).totalPaise;

  const payment = calculatePayment(draft, Math.max(0, bill.totalPaise), customer);
  const issues = listPaymentIssues(payment);

  async function handleSave() {
    // Save sale appears where the Payment button was, and a double tap on that must not bill.
    if (hasJustOpened()) return;
    setHasSubmitted(true);
    setSaveError(null);
    if (issues[0]?.path[0] === 'reference') referenceRef.current.focus();
    if (issues.length > 0) return;
    try {
      assertValidTotals({ ...bill, paidPaise: payment.paidPaise });
      await runUnguarded(() => saveSale({ draft, bill, payment, dayBookId }));
    } catch (error) {
      setSaveError(error);
    }
  }

  function getErrorMessage() {
    if (hasSubmitted && issues.length > 0) return t('validation.checkFields');
    return saveError && describeError(t, saveError);
  }

  return (
    <StackScreen
      title={t('sales.payment.title')}
      subtitle={customer.name}
      actions={<BillTermsAction />}
    >
      <ScrollBody>
        <BillTotals bill={bill} prepaidPaise={payment.prepaidPaise} note={draft.note} />
        <PaymentFields
          payment={payment}
          reference={draft.paymentReference}
          referenceRef={referenceRef}
          customer={customer}
          issues={issues}
          hasSubmitted={hasSubmitted}
        />
        <BalanceAfterSale payment={payment} customer={customer} />
        {/* A signature is for one total, so a new discount clears the pad. */}
        <SignaturePad key={bill.totalPaise} ref={signatureRef} onSignedChange={setIsSigned} />
        {getValidSignatureKey(draft, bill) && <Notice message={t('sales.payment.signatureKept')} />}
        {currentTotalPaise !== bill.totalPaise && (
          <Notice message={t('sales.payment.pricesChanged', { currentTotalPaise })} />
        )}
        <PhotoField
          value={draft.receiptPhotoKey}
          recoveryId={draft.id}
          onChange={(receiptPhotoKey) => changeDraft({ receiptPhotoKey })}
        />
      </ScrollBody>
      <ActionBar errorMessage={getErrorMessage()}>
        <AppButton
          fills
          mode="filled"
          icon="check"
          label={t('sales.payment.save')}
          onPress={handleSave}
        />
      </ActionBar>
    </StackScreen>
  );
}
