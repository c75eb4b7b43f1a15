/** Returns `text` for use inside a sentence. A first word that is an abbreviation, such as "ANB" or "Y-axis", is kept. */
export function lowerFirstWord(text) {
  return /^[A-Z][a-z ]/.test(text) ? text[0].toLowerCase() + text.slice(1) : text;
}
