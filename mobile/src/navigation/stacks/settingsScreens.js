import BusinessSettingsScreen from '../../screens/settings/BusinessSettingsScreen.js';
import ChangePasswordScreen from '../../screens/settings/ChangePasswordScreen.js';
import SettingsScreen from '../../screens/settings/SettingsScreen.js';
import SyncStateScreen from '../../screens/settings/SyncStateScreen.js';

export const SETTINGS_SCREENS = {
  Settings: SettingsScreen,
  ChangePassword: ChangePasswordScreen,
  SyncState: SyncStateScreen,
  BusinessSettings: BusinessSettingsScreen,
};
