import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../locales/describeError.js';

/**
 * Returns `submitForm()`, which validates `form` and calls `onSubmit(values)`, and `errorMessage`,
 * which says why the last attempt failed. The form keeps what was typed.
 */
export function useFormSubmit(form, onSubmit) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const [submitError, setSubmitError] = useState(null);

  async function submitForm() {
    setSubmitError(null);
    try {
      await form.handleSubmit((values) => onSubmit(values))();
    } catch (error) {
      setSubmitError(error);
    }
  }

  if (Object.keys(errors).length > 0) {
    return { submitForm, errorMessage: t('validation.checkFields') };
  }
  return { submitForm, errorMessage: submitError && describeError(t, submitError) };
}
