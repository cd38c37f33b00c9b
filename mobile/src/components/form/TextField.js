import { AppText } from '../AppText.js';
import { FieldFrame } from './FieldFrame.js';
import { InputBox, InputText } from './InputBox.js';

/** A labelled text input. `prefix` and `suffix` are short texts; `endAction` is an IconAction. */
export function TextField({
  label,
  hint,
  errorMessage,
  fills,
  prefix,
  suffix,
  endAction,
  value,
  onChange,
  ...inputProps
}) {
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage} fills={fills}>
      <InputBox hasError={Boolean(errorMessage)} hasEndAction={Boolean(endAction)}>
        {Boolean(prefix) && <AppText tone="muted">{prefix}</AppText>}
        <InputText aria-label={label} value={value ?? ''} onChangeText={onChange} {...inputProps} />
        {Boolean(suffix) && <AppText tone="muted">{suffix}</AppText>}
        {endAction}
      </InputBox>
    </FieldFrame>
  );
}
