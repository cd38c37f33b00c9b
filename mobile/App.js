import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/CrashBoundary.js';
import { ToastHost } from './src/components/ToastHost.js';
import { AppearanceProvider } from './src/context/AppearanceProvider.js';
import { RuntimeContext } from './src/context/RuntimeContext.js';
import { i18n } from './src/locales/i18n.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { getRuntime } from './src/services/getRuntime.js';

/**
 * `services` holds everything that touches the device; see `createDeviceServices`. The optional
 * `navigationRef` receives the signed-in navigation container.
 */
export default function App({ services, navigationRef }) {
  const runtime = getRuntime(services);

  useEffect(() => {
    runtime.startRuntime();
  }, [runtime]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <I18nextProvider i18n={i18n}>
            <AppearanceProvider>
              <CrashBoundary>
                <RootNavigator navigationRef={navigationRef} />
              </CrashBoundary>
              <ToastHost />
            </AppearanceProvider>
          </I18nextProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
