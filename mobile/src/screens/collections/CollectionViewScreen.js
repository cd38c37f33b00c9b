import { formatShortMoney } from '@pheri/domain/common/money.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { CustomerRow } from '../../components/CustomerRow.js';
import { DetailsPanel } from '../../components/DocumentPanels.js';
import { COLLECTION_MODE_ICONS } from '../../components/EntryRow.js';
import { Column } from '../../components/Flex.js';
import { IconCircle } from '../../components/IconCircle.js';
import { MediaImage } from '../../components/MediaImage.js';
import { MissingDocument } from '../../components/MissingDocument.js';
import { Notice } from '../../components/Notice.js';
import { Panel } from '../../components/Panel.js';
import { PendingBadge } from '../../components/PendingBadge.js';
import { RowGroup } from '../../components/RowGroup.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { ShareActionBar } from '../../components/ShareActionBar.js';
import { StackScreen } from '../../components/StackScreen.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { useClient } from '../../context/ClientContext.js';
import { useDialogs } from '../../context/DialogContext.js';
import { usePreferences, useServices } from '../../context/RuntimeContext.js';
import { useRecordOrFetch } from '../../hooks/remoteHooks.js';
import { useBusiness, useCurrentUser, usePendingEntry, useRecord } from '../../hooks/storeHooks.js';
import { buildReceiptDocument } from '../../services/documents/buildReceiptDocument.js';
import { shareDocument } from '../../services/documents/shareDocument.js';
import { useSettledLines } from './useSettledLines.js';

function ReverseButton({ collection }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const { getNow } = useServices();
  const { askReason } = useDialogs();
  const { id, mode, amountPaise, customerName } = collection;
  const isQueued = usePendingEntry(id)?.item.op === 'update';
  const isCheque = mode === 'cheque';

  async function reverseCollection() {
    const reason = await askReason({
      title: t('collections.reverseTitle'),
      message: t('collections.reverseMessage', { amountPaise, customerName }),
      confirmLabel: t('collections.reverse'),
      isDestructive: true,
      suggestions: [
        isCheque && t('collections.bounced'),
        t('collections.wrongAmount'),
        t('collections.wrongShop'),
      ].filter(Boolean),
    });
    if (reason === null) return;
    await store.saveItem({
      entity: 'collection',
      op: 'update',
      payload: { id, status: 'reversed', reason, occurredAt: getNow() },
    });
  }

  if (isQueued) return <Notice message={t('collections.reversalWaiting')} />;
  const label = isCheque ? t('collections.reverseCheque') : t('collections.reverseCollection');
  return (
    <AppButton mode="text" tone="error" icon="undo" label={label} onPress={reverseCollection} />
  );
}

function CollectionDetails({ collection, settledLines }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const customer = useRecord('customer', collection.customerId);
  const author = useRecord('user', collection.createdBy);
  const { mode, reversedDate, reversalReason } = collection;
  const isReversed = collection.status === 'reversed';
  const details = [
    [t(`collections.references.${mode}`), collection.reference],
    [t('collections.recordedBy'), author?.name],
  ];

  return (
    <ScrollBody>
      <Column align="center" gap={6}>
        <IconCircle
          icon={COLLECTION_MODE_ICONS[mode]}
          tone={isReversed ? 'muted' : 'success'}
          size={56}
        />
        <AppText variant="display">{formatShortMoney(collection.amountPaise)}</AppText>
        {!customer && <AppText tone="muted">{collection.customerName}</AppText>}
      </Column>
      {isReversed && (
        <Notice
          tone="error"
          icon="undo"
          message={t('collections.reversedOn', { date: reversedDate, reason: reversalReason })}
        />
      )}
      <RowGroup>{customer && <CustomerRow customer={customer} />}</RowGroup>
      {settledLines.length > 0 && (
        <Panel isTinted gap={6}>
          <AppText variant="label" tone="muted">
            {t('collections.settles')}
          </AppText>
          {settledLines.map((line, index) => (
            <SummaryLine key={index} {...line} />
          ))}
        </Panel>
      )}
      <DetailsPanel details={details} overrides={collection.overrides} />
      <MediaImage kind="receipt" mediaKey={collection.photoKey} label={t('media.photo')} />
      {!isReversed && canManage(user) && <ReverseButton collection={collection} />}
    </ScrollBody>
  );
}

function CollectionView({ collection, isNew }) {
  const { t } = useTranslation();
  const { share } = useServices();
  const { paperSize } = usePreferences();
  const business = useBusiness();
  const settledLines = useSettledLines(collection);
  const shareReceipt = () =>
    shareDocument(
      share,
      buildReceiptDocument(t, { business, collection, settledLines, paperSize }),
    );

  return (
    <StackScreen
      title={t(`entries.collectionTitles.${collection.mode}`)}
      subtitle={t('format.dateAndTime', { value: collection.createdAt })}
      actions={<PendingBadge recordId={collection.id} />}
    >
      <CollectionDetails collection={collection} settledLines={settledLines} />
      <ShareActionBar label={t('collections.shareReceipt')} isNew={isNew} onShare={shareReceipt} />
    </StackScreen>
  );
}

export default function CollectionViewScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { record, query } = useRecordOrFetch('collection', params.collectionId);
  if (!record) {
    return (
      <MissingDocument
        title={t('collections.title')}
        recordId={params.collectionId}
        query={query}
      />
    );
  }
  return <CollectionView collection={record} isNew={params.isNew} />;
}
