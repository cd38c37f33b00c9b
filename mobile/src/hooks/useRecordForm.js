import { useState } from 'react';
import { useNewId } from './useNewId.js';
import { useSchemaForm } from './useSchemaForm.js';

/**
 * Returns a `form` over the fields named in `emptyValues`, filled from `record` if there is one, and
 * `buildIntent(values)`, which gives the create or update to save. An update carries only the fields
 * that the user changed, so it does not undo what someone else changed meanwhile.
 */
export function useRecordForm(entity, schema, record, emptyValues) {
  const newId = useNewId();
  const [initialValues] = useState(() => {
    if (!record) return { id: newId, ...emptyValues };
    return Object.fromEntries(
      ['id', ...Object.keys(emptyValues)].map((name) => [name, record[name]]),
    );
  });
  const form = useSchemaForm(schema, initialValues);

  function buildIntent(values) {
    if (initialValues.id === newId) return { entity, op: 'create', payload: values };
    const isChanged = ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(initialValues[name]);
    const changedFields = Object.fromEntries(Object.entries(values).filter(isChanged));
    return { entity, op: 'update', payload: { id: values.id, ...changedFields } };
  }

  return { form, buildIntent };
}
