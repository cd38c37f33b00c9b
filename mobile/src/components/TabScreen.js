import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { Column, Row } from './Flex.js';

/**
 * The frame of a tab: a brand block above `children`. `actions` are IconActions with the tone
 * 'onBrand', and `headerContent` goes below the title.
 */
export function TabScreen({ title, subtitle, actions, headerContent, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isFocused}
      style={[styles.screen, { backgroundColor: colors.page }]}
    >
      {isFocused && <StatusBar style="light" />}
      <View
        style={[
          styles.header,
          { backgroundColor: colors.brandFill, paddingTop: insets.top + SPACING.gap },
        ]}
      >
        <Row gap={0}>
          <Column fills gap={0}>
            <AppText variant="display" tone="onBrand" role="heading" numberOfLines={1}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText tone="onBrand" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </Column>
          <Row gap={0} style={styles.actions}>
            {actions}
          </Row>
        </Row>
        {headerContent}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
  actions: { marginRight: -SPACING.small },
});
