import {listOffsetParts} from '../../core/practice/directions';

function listPartTexts(offset, {t, formatQuantity}, wordsKey) {
  return listOffsetParts(offset).map(({direction, distanceMm}) =>
    t('practice.offset.part', {
      distance: formatQuantity(distanceMm, 'mm'),
      direction: t(`practice.${wordsKey}.${direction}`),
    }),
  );
}

/** Returns where the point lies, such as "2.8 mm low, 1.2 mm back". `tools` is `{t, formatQuantity}`. */
export function describeOffset({offset}, tools) {
  if (!offset) {
    return tools.t('practice.offset.notPlaced');
  }
  return listPartTexts(offset, tools, 'shortDirections').join(', ') || tools.t('practice.offset.none');
}

/** Returns how long a test took, such as "5 min 5 s". Beside a date, "5:05" would read as a time of day. */
export function describeDuration(durationSeconds, t) {
  return t('practice.test.duration', {minutes: Math.floor(durationSeconds / 60), seconds: durationSeconds % 60});
}

/** Returns the `title` and `detail` of the feedback: the main direction of a miss, or the distance of a hit. */
export function describeFeedback(attempt, tools) {
  const {t, formatQuantity} = tools;
  if (attempt.grade === 'skipped') {
    return {title: t('practice.offset.skipped'), detail: t('practice.offset.skippedDetail')};
  }
  const distance = formatQuantity(attempt.distanceMm, 'mm');
  if (attempt.grade === 'onTarget') {
    return {title: t('practice.offset.away', {distance}), detail: describeOffset(attempt, tools)};
  }
  const [title, part] = listPartTexts(attempt.offset, tools, 'directions');
  return {title, detail: t(part ? 'practice.offset.remainder' : 'practice.offset.fromReference', {part, distance})};
}
