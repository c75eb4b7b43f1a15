import {useState} from 'react';
import {Button, Dialog, Portal} from 'react-native-paper';

/** Stands in for the platform's date picker with the browser's date input. */
export function FakeDatePicker({value, maximumDate, title, confirmLabel, cancelLabel, onConfirm, onDismiss}) {
  const [selection, setSelection] = useState({date: value ?? '', isValid: Boolean(value)});
  const handleChange = ({target}) => setSelection({date: target.value, isValid: target.validity.valid});

  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog} testID="datePicker">
        <Dialog.Title>{title}</Dialog.Title>
        <Dialog.Content>
          <input
            type="date"
            required
            aria-label={title}
            data-testid="datePickerInput"
            value={selection.date}
            max={maximumDate}
            onChange={handleChange}
            style={styles.input}
          />
        </Dialog.Content>
        <Dialog.Actions>
          <Button onPress={onDismiss}>{cancelLabel}</Button>
          <Button disabled={!selection.isValid} onPress={() => onConfirm(selection.date)} testID="datePickerConfirm">
            {confirmLabel}
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = {
  dialog: {alignSelf: 'center', width: 300, backgroundColor: 'white'},
  input: {height: 48, padding: '0 12px', border: '1px solid #767676', borderRadius: 8, font: '17px system-ui'},
};
