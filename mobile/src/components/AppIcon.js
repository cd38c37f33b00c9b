import { Icon, useTheme } from 'react-native-paper';

/** A decorative MaterialCommunityIcons glyph. */
export function AppIcon({ name, tone = 'muted', size = 22 }) {
  const { colors } = useTheme();
  return <Icon source={name} color={colors[tone]} size={size} />;
}
