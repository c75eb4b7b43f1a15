import {listOffsetParts} from '../../core/practice/directions';

function listPartTexts(offset, {t, formatQuantity}) {
  return listOffsetParts(offset).map(({direction, distanceMm}) =>
    t('practice.offset.part', {
      distance: formatQuantity(distanceMm, 'mm'),
      direction: t(`practice.directions.${direction}`),
    }),
  );
}

/** Joins one or two `texts` with "and". */
export function joinPair([first, second], t) {
  return second ? t('practice.offset.pair', {first, second}) : first;
}

/** Returns where the point lies, such as "2.8 mm too low and 1.2 mm too far back". `tools` is `{t, formatQuantity}`. */
export function describeOffset({offset}, tools) {
  if (!offset) {
    return tools.t('practice.offset.notPlaced');
  }
  return joinPair(listPartTexts(offset, tools), tools.t) ?? tools.t('practice.offset.none');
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
  const [title, part] = listPartTexts(attempt.offset, tools);
  return {title, detail: t(part ? 'practice.offset.remainder' : 'practice.offset.fromReference', {part, distance})};
}
