import { get, set, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeIssue } from '../locales/describeIssue.js';

/** Returns a react-hook-form that validates with a domain `schema`, in the user's language. */
export function useSchemaForm(schema, defaultValues) {
  const { t } = useTranslation();

  function resolveValues(values) {
    const result = schema.safeParse(values, { reportInput: true });
    if (result.success) return { values: result.data, errors: {} };

    const errors = {};
    for (const issue of result.error.issues) {
      const name = issue.path.join('.') || 'form';
      if (!get(errors, name)) {
        set(errors, name, { type: issue.code, message: describeIssue(t, issue) });
      }
    }
    return { values: {}, errors };
  }

  return useForm({ defaultValues, resolver: resolveValues });
}
