import { countItems } from '@pheri/domain/saleDrafts/draftItems.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Flex.js';
import { IconAction } from '../../components/IconAction.js';
import { BillTermsSheet } from './BillTermsSheet.js';
import { useDraft, useDraftActions } from './draftHooks.js';
import { useDiscardConfirmation } from './useDiscardConfirmation.js';

export function SaleHeaderActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const { removeDraft } = useDraftActions();
  const hasItems = useDraft((draft) => countItems(draft) > 0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function discardDraft() {
    if (!(await confirmDiscard())) return;
    navigation.goBack();
    removeDraft();
  }

  return (
    <Row gap={0}>
      {hasItems && (
        <IconAction icon="delete-outline" label={t('sales.draft.discard')} onPress={discardDraft} />
      )}
      <IconAction
        icon="sale-outline"
        label={t('sales.terms.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <BillTermsSheet onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}
