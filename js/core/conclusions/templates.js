import {localizeDecimals} from '../format/formatNumber';

const PLACEHOLDER_PATTERN = /\{([^}]+)\}/;

/** Compiles a text with `{factId}` or `{factId:format}` placeholders into `{factIds, fillTemplate}`. */
export function compileTemplate(text = '') {
  if (!text.includes('{')) {
    return {factIds: [], fillTemplate: (facts) => localizeDecimals(text, facts.decimalSeparator)};
  }
  // Splitting on a capturing group alternates literal text and placeholders.
  const parts = text.split(PLACEHOLDER_PATTERN);
  const placeholders = [];
  for (let index = 1; index < parts.length; index += 2) {
    const [factId, format] = parts[index].split(':');
    placeholders.push({factId, format, followingText: parts[index + 1]});
  }
  const fillTemplate = (facts) => {
    const filledText = placeholders.reduce(
      (result, {factId, format, followingText}) => result + facts.formatFact(factId, format) + followingText,
      parts[0],
    );
    return localizeDecimals(filledText, facts.decimalSeparator);
  };
  return {factIds: placeholders.map(({factId}) => factId), fillTemplate};
}
