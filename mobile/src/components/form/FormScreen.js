import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import { ActionBar } from '../ActionBar.js';
import { AppButton } from '../AppButton.js';
import { ScrollBody } from '../ScrollBody.js';
import { StackScreen } from '../StackScreen.js';

/**
 * A screen that edits a `useSchemaForm` form with BoundFields. `onSubmit(values)` saves and then
 * leaves the screen; if it throws, the reason shows above the button.
 */
export function FormScreen({
  form,
  submitLabel,
  submitIcon = 'check',
  onSubmit,
  onDiscard,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const runUnguarded = useDiscardGuard(isDirty, onDiscard);
  const { submitForm, errorMessage } = useFormSubmit(form, (values) =>
    runUnguarded(() => onSubmit(values)),
  );

  return (
    <FormProvider {...form}>
      <StackScreen {...screenProps}>
        <ScrollBody>{children}</ScrollBody>
        <ActionBar errorMessage={errorMessage}>
          <AppButton
            fills
            mode="filled"
            icon={submitIcon}
            label={submitLabel ?? t('common.save')}
            onPress={submitForm}
          />
        </ActionBar>
      </StackScreen>
    </FormProvider>
  );
}
