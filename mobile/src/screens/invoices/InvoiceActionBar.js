import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { useClient } from '../../context/ClientContext.js';
import { usePreferences, useServices } from '../../context/RuntimeContext.js';
import { useBusiness } from '../../hooks/storeHooks.js';
import { buildInvoiceDocument } from '../../services/documents/buildInvoiceDocument.js';
import { readSignatureUri } from '../../services/documents/readSignatureUri.js';
import { shareDocument } from '../../services/documents/shareDocument.js';

/** Returns to the day book that the sale was made from, which for staff is a tab. */
function returnToDayBook(navigation, dayBookId) {
  const hasDayBookScreen = navigation.getState().routes.some(({ name }) => name === 'DayBook');
  if (hasDayBookScreen) navigation.popTo('DayBook', { dayBookId });
  else navigation.popTo('Tabs', { screen: 'DayBookTab' });
}

/** Share PDF, beside the likeliest next step: the next shop, the delivery or the collection. */
export function InvoiceActionBar({ sale, creditNotes, isNew, nextStep }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { share } = useServices();
  const { mediaStore } = useClient();
  const { paperSize } = usePreferences();
  const business = useBusiness();

  async function shareInvoice() {
    const signatureUri = await readSignatureUri(mediaStore, sale.signatureKey);
    const content = { sale, business, creditNotes, signatureUri, paperSize };
    await shareDocument(share, buildInvoiceDocument(t, content));
  }

  const nextShop = {
    icon: 'arrow-right',
    label: t('invoices.nextShop'),
    onPress: () => returnToDayBook(navigation, sale.dayBookId),
  };
  const mainAction = isNew ? nextShop : nextStep;

  return (
    <ActionBar>
      <AppButton
        fills
        mode={mainAction ? 'outlined' : 'filled'}
        icon="share-variant-outline"
        label={t('documents.sharePdf')}
        onPress={shareInvoice}
      />
      {mainAction && <AppButton fills mode="filled" {...mainAction} />}
    </ActionBar>
  );
}
