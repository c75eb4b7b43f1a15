const NO_BREAK_SPACE = '\u00a0';
const formatters = new Map();

function getFormatter(languageTag, month) {
  const key = `${languageTag} ${month}`;
  if (!formatters.has(key)) {
    const options = {day: 'numeric', month, year: 'numeric', timeZone: 'UTC'};
    formatters.set(key, new Intl.DateTimeFormat(languageTag, options));
  }
  return formatters.get(key);
}

/**
 * Formats a YYYY-MM-DD `date` for `languageTag`, with no-break spaces so that it stays on one line. The time zone has no
 * effect. `month` is "short" or "long".
 */
export function formatDate(date, languageTag, month = 'short') {
  return getFormatter(languageTag, month)
    .format(new Date(`${date}T12:00:00Z`))
    .replaceAll(' ', NO_BREAK_SPACE);
}
