import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {BottomSheet} from '../components/BottomSheet';
import {PillButton} from '../components/PillButton';
import {fromCalendarDate, getToday, toCalendarDate} from '../core/patients/calendarDates';

function getPickerDates({value, minimumDate, maximumDate}) {
  return {
    value: fromCalendarDate(value ?? maximumDate ?? getToday()),
    minimumDate: minimumDate ? fromCalendarDate(minimumDate) : undefined,
    maximumDate: maximumDate ? fromCalendarDate(maximumDate) : undefined,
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

/** The platform's date picker, open while it is mounted. All dates are YYYY-MM-DD, and `value` may be null. */
export function DatePicker(props) {
  return Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
}

const styles = StyleSheet.create({wheels: {alignSelf: 'center'}});
