import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme.js';
import { usePreferences } from './RuntimeContext.js';

export function AppearanceProvider({ children }) {
  const systemScheme = useColorScheme();
  const { theme } = usePreferences();
  const scheme = theme === 'system' ? systemScheme : theme;

  return (
    <PaperProvider theme={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</PaperProvider>
  );
}
