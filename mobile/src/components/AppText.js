import { Text } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TEXT_VARIANTS } from '../constants/theme.js';

export function AppText({ variant = 'body', tone = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      style={[TEXT_VARIANTS[variant], { color: colors[tone], textAlign: align }, style]}
      {...textProps}
    />
  );
}
