/** Joins `names` as in a sentence: "ANB, Wits and Beta". */
export function joinNames(names, t) {
  return names.length < 2
    ? names.join('')
    : t('analysis.list', {others: names.slice(0, -1).join(', '), last: names[names.length - 1]});
}
