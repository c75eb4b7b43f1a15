import {compileCondition} from '../conclusions/conditions';
import {dependsOnOtherValues} from './normFigures';

export const ADULT_AGE_YEARS = 18;

function describePatients({sex = 'any', fromAge, belowAge}, t) {
  if (sex === 'U') {
    return t('analysis.patients.unknownSex');
  }
  if (belowAge !== undefined) {
    const children = t(`analysis.patients.children.${sex}`);
    return fromAge === undefined
      ? t('analysis.patients.belowAge', {children, belowAge})
      : t('analysis.patients.betweenAges', {children, fromAge, belowAge});
  }
  if (fromAge === undefined) {
    return sex === 'any' ? null : t(`analysis.patients.allAges.${sex}`);
  }
  return fromAge >= ADULT_AGE_YEARS
    ? t(`analysis.patients.adults.${sex}`)
    : t('analysis.patients.fromAge', {patients: t(`analysis.patients.allAges.${sex}`), fromAge});
}

function describeSources({source, spreadSource, tolerance}, sources, t) {
  const getLabel = (id) => {
    if (!sources[id]) {
      throw new Error(`Norm source "${id}" is not in the reference's sources.`);
    }
    return sources[id].label;
  };
  if (source === undefined) {
    return null;
  }
  const key = tolerance === undefined ? 'analysis.norm.spreadSource' : 'analysis.norm.toleranceSource';
  return spreadSource ? t(key, {source: getLabel(source), spreadSource: getLabel(spreadSource)}) : getLabel(source);
}

/** Returns the norm variants of a row definition, in order of precedence, with the system's defaults applied. */
export function compileNorms(row, {unit, normDefaults, sources, t}) {
  const definitions = row.norms ?? (row.norm ? [row.norm] : []);
  return definitions.map((definition) => {
    const variant = {...normDefaults, ...definition};
    return {
      ...variant,
      unit,
      enlargement: unit === 'mm' ? (variant.enlargement ?? 1) : 1,
      label: variant.label ?? describePatients(variant, t),
      sourceText: describeSources(variant, sources, t),
      resultCache: dependsOnOtherValues(variant) ? null : new Map(),
      condition: variant.when ? compileCondition(variant.when) : null,
    };
  });
}

/** Returns whether the norm that `variant` gives depends on the patient's age. */
export function isAgeSpecific(variant) {
  return [variant.fromAge, variant.belowAge, variant.byAge, variant.perYear].some((field) => field !== undefined);
}
