import {formatNumber, getUnitSuffix, localizeDecimals} from '../format/formatNumber';
import {formatFigure, formatNorm} from '../norms/formatNorm';
import {isFloatingNorm, scaleToTrueSize} from '../norms/normFigures';
import {formatEnlargement} from '../norms/resolveNorm';

const SECTION_IDS = ['history', 'purpose', 'interpretation', 'limits'];

/** The keys of a table by another measurement are enlarged too, so each is followed by its true size. */
function describeKeys({byAge, table, enlargement}, system, decimalSeparator) {
  if (byAge) {
    return {name: 'Age', format: ({age}) => formatFigure(age, decimalSeparator)};
  }
  const {shortName} = system.factsById.get(table.input).definition;
  if (enlargement === 1) {
    return {name: shortName, format: ({at}) => formatFigure(at, decimalSeparator)};
  }
  return {
    name: `${shortName} (true)`,
    format: ({at}) => `${formatFigure(at, decimalSeparator)} (${formatNumber(at / enlargement, {decimalSeparator})})`,
  };
}

function buildTable(variant, system, decimalSeparator) {
  const entries = variant.byAge ?? variant.table?.rows;
  if (!entries) {
    return null;
  }
  const keys = describeKeys(variant, system, decimalSeparator);
  const isScaled = variant.enlargement !== 1;
  // The unit stands once in the heading, which keeps each cell on one line on a narrow screen.
  const formatCell = (figures) => formatNorm(figures, undefined, decimalSeparator);
  const formatEntry = (entry) => {
    const figures = {...variant, ...entry};
    const cells = [keys.format(entry), formatCell(figures)];
    return isScaled ? [...cells, formatCell(scaleToTrueSize(figures, variant))] : cells;
  };
  const valueNames = isScaled ? ['Published', 'True size'] : ['Norm'];
  const unitText = getUnitSuffix(variant.unit).trim();
  const columns = [keys.name, ...valueNames.map((name) => (unitText ? `${name} (${unitText})` : name))];
  return {columns, rows: entries.map(formatEntry)};
}

function describePatients({label, perYear, growth}) {
  if (perYear === undefined) {
    return label ?? 'All patients';
  }
  return label ? `${label} at age ${growth.baseAge}` : `At age ${growth.baseAge}`;
}

function describeYearlyChange({perYear, growth, sex, unit}, decimalSeparator) {
  const options = {fractionDigits: 2, trimsZeros: true, hasPlusSign: true, decimalSeparator};
  const change = formatNumber(perYear, options) + getUnitSuffix(unit);
  const {F, M} = growth.stopAge;
  const stopAges = sex === undefined && F !== M ? `${F} in females and ${M} in males` : growth.stopAge[sex ?? 'F'];
  return `Changes by ${change} a year until age ${stopAges}.`;
}

function describeVariant(variant, system, decimalSeparator) {
  const table = buildTable(variant, system, decimalSeparator);
  const text = table || isFloatingNorm(variant) ? null : formatNorm(variant, variant.unit, decimalSeparator);
  const isScaled = variant.enlargement !== 1 && (text !== null || table !== null);
  const sentences = [
    variant.perYear !== undefined && describeYearlyChange(variant, decimalSeparator),
    isScaled && `Published at ${formatEnlargement(variant, decimalSeparator)} film enlargement.`,
    localizeDecimals(variant.note, decimalSeparator),
  ];
  return {
    label: describePatients(variant),
    text,
    scaledText: isScaled && text ? formatNorm(scaleToTrueSize(variant, variant), variant.unit, decimalSeparator) : null,
    isFloating: isFloatingNorm(variant),
    isIndicative: variant.isIndicative === true,
    sourceText: variant.sourceText,
    note: sentences.filter(Boolean).join(' ') || null,
    table,
  };
}

/** Returns the reference document of `system`. Its figures come from the norms that the results use. */
export function buildReferenceDocument(system, {decimalSeparator = '.'} = {}) {
  const {reference} = system;
  const localizeText = (text) => localizeDecimals(text, decimalSeparator);
  const describeRow = ({norms, meaning, fractionDigits, ...row}) => ({
    ...row,
    definition: localizeText(row.definition),
    note: localizeText(row.note),
    norms: norms.map((variant) => describeVariant(variant, system, decimalSeparator)),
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
