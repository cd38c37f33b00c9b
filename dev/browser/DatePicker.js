import { useRef } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { Button, useTheme } from 'react-native-paper';

const INPUT_STYLE = { font: '18px system-ui', padding: 12, borderRadius: 10, border: '1px solid' };

export function DatePicker(props) {
  const { colors, dark } = useTheme();
  const inputRef = useRef(null);

  function confirmDate() {
    if (inputRef.current.reportValidity()) props.onConfirm(inputRef.current.value);
  }

  return (
    <Modal transparent onRequestClose={props.onDismiss}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <input
            ref={inputRef}
            type="date"
            required
            defaultValue={props.value}
            min={props.minimumDate}
            max={props.maximumDate}
            style={{ ...INPUT_STYLE, colorScheme: dark ? 'dark' : 'light' }}
          />
          <Button mode="contained" onPress={confirmDate}>
            {props.confirmLabel}
          </Button>
          <Button textColor={colors.onSurface} onPress={props.onDismiss}>
            {props.cancelLabel}
          </Button>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 32 },
  dialog: { borderRadius: 20, padding: 16, gap: 12 },
});
