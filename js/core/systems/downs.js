import {joinNames} from '../conclusions/joinNames';
import {lowerFirstWord} from '../conclusions/lowerFirstWord';

/** Returns the position of `value` on a scale where the mean is 0, the Class II limit −1 and the Class III limit +1. */
function getPosition(value, mean, {classIILimit, classIIILimit}) {
  const classIIIFraction = (value - mean) / (classIIILimit - mean);
  return classIIIFraction >= 0 ? classIIIFraction : -(value - mean) / (classIILimit - mean);
}

function getSide(outsideScales) {
  if (outsideScales.length === 0) {
    return 'none';
  }
  if (outsideScales.every(({position}) => position < 0)) {
    return 'classII';
  }
  return outsideScales.every(({position}) => position > 0) ? 'classIII' : 'both';
}

/** Compares each row of `ranges` with the range that Downs observed. The `position` of an n/a row is null. */
export function compareWithRanges(_values, {getRow, getValue, t}, {ranges}) {
  const scales = ranges.map((range) => {
    const row = getRow(range.id);
    const value = getValue(range.id);
    const position = value === null ? null : getPosition(value, row.norm.mean, range);
    return {range, row, position, isOutside: Math.abs(position) > 1};
  });
  const outsideScales = scales.filter(({isOutside}) => isOutside);
  return {
    scales,
    side: getSide(outsideScales),
    outsideCount: outsideScales.length,
    outsideNames: joinNames(
      outsideScales.map(({row}) => lowerFirstWord(row.name)),
      t,
    ),
  };
}

export function buildPolygon({skeletalPolygon, dentalPolygon}, {t}) {
  return {
    sections: [
      {name: t('findings.downs.skeletal'), scales: skeletalPolygon.scales},
      {name: t('findings.downs.dental'), scales: dentalPolygon.scales},
    ],
  };
}
