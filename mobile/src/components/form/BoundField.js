import { useController } from 'react-hook-form';
import { TextField } from './TextField.js';

/** Connects the field component `as` to the value called `name` in the enclosing form. */
export function BoundField({ name, as: Field = TextField, ...fieldProps }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
