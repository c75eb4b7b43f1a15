import {useMemo} from 'react';
import {formatDate} from '../core/format/formatDate';
import {formatNumber, formatQuantity} from '../core/format/formatNumber';
import {toCalendarDate} from '../core/patients/calendarDates';
import {useServices} from './useServices';

/** Returns the number and date formatters bound to the device's locale. */
export function useFormat() {
  const {decimalSeparator, languageTag} = useServices().locale;
  return useMemo(
    () => ({
      decimalSeparator,
      formatNumber: (value, options) => formatNumber(value, {decimalSeparator, ...options}),
      formatQuantity: (value, unit, options) => formatQuantity(value, unit, {decimalSeparator, ...options}),
      formatDate: (date, month) => formatDate(date, languageTag, month),
      formatTimestamp: (timestamp, month) => formatDate(toCalendarDate(timestamp), languageTag, month),
    }),
    [decimalSeparator, languageTag],
  );
}
