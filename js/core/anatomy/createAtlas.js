function resolveStructure(structure, anchors) {
  const nodes = structure.nodes.map(({code, x, y, isCorner = false}) =>
    code ? {x: anchors[code].x, y: anchors[code].y, isCorner, code} : {x, y, isCorner},
  );
  return {
    segment: null,
    isClosed: false,
    isTooth: false,
    isMinor: false,
    isOptional: false,
    neighborCodes: [],
    ...structure,
    nodes,
  };
}

/**
 * Returns the atlas for the contents of atlas.json and the landmark definitions. Every node has coordinates and every
 * structure all of its fields. `anchors` holds the landmarks and the junctions, each `{x, y, group}`.
 */
export function createAtlas(definition, landmarks) {
  const landmarkAnchors = landmarks.map(({code, group}) => [code, {...definition.points[code], group}]);
  const anchors = {...Object.fromEntries(landmarkAnchors), ...definition.junctions};
  return {
    codes: landmarks.map(({code}) => code),
    points: definition.points,
    anchors,
    slidingCodes: new Set(definition.slidingCodes),
    constructionLines: definition.constructionLines,
    structures: definition.structures.map((structure) => resolveStructure(structure, anchors)),
  };
}

/** Returns whether `anchor` moves against the skull when the patient changes posture or swallows. */
export function isMobile(anchor) {
  return anchor.group === 'spine' || anchor.group === 'airway';
}
