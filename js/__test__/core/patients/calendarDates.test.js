import {execFileSync} from 'node:child_process';
import {getAgeYears} from '../../../core/patients/calendarDates';

// Jest fixes the time zone of its own process at start-up.
function evaluateInTimeZone(timeZone, expression) {
  const script = `const dates = require('./js/core/patients/calendarDates'); JSON.stringify(${expression})`;
  const options = {env: {...process.env, TZ: timeZone}, encoding: 'utf8'};
  return JSON.parse(execFileSync(process.execPath, ['-r', './scripts/registerBabel.js', '-p', script], options));
}

it('stores the local day of a date chosen at 00:30 in UTC+5:30', () => {
  const expression = "dates.toCalendarDate(new Date('2010-05-17T00:30:00+05:30'))";
  expect(evaluateInTimeZone('Asia/Kolkata', expression)).toBe('2010-05-17');
});

it('reopens the same day and age in UTC-8', () => {
  const expression = "[dates.fromCalendarDate('2010-05-17').getDate(), dates.getAgeYears('2010-05-17', '2022-05-17')]";
  expect(evaluateInTimeZone('America/Los_Angeles', expression)).toEqual([17, 12]);
});

it('counts a year only from the birthday', () => {
  expect(Math.floor(getAgeYears('2010-05-17', '2022-05-16'))).toBe(11);
});

it('returns a fractional age', () => {
  expect(getAgeYears('2010-05-17', '2022-11-17')).toBe(12.5);
});

it.each([
  [null, '2022-05-17'],
  ['2010-05-17', null],
])('has no age, rather than zero, for birth date %s and image date %s', (birthDate, takenAt) => {
  expect(getAgeYears(birthDate, takenAt)).toBeNull();
});
