import {compileCondition} from './conditions';
import {compileTemplate} from './templates';

function compileRule(definition, isOptional) {
  const condition = compileCondition(definition.when);
  const title = compileTemplate(definition.title);
  const text = compileTemplate(definition.text);
  const quotedFactIds = [...title.factIds, ...text.factIds];
  const factIds = [...condition.factIds, ...quotedFactIds];
  return {definition, condition, title, text, factIds, optionalQuotedFactIds: quotedFactIds.filter(isOptional)};
}

/**
 * Compiles `definitions`, each `{when, category, title, text}`, into `{rules, requiredFactIds}`. Every fact that the
 * rules name is required, except `optionalInputs` and the age.
 */
export function compileRuleSet(definitions, optionalInputs = []) {
  const isOptional = (factId) => factId === 'ageYears' || optionalInputs.includes(factId);
  const rules = definitions.map((definition) => compileRule(definition, isOptional));
  const factIds = new Set(rules.flatMap((rule) => rule.factIds));
  return {rules, requiredFactIds: [...factIds].filter((factId) => !isOptional(factId))};
}

/** Returns the first rule whose condition holds and whose texts quote no n/a value. Returns null if an input is n/a. */
export function findMatchingRule({rules, requiredFactIds}, facts) {
  if (!requiredFactIds.every(facts.isAvailable)) {
    return null;
  }
  for (let index = 0; index < rules.length; index += 1) {
    const rule = rules[index];
    if (rule.condition.testCondition(facts) && rule.optionalQuotedFactIds.every(facts.isAvailable)) {
      return rule;
    }
  }
  return null;
}

/** Compiles a passage: a text, one rule, or `{rules, optionalInputs}` of which the first match applies. */
export function compilePassage(definition) {
  const ruleDefinitions = typeof definition === 'string' ? [{text: definition}] : (definition.rules ?? [definition]);
  return compileRuleSet(ruleDefinitions, definition.optionalInputs);
}

/** Returns the text of `passage`, or '' when an input is n/a or no rule matches. */
export function writePassage(passage, facts) {
  return findMatchingRule(passage, facts)?.text.fillTemplate(facts) ?? '';
}

/** Returns `openingText` followed by the texts of the `passages` that apply. */
export function writeParagraph(passages, facts, openingText = '') {
  let paragraph = openingText;
  for (let index = 0; index < passages.length; index += 1) {
    const text = writePassage(passages[index], facts);
    paragraph += paragraph && text ? ` ${text}` : text;
  }
  return paragraph;
}
