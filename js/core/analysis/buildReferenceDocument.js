import {formatNumber, getUnitSuffix, localizeDecimals} from '../format/formatNumber';
import {formatFigure, formatNorm} from '../norms/formatNorm';
import {isFloatingNorm, scaleToTrueSize} from '../norms/normFigures';
import {formatEnlargement} from '../norms/resolveNorm';

const SECTION_IDS = ['history', 'purpose', 'interpretation', 'limits'];

/** The keys of a table by another measurement are enlarged too, so each is followed by its true size. */
function describeKeys({byAge, table, enlargement}, system, {decimalSeparator, t}) {
  if (byAge) {
    return {name: t('analysis.reference.age'), format: ({age}) => formatFigure(age, decimalSeparator)};
  }
  const {shortName} = system.factsById.get(table.input).definition;
  if (enlargement === 1) {
    return {name: shortName, format: ({at}) => formatFigure(at, decimalSeparator)};
  }
  return {
    name: t('analysis.reference.trueSizeKey', {name: shortName}),
    format: ({at}) => `${formatFigure(at, decimalSeparator)} (${formatNumber(at / enlargement, {decimalSeparator})})`,
  };
}

function buildTable(variant, system, options) {
  const {t} = options;
  const entries = variant.byAge ?? variant.table?.rows;
  if (!entries) {
    return null;
  }
  const keys = describeKeys(variant, system, options);
  const isScaled = variant.enlargement !== 1;
  // The unit stands once in the heading, which keeps each cell on one line on a narrow screen.
  const formatCell = (figures) => formatNorm(figures, undefined, options);
  const formatEntry = (entry) => {
    const figures = {...variant, ...entry};
    const cells = [keys.format(entry), formatCell(figures)];
    return isScaled ? [...cells, formatCell(scaleToTrueSize(figures, variant))] : cells;
  };
  const valueNames = isScaled
    ? [t('analysis.reference.published'), t('analysis.reference.trueSize')]
    : [t('analysis.reference.norm')];
  const unitText = getUnitSuffix(variant.unit).trim();
  const columns = [keys.name, ...valueNames.map((name) => (unitText ? `${name} (${unitText})` : name))];
  return {columns, rows: entries.map(formatEntry)};
}

function describePatients({label, perYear, growth}, t) {
  if (perYear === undefined) {
    return label ?? t('analysis.reference.allPatients');
  }
  const age = growth.baseAge;
  return label ? t('analysis.reference.patientsAtAge', {patients: label, age}) : t('analysis.reference.atAge', {age});
}

function describeYearlyChange({perYear, growth, sex, unit}, {decimalSeparator, t}) {
  const options = {fractionDigits: 2, trimsZeros: true, hasPlusSign: true, decimalSeparator};
  const change = formatNumber(perYear, options) + getUnitSuffix(unit);
  const {F, M} = growth.stopAge;
  return sex === undefined && F !== M
    ? t('analysis.reference.yearlyChangeBySex', {change, femaleAge: F, maleAge: M})
    : t('analysis.reference.yearlyChange', {change, age: growth.stopAge[sex ?? 'F']});
}

function describeVariant(variant, system, options) {
  const {decimalSeparator, t} = options;
  const table = buildTable(variant, system, options);
  const text = table || isFloatingNorm(variant) ? null : formatNorm(variant, variant.unit, options);
  const isScaled = variant.enlargement !== 1 && (text !== null || table !== null);
  const sentences = [
    variant.perYear !== undefined && describeYearlyChange(variant, options),
    isScaled && t('analysis.reference.enlargement', {percentage: formatEnlargement(variant, decimalSeparator)}),
    localizeDecimals(variant.note, decimalSeparator),
  ];
  return {
    label: describePatients(variant, t),
    text,
    scaledText: isScaled && text ? formatNorm(scaleToTrueSize(variant, variant), variant.unit, options) : null,
    isFloating: isFloatingNorm(variant),
    isIndicative: variant.isIndicative === true,
    sourceText: variant.sourceText,
    note: sentences.filter(Boolean).join(' ') || null,
    table,
  };
}

/** Returns the reference document of `system`. Its figures come from the norms that the results use. */
export function buildReferenceDocument(system, {decimalSeparator = '.', t}) {
  const {reference} = system;
  const localizeText = (text) => localizeDecimals(text, decimalSeparator);
  const describeRow = ({norms, meaning, fractionDigits, ...row}) => ({
    ...row,
    definition: localizeText(row.definition),
    note: localizeText(row.note),
    norms: norms.map((variant) => describeVariant(variant, system, {decimalSeparator, t})),
  });
  return {
    systemId: system.id,
    name: system.name,
    author: system.author,
    year: system.year,
    pointCount: system.requiredLandmarkCodes.length,
    intro: localizeText(reference.intro),
    population: localizeText(reference.population),
    sections: SECTION_IDS.filter((id) => reference[id]).map((id) => ({
      id,
      paragraphs: reference[id].map(localizeText),
    })),
    groups: system.groups.map(({id, name, isOptional, rows}) => ({
      id,
      name,
      isOptional,
      measurements: rows.map(describeRow),
    })),
    sources: Object.entries(reference.sources).map(([id, {label, citation, url = null}]) => ({
      id,
      label,
      citation,
      url,
    })),
  };
}
