import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { BottomSheet } from '../../components/BottomSheet.js';
import { ScrollBody } from '../../components/ScrollBody.js';

/** A sheet around `form`. Every way of closing it submits, so nothing typed is lost. */
export function TermsSheet({ title, form, onSubmit, children }) {
  const { t } = useTranslation();
  const submitForm = () => form.handleSubmit(onSubmit)();
  return (
    <BottomSheet title={title} onClose={submitForm}>
      <FormProvider {...form}>
        <ScrollBody>{children}</ScrollBody>
      </FormProvider>
      <ActionBar>
        <AppButton fills mode="filled" label={t('common.done')} onPress={submitForm} />
      </ActionBar>
    </BottomSheet>
  );
}
