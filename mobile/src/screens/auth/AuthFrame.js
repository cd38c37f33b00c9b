import { StatusBar } from 'expo-status-bar';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../../../assets/logo.png';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { Column } from '../../components/Flex.js';
import { Notice } from '../../components/Notice.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';

/** The brand block and form that Sign in, Create account and Create business share. */
export function AuthFrame({ title, description, form, submitLabel, onSubmit, footer, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { submitForm, errorMessage } = useFormSubmit(form, onSubmit);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.brandFill, paddingTop: insets.top }]}
    >
      <StatusBar style="light" />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <Image source={logo} style={styles.logo} />
          <AppText variant="display" tone="onBrand">
            {t('auth.appName')}
          </AppText>
          <AppText tone="onBrand" align="center">
            {t('auth.tagline')}
          </AppText>
        </View>
        <Column
          style={[
            styles.sheet,
            { backgroundColor: colors.page, paddingBottom: insets.bottom + SPACING.gutter },
          ]}
        >
          <AppText variant="figure" role="heading">
            {title}
          </AppText>
          {Boolean(description) && <AppText tone="muted">{description}</AppText>}
          <FormProvider {...form}>{children}</FormProvider>
          {Boolean(errorMessage) && <Notice tone="error" message={errorMessage} />}
          <AppButton mode="filled" label={submitLabel} onPress={submitForm} />
          {footer}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    padding: SPACING.section,
  },
  logo: { width: 80, height: 80 },
  sheet: {
    padding: SPACING.section,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
