import {clampNumber} from '../geometry/scalars';
import {roundForUnit} from './rounding';

const POSITION_KEYS = ['mean', 'min', 'max'];
const SPREAD_KEYS = ['sd', 'tolerance'];
const FIGURE_KEYS = [...POSITION_KEYS, ...SPREAD_KEYS];

/** Returns the figures (mean, min, max, sd, tolerance) that `source` has, each passed through `transform`. */
function mapFigures(source, transform) {
  const figures = {};
  FIGURE_KEYS.forEach((key) => {
    if (source[key] !== undefined) {
      figures[key] = transform(source[key], key);
    }
  });
  return figures;
}

/** Interpolates linearly between the two nearest entries. An age beyond the table takes the nearest entry. */
function interpolateByAge(entries, ageYears, unit) {
  const upperIndex = entries.findIndex((entry) => entry.age >= ageYears);
  if (upperIndex === -1) {
    return entries[entries.length - 1];
  }
  if (upperIndex === 0 || entries[upperIndex].age === ageYears) {
    return entries[upperIndex];
  }
  const lower = entries[upperIndex - 1];
  const upper = entries[upperIndex];
  const fraction = (ageYears - lower.age) / (upper.age - lower.age);
  return mapFigures(lower, (figure, key) => roundForUnit(figure + fraction * (upper[key] - figure), unit));
}

/** Returns the age at which the yearly change of `variant` is evaluated for this patient. */
export function getGrowthAge({growth}, {ageYears, sex}) {
  return clampNumber(ageYears, growth.startAge ?? 0, growth.stopAge[sex]);
}

function applyYearlyChange(variant, patient) {
  const change = variant.perYear * (getGrowthAge(variant, patient) - variant.growth.baseAge);
  return mapFigures(variant, (figure, key) =>
    POSITION_KEYS.includes(key) ? roundForUnit(figure + change, variant.unit) : figure,
  );
}

/** The table's keys include the film enlargement, so the true-size input is enlarged for the lookup only. */
function lookUpTable({table, enlargement}, getValue) {
  const input = getValue(table.input);
  return input === null ? undefined : table.rows.find((row) => row.at === Math.round(input * enlargement));
}

function substituteValues(variant, getValue) {
  const figures = mapFigures(variant, (figure) => (typeof figure === 'string' ? getValue(figure) : figure));
  return Object.values(figures).includes(null) ? null : figures;
}

/**
 * Returns the figures of a norm variant for `patient` at the published scale, or null when they depend on a value
 * that is n/a or outside the variant's table. `patient.ageYears` is Infinity for an adult of unknown age.
 */
export function getPublishedFigures(variant, patient, getValue) {
  if (variant.table) {
    const row = lookUpTable(variant, getValue);
    return row ? mapFigures(row, (figure) => figure) : null;
  }
  if (variant.byAge) {
    const entry = interpolateByAge(variant.byAge, patient.ageYears, variant.unit);
    return mapFigures({...variant, ...entry}, (figure) => figure);
  }
  return variant.perYear === undefined ? substituteValues(variant, getValue) : applyYearlyChange(variant, patient);
}

/** Returns the midpoint of two sets of figures, with the wider of their spreads. */
export function averageFigures(first, second, unit) {
  return mapFigures(first, (figure, key) =>
    SPREAD_KEYS.includes(key) ? Math.max(figure, second[key]) : roundForUnit((figure + second[key]) / 2, unit),
  );
}

/** Converts figures measured on enlarged film to true size. */
export function scaleToTrueSize(figures, {enlargement, unit}) {
  return enlargement === 1 ? figures : mapFigures(figures, (figure) => roundForUnit(figure / enlargement, unit));
}

/** Returns whether a figure of `variant` names a value that is calculated from the patient's other values. */
export function isFloatingNorm(variant) {
  return POSITION_KEYS.some((key) => typeof variant[key] === 'string');
}

/** Returns whether `variant` reads other values of the tracing, and not only the patient's age and sex. */
export function dependsOnOtherValues(variant) {
  return Boolean(variant.when || variant.table) || isFloatingNorm(variant);
}
