const PLACEHOLDER_PATTERN = /\{([^}]+)\}/;

/** Compiles a text with `{factId}` or `{factId:format}` placeholders into `{factIds, fill}`. */
export function compileTemplate(text = '') {
  if (!text.includes('{')) {
    return {factIds: [], fill: () => text};
  }
  // Splitting on a capturing group alternates literal text and placeholders.
  const parts = text.split(PLACEHOLDER_PATTERN);
  const placeholders = parts.filter((_, index) => index % 2 === 1).map((placeholder) => placeholder.split(':'));
  const fill = (facts) =>
    placeholders.reduce(
      (result, [factId, format], index) => result + facts.formatFact(factId, format) + parts[2 * index + 2],
      parts[0],
    );
  return {factIds: placeholders.map(([factId]) => factId), fill};
}
