import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';

/** Opens Android's date dialog once: opening it on each render would reset the user's selection. */
export function AndroidDateDialog(props) {
  const latestProps = useRef(props);

  useEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    const { initialDate, minimumDate, maximumDate, confirmLabel, cancelLabel } =
      latestProps.current;
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      minimumDate,
      maximumDate,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => latestProps.current.onConfirm(date),
      onDismiss: () => latestProps.current.onDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
