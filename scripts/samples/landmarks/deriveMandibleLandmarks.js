import {createLine, intersectLines} from '../../../js/core/geometry/lines';
import {
  addVectors,
  findMidpoint,
  normalizeVector,
  rotateQuarterTurn,
  subtractVectors,
} from '../../../js/core/geometry/vectors';
import {
  ANTERIOR,
  INFERIOR,
  POSTERIOR,
  SUPERIOR,
  findDeepest,
  findExtreme,
  findLineCrossing,
  findTangentPoint,
  selectSection,
} from './contourQueries';
import {createLayerProbe} from './createLayerProbe';

const LOWER_POSTERIOR = {x: -1, y: 0.6};
const INFLECTION_SLOPE_SHARE = 0.8;

/** Returns the middle of the stretch of the downward `section` that advances fastest: where concave turns convex. */
function findInflection(section) {
  const slopes = section.slice(1).map((point, index) => normalizeVector(subtractVectors(point, section[index])).x);
  const threshold = INFLECTION_SLOPE_SHARE * Math.max(...slopes);
  const steepPoints = section.filter((_, index) => slopes[index] >= threshold);
  return steepPoints[Math.floor(steepPoints.length / 2)];
}

function deriveSymphysisLandmarks(anatomy) {
  const symphysis = createLayerProbe(anatomy, 'symphysis');
  const Pog = symphysis.findExtremeNear('Pog', ANTERIOR);
  const Me = findExtreme(symphysis.contour, INFERIOR);
  const B = findDeepest(symphysis.selectAround('B'), symphysis.locatePoint('lowerLabialCrest'), Pog);
  const chinBisector = createLine(findMidpoint(Pog, Me), rotateQuarterTurn(subtractVectors(Me, Pog)));
  return {
    B,
    Pm: findInflection(selectSection(symphysis.contour, B, Pog)),
    Pog,
    Gn: findLineCrossing(selectSection(symphysis.contour, Pog, Me), chinBisector),
    Me,
    RGn: symphysis.findExtremeNear('RGn', LOWER_POSTERIOR),
    D: symphysis.locatePoint('D'),
  };
}

function deriveGonialLandmarks(mandible, {Ar, Me}) {
  const angleRegion = mandible.selectAround('Go', 20);
  const GoInf = findTangentPoint(angleRegion, Me, INFERIOR);
  const GoPost = findTangentPoint(angleRegion, Ar, POSTERIOR);
  const vertex = intersectLines({start: Ar, end: GoPost}, {start: Me, end: GoInf});
  const bisector = addVectors(
    normalizeVector(subtractVectors(Ar, vertex)),
    normalizeVector(subtractVectors(Me, vertex)),
  );
  return {GoInf, GoPost, Go: findLineCrossing(angleRegion, createLine(vertex, bisector))};
}

function deriveRamusLandmarks(mandible, {Ba, N}) {
  const R1 = mandible.findExtremeNear('R1', POSTERIOR, 10);
  const R3 = mandible.findExtremeNear('R3', INFERIOR);
  const basionNasion = {start: Ba, end: N};
  return {
    R1,
    R2: findLineCrossing(mandible.selectBetween('Ar', 'Go'), createLine(R1, ANTERIOR)),
    R3,
    R4: findLineCrossing(mandible.selectBetween('Go', 'Me'), createLine(R3, INFERIOR)),
    Co: mandible.findExtremeNear('Co', addVectors(POSTERIOR, SUPERIOR)),
    CoP: mandible.findExtremeNear('CoP', POSTERIOR),
    CoC: mandible.locatePoint('CoC'),
    DC: findMidpoint(
      findLineCrossing(mandible.selectBetween('CoP', 'R2'), basionNasion),
      findLineCrossing(mandible.selectBetween('R3', 'Co'), basionNasion),
    ),
  };
}

/** Returns the landmarks of the mandible. Some are constructed from `skullLandmarks`. */
export function deriveMandibleLandmarks(anatomy, skullLandmarks) {
  const mandible = createLayerProbe(anatomy, 'hemimandible');
  const symphysisLandmarks = deriveSymphysisLandmarks(anatomy);
  return {
    ...symphysisLandmarks,
    ...deriveGonialLandmarks(mandible, {...skullLandmarks, ...symphysisLandmarks}),
    ...deriveRamusLandmarks(mandible, skullLandmarks),
  };
}
