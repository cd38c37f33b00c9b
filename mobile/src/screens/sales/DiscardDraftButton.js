import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { useDraftActions } from './draftHooks.js';
import { useDiscardConfirmation } from './useDiscardConfirmation.js';

export function DiscardDraftButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const { removeDraft } = useDraftActions();

  async function discardDraft() {
    if (!(await confirmDiscard())) return;
    navigation.goBack();
    removeDraft();
  }

  return (
    <AppButton
      mode="text"
      tone="error"
      icon="delete-outline"
      label={t('sales.draft.discard')}
      onPress={discardDraft}
    />
  );
}
