import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button, Dialog, Portal, useTheme } from 'react-native-paper';

import { useBusyFlag } from '../hooks/useBusyFlag';

/**
 * Shows the system's date picker while mounted. `value` (optional) and the argument of
 * `onConfirm` are yyyy-MM-dd dates.
 */
export default function DatePicker({ value, onConfirm, onDismiss }) {
  useBusyFlag(true);
  const PlatformPicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
  return (
    <PlatformPicker
      initialDate={value ? parseISO(value) : new Date()}
      onConfirm={(date) => onConfirm(formatISO(date, { representation: 'date' }))}
      onDismiss={() => onDismiss()}
    />
  );
}

// The library's component reopens its dialog, and so resets the selection, whenever a callback
// prop changes. The imperative API opens it once.
function AndroidDatePicker({ initialDate, onConfirm, onDismiss }) {
  const [value] = useState(initialDate);
  const handleValueChange = useEffectEvent((event, date) => onConfirm(date));
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [value]);

  return null;
}

function IosDatePicker({ initialDate, onConfirm, onDismiss }) {
  const theme = useTheme();
  const [date, setDate] = useState(initialDate);

  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <DateTimePicker
          mode="date"
          display="inline"
          value={date}
          onValueChange={(event, selectedDate) => setDate(selectedDate)}
          accentColor={theme.colors.primary}
          themeVariant={theme.dark ? 'dark' : 'light'}
        />
        <Dialog.Actions testID="date-picker-actions" style={styles.actions}>
          <Button contentStyle={styles.action} onPress={onDismiss}>
            Cancel
          </Button>
          <Button contentStyle={styles.action} onPress={() => onConfirm(date)}>
            Done
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', marginHorizontal: 0, paddingHorizontal: 8, borderRadius: 16 },
  // In a dialog of content width, Yoga would expand Paper's `flexGrow: 1` to the screen's height.
  actions: { flexGrow: 0 },
  action: { minHeight: 48 },
});
