export {averageFacialTypeScores as calculateSkullTrend} from './facialType';

const FIGURE_ROW_IDS = [
  'lowerOcclusalPlaneToAop',
  'axisToLowerOcclusalPlane',
  'speeRadius',
  'lowerFacialHeightAngle',
  'condylarInclination',
  'relativeCondylarInclination',
  'disocclusionAngle',
  'anteriorGuidance',
];

/** Returns the data of the axis–orbital figure. `rows` holds the available rows only. */
export function describeView(values, facts, anatomy) {
  return {anatomy, rows: FIGURE_ROW_IDS.filter(facts.isAvailable).map(facts.getRow)};
}
