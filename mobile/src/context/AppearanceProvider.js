import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme.js';
import { usePreferences, useServices } from './RuntimeContext.js';

export function AppearanceProvider({ children }) {
  const systemScheme = useColorScheme();
  const { theme } = usePreferences();
  const { setNativeTheme } = useServices();
  const scheme = theme === 'system' ? systemScheme : theme;

  // Otherwise pickers, date dialogs and the keyboard keep the phone's theme.
  useEffect(() => {
    setNativeTheme(theme);
  }, [setNativeTheme, theme]);

  return (
    <PaperProvider theme={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</PaperProvider>
  );
}
