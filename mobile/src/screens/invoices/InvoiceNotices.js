import { hasPendingNumber } from '@pheri/domain/business/documentNumbers.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { Notice } from '../../components/Notice.js';

export function InvoiceNotices({ sale, reviews, isChangeWaiting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cancelledDate, cancelReason } = sale;

  return (
    <>
      {sale.status === 'cancelled' && (
        <Notice
          tone="error"
          icon="cancel"
          message={t('invoices.cancelledNotice', { cancelledDate, cancelReason })}
        />
      )}
      {hasPendingNumber(sale) && (
        <Notice icon="cloud-upload-outline" message={t('invoices.pendingNumber')} />
      )}
      {isChangeWaiting && (
        <Notice icon="cloud-upload-outline" message={t('invoices.pendingChange')} />
      )}
      {reviews.map(({ id, kind }) => (
        <Notice key={id} tone="warning" message={t(`invoices.review.${kind}`)}>
          <AppButton
            mode="text"
            label={t('invoices.review.view')}
            onPress={() => navigation.navigate('NeedsReview', { reviewItemId: id })}
          />
        </Notice>
      ))}
    </>
  );
}
