import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionBar } from './ActionBar.js';
import { AppButton } from './AppButton.js';

/** The ActionBar that shares a document. A document that was just saved, `isNew`, also gets Done. */
export function ShareActionBar({ label, isNew, onShare }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ActionBar>
      <AppButton
        fills
        mode={isNew ? 'outlined' : 'filled'}
        icon="share-variant-outline"
        label={label}
        onPress={onShare}
      />
      {isNew && (
        <AppButton
          fills
          mode="filled"
          icon="check"
          label={t('common.done')}
          onPress={() => navigation.goBack()}
        />
      )}
    </ActionBar>
  );
}
