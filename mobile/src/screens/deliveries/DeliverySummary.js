import { canAddCollection } from '@pheri/domain/dayBooks/dayBookAccess.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { EmptyState } from '../../components/EmptyState.js';
import { EntryRow } from '../../components/EntryRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { useCurrentUser, useRecordsBy } from '../../hooks/storeHooks.js';
import { useEntryDayBook } from '../../hooks/useEntryDayBook.js';

/** A delivered order with its credit notes, and the offer to collect what the customer owes. */
export function DeliverySummary({ sale, customer: { name, balancePaise } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const dayBook = useEntryDayBook();
  const creditNotes = useRecordsBy('creditNote', 'saleId', sale.id);
  const canCollect = balancePaise > 0 && canAddCollection(user, dayBook);

  return (
    <>
      <ScrollBody>
        <EmptyState
          icon="truck-check-outline"
          title={t('deliveries.delivered')}
          message={
            balancePaise > 0
              ? t('deliveries.owes', { name, balancePaise })
              : t('deliveries.owesNothing', { name })
          }
        />
        <RowGroup>
          <EntryRow entity="sale" record={sale} />
          {creditNotes.map((creditNote) => (
            <EntryRow key={creditNote.id} entity="creditNote" record={creditNote} />
          ))}
        </RowGroup>
      </ScrollBody>
      <ActionBar>
        <AppButton
          fills
          mode={canCollect ? 'outlined' : 'filled'}
          label={t('common.done')}
          onPress={() => navigation.goBack()}
        />
        {canCollect && (
          <AppButton
            fills
            mode="filled"
            label={t('deliveries.collect')}
            onPress={() => navigation.replace('NewCollection', { customerId: sale.customerId })}
          />
        )}
      </ActionBar>
    </>
  );
}
