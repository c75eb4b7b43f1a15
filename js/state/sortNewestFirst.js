/** Returns a copy of `items` in descending order of the ISO timestamp in `fieldName`. A tie puts the later item first. */
export function sortNewestFirst(items, fieldName) {
  // ISO timestamps sort by code unit. localeCompare would call the platform's collator for every comparison.
  return [...items].reverse().sort((a, b) => Number(a[fieldName] < b[fieldName]) - Number(a[fieldName] > b[fieldName]));
}
