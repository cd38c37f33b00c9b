import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme.js';
import { AppIcon } from '../AppIcon.js';
import { AppText } from '../AppText.js';
import { IconAction } from '../IconAction.js';
import { FieldFrame } from './FieldFrame.js';
import { InputBox } from './InputBox.js';

/** A field that shows `text` and opens a chooser. With `onClear`, a chosen value can be removed. */
export function PressableField({
  label,
  hint,
  errorMessage,
  fills,
  text,
  placeholder,
  icon,
  onPress,
  onClear,
}) {
  const { t } = useTranslation();
  const canClear = Boolean(text && onClear);
  const shownText = text || placeholder || t('common.choose');

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage} fills={fills}>
      <InputBox hasError={Boolean(errorMessage)} hasEndAction={canClear}>
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={shownText}
          onPress={handlePress}
          style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
          <AppText tone={text ? 'text' : 'muted'} numberOfLines={2} style={styles.text}>
            {shownText}
          </AppText>
          {!canClear && <AppIcon name={icon} />}
        </Pressable>
        {canClear && (
          <IconAction
            icon="close"
            tone="muted"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  text: { flex: 1 },
});
