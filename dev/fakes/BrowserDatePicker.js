import { useState } from 'react';
import { Button, Dialog, Portal } from 'react-native-paper';

const INPUT_STYLE = { padding: 12, fontSize: 18 };

export default function BrowserDatePicker({ value, onConfirm, onDismiss }) {
  const [date, setDate] = useState(value ?? '');

  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss}>
        <Dialog.Content>
          <input
            type="date"
            aria-label="Date picker"
            value={date}
            onChange={(event) => setDate(event.target.value)}
            style={INPUT_STYLE}
          />
        </Dialog.Content>
        <Dialog.Actions>
          <Button onPress={() => onDismiss()}>Cancel</Button>
          <Button disabled={!date} onPress={() => onConfirm(date)}>
            Done
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}
