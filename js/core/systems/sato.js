const subtractMean = (measurementId, {getValue, getRow}) => getValue(measurementId) - getRow(measurementId).norm.mean;

/** Returns how many of the three signs of posterior crowding lie on the crowded side of their means. */
export function countCrowdingSigns(values, facts) {
  const signs = [
    subtractMean('maxillaryBaseLength', facts) < 0,
    subtractMean('anteriorBaseRatio', facts) > 0,
    subtractMean('intermolarAngle', facts) < 0,
  ];
  return signs.filter(Boolean).length;
}
