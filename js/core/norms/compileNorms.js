import {compileCondition} from '../conclusions/conditions';
import {dependsOnOtherValues} from './normFigures';

export const ADULT_AGE_YEARS = 18;

const SEX_LABELS = {
  adult: {F: 'Women', M: 'Men', any: 'Adults'},
  child: {F: 'Girls', M: 'Boys', any: 'Children'},
  all: {F: 'Females', M: 'Males', any: null},
};

function describePatients({sex = 'any', fromAge, belowAge}) {
  if (sex === 'U') {
    return 'Sex not recorded';
  }
  if (belowAge !== undefined) {
    const ages = fromAge === undefined ? `under ${belowAge}` : `from ${fromAge} to under ${belowAge}`;
    return `${SEX_LABELS.child[sex]} ${ages}`;
  }
  if (fromAge === undefined) {
    return SEX_LABELS.all[sex];
  }
  return fromAge >= ADULT_AGE_YEARS ? SEX_LABELS.adult[sex] : `${SEX_LABELS.all[sex] ?? 'Patients'} from ${fromAge}`;
}

function describeSources({source, spreadSource, tolerance}, sources) {
  const getLabel = (id) => {
    if (!sources[id]) {
      throw new Error(`Norm source "${id}" is not in the reference's sources.`);
    }
    return sources[id].label;
  };
  if (source === undefined) {
    return null;
  }
  const spreadName = tolerance === undefined ? 'spread' : 'tolerance';
  return spreadSource ? `${getLabel(source)}; ${spreadName}: ${getLabel(spreadSource)}` : getLabel(source);
}

/** Returns the norm variants of a row definition, in order of precedence, with the system's defaults applied. */
export function compileNorms(row, {unit, normDefaults, sources}) {
  const definitions = row.norms ?? (row.norm ? [row.norm] : []);
  return definitions.map((definition) => {
    const variant = {...normDefaults, ...definition};
    return {
      ...variant,
      unit,
      enlargement: unit === 'mm' ? (variant.enlargement ?? 1) : 1,
      label: variant.label ?? describePatients(variant),
      sourceText: describeSources(variant, sources),
      resultCache: dependsOnOtherValues(variant) ? null : new Map(),
      condition: variant.when ? compileCondition(variant.when) : null,
    };
  });
}

/** Returns whether the norm that `variant` gives depends on the patient's age. */
export function isAgeSpecific(variant) {
  return [variant.fromAge, variant.belowAge, variant.byAge, variant.perYear].some((field) => field !== undefined);
}
