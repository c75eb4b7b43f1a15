import {localizeDecimals} from '../format/formatNumber';
import {clampNumber} from '../geometry/scalars';
import {formatFigure, formatNorm} from './formatNorm';
import {averageFigures, getGrowthAge, getPublishedFigures, scaleToTrueSize} from './normFigures';
import {removeFloatError, roundToDigits} from './rounding';

function appliesTo(variant, patient, facts) {
  return (
    (variant.sex === undefined || variant.sex === patient.sex) &&
    (variant.fromAge === undefined || patient.ageYears >= variant.fromAge) &&
    (variant.belowAge === undefined || patient.ageYears < variant.belowAge) &&
    (variant.condition === null || variant.condition.testCondition(facts))
  );
}

function selectVariant(variants, patient, facts) {
  for (const variant of variants) {
    const figures = appliesTo(variant, patient, facts) && getPublishedFigures(variant, patient, facts.getValue);
    if (figures) {
      return {variant, figures, isPooled: false};
    }
  }
  return null;
}

function selectPooledVariant(variants, patient, facts) {
  const female = selectVariant(variants, {...patient, sex: 'F'}, facts);
  const male = selectVariant(variants, {...patient, sex: 'M'}, facts);
  if (!female || !male) {
    return null;
  }
  const {variant} = female;
  return {variant, figures: averageFigures(female.figures, male.figures, variant.unit), isPooled: true};
}

function getLimits({mean, sd, tolerance, min, max}) {
  if (min !== undefined) {
    return {spreadType: 'range', mean: mean ?? removeFloatError((min + max) / 2), sd: null, min, max};
  }
  const spread = sd ?? tolerance;
  if (spread === undefined) {
    return {spreadType: 'none', mean, sd: null, min: null, max: null};
  }
  const spreadType = sd === undefined ? 'tolerance' : 'sd';
  return {spreadType, mean, sd: spread, min: removeFloatError(mean - spread), max: removeFloatError(mean + spread)};
}

function getEffectiveAge(variant, patient) {
  if (variant.byAge) {
    return clampNumber(patient.ageYears, variant.byAge[0].age, variant.byAge.at(-1).age);
  }
  return variant.perYear === undefined ? null : getGrowthAge(variant, patient);
}

function describeAdjustments(selection, patient, publishedText, {decimalSeparator, t}) {
  const {variant, isPooled} = selection;
  // The sexes stop growing at different ages, so a pooled yearly norm has no one age.
  const age = isPooled && !variant.byAge ? null : getEffectiveAge(variant, patient);
  const sentences = [
    isPooled && t('analysis.norm.pooledNote'),
    age !== null && t('analysis.norm.age', {age: formatFigure(roundToDigits(age, 1), decimalSeparator)}),
    publishedText &&
      t('analysis.norm.scaled', {published: publishedText, percentage: formatEnlargement(variant, decimalSeparator)}),
    localizeDecimals(variant.note, decimalSeparator),
  ];
  return sentences.filter(Boolean).join(' ') || null;
}

/** Formats the film enlargement of `variant` as a percentage, such as "8%". */
export function formatEnlargement({enlargement}, decimalSeparator) {
  return `${formatFigure(roundToDigits((enlargement - 1) * 100, 1), decimalSeparator)}%`;
}

function describeSelection(selection, patient, options) {
  const {variant, figures, isPooled} = selection;
  const trueSizeFigures = scaleToTrueSize(figures, variant);
  const text = formatNorm(trueSizeFigures, variant.unit, options);
  if (text === null) {
    return {norm: null, note: variant.note ?? null};
  }
  const publishedText = variant.enlargement === 1 ? null : formatNorm(figures, variant.unit, options);
  const norm = {
    text,
    ...getLimits(trueSizeFigures),
    isIndicative: variant.isIndicative === true,
    isPooled,
    label: isPooled ? options.t('analysis.norm.pooledLabel') : variant.label,
    publishedText,
    sourceText: variant.sourceText,
    note: describeAdjustments(selection, patient, publishedText, options),
  };
  return {norm, note: null};
}

function describeVariant(variant, patient, facts) {
  const figures = getPublishedFigures(variant, patient, facts.getValue);
  return figures && describeSelection({variant, figures, isPooled: false}, patient, facts);
}

/** A variant that reads no other value gives one result for each age, however the points move, so that is cached. */
function describeCachedVariant(variant, patient, facts) {
  const age = getEffectiveAge(variant, patient);
  const key = age === null ? facts.decimalSeparator : facts.decimalSeparator + age;
  let result = variant.resultCache.get(key);
  if (result === undefined) {
    result = describeVariant(variant, patient, facts);
    variant.resultCache.set(key, result);
  }
  return result;
}

/**
 * Returns `{norm, note}` for the first of `variants` that applies. `norm` is at true size, and null when no variant
 * applies or the variant has no figure; `note` then gives the variant's reason. An unknown age counts as adult.
 * An unknown sex that no variant covers takes the midpoint of the female and male norms.
 */
export function resolveNorm(variants, facts) {
  const patient = {sex: facts.sex, ageYears: facts.ageYears ?? Infinity};
  for (let index = 0; index < variants.length; index += 1) {
    const variant = variants[index];
    const getResult = variant.resultCache ? describeCachedVariant : describeVariant;
    const result = appliesTo(variant, patient, facts) && getResult(variant, patient, facts);
    if (result) {
      return result;
    }
  }
  const selection = patient.sex === 'U' && selectPooledVariant(variants, patient, facts);
  return selection ? describeSelection(selection, patient, facts) : {norm: null, note: null};
}

/** Returns the adult norm among `variants` that depends on none of the patient's values, or null. */
export function resolveAdultNorm(variants, {sex = 'U', decimalSeparator = '.', t}) {
  const fixedVariants = variants.filter((variant) => variant.condition === null);
  return resolveNorm(fixedVariants, {sex, ageYears: null, decimalSeparator, t, getValue: () => null}).norm;
}
