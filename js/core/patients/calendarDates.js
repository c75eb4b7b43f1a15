import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

// A calendar date is a string with no time or zone, so it cannot shift when the device changes time zone.
const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the day on which `date` falls in the device's time zone. */
export function toCalendarDate(date) {
  return dayjs(date).format(CALENDAR_DATE_FORMAT);
}

/** Returns local noon of `calendarDate`, which exists on every day, unlike midnight at a daylight saving change. */
export function fromCalendarDate(calendarDate) {
  return dayjs(calendarDate).hour(12).toDate();
}

export function getToday() {
  return toCalendarDate(new Date());
}

export function isCalendarDate(value) {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && dayjs.utc(value).format(CALENDAR_DATE_FORMAT) === value;
}

/** Returns the fractional age on the image date `takenAt`, or null when either date is unknown. */
export function getAgeYears(birthDate, takenAt) {
  if (!birthDate || !takenAt) {
    return null;
  }
  return dayjs.utc(takenAt).diff(dayjs.utc(birthDate), 'year', true);
}
