import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import { ActionBar } from '../ActionBar.js';
import { AppButton } from '../AppButton.js';
import { BottomSheet } from '../BottomSheet.js';
import { ScrollBody } from '../ScrollBody.js';

/**
 * Like FormScreen, for a form of one or two fields. `onSubmit(values)` saves and closes the sheet.
 * It asks before closing with typed input, unless its caller `keepsInputOnClose`.
 */
export function FormSheet({
  title,
  form,
  submitLabel,
  keepsInputOnClose,
  onSubmit,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const { submitForm, errorMessage } = useFormSubmit(form, onSubmit);

  return (
    <FormProvider {...form}>
      <BottomSheet title={title} hasUnsavedInput={isDirty && !keepsInputOnClose} onClose={onClose}>
        <ScrollBody>{children}</ScrollBody>
        <ActionBar errorMessage={errorMessage}>
          <AppButton
            fills
            mode="filled"
            icon="check"
            label={submitLabel ?? t('common.save')}
            onPress={submitForm}
          />
        </ActionBar>
      </BottomSheet>
    </FormProvider>
  );
}
