import {getLandmark} from '../../catalog/landmarks';
import {hasMark} from '../../core/diagram/marks';

const MAX_LISTED_CODES = 3;

function describePoints(codes, t) {
  if (codes.length === 1) {
    return getLandmark(codes[0]).name;
  }
  return codes.length > MAX_LISTED_CODES
    ? t('results.unavailable.pointCount', {count: codes.length})
    : codes.join(', ');
}

/** Returns why a row is n/a, such as "Nasion not placed". */
export function describeUnavailable({reason, landmarkCodes = []}, t) {
  return t(`results.unavailable.${reason}`, {points: describePoints(landmarkCodes, t)});
}

/** Returns "Norm 82 ± 2°", or "Indicative 76 ± 2°" for an indicative norm. */
export function describeNorm(norm, t) {
  if (norm === null) {
    return t('results.table.noNorm');
  }
  return t(norm.isIndicative ? 'results.table.indicativeNormText' : 'results.table.normText', {norm: norm.text});
}

/** Returns the line under a row's name: why it is n/a, its norm, or what a value without a norm shows. */
export function describeComparison(row, t) {
  if (row.unavailable) {
    return describeUnavailable(row.unavailable, t);
  }
  return row.norm === null && row.meaning ? row.meaning.replace(/\.$/, '') : describeNorm(row.norm, t);
}

/** Returns the text equivalent of a results row. */
export function describeRow(row, t) {
  const flagWord = hasMark(row.flag) && t(`results.flags.${row.flag}`);
  const texts = [row.shortName, row.valueText, describeComparison(row, t), flagWord, row.deviationText];
  return texts.filter(Boolean).join(', ');
}
