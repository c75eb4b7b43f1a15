import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {BottomSheet} from '../components/BottomSheet';
import {PillButton} from '../components/PillButton';
import {fromCalendarDate, toCalendarDate} from '../core/patients/calendarDates';

// Given a maximum and no minimum, the library's Android dialog moves every earlier date to 1 January 1970.
const MINIMUM_DATE = '1900-01-01';

function getPickerDates({value, maximumDate}) {
  return {
    value: fromCalendarDate(value ?? maximumDate),
    minimumDate: fromCalendarDate(MINIMUM_DATE),
    maximumDate: fromCalendarDate(maximumDate),
  };
}

// The library's component reopens the dialog whenever a callback changes, so this opens it once instead.
function AndroidDatePicker(props) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerDates(props),
      mode: 'date',
      startOnYearSelection: !props.value,
      onValueChange: (event, date) => props.onConfirm(toCalendarDate(date)),
      onDismiss: props.onDismiss,
      onError: props.onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosDatePicker(props) {
  const dates = getPickerDates(props);
  const [selectedDate, setSelectedDate] = useState(dates.value);
  return (
    <BottomSheet isVisible title={props.title} onClose={props.onDismiss}>
      <DateTimePicker
        {...dates}
        value={selectedDate}
        mode="date"
        display="spinner"
        themeVariant="light"
        onValueChange={(event, date) => setSelectedDate(date)}
        style={styles.wheels}
      />
      <PillButton label={props.confirmLabel} onPress={() => props.onConfirm(toCalendarDate(selectedDate))} />
    </BottomSheet>
  );
}

/** The platform's date picker, open while it is mounted. `value` (or null) and `maximumDate` are YYYY-MM-DD. */
export function DatePicker(props) {
  return Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
}

const styles = StyleSheet.create({wheels: {alignSelf: 'center'}});
