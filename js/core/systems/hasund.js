import {joinNames} from '../conclusions/joinNames';
import {removeFloatError, roundForUnit} from '../norms/rounding';

const INDEX_LETTERS = {below: 'O', normal: 'N', above: 'T'};
const BASAL_ANGLE_DIGITS = {above: 1, normal: 2, below: 3};

/** Returns the level on the SNA scale that minimises the squared residuals of `columns`, each in its own tolerances. */
function fitLevel(values, columns) {
  let numerator = 0;
  let denominator = 0;
  for (const {id, intercept, slope, tolerance} of columns) {
    numerator += (slope * (values[id] - intercept)) / tolerance ** 2;
    denominator += (slope / tolerance) ** 2;
  }
  return roundForUnit(numerator / denominator, '°');
}

function getFlag(residual, tolerance) {
  if (Math.abs(residual) <= tolerance) {
    return 'normal';
  }
  return residual > 0 ? 'above' : 'below';
}

function describeOutliers({above, below}, t) {
  const describeSide = (names, key) => names.length > 0 && t(key, {count: names.length, names: joinNames(names, t)});
  const tooLarge = describeSide(above, 'findings.hasund.tooLarge');
  const tooSmall = describeSide(below, 'findings.hasund.tooSmall');
  return tooLarge && tooSmall ? t('findings.hasund.bothSides', {tooLarge, tooSmall}) : tooLarge || tooSmall || '';
}

/**
 * Fits the harmony line to the `columns` that are not the difference of two others. Returns its `level`, each column's
 * harmonious value under its id, its flag under `<id>Flag`, and the angles outside the frame as `outliers`.
 */
export function fitHarmonyLine(values, {getDefinition, t}, {columns}) {
  const level = fitLevel(
    values,
    columns.filter((column) => !column.isDependent),
  );
  const harmony = {level};
  const namesByFlag = {above: [], normal: [], below: []};
  for (const {id, intercept, slope, tolerance} of columns) {
    harmony[id] = roundForUnit(removeFloatError(intercept + slope * level), '°');
    const flag = getFlag(removeFloatError(values[id] - harmony[id]), tolerance);
    harmony[`${id}Flag`] = flag;
    namesByFlag[flag].push(getDefinition(id).shortName);
  }
  harmony.outlierCount = columns.length - namesByFlag.normal.length;
  harmony.outliers = describeOutliers(namesByFlag, t);
  return harmony;
}

/** Returns the code of the vertical relation, such as "N2": a letter for the index and a digit for ML–NL. */
export function getVerticalCode(_values, {getRow}) {
  return INDEX_LETTERS[getRow('hasundIndex').flag] + BASAL_ANGLE_DIGITS[getRow('basalPlaneAngle').flag];
}

/** Returns the columns of the box. Every `level` is on the SNA scale, and a `flag` compares with the frame. */
export function buildHarmonyBox({harmony}, {getDefinition, getRow, getValue, formatFact}) {
  const columns = getDefinition('harmony').parameters.columns.map(({id, intercept, slope, tolerance}) => {
    const {shortName, valueText} = getRow(id);
    const level = (getValue(id) - intercept) / slope;
    return {shortName, valueText, flag: harmony[`${id}Flag`], level, intercept, slope, tolerance};
  });
  const {min, max} = getRow('sna').norm;
  return {level: harmony.level, levelText: formatFact('harmony.level'), orthognathicLevels: {min, max}, columns};
}
