import dayjs from 'dayjs';

// A calendar date is a string with no time or zone, so it cannot shift when the device changes time zone.
const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const MAX_DAYS_PER_MONTH = 31;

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
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && toCalendarDate(value) === value;
}

/** Returns the fractional age on the image date `takenAt`, or null when either date is unknown. */
export function getAgeYears(birthDate, takenAt) {
  if (!birthDate || !takenAt) {
    return null;
  }
  // dayjs's diff gives the same to within a few days, but doubles the launch time with 1,000 patients.
  const [birthYear, birthMonth, birthDay] = birthDate.split('-').map(Number);
  const [year, month, day] = takenAt.split('-').map(Number);
  return year - birthYear + (month - birthMonth + (day - birthDay) / MAX_DAYS_PER_MONTH) / 12;
}
