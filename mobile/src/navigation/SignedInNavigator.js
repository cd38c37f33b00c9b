import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useClient } from '../context/ClientContext.js';
import { useStoreState, useSyncStatus } from '../hooks/storeHooks.js';
import StartupScreen from '../screens/auth/StartupScreen.js';
import { PushListener } from '../screens/notifications/PushListener.js';
import { RejectionBanner } from '../screens/review/RejectionBanner.js';
import { STACK_SCREENS } from './stackScreens.js';
import { TabNavigator } from './TabNavigator.js';
import { ThemedNavigationContainer } from './ThemedNavigationContainer.js';

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back by default, which competes with drawing a signature.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function FirstDownload() {
  const { t } = useTranslation();
  const { syncEngine } = useClient();
  const error = useSyncStatus((status) => status.lastError);
  return (
    <StartupScreen message={t('sync.firstDownload')} error={error} onRetry={syncEngine.runSync} />
  );
}

export function SignedInNavigator({ navigationRef }) {
  const hasCache = useStoreState((state) => state.cursor !== null);
  if (!hasCache) return <FirstDownload />;

  return (
    <ThemedNavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(STACK_SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <RejectionBanner />
      <PushListener />
    </ThemedNavigationContainer>
  );
}
