import { readItemDetails } from '@pheri/domain/review/readItemDetails.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryRow } from '../../components/EntryRow.js';
import { ListRow } from '../../components/ListRow.js';
import { MediaImage } from '../../components/MediaImage.js';
import { RowGroup } from '../../components/RowGroup.js';
import { useRecordOrFetch } from '../../hooks/remoteHooks.js';
import { useRecord } from '../../hooks/storeHooks.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { ReviewFields } from './ReviewFields.js';
import { ReviewLines } from './ReviewLines.js';

function BalanceAndLimitRow({ customer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: customerId, name, balancePaise, creditLimitPaise } = customer;

  return (
    <ListRow
      icon="storefront-outline"
      title={name}
      subtitle={joinDetails(
        t('review.balance', { balancePaise }),
        creditLimitPaise > 0 && t('customers.limit', { creditLimitPaise }),
      )}
      onPress={() => navigation.navigate('CustomerLedger', { customerId })}
    />
  );
}

/** What was entered: the shop and bill concerned, the lines, other fields, and the images. */
export function ReviewDetails({ entry }) {
  const { t } = useTranslation();
  const details = useMemo(() => readItemDetails(entry.payload), [entry.payload]);
  const isSaleUpdate = entry.entity === 'sale' && entry.op === 'update';
  const { record: sale } = useRecordOrFetch('sale', isSaleUpdate ? entry.recordId : details.saleId);
  const customer = useRecord('customer', entry.customerId ?? entry.recordId);

  return (
    <>
      <RowGroup>
        {customer && <BalanceAndLimitRow customer={customer} />}
        {sale && <EntryRow entity="sale" record={sale} />}
      </RowGroup>
      <ReviewLines title={t('review.items')} lines={details.lines} sale={sale} />
      <ReviewLines
        title={t('returns.refusedAtDelivery')}
        lines={details.refusedLines}
        sale={sale}
      />
      <ReviewFields entry={entry} />
      <MediaImage kind="signature" mediaKey={details.signatureKey} label={t('review.signature')} />
      <MediaImage
        kind="receipt"
        mediaKey={details.receiptPhotoKey ?? details.photoKey}
        label={t('review.photo')}
      />
    </>
  );
}
