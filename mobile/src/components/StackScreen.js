import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { Column, Row } from './Flex.js';
import { IconAction } from './IconAction.js';

/**
 * The frame of a screen above the tabs: a bar with Back, then `children`, which are a ScrollBody or
 * RecordList and optionally an ActionBar. They stay clear of the keyboard and the system bars.
 */
export function StackScreen({ title, subtitle, actions, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <View style={[styles.filling, { backgroundColor: colors.page, paddingBottom: insets.bottom }]}>
      {/* Android draws edge to edge and does not resize the window, so it needs the padding too. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.filling, { paddingTop: insets.top }]}>
        <Row gap={SPACING.tiny} style={[styles.bar, { borderBottomColor: colors.divider }]}>
          <IconAction
            icon="arrow-left"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          <Column fills gap={0}>
            <AppText variant="title" role="heading" numberOfLines={1}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="caption" tone="muted" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </Column>
          {actions}
        </Row>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  bar: {
    minHeight: 60,
    paddingLeft: SPACING.tiny,
    paddingRight: SPACING.small,
    paddingVertical: SPACING.tiny,
    borderBottomWidth: 1,
  },
});
