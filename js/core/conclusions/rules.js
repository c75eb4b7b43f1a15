import {compileCondition} from './conditions';
import {compileTemplate} from './templates';

/** Compiles `{when, category, title, text}`, all optional. */
export function compileRule(definition) {
  const condition = compileCondition(definition.when);
  const title = compileTemplate(definition.title);
  const text = compileTemplate(definition.text);
  const quotedFactIds = [...title.factIds, ...text.factIds];
  return {definition, condition, title, text, quotedFactIds, factIds: [...condition.factIds, ...quotedFactIds]};
}

/** Returns the first rule whose condition holds and whose texts quote no n/a value, or null. */
export function findMatchingRule(rules, facts) {
  return rules.find((rule) => rule.condition.test(facts) && rule.quotedFactIds.every(facts.isAvailable)) ?? null;
}

/** Returns the facts that `rules` cannot be decided without: all that they name, except `optionalInputs`. */
export function getRequiredFactIds(rules, optionalInputs = []) {
  const factIds = new Set(rules.flatMap((rule) => rule.factIds));
  return [...factIds].filter((factId) => factId !== 'ageYears' && !optionalInputs.includes(factId));
}

/** Compiles a passage: a text, one rule, or `{rules, optionalInputs}` of which the first match applies. */
export function compilePassage(definition) {
  const ruleDefinitions = typeof definition === 'string' ? [{text: definition}] : (definition.rules ?? [definition]);
  const rules = ruleDefinitions.map(compileRule);
  return {rules, requiredFactIds: getRequiredFactIds(rules, definition.optionalInputs)};
}

/** Returns the text of `passage`, or '' when an input is n/a or no rule matches. */
export function writePassage(passage, facts) {
  const rule = passage.requiredFactIds.every(facts.isAvailable) ? findMatchingRule(passage.rules, facts) : null;
  return rule ? rule.text.fill(facts) : '';
}

/** Joins the texts of the `passages` that apply. */
export function writeParagraph(passages, facts) {
  return passages
    .map((passage) => writePassage(passage, facts))
    .filter(Boolean)
    .join(' ');
}
