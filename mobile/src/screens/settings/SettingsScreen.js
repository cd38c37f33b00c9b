import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { FieldFrame } from '../../components/form/FieldFrame.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { StackScreen } from '../../components/StackScreen.js';
import { usePreferences, useServices } from '../../context/RuntimeContext.js';
import { useCurrentUser } from '../../hooks/storeHooks.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useSyncSummary } from '../../hooks/useSyncSummary.js';
import { LANGUAGES } from '../../locales/i18n.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { useSignOut } from './useSignOut.js';

/** Edits the preference called `name`, which is one of `values`. */
function PreferenceField({ name, values }) {
  const { t } = useTranslation();
  const { savePreferences, ...preferences } = usePreferences();
  const { runAction } = useAsyncAction((value) => savePreferences({ [name]: value }));
  const options = values.map((value) => ({ value, label: t(`settings.${name}.${value}`) }));

  return (
    <FieldFrame label={t(`settings.${name}.label`)}>
      <SegmentedControl options={options} value={preferences[name]} onChange={runAction} />
    </FieldFrame>
  );
}

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const user = useCurrentUser();
  const syncSummary = useSyncSummary();
  const confirmSignOut = useSignOut();

  return (
    <StackScreen title={t('settings.links.Settings')}>
      <ScrollBody>
        <RowGroup>
          <ListRow
            icon="account-outline"
            title={user.name}
            subtitle={joinDetails(t(`common.roles.${user.role}`), user.email)}
          />
          <ListRow
            icon="lock-outline"
            title={t('settings.password.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </RowGroup>
        <FieldGroupCard icon="cellphone" title={t('settings.thisPhone')}>
          <PreferenceField name="language" values={['system', ...LANGUAGES]} />
          <PreferenceField name="theme" values={['system', 'light', 'dark']} />
          <PreferenceField name="paperSize" values={['a4', '58mm']} />
        </FieldGroupCard>
        <RowGroup>
          <ListRow
            icon={syncSummary.icon}
            title={t('settings.sync.title')}
            subtitle={syncSummary.label}
            onPress={() => navigation.navigate('SyncState')}
          />
          <ListRow
            icon="shield-check-outline"
            title={t('settings.permissions')}
            subtitle={t('settings.permissionsHint')}
            onPress={links.openSettings}
          />
        </RowGroup>
        <AppButton icon="logout" tone="error" label={t('auth.signOut')} onPress={confirmSignOut} />
        <AppText variant="caption" tone="muted" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScrollBody>
    </StackScreen>
  );
}
