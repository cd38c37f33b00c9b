import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

export function ThemedNavigationContainer({ ref, children }) {
  const { colors, dark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: colors.brand,
        background: colors.page,
        card: colors.inputFill,
        text: colors.text,
        border: colors.divider,
        notification: colors.error,
      },
    }),
    [colors, dark],
  );

  return (
    <NavigationContainer ref={ref} theme={theme}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {children}
    </NavigationContainer>
  );
}
