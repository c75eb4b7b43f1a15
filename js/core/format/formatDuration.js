/** Formats whole `seconds` as minutes and seconds, such as "4:05". */
export function formatDuration(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
