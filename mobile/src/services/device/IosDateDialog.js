import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Button, useTheme } from 'react-native-paper';

// UIDatePicker shows an out-of-range date as the nearest limit, without reporting a change.
function clampDate(date, minimumDate, maximumDate) {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

/** iOS has no date dialog, so this shows its inline calendar in a modal. */
export function IosDateDialog({
  initialDate,
  minimumDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
}) {
  const { colors, dark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(
    clampDate(initialDate, minimumDate, maximumDate),
  );

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onDismiss} />
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={selectedDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            accentColor={colors.primary}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
          <View style={styles.actions}>
            <Button contentStyle={styles.button} textColor={colors.onSurface} onPress={onDismiss}>
              {cancelLabel}
            </Button>
            <Button
              mode="contained"
              contentStyle={styles.button}
              onPress={() => onConfirm(selectedDate)}
            >
              {confirmLabel}
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { borderRadius: 20, padding: 12 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: 12 },
  button: { minHeight: 48 },
});
