import {buildConclusion} from '../conclusions/buildConclusion';
import {writeParagraph, writePassage} from '../conclusions/rules';
import {buildNotes} from './buildNotes';
import {readInputs} from './derivedValues';

function indexByKey(items, key) {
  const itemsByKey = {};
  items.forEach((item) => {
    itemsByKey[item[key]] = item;
  });
  return itemsByKey;
}

const findUnavailableText = (conclusions) => conclusions.find((conclusion) => !conclusion.isAvailable)?.text ?? '';

function countFlags(rows) {
  const flagCounts = {normal: 0, above: 0, below: 0};
  rows.forEach(({flag}) => {
    if (flag in flagCounts) {
      flagCounts[flag] += 1;
    }
  });
  return flagCounts;
}

function buildSummary({summary}, rows, conclusions, facts) {
  const flagCounts = countFlags(rows);
  const title = writePassage(summary.title, facts);
  if (title) {
    return {title, detail: writePassage(summary.detail, facts), flagCounts};
  }
  return {
    title: facts.t('analysis.notEnoughData'),
    detail: findUnavailableText(conclusions).replace(/\.$/, ''),
    flagCounts,
  };
}

function buildAuthorAnalysis({authorAnalysis}, conclusions, facts) {
  const paragraphs = authorAnalysis.paragraphs.map((passages) => writeParagraph(passages, facts)).filter(Boolean);
  if (paragraphs.length === 0) {
    paragraphs.push(facts.t('analysis.noAuthorAnalysis', {reason: findUnavailableText(conclusions)}).trim());
  }
  return {heading: authorAnalysis.heading, paragraphs};
}

function buildSignature({type, title, inputs = [], parameters, build}, facts) {
  const values = readInputs(inputs, facts);
  const data = values === null ? null : build(values, facts, parameters);
  return data === null ? null : {type, title, ...data};
}

/** Returns the results model that the screens and the report show, from the `facts` of one case. */
export function buildAnalysis(system, facts) {
  const groups = system.groups.map(({id, name, isOptional, rows}) => ({
    id,
    name,
    isOptional,
    rows: rows.map((row) => facts.getRow(row.measurementId)),
  }));
  const rows = [].concat(...groups.map((group) => group.rows));
  const conclusions = system.criteria.map((criterion) => buildConclusion(criterion, facts));
  return {
    systemId: system.id,
    summary: buildSummary(system, rows, conclusions, facts),
    notes: buildNotes(system, rows, facts),
    groups,
    rowsById: indexByKey(rows, 'measurementId'),
    conclusions,
    conclusionsById: indexByKey(conclusions, 'id'),
    authorAnalysis: buildAuthorAnalysis(system, conclusions, facts),
    signatures: system.signatures.map((signature) => buildSignature(signature, facts)).filter(Boolean),
  };
}
