import {buildPathData} from './buildPathData';

// Path data stays in atlas coordinates, so that every sketch of a list shares the same strings.
const pathDataByStructure = new WeakMap();

function getPathData(structure) {
  if (!pathDataByStructure.has(structure)) {
    pathDataByStructure.set(structure, buildPathData(structure));
  }
  return pathDataByStructure.get(structure);
}

/** Returns one path shape that draws the atlas `structures` in `view`. `strokeWidth` is in drawing units. */
export function buildStructureShape(structures, view, {strokeWidth, ...style}) {
  return {
    type: 'path',
    d: structures.map(getPathData).join(''),
    transform: view.transform,
    strokeWidth: strokeWidth / view.scale,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    ...style,
  };
}

/** Returns whether `structure` helps to find the landmark `code`: it carries it, or belongs to the same part. */
export function isRelatedStructure(atlas, structure, code) {
  const {group} = atlas.anchors[code];
  const isWholeGroupShown = group === 'spine' || group === 'airway';
  return structure.landmarkCodes.includes(code) || (isWholeGroupShown && structure.group === group);
}

/** Returns the main outlines of `atlas` as shapes, with the further structures that carry `landmarkCodes`. */
export function buildAtlasShapes(atlas, view, {color, strokeWidth, landmarkCodes = []}) {
  const codes = landmarkCodes.filter((code) => atlas.anchors[code]);
  const structures = atlas.structures.filter(
    (structure) => !structure.isMinor || codes.some((code) => isRelatedStructure(atlas, structure, code)),
  );
  return [buildStructureShape(structures, view, {stroke: color, strokeWidth})];
}
