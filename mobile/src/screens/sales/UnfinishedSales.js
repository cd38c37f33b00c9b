import { countItems } from '@pheri/domain/saleDrafts/draftItems.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Column, Row } from '../../components/Flex.js';
import { IconAction } from '../../components/IconAction.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { useRecord, useTable } from '../../hooks/storeHooks.js';
import { useToday } from '../../hooks/useToday.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { selectUnfinishedDrafts } from '../../services/getSaleDraftStore.js';
import { DraftKeyContext, useDraft, useDraftActions, useDraftStoreState } from './draftHooks.js';
import { useDiscardConfirmation } from './useDiscardConfirmation.js';

function UnfinishedSaleRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const dayBookTable = useTable('dayBook');
  const confirmDiscard = useDiscardConfirmation();
  const { getDraft, removeDraft } = useDraftActions();
  const customerId = useDraft((draft) => draft.customerId);
  const customer = useRecord('customer', customerId);
  const itemCount = useDraft(countItems);

  function continueSale() {
    const { dayBookId, rebillSaleId } = getDraft();
    const isTodaysDayBook = dayBookTable.getRecord(dayBookId)?.date === today;
    navigation.navigate('NewSale', {
      customerId,
      rebillSaleId,
      dayBookId: isTodaysDayBook ? dayBookId : undefined,
    });
  }

  async function discardSale() {
    if (await confirmDiscard()) removeDraft();
  }

  return (
    <Row gap={0}>
      <Column fills>
        <ListRow
          icon="cart-outline"
          iconTone="warning"
          title={t('sales.draft.unfinished')}
          subtitle={joinDetails(
            customer?.name ?? t('sales.customer.unavailable'),
            t('sales.items', { count: itemCount }),
          )}
          onPress={customer && continueSale}
        />
      </Column>
      <IconAction
        icon="delete-outline"
        tone="muted"
        label={t('sales.draft.discard')}
        onPress={discardSale}
      />
    </Row>
  );
}

/** Offers to continue each sale that was started and not saved. Renders nothing if there is none. */
export function UnfinishedSales() {
  const draftKeys = useDraftStoreState(
    useShallow((state) => Object.keys(selectUnfinishedDrafts(state))),
  );
  return (
    <RowGroup>
      {draftKeys.map((draftKey) => (
        <DraftKeyContext key={draftKey} value={draftKey}>
          <UnfinishedSaleRow />
        </DraftKeyContext>
      ))}
    </RowGroup>
  );
}
