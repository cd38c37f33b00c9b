import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from 'zustand';
import { ClientProvider } from '../context/ClientContext.js';
import { DialogProvider } from '../context/DialogContext.js';
import { useSessionManager } from '../context/RuntimeContext.js';
import CreateAccountScreen from '../screens/auth/CreateAccountScreen.js';
import CreateBusinessScreen from '../screens/auth/CreateBusinessScreen.js';
import SignInScreen from '../screens/auth/SignInScreen.js';
import StartupScreen from '../screens/auth/StartupScreen.js';
import { SignedInNavigator } from './SignedInNavigator.js';
import { ThemedNavigationContainer } from './ThemedNavigationContainer.js';

const Stack = createNativeStackNavigator();

function SignedOutNavigator() {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}

/** Picks the tree of screens for the sign-in state. */
export function RootNavigator({ navigationRef }) {
  const sessionManager = useSessionManager();
  const { status, user, client, error } = useStore(sessionManager);

  if (status === 'signedOut') return <SignedOutNavigator />;
  if (status === 'needsBusiness') return <CreateBusinessScreen />;
  if (status !== 'signedIn') {
    return <StartupScreen error={error} onRetry={sessionManager.restoreSession} />;
  }
  return (
    <ClientProvider key={user.id} client={client}>
      <DialogProvider>
        <SignedInNavigator navigationRef={navigationRef} />
      </DialogProvider>
    </ClientProvider>
  );
}
