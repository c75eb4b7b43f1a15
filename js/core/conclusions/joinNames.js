/** Joins `names` as in a sentence: "ANB, Wits and Beta". */
export function joinNames(names) {
  return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names[names.length - 1]}`;
}
