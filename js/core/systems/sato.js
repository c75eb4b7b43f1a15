const FIGURE_ROW_IDS = [
  'basalPlaneAngle',
  'abToMandibularPlane',
  'apdi',
  'upperOcclusalPlaneToMandibularPlane',
  'occlusalPlaneRatio',
  'maxillaryBaseLength',
  'anteriorBaseLength',
  'intermolarAngle',
];

const subtractMean = (measurementId, {getValue, getRow}) => getValue(measurementId) - getRow(measurementId).norm.mean;

/** Returns how many degrees each incisor's angle to A–B exceeds its mean. */
export function compareIncisors(values, facts) {
  return {upper: subtractMean('u1ToAbAngle', facts), lower: subtractMean('l1ToAbAngle', facts)};
}

/** Returns how many of the three signs of posterior crowding lie on the crowded side of their means. */
export function countCrowdingSigns(values, facts) {
  const signs = [
    subtractMean('maxillaryBaseLength', facts) < 0,
    subtractMean('anteriorBaseRatio', facts) > 0,
    subtractMean('intermolarAngle', facts) < 0,
  ];
  return signs.filter(Boolean).length;
}

/** Returns the data of the denture frame figure. `rows` holds the available rows only. */
export function describeFrame(values, facts, anatomy) {
  return {anatomy, rows: FIGURE_ROW_IDS.filter(facts.isAvailable).map(facts.getRow)};
}
